import { type Page, type PageQuery, type Post, postLimits } from '@snp/contract'
import { type Db, posts, savedPosts } from '@snp/db'
import { and, desc, eq } from 'drizzle-orm'
import type { Viewer } from '../platform/callers'
import { inCommit, tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { isPast, toPage } from '../platform/paging'
import { refuse } from '../platform/refusal'
import { readPosts } from './read'
import { lockVisiblePost, maySeePostWithId } from './visibility'

/** Sets the wanted state, so a repeat changes nothing. */
export function setSaved(
  deps: Deps,
  member: Viewer,
  postId: string,
  isSaved: boolean,
): Promise<void> {
  return inCommit(deps, async (commit) => {
    const { tx } = commit
    const { version } = await lockVisiblePost(tx, member, postId)
    const isOwn = eq(savedPosts.userId, member.id)
    const changed = isSaved
      ? await tx
          .insert(savedPosts)
          .values({ postId, userId: member.id, createdAt: member.now })
          .onConflictDoNothing()
          .returning()
      : await tx
          .delete(savedPosts)
          .where(and(isOwn, eq(savedPosts.postId, postId)))
          .returning()
    if (changed.length === 0) return
    if (isSaved && (await tx.$count(savedPosts, isOwn)) > postLimits.saved) {
      throw refuse('too_many_saved', { max: postLimits.saved })
    }
    await tx
      .update(posts)
      .set({ version: version + 1 })
      .where(eq(posts.id, postId))
    tellWatchers(commit, postId, [member.id])
  })
}

export async function readSaved(
  db: Db,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const { userId, postId, createdAt } = savedPosts
  const rows = await db
    .select()
    .from(savedPosts)
    .where(
      and(
        eq(userId, viewer.id),
        isPast(cursor, createdAt, postId),
        maySeePostWithId(viewer, postId),
      ),
    )
    .orderBy(desc(createdAt), desc(postId))
    .limit(limit + 1)
  const page = toPage(
    rows,
    limit,
    (row) => [row.createdAt, row.postId],
    (row) => row.postId,
  )
  return { ...page, items: await readPosts(db, viewer, page.items) }
}
