import {
  captionOf,
  checkAmount,
  isTooLong,
  mediaLimits,
  type NewPost,
  type Post,
  type PostEdit,
  type PostKind,
  postLimits,
  type Rate,
} from '@snp/contract'
import {
  comments,
  type Db,
  likes,
  type PostRow,
  posts,
  postTerms,
  savedPosts,
  storyViews,
} from '@snp/db'
import { and, eq, ne, type SQL, sql } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { attachMedia, releaseMedia } from '../media'
import type { Viewer } from '../platform/callers'
import { day, hour, secondsAfter } from '../platform/clock'
import { type Commit, inCommit, tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { spendQuota } from '../platform/quota'
import { found, refuse } from '../platform/refusal'
import { alertReaders, idsIn, keepMentions, resolveMentions } from './mentions'
import { dropSpareThumbnails, keepThumbnails } from './paid/keepsakes'
import { lockOffer } from './paid/offers'
import { readPost, selectPosts } from './read'
import { indexPosts } from './terms'
import { maySeePostWithId } from './visibility'

const dailyRates: Record<PostKind, Rate> = {
  post: { max: 200, perSeconds: day },
  story: { max: 100, perSeconds: day },
}

async function findMade(db: Db, authorId: string, which: SQL): Promise<Post | undefined> {
  const [post] = await selectPosts(db, authorId, and(eq(posts.authorId, authorId), which), 1)
  return post
}

function checkPrice(price: number | null | undefined): void {
  const problem = typeof price === 'number' && checkAmount(price)
  if (problem) throw refuse(problem)
}

/** Once for each member and post, however often an edit takes her name out and puts it back. */
function alertMentioned(commit: Commit, { id, kind, authorId, mentioned }: PostRow): Promise<void> {
  const alert = { refId: id, actorId: authorId, onceKey: `mention ${id}` }
  return alertReaders(
    commit,
    idsIn(mentioned).map((userId) => ({ ...alert, userId, event: `${kind}.mentioned` })),
  )
}

/** `author.now` is the time of the post. */
export async function createPost(deps: Deps, author: Viewer, draft: NewPost): Promise<Post> {
  const { kind, audience, clientId, mediaKeys, altTexts, price } = draft
  const canvas = kind === 'story' ? draft.canvas : null
  const caption = canvas ? captionOf(canvas) : draft.caption
  const id = uuid()
  const isThisDraft = clientId ? eq(posts.clientId, clientId) : eq(posts.id, id)
  const earlier = clientId && (await findMade(deps.db, author.id, isThisDraft))
  if (earlier) return earlier
  if (!caption && mediaKeys.length === 0) throw refuse('post_empty')
  checkPrice(price)
  await spendQuota(deps, `${kind} ${author.id}`, dailyRates[kind])
  const mentioned = await resolveMentions(deps, author.id, caption)

  await inCommit(deps, async (commit) => {
    const { tx } = commit
    const [added] = await tx
      .insert(posts)
      .values({
        id,
        authorId: author.id,
        kind,
        caption,
        mentioned,
        canvas,
        price,
        audience,
        clientId,
        createdAt: author.now,
        expiresAt: kind === 'story' ? secondsAfter(author.now, postLimits.storyHours * hour) : null,
      })
      .onConflictDoNothing()
      .returning()
    if (!added) return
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
    await alertMentioned({ ...commit, now: author.now }, added)
  })
  return found(await findMade(deps.db, author.id, isThisDraft))
}

async function lockOwnPost(tx: Db, author: Viewer, id: string): Promise<PostRow> {
  const [post] = await tx
    .select()
    .from(posts)
    .where(
      and(eq(posts.id, id), eq(posts.authorId, author.id), maySeePostWithId(author, sql`${id}`)),
    )
    .for('no key update')
  return found(post)
}

/** A story's words are part of its picture, so only its price can change. */
export async function editPost(
  deps: Deps,
  author: Viewer,
  id: string,
  edit: PostEdit,
): Promise<Post> {
  checkPrice(edit.price)
  const resolved = await resolveMentions(deps, author.id, edit.caption ?? '')
  return inCommit(deps, async (commit) => {
    const { tx } = commit
    const before = await lockOwnPost(tx, author, id)
    if (before.kind === 'story' && edit.caption !== undefined) throw refuse('not_found')
    const { caption = before.caption, price = before.price } = edit
    const isSold = price !== null && (edit.isSold ?? before.isSold)
    if (price !== before.price || isSold !== before.isSold) {
      await lockOffer(tx, id)
      await tx.update(posts).set({ price, isSold }).where(eq(posts.id, id))
      tellWatchers(commit, id)
    }
    if (caption !== before.caption) {
      const mentioned = keepMentions(caption, before.mentioned, resolved)
      await tx
        .update(posts)
        .set({ caption, mentioned, editedAt: author.now })
        .where(eq(posts.id, id))
      await indexPosts(tx, [id])
      await alertMentioned(commit, { ...before, mentioned: resolved })
      tellWatchers(commit, id)
    }
    const post = await readPost(tx, author, id)
    if (!caption && post.media.length === 0) throw refuse('post_empty')
    return post
  })
}

/** Empties posts, and removes their media, likes, comments and views. Returns how many. */
export async function erasePosts(tx: Db, which: SQL | undefined): Promise<number> {
  await dropSpareThumbnails(tx, which)
  const erased = await tx
    .update(posts)
    .set({
      status: 'deleted',
      caption: '',
      mentioned: null,
      canvas: null,
      price: null,
      isSold: false,
      likeCount: 0,
      commentCount: 0,
    })
    .where(and(which, ne(posts.status, 'deleted')))
    .returning({ id: posts.id })
  if (erased.length === 0) return 0
  const ids = erased.map(({ id }) => id)
  for (const table of [likes, comments, storyViews, savedPosts, postTerms]) {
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
  // Also if it is unpaid, since a payment may be on its way. A file store that is down stops no deletion.
  await keepThumbnails(deps, isOwn).catch((err) => deps.log.warn({ err }, 'thumbnail not kept'))
  await inCommit(deps, async (commit) => {
    await lockOffer(commit.tx, id)
    if ((await erasePosts(commit.tx, isOwn)) > 0) tellWatchers(commit, id)
  })
}
