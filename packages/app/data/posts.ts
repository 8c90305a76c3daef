import { type Post, type PostEdit, postRoutes } from '@snp/contract'
import { call, isRefusedWith } from '../services/http'
import { useSession } from '../stores/session'
import { type List, useList } from './core/lists'
import type { Entry } from './core/overlays'
import { askAbout, isGone, markGone, markPresent } from './core/presence'
import { type Loading, useRead } from './core/reads'
import { markStale } from './core/stale'
import { tableNamed, useStored } from './core/tables'
import { createToggle } from './core/toggle'
import { useWatch } from './core/watch'
import { acceptMember, findMember } from './members'
import { acceptRelation, relationWith } from './relations'

type StoredPost = Omit<Post, 'author' | 'relation' | 'followsYou'>

const gridPageSize = 18

const posts = tableNamed<StoredPost>('posts')

export function acceptPost({ author, relation, followsYou, ...post }: Post): Entry {
  const isFollowing = relation === 'friend' || relation === 'following'
  acceptMember(author)
  acceptRelation({ ...author, isFollowing, followsYou })
  posts.accept(post)
  markPresent(post)
  return { id: post.id, needs: [post.id, author.id] }
}

function relationOf(authorId: string): Pick<Post, 'relation' | 'followsYou'> {
  const { isFollowing, followsYou } = relationWith(authorId)
  if (authorId === useSession.getState().session?.memberId) return { relation: 'self', followsYou }
  if (!isFollowing) return { relation: 'none', followsYou }
  return { relation: followsYou ? 'friend' : 'following', followsYou }
}

/** Undefined when it or its author is gone, or it has not been loaded. */
export function findPost(id: string): Post | undefined {
  const post = isGone(id) ? undefined : posts.get(id)
  const author = post && findMember(post.authorId)
  return author && { ...post, author, ...relationOf(author.id) }
}

export function postIdsBy(authorId: string): string[] {
  return posts.all().flatMap((post) => (post.authorId === authorId ? post.id : []))
}

export function usePost(id: string): Post | undefined {
  const post = useStored(() => findPost(id))
  useWatch(id, post?.authorId)
  return post
}

export async function readPost(id: string): Promise<Entry> {
  return acceptPost(await askAbout(id, () => call(postRoutes.read, { params: { id } })))
}

const offerRefusals = ['price_changed', 'post_sold', 'post_unavailable'] as const

/** A refusal can show that the post has changed unheard, while the socket was down. It is then read again. */
export function payingFor<Reply>(
  id: string | undefined,
  pay: () => Promise<Reply>,
): Promise<Reply> {
  return pay().catch((error: unknown) => {
    if (id && offerRefusals.some((code) => isRefusedWith(error, code)))
      readPost(id).catch(() => undefined)
    throw error
  })
}

/** For a post's own screens. They open at once, and offline, with the copy that is held. */
export function usePostLoading(id: string): Loading<Post> {
  const read = useRead({
    key: ['posts', 'one', id],
    read: () => readPost(id),
    freshMs: 0,
  })
  const hasGone = useStored(() => isGone(id) || isGone(posts.get(id)?.authorId ?? ''))
  return { ...read, data: usePost(id), isGone: hasGone }
}

export function usePostsOf(id: string): List<Entry> {
  return useList({
    key: ['posts', 'of', id],
    read: (cursor) =>
      call(postRoutes.ofMember, { params: { id }, query: { cursor, limit: gridPageSize } }),
    accept: acceptPost,
    // A profile opened by `@handle` learns its id first.
    isEnabled: !id.startsWith('@'),
  })
}

export function useLikers(id: string): List<Entry> {
  return useList({
    key: ['posts', 'about', id, 'likers'],
    read: (cursor) =>
      askAbout(id, () => call(postRoutes.likers, { params: { id }, query: { cursor } })),
    accept: acceptMember,
    freshMs: 0,
  })
}

const liking = createToggle(async (id, isLiked) => {
  const route = isLiked ? postRoutes.like : postRoutes.unlike
  acceptPost(await askAbout(id, () => call(route, { params: { id } })))
})

export const setLiked = liking.set

/** The heart and its count, a tap that is still on its way included. */
export function useLikes(post: Post): Pick<Post, 'isLiked' | 'likeCount'> {
  const isLiked = liking.useWish(post.id) ?? post.isLiked
  return { isLiked, likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked) }
}

const savedKey = ['posts', 'saved']

const saving = createToggle(async (id, isSaved) => {
  const route = isSaved ? postRoutes.save : postRoutes.unsave
  acceptPost(await askAbout(id, () => call(route, { params: { id } })))
  void markStale(savedKey)
})

export const setSaved = saving.set

export function useIsSaved(post: Post): boolean {
  return saving.useWish(post.id) ?? post.isSaved
}

export function useSavedPosts(): List<Entry> {
  return useList({
    key: savedKey,
    read: (cursor) => call(postRoutes.saved, { query: { cursor, limit: gridPageSize } }),
    accept: acceptPost,
    arrange: (entries) => entries.filter(({ id }) => posts.get(id)?.isSaved),
    freshMs: 0,
    isKeptOffline: true,
  })
}

export async function editPost(id: string, body: PostEdit): Promise<void> {
  acceptPost(await askAbout(id, () => call(postRoutes.edit, { params: { id }, body })))
}

/** Deletes a post or a story. */
export async function deletePost(id: string): Promise<void> {
  await call(postRoutes.remove, { params: { id } })
  markGone(id)
}
