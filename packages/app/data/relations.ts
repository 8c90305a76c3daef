import { peopleRoutes, type Relation, type RelationNews } from '@snp/contract'
import { call } from '../services/http'
import { createMemberStore } from '../stores/member-store'
import { askAbout, markGone } from './core/presence'
import { markAllStale, markStale, markStaleForNextVisit } from './core/stale'
import { type Row, tableNamed, useStored } from './core/tables'
import { createToggle } from './core/toggle'
import { watchAgain } from './core/watch'

/** By the other member's id, at her version. */
const relations = tableNamed<Row & Relation>('relations')

/** The follows and unfollows that were tapped on this phone. */
const useTappedHere = createMemberStore<Record<string, boolean>>({})

export function acceptRelation({ id, version, isFollowing, followsYou }: Row & Relation): void {
  relations.accept({ id, version, isFollowing, followsYou })
}

export function relationWith(id: string): Relation {
  const { isFollowing = false, followsYou = false } = relations.get(id) ?? {}
  return { isFollowing, followsYou }
}

export function hearRelation(id: string, news: RelationNews): void {
  const isOwnTap =
    useTappedHere.getState()[id] === news.isFollowing &&
    relationWith(id).followsYou === news.followsYou
  acceptRelation({ ...news, id })
  void markStale(['people', 'profile'], ['posts', 'of', id], ['stories'], ['payees'])
  // The list keeps the row that was tapped, so that a mistake can be undone where it was made.
  void (isOwnTap ? markStaleForNextVisit(['people', 'list']) : markStale(['people', 'list']))
}

const following = createToggle(async (id, isFollowing) => {
  const route = isFollowing ? peopleRoutes.follow : peopleRoutes.unfollow
  useTappedHere.setState({ [id]: isFollowing })
  hearRelation(id, await askAbout(id, () => call(route, { params: { id } })))
})

export const setFollowing = following.set

/** The relation as every screen shows it now, a tap still on its way included. */
export function useRelation(id: string): Relation & { isFriend: boolean } {
  const stored = useStored(() => relationWith(id))
  const isFollowing = following.useWish(id) ?? stored.isFollowing
  return { ...stored, isFollowing, isFriend: isFollowing && stored.followsYou }
}

export async function removeFollower(id: string): Promise<void> {
  hearRelation(id, await call(peopleRoutes.removeFollower, { params: { id } }))
}

export function hearBlock(id: string): void {
  watchAgain([id])
  void markAllStale()
}

export async function block(id: string): Promise<void> {
  await call(peopleRoutes.block, { params: { id } })
  markGone(id)
  hearBlock(id)
}

export async function unblock(id: string): Promise<void> {
  await call(peopleRoutes.unblock, { params: { id } })
  hearBlock(id)
  await markStale(['people', 'blocked'])
}
