import { peopleLimits, type Relation } from '@snp/contract'
import { follows, users } from '@snp/db'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import { raiseAlert } from '../alerts/raise'
import { lockMembers, requireOther } from '../members/lookups'
import { isFollowing, isVisibleTo } from '../members/visibility'
import { type Commit, inCommit, tell } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { refuse } from '../platform/refusal'

/** Two members, both locked, seen from the side of the one who acts. */
export interface Pair extends Commit {
  callerId: string
  otherId: string
  relation: Relation
  isVisible: boolean
}

/** Runs one change between two members at a time, which keeps friendships and counts exact. */
export async function changePair<Result>(
  deps: Deps,
  callerId: string,
  otherId: string,
  change: (pair: Pair) => Promise<Result>,
): Promise<Result> {
  requireOther(callerId, otherId)
  return inCommit(deps, async (commit) => {
    const { tx } = commit
    await lockMembers(tx, [callerId, otherId])
    const [state] = await tx.rows<Relation & { isVisible: boolean }>(sql`
      select ${isFollowing(callerId, otherId)} as "isFollowing",
        ${isFollowing(otherId, callerId)} as "followsYou",
        exists (select from users where id = ${otherId} and ${isVisibleTo(callerId)})
          and exists (select from users where id = ${callerId} and status = 'active') as "isVisible"`)
    const { isVisible, ...relation } = state as NonNullable<typeof state>
    return change({ ...commit, callerId, otherId, relation, isVisible })
  })
}

export function isFriendship(relation: Relation): boolean {
  return relation.isFollowing && relation.followsYou
}

function mirror(relation: Relation): Relation {
  return { isFollowing: relation.followsYou, followsYou: relation.isFollowing }
}

/** Writes one member's half: their follow of the other, their counts and their live frame. */
async function saveSide(
  pair: Pair,
  memberId: string,
  otherId: string,
  before: Relation,
  after: Relation,
): Promise<void> {
  const { tx, now } = pair
  const isMutual = isFriendship(after)
  if (after.isFollowing) {
    await tx
      .insert(follows)
      .values({ followerId: memberId, followeeId: otherId, isMutual, createdAt: now })
      .onConflictDoUpdate({ target: [follows.followerId, follows.followeeId], set: { isMutual } })
  } else if (before.isFollowing) {
    await tx
      .delete(follows)
      .where(and(eq(follows.followerId, memberId), eq(follows.followeeId, otherId)))
  }

  const step = (was: boolean, is: boolean): SQL => sql`${Number(is) - Number(was)}`
  const [counts] = await tx
    .update(users)
    .set({
      followingCount: sql`following_count + ${step(before.isFollowing, after.isFollowing)}`,
      followerCount: sql`follower_count + ${step(before.followsYou, after.followsYou)}`,
      friendCount: sql`friend_count + ${step(isFriendship(before), isMutual)}`,
    })
    .where(eq(users.id, memberId))
    .returning({ following: users.followingCount })
  if (counts && counts.following > peopleLimits.following) {
    throw refuse('following_limit', { max: peopleLimits.following })
  }
  tell(pair, memberId, { type: 'relation.changed', userId: otherId, ...after })
}

/** The one writer of `follows` and its counts. Changing nothing writes and announces nothing. */
export async function setRelation(pair: Pair, change: Partial<Relation>): Promise<Relation> {
  const { callerId, otherId, relation: before } = pair
  const after = { ...before, ...change }
  if (after.isFollowing !== before.isFollowing || after.followsYou !== before.followsYou) {
    await saveSide(pair, callerId, otherId, before, after)
    await saveSide(pair, otherId, callerId, mirror(before), mirror(after))
  }
  return after
}

export function follow(deps: Deps, callerId: string, otherId: string): Promise<Relation> {
  return changePair(deps, callerId, otherId, async (pair) => {
    async function alertOnce(
      event: 'follow.started' | 'follow.friends',
      userId: string,
      actorId: string,
    ): Promise<void> {
      const alert = { event, userId, actorId, refId: actorId, onceKey: `${event} ${actorId}` }
      await raiseAlert(pair, alert)
    }

    if (!pair.isVisible) throw refuse('not_found')
    if (pair.relation.isFollowing) return pair.relation
    const relation = await setRelation(pair, { isFollowing: true })
    if (relation.followsYou) {
      await alertOnce('follow.friends', otherId, callerId)
      await alertOnce('follow.friends', callerId, otherId)
    } else {
      await alertOnce('follow.started', otherId, callerId)
    }
    return relation
  })
}
