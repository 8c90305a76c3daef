import type { NewComment, PostComment } from '@snp/contract'
import { type CommentRow, comments, type Db, type PostRow, posts } from '@snp/db'
import { and, eq, or, type SQL, sql } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import type { NewAlert } from '../alerts/raise'
import { holdMember } from '../members/lookups'
import type { Viewer } from '../platform/callers'
import { type Commit, inCommit, tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { found, refuse } from '../platform/refusal'
import { selectComments } from './comment-threads'
import { isCounted } from './counts'
import { alertReaders, idsIn, resolveMentions } from './mentions'
import { lockPostToComment } from './visibility'

/** Returns the new count. */
export async function shiftCommentCount(
  commit: Commit,
  { postId, authorId }: { postId: string; authorId: string },
  by: number,
): Promise<number> {
  tellWatchers(commit, postId)
  const [post] = await commit.tx
    .update(posts)
    .set({ commentCount: sql`${posts.commentCount} + ${by} * ${isCounted(authorId)}::int` })
    .where(eq(posts.id, postId))
    .returning({ commentCount: posts.commentCount })
  return found(post).commentCount
}

async function findAnswered(
  tx: Db,
  writerId: string,
  postId: string,
  id: string,
): Promise<PostComment> {
  const isThis = and(eq(comments.id, id), eq(comments.postId, postId))
  const [answered] = await selectComments(tx, writerId, isThis, 1)
  if (!answered) throw refuse('comment_unavailable')
  return answered
}

/** The most specific alert comes first, since each member gets only one for a comment. */
function alertsAbout(comment: CommentRow, post: PostRow, answered?: PostComment): NewAlert[] {
  const about = { refId: post.id, actorId: comment.authorId, commentId: comment.id }
  const alertOf = (event: NewAlert['event'], userIds: string[]): NewAlert[] =>
    userIds.map((userId) => ({ ...about, event, userId }))
  return [
    ...alertOf('comment.answered', answered ? [answered.authorId] : []),
    ...alertOf('comment.mentioned', idsIn(comment.mentioned)),
    ...alertOf('post.commented', [post.authorId]),
  ]
}

export async function addComment(
  deps: Deps,
  writer: Viewer,
  postId: string,
  { text, answerToId, clientId = uuid() }: NewComment,
): Promise<PostComment & { commentCount: number }> {
  const mentioned = await resolveMentions(deps, writer.id, text)
  const isThis = and(
    eq(comments.authorId, writer.id),
    eq(comments.clientId, clientId),
    eq(comments.postId, postId),
  )
  return inCommit(deps, async (commit) => {
    const { tx } = commit
    await holdMember(tx, writer.id)
    const post = await lockPostToComment(tx, writer, postId)
    const answered = answerToId ? await findAnswered(tx, writer.id, postId, answerToId) : undefined
    const added = await tx
      .insert(comments)
      .values({
        id: uuid(),
        postId,
        parentId: answered?.parentId ?? answered?.id,
        authorId: writer.id,
        text,
        mentioned,
        clientId,
        createdAt: writer.now,
      })
      .onConflictDoNothing()
      .returning()
    const commentCount = await shiftCommentCount(
      commit,
      { postId, authorId: writer.id },
      added.length,
    )
    const alerts = added.flatMap((comment) => alertsAbout(comment, post, answered))
    await alertReaders({ ...commit, now: writer.now }, alerts)
    const [stored] = await selectComments(tx, writer.id, isThis, 1)
    return { ...found(stored), commentCount }
  })
}

/** Locks the post of a comment, whether or not anyone can still see it, and returns its id. */
export async function lockPostOfComment(
  tx: Db,
  which: SQL | undefined,
): Promise<string | undefined> {
  const [post] = await tx
    .select({ id: posts.id })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(which)
    .for('no key update', { of: posts })
  return post?.id
}

/** Its answers go with it. */
export function deleteComment(
  deps: Deps,
  memberId: string,
  id: string,
): Promise<{ postId: string; commentCount: number }> {
  return inCommit(deps, async (commit) => {
    const { tx } = commit
    const mayDelete = or(eq(comments.authorId, memberId), eq(posts.authorId, memberId))
    const postId = found(await lockPostOfComment(tx, and(eq(comments.id, id), mayDelete)))
    tellWatchers(commit, postId)
    const [post] = await tx.rows<{ postId: string; commentCount: number }>(sql`
      with gone as (delete from ${comments} where id = ${id} or parent_id = ${id} returning author_id, status)
      update ${posts} set comment_count = comment_count
        - (select count(*) from gone where status = 'visible' and ${isCounted(sql`gone.author_id`)})
      where id = ${postId} returning id as "postId", comment_count as "commentCount"`)
    return found(post)
  })
}
