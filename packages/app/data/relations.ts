import {
  type Muting,
  peopleRoutes,
  type Relation,
  type RelationNews,
  type Ties,
} from '@snp/contract'
import { call } from '../services/http'
import { createMemberStore } from '../stores/member-store'
import { useMemberId } from '../stores/session'
import { askAbout, markGone } from './core/presence'
import { markAllStale, markStale, markStaleForNextVisit } from './core/stale'
import { type Row, tableNamed, useStored } from './core/tables'
import { createToggle, type Toggle } from './core/toggle'
import { watchAgain } from './core/watch'

type OtherTies = Omit<Ties, keyof Relation>

/**
 * Keyed by the other member's id and version. There are two tables since a post reports only
 * follows.
 */
const relations = tableNamed<Row & Relation>('relations')
const otherTies = tableNamed<Row & OtherTies>('ties')

/** The follows and unfollows that were tapped on this phone. */
const useTappedHere = createMemberStore<Record<string, boolean>>({})

export function acceptRelation({ id, version, isFollowing, followsYou }: Row & Relation): void {
  relations.accept({ id, version, isFollowing, followsYou })
}

export function acceptTies(row: Row & Ties): void {
  const { id, version, isPrivate, isRequested, asksYou, mutesPosts, mutesStories } = row
  acceptRelation(row)
  otherTies.accept({ id, version, isPrivate, isRequested, asksYou, mutesPosts, mutesStories })
}

export function relationWith(id: string): Ties {
  const { isFollowing = false, followsYou = false } = relations.get(id) ?? {}
  const other = otherTies.get(id)
  return {
    isFollowing,
    followsYou,
    isPrivate: other?.isPrivate ?? false,
    isRequested: !isFollowing && (other?.isRequested ?? false),
    asksYou: !followsYou && (other?.asksYou ?? false),
    mutesPosts: other?.mutesPosts ?? false,
    mutesStories: other?.mutesStories ?? false,
  }
}

export function hearRelation(id: string, news: RelationNews): void {
  const isOwnTap =
    useTappedHere.getState()[id] === (news.isFollowing || news.isRequested) &&
    relationWith(id).followsYou === news.followsYou
  acceptTies({ ...news, id })
  void markStale(['people', 'profile'], ['people', 'requests'], ['posts', 'of', id])
  void markStale(['stories'], ['payees'], ['alerts'])
  // A list keeps the row that was tapped, so that a mistake can be undone where it was made.
  void (isOwnTap ? markStaleForNextVisit(['people', 'list']) : markStale(['people', 'list']))
  void markStaleForNextVisit(['people', 'muted'])
}

const following = createToggle(async (id, isFollowing) => {
  const route = isFollowing ? peopleRoutes.follow : peopleRoutes.unfollow
  useTappedHere.setState({ [id]: isFollowing })
  hearRelation(id, await askAbout(id, () => call(route, { params: { id } })))
})

/** Of a private account, this makes or takes back a request. */
export const setFollowing = following.set

/** On is accepted, and off is declined. */
export const requestAnswers = createToggle(async (id, isAccepted) => {
  const route = isAccepted ? peopleRoutes.acceptFollower : peopleRoutes.declineFollower
  hearRelation(id, await askAbout(id, () => call(route, { params: { id } })))
})

function createMuteSwitch(name: keyof Muting): Toggle {
  return createToggle(async (id, isOn) => {
    const input = { params: { id }, body: { [name]: isOn } }
    hearRelation(id, await askAbout(id, () => call(peopleRoutes.mute, input)))
  })
}

export const muteSwitches = {
  mutesPosts: createMuteSwitch('mutesPosts'),
  mutesStories: createMuteSwitch('mutesStories'),
}

/** The relation as every screen shows it now, a tap on Follow that is still on its way included. */
export function useRelation(id: string): Ties & { isFriend: boolean } {
  const stored = useStored(() => relationWith(id))
  const isWanted = following.useWish(id) ?? (stored.isFollowing || stored.isRequested)
  const isAsking = stored.isRequested || (stored.isPrivate && !stored.isFollowing)
  const isFollowing = isWanted && !isAsking
  const isFriend = isFollowing && stored.followsYou
  return { ...stored, isFollowing, isRequested: isWanted && isAsking, isFriend }
}

/** Whether a private account keeps its posts, stories and lists from the member. */
export function useIsLocked(id: string): boolean {
  const { isPrivate, isFollowing } = useStored(() => relationWith(id))
  return useMemberId() !== id && isPrivate && !isFollowing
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
