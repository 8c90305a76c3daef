import type { CommentThread, Page, PageQuery, PostComment } from '@snp/contract'
import { comments, type Db, users } from '@snp/db'
import { and, desc, eq, type SQL, sql } from 'drizzle-orm'
import { personColumns, toPerson } from '../members/person'
import { isSelfOrVisibleTo } from '../members/visibility'
import type { Viewer } from '../platform/callers'
import { isPast, toPage } from '../platform/paging'
import { found } from '../platform/refusal'
import { prepareMentions } from './mentions'
import { findVisiblePost } from './visibility'

const answersShown = 2

/** In a query that joins `users` as the writer. */
function isShownTo(viewerId: string): SQL {
  return sql`(${comments.status} = 'visible' and ${isSelfOrVisibleTo(viewerId)})`
}

/** Newest first. It leaves out writers whom the viewer may not see, and does not check the post. */
export async function selectComments(
  db: Db,
  viewerId: string,
  which: SQL | undefined,
  limit: number,
): Promise<PostComment[]> {
  const rows = await db
    .select({ comment: comments, author: personColumns })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(and(which, isShownTo(viewerId)))
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(limit)
  const showMentions = await prepareMentions(
    db,
    viewerId,
    rows.map(({ comment }) => comment.mentioned),
  )
  return rows.map(({ comment: { id, postId, parentId, text, mentioned, createdAt }, author }) => {
    const { mentions, rename } = showMentions(mentioned)
    return {
      id,
      postId,
      parentId,
      authorId: author.id,
      author: toPerson(author),
      text: rename(text),
      mentions,
      createdAt: createdAt.toISOString(),
    }
  })
}

function toCommentPage(rows: PostComment[], limit: number): Page<PostComment> {
  return toPage(
    rows,
    limit,
    ({ createdAt, id }) => [createdAt, id],
    (comment) => comment,
  )
}

async function selectPage(
  db: Db,
  viewerId: string,
  which: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<PostComment>> {
  const isWanted = and(which, isPast(cursor, comments.createdAt, comments.id))
  return toCommentPage(await selectComments(db, viewerId, isWanted, limit + 1), limit)
}

async function withAnswers(
  db: Db,
  viewerId: string,
  parents: PostComment[],
): Promise<CommentThread[]> {
  if (parents.length === 0) return []
  const parentIds = sql.param(parents.map(({ id }) => id))
  const isLatest = sql`${comments.id} = any(array(
    select answer.id from unnest(${parentIds}::uuid[]) parent(id), lateral (
      select ${comments.id} from ${comments} join ${users} on ${users.id} = ${comments.authorId}
      where ${comments.parentId} = parent.id and ${isShownTo(viewerId)}
      order by ${comments.createdAt} desc, ${comments.id} desc limit ${answersShown + 1}) answer))`
  const answers = await selectComments(db, viewerId, isLatest, parents.length * (answersShown + 1))
  return parents.map((parent) => ({
    ...parent,
    answers: toCommentPage(
      answers.filter(({ parentId }) => parentId === parent.id),
      answersShown,
    ),
  }))
}

export async function findVisibleComment(db: Db, viewer: Viewer, id: string): Promise<PostComment> {
  const [comment] = await selectComments(db, viewer.id, eq(comments.id, id), 1)
  await findVisiblePost(db, viewer, found(comment).postId)
  return found(comment)
}

export async function readThreads(
  db: Db,
  viewer: Viewer,
  postId: string,
  query: PageQuery,
): Promise<Page<CommentThread>> {
  await findVisiblePost(db, viewer, postId, 'post')
  // An answer whose comment this reader may not see stands alone, so that the list matches the count.
  const standsAlone = sql`(${comments.parentId} is null or not exists (
    select from (select ${comments.parentId} as id) parent, lateral (
      select from ${comments} join ${users} on ${users.id} = ${comments.authorId}
      where ${comments.id} = parent.id and ${isShownTo(viewer.id)} offset 0) shown))`
  const page = await selectPage(db, viewer.id, and(eq(comments.postId, postId), standsAlone), query)
  return { ...page, items: await withAnswers(db, viewer.id, page.items) }
}

export async function readThreadOf(db: Db, viewer: Viewer, id: string): Promise<CommentThread> {
  const comment = await findVisibleComment(db, viewer, id)
  const [parent = comment] = await selectComments(
    db,
    viewer.id,
    eq(comments.id, comment.parentId ?? id),
    1,
  )
  const [thread] = await withAnswers(db, viewer.id, [parent])
  return found(thread)
}

export async function readAnswers(
  db: Db,
  viewer: Viewer,
  id: string,
  query: PageQuery,
): Promise<Page<PostComment>> {
  await findVisibleComment(db, viewer, id)
  return selectPage(db, viewer.id, eq(comments.parentId, id), query)
}
