import type { NewComment, Page, PageQuery, PostComment } from '@snp/contract'
import { comments, type Db, posts, users } from '@snp/db'
import { and, desc, eq, or, type SQL, sql } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { raiseAlert } from '../alerts/raise'
import { holdMember } from '../members/lookups'
import { personColumns, toPerson } from '../members/person'
import { isSelfOrVisibleTo } from '../members/visibility'
import type { Viewer } from '../platform/callers'
import { type Commit, inCommit, tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { isPast, toPage } from '../platform/paging'
import { found } from '../platform/refusal'
import { isCounted } from './counts'
import { findVisiblePost, lockPostToComment } from './visibility'

async function selectComments(
  db: Db,
  viewerId: string,
  which: SQL | undefined,
  limit: number,
): Promise<PostComment[]> {
  const rows = await db
    .select({ comment: comments, author: personColumns })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(and(which, eq(comments.status, 'visible'), isSelfOrVisibleTo(viewerId)))
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(limit)
  return rows.map(({ comment: { id, postId, authorId, text, createdAt }, author }) => ({
    id,
    postId,
    authorId,
    author: toPerson(author),
    text,
    createdAt: createdAt.toISOString(),
  }))
}

export async function findVisibleComment(db: Db, viewer: Viewer, id: string): Promise<PostComment> {
  const [comment] = await selectComments(db, viewer.id, eq(comments.id, id), 1)
  await findVisiblePost(db, viewer, found(comment).postId)
  return found(comment)
}

export async function readComments(
  db: Db,
  viewer: Viewer,
  postId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PostComment>> {
  await findVisiblePost(db, viewer, postId, 'post')
  const which = and(eq(comments.postId, postId), isPast(cursor, comments.createdAt, comments.id))
  return toPage(
    await selectComments(db, viewer.id, which, limit + 1),
    limit,
    (comment) => [comment.createdAt, comment.id],
    (comment) => comment,
  )
}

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

export function addComment(
  deps: Deps,
  writer: Viewer,
  postId: string,
  { text, clientId = uuid() }: NewComment,
): Promise<PostComment & { commentCount: number }> {
  return inCommit(deps, async (commit) => {
    const { tx } = commit
    await holdMember(tx, writer.id)
    const post = await lockPostToComment(tx, writer, postId)
    const added = await tx
      .insert(comments)
      .values({ id: uuid(), postId, authorId: writer.id, text, clientId, createdAt: writer.now })
      .onConflictDoNothing()
      .returning({ id: comments.id })
    const commentCount = await shiftCommentCount(
      commit,
      { postId, authorId: writer.id },
      added.length,
    )
    const isThis = and(
      eq(comments.authorId, writer.id),
      eq(comments.clientId, clientId),
      eq(comments.postId, postId),
    )
    const [stored] = await selectComments(tx, writer.id, isThis, 1)
    const comment = { ...found(stored), commentCount }
    if (added.length === 0) return comment
    await raiseAlert(
      { ...commit, now: writer.now },
      {
        userId: post.authorId,
        event: 'post.commented',
        refId: postId,
        actorId: writer.id,
        commentId: comment.id,
      },
    )
    return comment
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

export function deleteComment(
  deps: Deps,
  memberId: string,
  id: string,
): Promise<{ postId: string; commentCount: number }> {
  return inCommit(deps, async (commit) => {
    const { tx } = commit
    const mayDelete = or(eq(comments.authorId, memberId), eq(posts.authorId, memberId))
    const postId = found(await lockPostOfComment(tx, and(eq(comments.id, id), mayDelete)))
    const [removed] = await tx.delete(comments).where(eq(comments.id, id)).returning()
    const by = removed?.status === 'visible' ? -1 : 0
    return {
      postId,
      commentCount: await shiftCommentCount(commit, removed ?? { postId, authorId: memberId }, by),
    }
  })
}
