import {
  blocks,
  type Db,
  dismissals,
  followRequests,
  moneyRequests,
  mutes,
  splits,
  suggestionLists,
} from '@snp/db'
import { and, eq, isNull, or, sql } from 'drizzle-orm'
import { lockMembers } from '../members/lookups'

/**
 * Members are locked this many at a time, so that deleting a popular account blocks nobody for
 * long.
 */
const batchSize = 500

/** Ends the member's follows with some others, and says whether there were any. */
async function unlinkBatch(tx: Db, id: string): Promise<boolean> {
  const linked = await tx.rows<{ id: string }>(sql`
    select followee_id as id from follows where follower_id = ${id}
    union all select follower_id from follows where followee_id = ${id} limit ${batchSize}`)
  if (linked.length === 0) return false
  const otherIds = linked.map((other) => other.id)
  const others = sql`any(${sql.param(otherIds)}::uuid[])`
  await lockMembers(tx, [id, ...otherIds])
  await tx.rows(sql`
    with ended as (
      delete from follows
      where (follower_id = ${id} and followee_id = ${others})
         or (followee_id = ${id} and follower_id = ${others})
      returning *),
    lost as (
      select id, sum(following) as following, sum(followers) as followers, sum(friends) as friends
      from ended, lateral (values (follower_id, 1, 0, is_mutual::int), (followee_id, 0, 1, 0))
        as side(id, following, followers, friends)
      group by id)
    update users set following_count = following_count - lost.following,
      follower_count = follower_count - lost.followers, friend_count = friend_count - lost.friends
    from lost where users.id = lost.id`)
  return true
}

/**
 * Removes a departed member's follows, blocks, mutes, dismissals and requests, and corrects the
 * counts of others. Safe to repeat. Call it once the deletion is committed: it works in batches.
 */
export async function forgetSocialTraces(db: Db, id: string): Promise<void> {
  while (await db.atomically((tx) => unlinkBatch(tx, id)));
  await db.delete(blocks).where(or(eq(blocks.blockerId, id), eq(blocks.blockedId, id)))
  await db.delete(dismissals).where(or(eq(dismissals.userId, id), eq(dismissals.dismissedId, id)))
  await db.delete(mutes).where(or(eq(mutes.userId, id), eq(mutes.mutedId, id)))
  await db
    .delete(followRequests)
    .where(or(eq(followRequests.followerId, id), eq(followRequests.followeeId, id)))
  await db.delete(suggestionLists).where(eq(suggestionLists.userId, id))
  const isAsked = eq(moneyRequests.payerId, id)
  await db
    .delete(moneyRequests)
    .where(or(eq(moneyRequests.requesterId, id), and(isAsked, isNull(moneyRequests.splitId))))
  await db.delete(splits).where(eq(splits.requesterId, id))
  // Her share of another member's bill stays, with no name, so that the bill still adds up.
  await db
    .update(moneyRequests)
    .set({ status: 'cancelled' })
    .where(and(isAsked, eq(moneyRequests.status, 'open')))
}
