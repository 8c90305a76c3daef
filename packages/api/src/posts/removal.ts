import { comments, type Db, likes, posts, savedPosts, storyViews } from '@snp/db'
import { and, eq, sql } from 'drizzle-orm'
import { type Commit, tellWatchers } from '../platform/commit'
import { lockPostOfComment, shiftCommentCount } from './comments'
import { eraseKeepsakes } from './paid/keepsakes'
import { erasePosts } from './write'

export type Sight = 'visible' | 'hidden'

const opposite = { visible: 'hidden', hidden: 'visible' } as const

/**
 * Takes a post or story, and its media, out of every member's sight, or back. A deleted one stays
 * so. Returns whether that changed anything.
 */
export async function setPostSight(commit: Commit, id: string, status: Sight): Promise<boolean> {
  tellWatchers(commit, id)
  const changed = await commit.tx
    .update(posts)
    .set({ status })
    .where(and(eq(posts.id, id), eq(posts.status, opposite[status])))
    .returning({ id: posts.id })
  return changed.length > 0
}

/** Like `setPostSight`. */
export async function setCommentSight(commit: Commit, id: string, status: Sight): Promise<boolean> {
  const { tx } = commit
  const postId = await lockPostOfComment(tx, eq(comments.id, id))
  if (!postId) return false
  const [changed] = await tx
    .update(comments)
    .set({ status })
    .where(and(eq(comments.id, id), eq(comments.status, opposite[status])))
    .returning()
  if (changed) await shiftCommentCount(commit, changed, status === 'visible' ? 1 : -1)
  return changed !== undefined
}

/** Removes a member's posts, stories, comments, likes and views, and corrects others' counts. */
export async function removePostsOfMember(tx: Db, memberId: string): Promise<void> {
  // In order of id, so that two members who liked each other can leave at the same moment.
  await tx.rows(sql`select from posts where id in (
      select id from posts where author_id = ${memberId}
      union select post_id from likes where user_id = ${memberId}
      union select post_id from comments where author_id = ${memberId})
    order by id for no key update`)
  await erasePosts(tx, eq(posts.authorId, memberId))
  await eraseKeepsakes(tx, memberId)
  await tx.rows(sql`with gone as (delete from ${likes} where user_id = ${memberId} returning post_id)
    update posts set like_count = like_count - 1 from gone where posts.id = gone.post_id`)
  await tx.rows(sql`with gone as (
      delete from ${comments} where author_id = ${memberId} returning post_id, status)
    update posts set comment_count = comment_count - tally.total
    from (select post_id, count(*) as total from gone where status = 'visible' group by 1) tally
    where posts.id = tally.post_id`)
  for (const marks of [storyViews, savedPosts])
    await tx.delete(marks).where(eq(marks.userId, memberId))
}
