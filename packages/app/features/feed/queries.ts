import { feedRoutes, type Post } from '@snp/contract'
import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query'
import { changeLists } from '../../provider/query/change'
import { keptOffline, queryClient } from '../../provider/query/client'
import { byCursor, itemsOf, type Pages } from '../../provider/query/pages'
import { call } from '../../services/http'
import { createMemberStore } from '../../stores/member-store'
import { readAndNote } from '../posts/latest'
import { type ListQuery, postKeys } from '../posts/queries'

const pageSize = 10
const freshMs = 15 * 60_000

/** Only `refreshFeed` reads it anew, so posts never change places under a reader's thumb. */
const feedQuery = infiniteQueryOptions({
  ...byCursor,
  ...keptOffline,
  meta: { ...keptOffline.meta, skipsCatchUp: true },
  queryKey: [...postKeys.lists, 'feed'],
  queryFn: ({ pageParam: cursor, signal }) =>
    readAndNote(call(feedRoutes.read, { query: { cursor, limit: pageSize } }, { signal })),
  staleTime: Number.POSITIVE_INFINITY,
})

/** What the member published since the last refresh. It sits on top of the feed. */
export const useOwnNewPosts = createMemberStore<{ posts: Post[] }>({ posts: [] })

const useFreshness = createMemberStore({ freshUntilMs: 0 })

export function useFeed(): ListQuery<Post> {
  return useInfiniteQuery(feedQuery)
}

export function markFeedOutdated(): void {
  useFreshness.setState({ freshUntilMs: 0 })
}

export function isFeedOutdated(): boolean {
  return Date.now() > useFreshness.getState().freshUntilMs
}

/** Reads the first page of a new order. If that fails, the old posts stay. */
export async function refreshFeed(): Promise<void> {
  const { queryKey } = feedQuery
  // The list may ask for a next page during the wait, and the read below would only join that one.
  while (queryClient.getQueryData(queryKey) && queryClient.isFetching({ queryKey })) {
    await queryClient.cancelQueries({ queryKey })
  }
  // First, so that a follow during the read outdates it again.
  useFreshness.setState({ freshUntilMs: Date.now() + freshMs })
  try {
    await queryClient.infiniteQuery({ ...feedQuery, pages: 1, staleTime: 0 })
  } catch (error) {
    markFeedOutdated()
    throw error
  }
}

/** Leaves the other posts where they are. */
export function dropFromFeed(isGone: (post: Post) => boolean): void {
  if (!itemsOf(queryClient.getQueryData<Pages<Post>>(feedQuery.queryKey)).some(isGone)) return
  changeLists<Post>(feedQuery.queryKey, (posts) => posts.filter((post) => !isGone(post)))
}
