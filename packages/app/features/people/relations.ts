import { peopleRoutes, type Relation } from '@snp/contract'
import { expire, refresh } from '../../provider/query/refresh'
import { createToggle } from '../../provider/query/toggle'
import { call } from '../../services/http'
import { createMemberStore } from '../../stores/member-store'

/** A member, with whatever the reply that they came in said of the relation. */
export type Related = { id: string } & Partial<Relation>

/** The newest word on each relation, which outranks any cached row. */
const useRelations = createMemberStore<Record<string, Partial<Relation> & { heardAt: number }>>({})

/** Counts up, so that a reply can be placed before or after a live change. */
let moment = 0

/** The start of the key of every query that a follow changes: profiles and their lists. */
export const peopleKey = 'people'

export function hearRelation(id: string, change: Partial<Relation>): void {
  moment += 1
  useRelations.setState((known) => ({ [id]: { ...known[id], ...change, heardAt: moment } }))
  // Lists on screen keep their rows, so that a mistaken tap can be undone where it was made.
  expire([peopleKey, 'list'])
  void refresh([peopleKey, 'profile'])
}

/** Notes the relations in a reply, except those that changed while it was on its way. */
export async function learnRelations<Reply>(
  request: Promise<Reply>,
  peopleIn: (reply: Reply) => Required<Related>[],
): Promise<Reply> {
  const askedAt = moment
  const reply = await request
  useRelations.setState((known) =>
    Object.fromEntries(
      peopleIn(reply)
        .filter(({ id }) => (known[id]?.heardAt ?? 0) <= askedAt)
        .map(({ id, isFollowing, followsYou }) => [
          id,
          { isFollowing, followsYou, heardAt: askedAt },
        ]),
    ),
  )
  return reply
}

const following = createToggle(async (id, isFollowing) => {
  await call(isFollowing ? peopleRoutes.follow : peopleRoutes.unfollow, { params: { id } })
  hearRelation(id, { isFollowing })
})

export const setFollowing = following.set

/** The relation as every screen shows it now, a tap still on its way included. */
export function useRelation(person: Related): Relation & { isFriend: boolean } {
  const known = useRelations((relations) => relations[person.id])
  const wish = following.useWish(person.id)
  const isFollowing = wish ?? known?.isFollowing ?? person.isFollowing ?? false
  const followsYou = known?.followsYou ?? person.followsYou ?? false
  return { isFollowing, followsYou, isFriend: isFollowing && followsYou }
}
