import { type Db, popularPosts, posts, users } from '@snp/db'
import { type SQL, sql } from 'drizzle-orm'
import { day, secondsAfter } from '../core/clock'
import { isFollowing, isVisibleTo } from '../people/visibility'
import { interestMaskOf } from '../posts/read'
import { isOpenTo, type Viewer } from '../posts/visibility'

const windowSeconds = 7 * day
const maxSuggested = 20
const poolSize = 2_000

function isRecent(now: Date): SQL {
  const since = secondsAfter(now, -windowSeconds).toISOString()
  return sql`${posts.kind} = 'post' and ${posts.createdAt} >= ${since}`
}

function isSuggestible(now: Date): SQL {
  return sql`${isRecent(now)} and ${posts.status} = 'visible' and ${posts.audience} = 'everyone'`
}

/** Another node's clock may run a little ahead, so an age is never below zero. */
function popularity(now: Date): SQL {
  const seconds = sql`date_part('epoch', ${now.toISOString()}::timestamptz - ${posts.createdAt})`
  return sql`${posts.likeCount} / (greatest(${seconds}, 0) / 3600 + 2)`
}

function interestPoints(viewerId: string): SQL {
  const shared = sql`(${users.interestMask} & ${interestMaskOf(viewerId)})::bit(32)`
  return sql`2 * least(bit_count(${shared})::int, 3)`
}

/** `offset 0` keeps this a look-up per author, whose cost does not grow with the network. */
function followedPosts(viewer: Viewer): SQL {
  return sql`select recent.id, recent.created_at, author.points + recent.popularity as score
    from (select ${users.id},
            3 * ${isFollowing(users.id, viewer.id)}::int + 1 + ${interestPoints(viewer.id)} as points
          from ${users}
          where ${users.id} = any(array(select followee_id from follows where follower_id = ${viewer.id}))
            and ${isVisibleTo(viewer.id)}
          offset 0) author,
      lateral (select ${posts.id}, ${posts.createdAt}, ${popularity(viewer.now)} as popularity
               from ${posts}
               where ${posts.authorId} = author.id and ${isRecent(viewer.now)} and ${isOpenTo(viewer)}
               offset 0) recent`
}

/** Candidates are sorted first, so that follows and blocks are checked for the best few only. */
function suggestedPosts({ id, now }: Viewer): SQL {
  const fields = sql`${posts.id}, ${posts.authorId}, ${posts.createdAt}, ${popularity(now)} as popularity`
  const author = { id: sql`best.author_id`, status: sql`best.status`, handle: sql`best.handle` }
  return sql`select best.id, best.created_at, best.score
    from (select pool.*, ${users.status}, ${users.handle}, ${interestPoints(id)} + pool.popularity as score
          from ((select ${fields} from ${posts} where ${isSuggestible(now)}
                 order by ${posts.createdAt} desc limit ${poolSize})
                union
                (select ${fields} from ${posts} where ${isSuggestible(now)}
                 and ${posts.id} = any(array(select post_id from ${popularPosts})))) pool
          join ${users} on ${users.id} = pool.author_id
          where ${users.interestMask} & ${interestMaskOf(id)} <> 0
          order by score desc, pool.created_at desc, pool.id desc offset 0) best
    where exists (select from follows where follower_id = ${id})
      and best.author_id <> ${id} and not ${isFollowing(id, author.id)} and ${isVisibleTo(id, author)}
    order by best.score desc, best.created_at desc, best.id desc limit ${maxSuggested}`
}

/** The ids of a member's whole feed, best first, as one SQL array. */
export function rankedIds(viewer: Viewer): SQL {
  return sql`array(select id from ((${followedPosts(viewer)}) union all (${suggestedPosts(viewer)})) scored
    order by score desc, created_at desc, id desc)`
}

export function refreshPopularPosts(db: Db, now: Date): Promise<void> {
  return db.atomically(async (tx) => {
    await tx.delete(popularPosts)
    await tx.rows(sql`insert into ${popularPosts} select ${posts.id} from ${posts}
      where ${isSuggestible(now)} and ${posts.likeCount} > 0
      order by ${popularity(now)} desc limit ${poolSize} on conflict do nothing`)
  })
}
