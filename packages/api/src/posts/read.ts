import { fromInterestMask, type Page, type PageQuery, type Post } from '@snp/contract'
import { type Db, likes, posts, savedPosts, users } from '@snp/db'
import { and, desc, eq, type SQL, sql } from 'drizzle-orm'
import { readMediaOf } from '../media'
import { interestMaskOf } from '../members/lookups'
import { personColumns, toPerson } from '../members/person'
import { isFollowing, isSelfOrVisibleTo, takesCommentsFrom } from '../members/visibility'
import type { Viewer } from '../platform/callers'
import { isPast, toPage } from '../platform/paging'
import { found } from '../platform/refusal'
import { countsFor } from './counts'
import { prepareMentions } from './mentions'
import { maySee } from './visibility'

/** In a query that joins `users` as the author. */
export const postVersion = sql<number>`${posts.version} + ${users.version}`

function hasMarked(viewerId: string, marks: typeof likes): SQL<boolean> {
  return sql`exists (select from ${marks}
    where ${marks.userId} = ${viewerId} and ${marks.postId} = ${posts.id})`
}

/** Posts as one member sees them, newest first. It applies no visibility rule. */
export async function selectPosts(
  db: Db,
  viewerId: string,
  which: SQL | undefined,
  limit: number,
): Promise<Post[]> {
  const rows = await db
    .select({
      post: posts,
      author: personColumns,
      sharedMask: sql<number>`${users.interestMask} & ${interestMaskOf(viewerId)}`,
      relation: sql<Post['relation']>`case when ${users.id} = ${viewerId} then 'self'
        when not ${isFollowing(viewerId, users.id)} then 'none'
        when ${isFollowing(users.id, viewerId)} then 'friend' else 'following' end`,
      followsYou: isFollowing(users.id, viewerId),
      canComment: takesCommentsFrom(viewerId),
      ...countsFor(viewerId),
      version: postVersion,
      isLiked: hasMarked(viewerId, likes),
      isSaved: hasMarked(viewerId, savedPosts),
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(which)
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(limit)
  const ids = rows.map(({ post }) => post.id)
  const [mediaByPost, showMentions] = await Promise.all([
    readMediaOf(db, 'post', ids),
    prepareMentions(
      db,
      viewerId,
      rows.map(({ post }) => post.mentioned),
    ),
  ])
  return rows.map(
    ({ post: { clientId, mentioned, canvas, ...post }, author, sharedMask, ...asSeen }) => {
      const { mentions, rename } = showMentions(mentioned)
      return {
        author: toPerson(author),
        ...post,
        ...asSeen,
        sharedInterests: fromInterestMask(sharedMask),
        caption: rename(post.caption),
        mentions,
        media: mediaByPost.get(post.id) ?? [],
        canvas: canvas && {
          ...canvas,
          texts: canvas.texts.map((block) => ({ ...block, text: rename(block.text) })),
        },
        createdAt: post.createdAt.toISOString(),
        editedAt: post.editedAt?.toISOString() ?? null,
        expiresAt: post.expiresAt?.toISOString() ?? null,
      }
    },
  )
}

/** Those of these posts that the viewer may see, in the order given. */
export async function readPosts(db: Db, viewer: Viewer, ids: string[]): Promise<Post[]> {
  if (ids.length === 0) return []
  const which = and(sql`${posts.id} = any(${sql.param(ids)}::uuid[])`, maySee(viewer))
  const visible = await selectPosts(db, viewer.id, which, ids.length)
  const byId = new Map(visible.map((post) => [post.id, post]))
  return ids.flatMap((id) => byId.get(id) ?? [])
}

export async function readPost(db: Db, viewer: Viewer, id: string): Promise<Post> {
  const [post] = await readPosts(db, viewer, [id])
  return found(post)
}

export async function readPostsOfMember(
  db: Db,
  viewer: Viewer,
  authorId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const [author] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, authorId), isSelfOrVisibleTo(viewer.id)))
  const which = and(
    eq(posts.authorId, found(author).id),
    eq(posts.kind, 'post'),
    maySee(viewer),
    isPast(cursor, posts.createdAt, posts.id),
  )
  return toPage(
    await selectPosts(db, viewer.id, which, limit + 1),
    limit,
    (post) => [post.createdAt, post.id],
    (post) => post,
  )
}
