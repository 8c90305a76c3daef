import { comments, likes, posts, users } from '@snp/db'
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm'
import { type Commit, tellWatchers } from '../platform/commit'

/** A post's stored counts leave out suspended members, since lists hide their likes and comments. */
export function isCounted(memberId: string | SQLWrapper): SQL<boolean> {
  return sql`(select status <> 'suspended' from ${users} marker where marker.id = ${memberId})`
}

/** For a query of `posts`: its counts without those whom a block hides from this viewer's lists. */
export function countsFor(viewerId: string): Record<'likeCount' | 'commentCount', SQL<number>> {
  const hidden = sql`any(array(select id from (
      select blocked_id as id from blocks where blocker_id = ${viewerId}
      union select blocker_id from blocks where blocked_id = ${viewerId}) other
    where ${isCounted(sql`other.id`)}))`
  const less = (count: SQL, marks: SQL): SQL<number> =>
    sql`case when ${count} = 0 then 0 else ${count} - (select count(*)::int from ${marks}) end`
  return {
    likeCount: less(
      sql`posts.like_count`,
      sql`${likes} where post_id = posts.id and user_id = ${hidden}`,
    ),
    commentCount: less(
      sql`posts.comment_count`,
      sql`${comments} where post_id = posts.id and status = 'visible' and author_id = ${hidden}`,
    ),
  }
}

/** One row for each like and comment of a member, with what it adds to its post's counts. */
function marksOf(memberId: string): SQL {
  return sql`select post_id, 1 as liked, 0 as commented from ${likes} where user_id = ${memberId}
    union all select post_id, 0, (status = 'visible')::int from ${comments} where author_id = ${memberId}`
}

/** Locks the posts of these marks, in order of id, and returns their ids. */
async function lockPostsOf({ tx }: Commit, marks: SQL, which: SQL): Promise<string[]> {
  const locked = await tx.rows<{ id: string }>(sql`select id from ${posts}
    where id = any(array(select post_id from (${marks}) marks)) and ${which} order by id for no key update`)
  return locked.map(({ id }) => id)
}

async function shift(commit: Commit, marks: SQL, postIds: string[], sign: SQL): Promise<void> {
  if (postIds.length === 0) return
  await commit.tx.rows(sql`update ${posts} set like_count = like_count + ${sign} * tally.likes,
      comment_count = comment_count + ${sign} * tally.comments
    from (select post_id, sum(liked)::int as likes, sum(commented)::int as comments
          from (${marks}) marks group by post_id) tally
    where id = tally.post_id and id = any(${sql.param(postIds)}::uuid[])`)
  for (const id of postIds) tellWatchers(commit, id)
}

/** Takes a member's likes and comments out of every count at a suspension, or puts them back. */
export async function shiftMarksOf(commit: Commit, memberId: string, sign: 1 | -1): Promise<void> {
  const marks = marksOf(memberId)
  await shift(commit, marks, await lockPostsOf(commit, marks, sql`true`), sql`${sign}::int`)
}

/** For a block, which holds both members' rows: removes what each left on the other's posts. */
export async function removeMarksBetween(
  commit: Commit,
  one: string,
  other: string,
): Promise<void> {
  for (const [memberId, authorId] of [
    [one, other],
    [other, one],
  ] as const) {
    const marks = marksOf(memberId)
    const ids = await lockPostsOf(commit, marks, sql`author_id = ${authorId}`)
    if (ids.length === 0) continue
    await shift(commit, marks, ids, sql`-${isCounted(memberId)}::int`)
    const isOnThem = sql`post_id = any(${sql.param(ids)}::uuid[])`
    await commit.tx.rows(sql`delete from ${likes} where user_id = ${memberId} and ${isOnThem}`)
    await commit.tx.rows(sql`delete from ${comments} where author_id = ${memberId} and ${isOnThem}`)
  }
}
