import { type Db, popularPosts, posts, users } from '@snp/db'
import { type SQL, sql } from 'drizzle-orm'
import { interestMaskOf } from '../../members/lookups'
import { hasMuted, isFollowing, isVisibleTo } from '../../members/visibility'
import type { Viewer } from '../../platform/callers'
import { day, secondsAfter } from '../../platform/clock'
import { isOpenTo } from '../visibility'

const windowSeconds = 7 * day
const maxSuggested = 20
const poolSize = 2_000
const maxInterestPoints = 6

function isRecent(now: Date): SQL {
  const since = secondsAfter(now, -windowSeconds).toISOString()
  return sql`${posts.kind} = 'post' and ${posts.createdAt} >= ${since}`
}

export function isSuggestible(now: Date): SQL {
  return sql`${isRecent(now)} and ${posts.status} = 'visible' and ${posts.audience} = 'everyone'`
}

/** Another node's clock may run a little ahead, so an age is never below zero. */
export function popularity(now: Date, post: typeof posts | typeof popularPosts = posts): SQL {
  const seconds = sql`date_part('epoch', ${now.toISOString()}::timestamptz - ${post.createdAt})`
  return sql`${post.likeCount} / (greatest(${seconds}, 0) / 3600 + 2)`
}

function interestPoints(viewerId: string): SQL {
  const shared = sql`(${users.interestMask} & ${interestMaskOf(viewerId)})::bit(32)`
  return sql`least(2 * bit_count(${shared})::int, ${maxInterestPoints})`
}

/** `offset 0` keeps this a look-up per author, whose cost does not grow with the network. */
function followedPosts(viewer: Viewer): SQL {
  return sql`select recent.id, recent.created_at, author.points + recent.popularity as score
    from (select ${users.id},
            3 * ${isFollowing(users.id, viewer.id)}::int + 1 + ${interestPoints(viewer.id)} as points
          from ${users}
          where ${users.id} = any(array(select followee_id from follows where follower_id = ${viewer.id}))
            and ${isVisibleTo(viewer.id)} and not ${hasMuted(viewer.id, users.id, 'post')}
          order by ${users.id} offset 0) author,
      lateral (select ${posts.id}, ${posts.createdAt}, ${popularity(viewer.now)} as popularity
               from ${posts}
               where ${posts.authorId} = author.id and ${isRecent(viewer.now)} and ${isOpenTo(viewer)}
               offset 0) recent`
}

/** A post can be here twice: as it is now, and as it was at the last refresh. */
function candidatePool(now: Date): SQL {
  return sql`(select ${posts.id}, ${popularity(now)} as popularity from ${posts}
      where ${isSuggestible(now)} order by ${posts.createdAt} desc limit ${poolSize})
    union all select ${popularPosts.postId}, ${popularity(now, popularPosts)} from ${popularPosts}`
}

/**
 * Looking candidates up is the cost. Interests add at most `maxInterestPoints`, so one that trails
 * twenty eligible posts by more than that cannot be chosen, and is never looked up.
 */
function suggestedPosts({ id, now }: Viewer): SQL {
  const eligible = sql`lateral (
    select ${posts.id}, ${posts.createdAt}, ${interestPoints(id)} + ${popularity(now)} as score
    from ${posts} join ${users} on ${users.id} = ${posts.authorId}
    where ${posts.id} = pool.id and ${isSuggestible(now)} and ${users.id} <> ${id}
      and ${users.interestMask} & ${interestMaskOf(id)} <> 0
      and not ${users.isPrivate} and not ${hasMuted(id, users.id, 'post')}
      and ${isVisibleTo(id)} and not ${isFollowing(id, users.id)} offset 0) eligible`
  const bar = sql`select pool.popularity
    from (select * from pool order by popularity desc offset 0) pool, ${eligible}
    order by pool.popularity desc offset ${2 * maxSuggested - 1} limit 1`
  return sql`with pool as materialized (${candidatePool(now)})
    select eligible.*
    from (select distinct id from pool where popularity + ${maxInterestPoints} >= coalesce((${bar}), 0)) pool,
      ${eligible}
    where exists (select from follows where follower_id = ${id})
    order by eligible.score desc, eligible.created_at desc, eligible.id desc limit ${maxSuggested}`
}

/**
 * The ids of the best posts of a member's feed. With `listedIds` it goes on with an order that was
 * begun at the viewer's time, and leaves out what was posted since.
 */
export async function rankFeed(
  db: Db,
  viewer: Viewer,
  count: number,
  listedIds?: string[],
): Promise<string[]> {
  const isLeft = listedIds
    ? sql`created_at <= ${viewer.now.toISOString()}
        and id not in (select unnest(${sql.param(listedIds)}::uuid[]))`
    : sql`true`
  const rows = await db.rows<{ id: string }>(sql`
    select id from ((${followedPosts(viewer)}) union all (${suggestedPosts(viewer)})) scored
    where ${isLeft} order by score desc, created_at desc, id desc limit ${count}`)
  return rows.map(({ id }) => id)
}

export function refreshPopularPosts(db: Db, now: Date): Promise<void> {
  return db.atomically(async (tx) => {
    await tx.delete(popularPosts)
    await tx.rows(sql`insert into ${popularPosts} (post_id, like_count, created_at)
      select ${posts.id}, ${posts.likeCount}, ${posts.createdAt} from ${posts}
      where ${isSuggestible(now)} and ${posts.likeCount} > 0
      order by ${popularity(now)} desc limit ${poolSize} on conflict do nothing`)
  })
}
