import { isDeepStrictEqual } from 'node:util'
import type { Relation, RelationNews, Ties } from '@snp/contract'
import { type Db, followRequests, follows, users } from '@snp/db'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import { lockMembers, requireOther } from '../members/lookups'
import { isVisibleTo } from '../members/visibility'
import { type Commit, inCommit, tell } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { tiesColumns } from './ties'

/** The follows between two members, and the requests for them. */
type Follows = Relation & Pick<Ties, 'isRequested' | 'asksYou'>

/** Two members, both locked, seen from the side of the one who acts. */
export interface Pair extends Commit {
  callerId: string
  otherId: string
  /** As it was when the locks were taken. */
  relation: RelationNews
  isVisible: boolean
}

/**
 * Undoing a follow or block of an unknown id succeeds, so that it looks the same as for a hidden
 * member.
 */
const withNobody: RelationNews = {
  isFollowing: false,
  followsYou: false,
  isPrivate: false,
  isRequested: false,
  asksYou: false,
  mutesPosts: false,
  mutesStories: false,
  version: 0,
}

async function readRelation(
  tx: Db,
  viewerId: string,
  otherId: string,
): Promise<Pick<Pair, 'relation' | 'isVisible'>> {
  const [row] = await tx
    .select({
      relation: { ...tiesColumns(viewerId), version: users.version },
      isVisible: sql<boolean>`${isVisibleTo(viewerId)}
        and exists (select from users me where me.id = ${viewerId} and me.status = 'active')`,
    })
    .from(users)
    .where(eq(users.id, otherId))
  return row ?? { relation: withNobody, isVisible: false }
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
    await lockMembers(commit.tx, [callerId, otherId])
    const state = await readRelation(commit.tx, callerId, otherId)
    return change({ ...commit, callerId, otherId, ...state })
  })
}

/** Tells one member's sockets how she now stands with the other, and returns that. */
export async function tellRelation(
  commit: Commit,
  memberId: string,
  otherId: string,
): Promise<RelationNews> {
  const { relation } = await readRelation(commit.tx, memberId, otherId)
  tell(commit, memberId, { type: 'relation.changed', userId: otherId, ...relation })
  return relation
}

export function isFriendship(relation: Relation): boolean {
  return relation.isFollowing && relation.followsYou
}

function mirror({ isFollowing, followsYou, isRequested, asksYou }: Follows): Follows {
  return {
    isFollowing: followsYou,
    followsYou: isFollowing,
    isRequested: asksYou,
    asksYou: isRequested,
  }
}

/** Writes one member's half: her follow or request, and her counts, which raises her version. */
async function saveSide(
  { tx, now }: Pair,
  [followerId, followeeId]: [string, string],
  before: Follows,
  after: Follows,
): Promise<void> {
  const row = { followerId, followeeId, createdAt: now }
  const isRow = (table: typeof follows | typeof followRequests): SQL | undefined =>
    and(eq(table.followerId, followerId), eq(table.followeeId, followeeId))
  const isMutual = isFriendship(after)
  if (after.isFollowing) {
    await tx
      .insert(follows)
      .values({ ...row, isMutual })
      .onConflictDoUpdate({ target: [follows.followerId, follows.followeeId], set: { isMutual } })
  } else if (before.isFollowing) {
    await tx.delete(follows).where(isRow(follows))
  }
  if (after.isRequested && !before.isRequested) await tx.insert(followRequests).values(row)
  if (before.isRequested && !after.isRequested) {
    await tx.delete(followRequests).where(isRow(followRequests))
  }

  const step = (was: boolean, is: boolean): SQL => sql`${Number(is) - Number(was)}`
  await tx
    .update(users)
    .set({
      followingCount: sql`following_count + ${step(before.isFollowing, after.isFollowing)}`,
      followerCount: sql`follower_count + ${step(before.followsYou, after.followsYou)}`,
      friendCount: sql`friend_count + ${step(isFriendship(before), isMutual)}`,
    })
    .where(eq(users.id, followerId))
}

/**
 * The one writer of follows, requests and their counts. Starting or ending a follow ends the
 * request for it. Changing nothing writes and announces nothing.
 */
export async function setRelation(pair: Pair, change: Partial<Follows>): Promise<RelationNews> {
  const { callerId, otherId, relation: before } = pair
  const after = { ...before, ...change }
  if ('isFollowing' in change) after.isRequested = false
  if ('followsYou' in change) after.asksYou = false
  if (isDeepStrictEqual(before, after)) return before

  await saveSide(pair, [callerId, otherId], before, after)
  await saveSide(pair, [otherId, callerId], mirror(before), mirror(after))
  await tellRelation(pair, otherId, callerId)
  return tellRelation(pair, callerId, otherId)
}
