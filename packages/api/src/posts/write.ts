import {
  isTooLong,
  mediaLimits,
  type NewPost,
  type Post,
  type PostKind,
  postLimits,
  type Rate,
} from '@snp/contract'
import { comments, type Db, likes, posts, postTerms, storyViews } from '@snp/db'
import { and, eq, ne, type SQL, sql } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { attachMedia, releaseMedia } from '../media'
import type { Viewer } from '../platform/callers'
import { day, hour, secondsAfter } from '../platform/clock'
import { inCommit, tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { spendQuota } from '../platform/quota'
import { found, refuse } from '../platform/refusal'
import { readPost, selectPosts } from './read'
import { indexPosts } from './terms'
import { lockVisiblePost } from './visibility'

const dailyRates: Record<PostKind, Rate> = {
  post: { max: 200, perSeconds: day },
  story: { max: 100, perSeconds: day },
}

async function findMade(db: Db, authorId: string, which: SQL): Promise<Post | undefined> {
  const [post] = await selectPosts(db, authorId, and(eq(posts.authorId, authorId), which), 1)
  return post
}

/** `author.now` is the time of the post. */
export async function createPost(deps: Deps, author: Viewer, draft: NewPost): Promise<Post> {
  const { kind, caption, audience, clientId, mediaKeys, altTexts } = draft
  const id = uuid()
  const isThisDraft = clientId ? eq(posts.clientId, clientId) : eq(posts.id, id)
  const earlier = clientId && (await findMade(deps.db, author.id, isThisDraft))
  if (earlier) return earlier
  if (!caption && mediaKeys.length === 0) throw refuse('post_empty')
  await spendQuota(deps, `${kind} ${author.id}`, dailyRates[kind])

  await deps.db.atomically(async (tx) => {
    const added = await tx
      .insert(posts)
      .values({
        id,
        authorId: author.id,
        kind,
        caption,
        audience,
        clientId,
        createdAt: author.now,
        expiresAt: kind === 'story' ? secondsAfter(author.now, postLimits.storyHours * hour) : null,
      })
      .onConflictDoNothing()
      .returning({ id: posts.id })
    if (added.length === 0) return
    await indexPosts(tx, [id])
    const media = await attachMedia(tx, {
      uploaderId: author.id,
      ownerType: 'post',
      ownerId: id,
      keys: mediaKeys,
      types: ['image', 'video'],
      altTexts,
    })
    if (media.length > 1 && media.some(({ type }) => type === 'video')) {
      throw refuse('video_not_alone')
    }
    if (media.some(({ durationSec }) => isTooLong('video', durationSec ?? 0))) {
      throw refuse('media_too_long', { seconds: mediaLimits.seconds.video })
    }
  })
  return found(await findMade(deps.db, author.id, isThisDraft))
}

export function editCaption(
  deps: Deps,
  author: Viewer,
  id: string,
  caption: string,
): Promise<Post> {
  return inCommit(deps, async (commit) => {
    const { tx } = commit
    const before = await lockVisiblePost(tx, author, id)
    if (before.authorId !== author.id) throw refuse('not_found')
    if (caption !== before.caption) {
      await tx.update(posts).set({ caption, editedAt: author.now }).where(eq(posts.id, id))
      await indexPosts(tx, [id])
      tellWatchers(commit, id)
    }
    const post = await readPost(tx, author, id)
    if (!caption && post.media.length === 0) throw refuse('post_empty')
    return post
  })
}

/** Empties posts, and removes their media, likes, comments and views. Returns how many. */
export async function erasePosts(tx: Db, which: SQL | undefined): Promise<number> {
  const erased = await tx
    .update(posts)
    .set({ status: 'deleted', caption: '', likeCount: 0, commentCount: 0 })
    .where(and(which, ne(posts.status, 'deleted')))
    .returning({ id: posts.id })
  if (erased.length === 0) return 0
  const ids = erased.map(({ id }) => id)
  for (const table of [likes, comments, storyViews, postTerms]) {
    await tx.delete(table).where(sql`${table.postId} = any(${sql.param(ids)}::uuid[])`)
  }
  await releaseMedia(tx, 'post', sql`(select unnest(${sql.param(ids)}::uuid[]))`)
  return erased.length
}

/** Safe to repeat. */
export async function deletePost(deps: Deps, authorId: string, id: string): Promise<void> {
  const isOwn = and(eq(posts.id, id), eq(posts.authorId, authorId))
  const [post] = await deps.db.select({ id: posts.id }).from(posts).where(isOwn)
  found(post)
  await inCommit(deps, async (commit) => {
    if ((await erasePosts(commit.tx, isOwn)) > 0) tellWatchers(commit, id)
  })
}
