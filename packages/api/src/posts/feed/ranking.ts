import { constant, type Db, popularPosts, posts, recentPosts, unseen, users } from '@snp/db'
import { lt, type SQL, sql } from 'drizzle-orm'
import { interestMaskOf } from '../../members/lookups'
import { hasMuted, isFollowing, isVisibleTo } from '../../members/visibility'
import type { Viewer } from '../../platform/callers'
import { day, secondsAfter } from '../../platform/clock'

const windowSeconds = 7 * day
const maxSuggested = 20
const poolSize = 2_000
const maxInterestPoints = 6
/** So that rounding never drops a post that ties. */
const margin = 0.001

function windowStart(now: Date): SQL {
  return unseen(secondsAfter(now, -windowSeconds).toISOString(), 'timestamptz')
}

function isRecent(now: Date): SQL {
  return sql`${posts.kind} = 'post' and ${posts.createdAt} >= ${windowStart(now)}`
}

export function isSuggestible(now: Date): SQL {
  return sql`${isRecent(now)} and ${posts.status} = 'visible' and ${posts.audience} = 'everyone'`
}

/** Another node's clock may run a little ahead, so an age is never below zero. */
export function popularity(
  now: Date,
  post: typeof posts | typeof popularPosts | typeof recentPosts = posts,
): SQL {
  const seconds = sql`date_part('epoch', ${now.toISOString()}::timestamptz - ${post.createdAt})`
  return sql`${post.likeCount} / (greatest(${seconds}, 0) / 3600 + 2)`
}

function interestPoints(viewerId: string): SQL {
  const shared = sql`(${users.interestMask} & ${interestMaskOf(viewerId)})::bit(32)`
  return sql`least(2 * bit_count(${shared})::int, ${maxInterestPoints})`
}

/**
 * Looking up an author is the costly part, so it is done once for all her posts. Shared interests add
 * at most `maxInterestPoints`, so a post that trails the best `count` by more needs no look-up.
 */
function followedPosts({ id, now }: Viewer, count: number, isLeft: SQL): SQL {
  const isFriend = sql`author_id in (select followee_id from follows where follower_id = ${id} and is_mutual)`
  const author = sql`lateral (select ${interestPoints(id)} as points from ${users}
    where ${users.id} = recent.author_id and ${isVisibleTo(id)}
      and not ${hasMuted(id, users.id, 'post')} offset 0) author`
  const bar = sql`select recent.score
    from (select * from recent order by score desc offset 0) recent, ${author}
    order by recent.score desc offset ${constant(count - 1)} limit 1`
  return sql`with recent as materialized (
      select * from (
        select post_id as id, author_id, created_at, 3 * (${isFriend})::int + 1 as ties,
          ${popularity(now, recentPosts)} as popularity
        from ${recentPosts}
        where author_id = any(array(select followee_id from follows where follower_id = ${id}))
          and not is_story and created_at >= ${windowStart(now)} and (not is_for_friends or ${isFriend})
        offset 0) found, lateral (select ties + popularity as score) scored
      where ${isLeft})
    select post.id, post.created_at, recent.ties + author.points + post.popularity as score
    from (select author_id, ties, array_agg(id) as ids, array_agg(created_at) as times,
            array_agg(popularity) as popularities
          from recent where score + ${maxInterestPoints + margin}::float8 >= coalesce((${bar}), 0)
          group by author_id, ties) recent,
      ${author}, unnest(ids, times, popularities) as post(id, created_at, popularity)`
}

/** A post can be here twice: as it is now, and as it was at the last refresh. */
function candidatePool(now: Date): SQL {
  return sql`(select ${posts.id}, ${popularity(now)} as popularity from ${posts}
      where ${isSuggestible(now)} order by ${posts.createdAt} desc limit ${constant(poolSize)})
    union all select ${popularPosts.postId}, ${popularity(now, popularPosts)} from ${popularPosts}`
}

/**
 * Skips hopeless candidates as `followedPosts` does. Those already listed count toward
 * `maxSuggested`.
 */
function suggestedPosts({ id, now }: Viewer, listed: SQL): SQL {
  const eligible = sql`lateral (
    select ${posts.id}, ${posts.createdAt}, ${interestPoints(id)} + ${popularity(now)} as score
    from ${posts} join ${users} on ${users.id} = ${posts.authorId}
    where ${posts.id} = pool.id and ${isSuggestible(now)} and ${users.id} <> ${id}
      and ${users.interestMask} & ${interestMaskOf(id)} <> 0
      and not ${users.isPrivate} and not ${hasMuted(id, users.id, 'post')}
      and ${isVisibleTo(id)} and not ${isFollowing(id, users.id)} offset 0) eligible`
  const bar = sql`select pool.popularity
    from (select * from pool order by popularity desc offset 0) pool, ${eligible}
    order by pool.popularity desc offset ${constant(2 * maxSuggested - 1)} limit 1`
  return sql`with pool as materialized (${candidatePool(now)})
    select eligible.*
    from (select distinct id from pool where popularity + ${maxInterestPoints} >= coalesce((${bar}), 0)) pool,
      ${eligible}
    where exists (select from follows where follower_id = ${id}) and eligible.id not in (${listed})
    order by eligible.score desc, eligible.created_at desc, eligible.id desc
    limit greatest(0, ${maxSuggested} - (select count(*) from ${posts}
      where ${posts.id} = any(array(${listed})) and not ${isFollowing(id, posts.authorId)}))`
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
  const listed = sql`select unnest(${unseen(listedIds ?? [], 'uuid[]')})`
  const isLeft = listedIds
    ? sql`created_at <= ${viewer.now.toISOString()} and id not in (${listed})`
    : sql`true`
  const rows = await db.rows<{ id: string }>(sql`
    select id from ((${followedPosts(viewer, count, isLeft)}) union all (${suggestedPosts(viewer, listed)})) scored
    where ${isLeft} order by score desc, created_at desc, id desc limit ${constant(count)}`)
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

/**
 * Keeps one extra day, since a feed that is still being paged uses the 7 days before its first
 * page.
 */
export async function sweepRecentPosts(db: Db, now: Date): Promise<void> {
  await db
    .delete(recentPosts)
    .where(lt(recentPosts.createdAt, secondsAfter(now, -windowSeconds - day)))
}
