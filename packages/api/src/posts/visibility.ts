import { type Db, type PostRow, posts, users } from '@snp/db'
import { and, eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm'
import {
  isFollowing,
  isSelfOrVisibleTo,
  sharesWith,
  takesCommentsFrom,
} from '../members/visibility'
import type { Viewer } from '../platform/callers'
import { found, refuse } from '../platform/refusal'

/** A viewer whose id may be a column, to ask for many at once. */
type AnyViewer = Pick<Viewer, 'now'> & { id: string | SQLWrapper }

/** Checks the post's status, expiry and audience, but not its author. `maySee` checks both. */
export function isOpenTo({ id, now }: AnyViewer): SQL {
  return sql`(${posts.status} = 'visible'
    and (${posts.expiresAt} is null or ${posts.expiresAt} > ${now.toISOString()})
    and (${posts.audience} = 'everyone' or ${posts.authorId} = ${id}
      or (${isFollowing(id, posts.authorId)} and ${isFollowing(posts.authorId, id)})))`
}

/** The one rule for seeing a post or story, in a query that joins `users` as its author. */
export function maySee(viewer: AnyViewer): SQL {
  return sql`(${isOpenTo(viewer)} and ${isSelfOrVisibleTo(viewer.id)} and ${sharesWith(viewer.id)})`
}

export function maySeePostWithId(viewer: Viewer, postId: SQLWrapper): SQL {
  return sql`exists (select from ${posts} join ${users} on ${users.id} = ${posts.authorId}
    where ${posts.id} = ${postId} and ${maySee(viewer)})`
}

function selectVisible(db: Db, viewer: Viewer, id: string, kind?: PostRow['kind']) {
  return db
    .select({ post: posts })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(eq(posts.id, id), kind && eq(posts.kind, kind), maySee(viewer)))
}

export async function seekVisiblePost(
  db: Db,
  viewer: Viewer,
  id: string,
  kind?: PostRow['kind'],
): Promise<PostRow | undefined> {
  const [row] = await selectVisible(db, viewer, id, kind)
  return row?.post
}

export async function findVisiblePost(
  ...search: Parameters<typeof seekVisiblePost>
): Promise<PostRow> {
  return found(await seekVisiblePost(...search))
}

/** Every change to a post's likes or comments takes this lock first, so its counts stay exact. */
export async function lockVisiblePost(tx: Db, viewer: Viewer, id: string): Promise<PostRow> {
  const [row] = await selectVisible(tx, viewer, id, 'post').for('no key update', { of: posts })
  return found(row).post
}

/** Like `lockVisiblePost`, and refuses a writer whose comments the author does not take. */
export async function lockPostToComment(tx: Db, writer: Viewer, id: string): Promise<PostRow> {
  const post = await lockVisiblePost(tx, writer, id)
  const isTaken = and(eq(users.id, post.authorId), takesCommentsFrom(writer.id))
  if ((await tx.$count(users, isTaken)) === 0) throw refuse('comments_restricted')
  return post
}
