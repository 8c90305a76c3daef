import { peopleLimits, type Relation, type RelationNews } from '@snp/contract'
import { follows, users } from '@snp/db'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import { raiseAlert } from '../alerts/raise'
import { lockMembers, requireOther } from '../members/lookups'
import { isFollowing, isVisibleTo } from '../members/visibility'
import { type Commit, inCommit, tell } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { found, refuse } from '../platform/refusal'

/** Two members, both locked, seen from the side of the one who acts. */
export interface Pair extends Commit {
  callerId: string
  otherId: string
  relation: Relation
  isVisible: boolean
  otherVersion: number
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
    const [state] = await tx.rows<Relation & Pick<Pair, 'isVisible' | 'otherVersion'>>(sql`
      select ${isFollowing(callerId, otherId)} as "isFollowing",
        ${isFollowing(otherId, callerId)} as "followsYou",
        exists (select from users where id = ${otherId} and ${isVisibleTo(callerId)})
          and exists (select from users where id = ${callerId} and status = 'active') as "isVisible",
        coalesce((select version from users where id = ${otherId}), 0) as "otherVersion"`)
    const { isVisible, otherVersion, ...relation } = state as NonNullable<typeof state>
    return change({ ...commit, callerId, otherId, relation, isVisible, otherVersion })
  })
}

export function isFriendship(relation: Relation): boolean {
  return relation.isFollowing && relation.followsYou
}

function mirror(relation: Relation): Relation {
  return { isFollowing: relation.followsYou, followsYou: relation.isFollowing }
}

/** Writes one member's half: their follow of the other, and their counts. Returns their new version. */
async function saveSide(
  pair: Pair,
  memberId: string,
  otherId: string,
  before: Relation,
  after: Relation,
): Promise<number> {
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
    .returning({ following: users.followingCount, version: users.version })
  if (counts && counts.following > peopleLimits.following) {
    throw refuse('following_limit', { max: peopleLimits.following })
  }
  return found(counts).version
}

/** The one writer of `follows` and its counts. Changing nothing writes and announces nothing. */
export async function setRelation(pair: Pair, change: Partial<Relation>): Promise<RelationNews> {
  const { callerId, otherId, relation: before } = pair
  const after = { ...before, ...change }
  if (after.isFollowing === before.isFollowing && after.followsYou === before.followsYou) {
    return { ...after, version: pair.otherVersion }
  }
  const callerVersion = await saveSide(pair, callerId, otherId, before, after)
  const version = await saveSide(pair, otherId, callerId, mirror(before), mirror(after))
  const type = 'relation.changed'
  tell(pair, callerId, { type, userId: otherId, ...after, version })
  tell(pair, otherId, { type, userId: callerId, ...mirror(after), version: callerVersion })
  return { ...after, version }
}

export function follow(deps: Deps, callerId: string, otherId: string): Promise<RelationNews> {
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
    const relation = await setRelation(pair, { isFollowing: true })
    if (pair.relation.isFollowing) return relation
    if (relation.followsYou) {
      await alertOnce('follow.friends', otherId, callerId)
      await alertOnce('follow.friends', callerId, otherId)
    } else {
      await alertOnce('follow.started', otherId, callerId)
    }
    return relation
  })
}
