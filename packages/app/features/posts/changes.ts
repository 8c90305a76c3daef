import { type Post, postRoutes } from '@snp/contract'
import { queryClient } from '../../provider/query/client'
import { call } from '../../services/http'
import { useFrame } from '../../services/socket'
import { markFeedOutdated, useOwnNewPosts } from '../feed/queries'
import { addOwnStory, dropStories, refreshStories } from '../stories/queries'
import { changeLists, postKeys } from './queries'

/** Puts what the member has just published on top of their feed, or in the stories row. */
export function showOwnPost(post: Post): void {
  if (post.status !== 'visible') return
  if (post.kind === 'story') return void addOwnStory(post)
  queryClient.setQueryData(postKeys.one(post.id), post)
  useOwnNewPosts.setState(({ posts }) => ({
    posts: [post, ...posts.filter(({ id }) => id !== post.id)],
  }))
  void queryClient.invalidateQueries({ queryKey: postKeys.ofMember(post.authorId) })
}

/** Takes posts and stories off every screen, and out of what is kept for offline. */
async function dropPosts(isGone: (post: Post) => boolean): Promise<void> {
  const keep = (posts: Post[]): Post[] => posts.filter((post) => !isGone(post))
  useOwnNewPosts.setState(({ posts }) => ({ posts: keep(posts) }))
  await Promise.all([changeLists(postKeys.lists, keep), dropStories(isGone)])
  void queryClient.resetQueries({
    queryKey: postKeys.opened,
    predicate: ({ state }) => state.data !== undefined && isGone(state.data as Post),
  })
}

export async function deletePost(id: string): Promise<void> {
  await call(postRoutes.remove, { params: { id } })
  await dropPosts((post) => post.id === id)
}

export function useLivePosts(): void {
  useFrame('relation.changed', ({ userId }) => {
    markFeedOutdated()
    void refreshStories()
    void queryClient.invalidateQueries({ queryKey: postKeys.ofMember(userId) })
  })
  useFrame('notification.new', ({ notification: { kind, refId } }) => {
    if (kind !== 'like' && kind !== 'comment') return
    void queryClient.invalidateQueries({ queryKey: postKeys.one(refId) })
    if (kind === 'comment')
      void queryClient.invalidateQueries({ queryKey: postKeys.comments(refId) })
  })
}
