import { constant, type Db, unseen } from '@snp/db'
import { type SQL, sql } from 'drizzle-orm'
import { interestMaskOf } from '../members/lookups'
import { isVisibleTo } from '../members/visibility'

/** Where candidates come from. These bound the work, whatever the size of the network. */
const pool = {
  recentlyActive: 2_000,
  /** How far down the recently active to look for a rare interest. */
  scanned: 40_000,
  newestFollowers: 200,
  friends: 30,
  friendsOfEach: 50,
  friendsOfFriends: 100,
} as const

export interface Wanted {
  /** Members must have one of these interests. */
  interestMask: number
  /** Ranked on earlier pages. */
  listedIds: string[]
  count: number
}

/** The next best people to suggest: by shared interests, follows-you, mutual friends, activity. */
export async function rankSuggestions(
  db: Db,
  viewerId: string,
  { interestMask, listedIds, count }: Wanted,
): Promise<string[]> {
  const isWanted = (member: SQL): SQL => sql`${member}.interest_mask & ${interestMask} <> 0
    and ${member}.id not in (select id from excluded)`

  const rows = await db.rows<{ id: string }>(sql`
    with excluded as (
      select ${viewerId}::uuid as id
      union all select followee_id from follows where follower_id = ${viewerId}
      union all select followee_id from follow_requests where follower_id = ${viewerId}
      union all select dismissed_id from dismissals where user_id = ${viewerId}
      union all select unnest(${sql.param(listedIds)}::uuid[])),
    fans as (
      select follower_id as id from follows where followee_id = ${viewerId}
      order by created_at desc limit ${constant(pool.newestFollowers)}),
    circle as (
      select theirs.id, count(*) as mutuals
      from (select followee_id as id from follows where follower_id = ${viewerId} and is_mutual
            order by created_at desc limit ${constant(pool.friends)}) friend,
        lateral (select followee_id as id from follows where follower_id = friend.id and is_mutual
                 order by created_at desc limit ${constant(pool.friendsOfEach)}) theirs
      where (select status from users where id = friend.id) = 'active'
        and theirs.id not in (select id from excluded)
      group by theirs.id order by mutuals desc limit ${constant(pool.friendsOfFriends)}),
    near as (
      select id, bool_or(is_fan) as is_fan, max(mutuals) as mutuals
      from (select id, true as is_fan, 0 as mutuals from fans
            union all select id, false, mutuals from circle) ties group by id),
    candidates as (
      (select id, interest_mask, active_at, false as is_fan, 0::bigint as mutuals
       from (select id, interest_mask, active_at from users
             order by active_at desc, id desc limit ${constant(pool.scanned)}) recent
       where ${isWanted(sql`recent`)} and id not in (select id from near)
       limit ${constant(pool.recentlyActive)})
      union all
      select known.*, near.is_fan, near.mutuals
      from near,
        lateral (select id, interest_mask, active_at from users where id = near.id offset 0) known
      where ${isWanted(sql`known`)}),
    ranked as (
      select id from candidates
      order by
        bit_count((interest_mask & ${interestMaskOf(viewerId)})::bit(32)) desc,
        is_fan desc, mutuals desc, active_at desc, id desc
      offset 0)
    select id from ranked
    where exists (select from users where users.id = ranked.id and ${isVisibleTo(viewerId)} offset 0)
    limit ${unseen(count, 'int')}`)
  return rows.map(({ id }) => id)
}
