import { type FeedPost, feedRoutes, type Post } from '@snp/contract'
import { call } from '../services/http'
import { createMemberStore } from '../stores/member-store'
import { type List, type ListSource, readFromTop, useList } from './core/lists'
import { type Entry, showInList } from './core/overlays'
import { markStale } from './core/stale'
import { isMutedPost } from './discovery'
import { acceptPost, findPost } from './posts'
import { showOwnStory } from './stories'

export type FeedEntry = Entry & Pick<FeedPost, 'isSuggested'> & { isOwnNew?: true }

const pageSize = 10
const freshMs = 15 * 60_000

/** Only `refreshFeed` ranks it anew, so posts never change places under a reader's thumb. */
export const feedList: ListSource<FeedPost, FeedEntry> = {
  key: ['feed'],
  read: (cursor) => call(feedRoutes.read, { query: { cursor, limit: pageSize } }),
  accept: ({ isSuggested, ...post }) => ({ ...acceptPost(post), isSuggested }),
  arrange: (entries) =>
    entries.filter(
      (entry) =>
        !isMutedPost(entry) && (entry.isSuggested || findPost(entry.id)?.relation !== 'none'),
    ),
  isKeptOffline: true,
  skipsCatchUp: true,
  freshMs: Number.POSITIVE_INFINITY,
}

const useFreshness = createMemberStore({ freshUntilMs: 0 })

export function useFeed(): List<FeedEntry> {
  return useList(feedList)
}

export function markFeedOutdated(): void {
  useFreshness.setState({ freshUntilMs: 0 })
}

export function isFeedOutdated(): boolean {
  return Date.now() > useFreshness.getState().freshUntilMs
}

export async function refreshFeed(): Promise<void> {
  // Set before the read, so that a follow made during the read marks the feed as outdated again.
  useFreshness.setState({ freshUntilMs: Date.now() + freshMs })
  await readFromTop(feedList).catch((error: unknown) => {
    markFeedOutdated()
    throw error
  })
}

/** Puts what the member has just published in the stories row, or on top of the feed until its next refresh. */
export function showOwnPost(post: Post): void {
  if (post.status !== 'visible') return
  if (post.kind === 'story') return void showOwnStory(post)
  showInList(feedList.key, { ...acceptPost(post), isSuggested: false, isOwnNew: true })
  void markStale(['posts', 'of', post.authorId])
}
