import { type Post, postRoutes } from '@snp/contract'
import { queryClient } from '../../provider/query/client'
import { refresh } from '../../provider/query/refresh'
import { call } from '../../services/http'
import { useFrame } from '../../services/socket'
import { dropFromFeed, markFeedOutdated, useOwnNewPosts } from '../feed/queries'
import { addOwnStory, dropStory, refreshStories } from '../stories/queries'
import { postKeys, unlistPost } from './queries'

/** Puts what the member has just published on top of their feed, or in the stories row. */
export function showOwnPost(post: Post): void {
  if (post.status !== 'visible') return
  if (post.kind === 'story') return void addOwnStory(post)
  queryClient.setQueryData(postKeys.one(post.id), post)
  useOwnNewPosts.setState(({ posts }) => ({
    posts: [post, ...posts.filter(({ id }) => id !== post.id)],
  }))
  void refresh(postKeys.ofMember(post.authorId))
}

/** Deletes a post or story, and takes it off every screen and out of what is kept for offline. */
export async function deletePost(id: string): Promise<void> {
  await call(postRoutes.remove, { params: { id } })
  useOwnNewPosts.setState(({ posts }) => ({ posts: posts.filter((post) => post.id !== id) }))
  unlistPost(id)
  dropStory(id)
  void queryClient.resetQueries({ queryKey: postKeys.one(id) })
}

export function useLivePosts(): void {
  useFrame('relation.changed', ({ userId, isFollowing, followsYou }) => {
    // This is also all that a member hears of being blocked.
    dropFromFeed(
      ({ authorId, relation, audience }) =>
        authorId === userId &&
        ((!isFollowing && relation !== 'none') || (!followsYou && audience === 'friends')),
    )
    markFeedOutdated()
    void refreshStories()
    void refresh(postKeys.ofMember(userId))
  })
  useFrame('notification.new', ({ notification: { kind, refId } }) => {
    if (kind !== 'like' && kind !== 'comment') return
    void refresh(postKeys.one(refId))
    if (kind === 'comment') void refresh(postKeys.comments(refId))
  })
}
