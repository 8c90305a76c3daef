import { type Post, type Story, type StoryGroup, storyRoutes } from '@snp/contract'
import { useInfiniteQuery } from '@tanstack/react-query'
import { changeLists } from '../../provider/query/change'
import { keptOffline, queryClient } from '../../provider/query/client'
import { byCursor, itemsOf } from '../../provider/query/pages'
import { refresh } from '../../provider/query/refresh'
import { call } from '../../services/http'
import { createMemberStore } from '../../stores/member-store'
import { serverNow, useServerNow } from '../../stores/server'
import type { ListQuery } from '../posts/queries'

const queryKey = ['stories']
const pageSize = 12
const expiryCheckMs = 10_000

/** Laid over the server's row, which can be read before the server has heard of a view. */
const useSeenHere = createMemberStore<{ stories: Pick<Story, 'id' | 'expiresAt'>[] }>(
  { stories: [] },
  'seen-stories',
)

function rewrite(groups: StoryGroup[], change: (stories: Story[]) => Story[]): StoryGroup[] {
  return groups
    .map((group) => ({ ...group, stories: change(group.stories) }))
    .filter(({ stories }) => stories.length > 0)
}

function isLive({ expiresAt }: Pick<Story, 'expiresAt'>, now: number): boolean {
  return Date.parse(expiresAt ?? '') > now
}

/** Stories end by the clock, so those kept on the phone end offline too. */
export function useStories(): { groups: StoryGroup[]; query: ListQuery<StoryGroup> } {
  const now = useServerNow(expiryCheckMs)
  const query = useInfiniteQuery({
    ...byCursor,
    ...keptOffline,
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      call(storyRoutes.row, { query: { cursor, limit: pageSize } }, { signal }),
  })
  const seenIds = new Set(useSeenHere().stories.map(({ id }) => id))
  const groups = rewrite(itemsOf(query.data), (stories) =>
    stories
      .filter((story) => isLive(story, now))
      .map((story) => (seenIds.has(story.id) ? { ...story, isSeen: true } : story)),
  )
  return { groups, query }
}

export function refreshStories(): Promise<void> {
  return refresh(queryKey)
}

export function refreshStoriesIfStale(): void {
  void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false })
}

export async function addOwnStory(post: Post): Promise<void> {
  changeLists<StoryGroup>(queryKey, (groups, pageIndex) => {
    if (pageIndex > 0) return groups
    const own = groups.find(({ author }) => author.id === post.authorId)
    const earlier = own?.stories.filter(({ id }) => id !== post.id) ?? []
    const stories = [...earlier, { ...post, isSeen: true, viewCount: 0 }]
    return [{ author: post.author, stories }, ...groups.filter((group) => group !== own)]
  })
  await refreshStories()
}

export function dropStory(id: string): void {
  changeLists<StoryGroup>(queryKey, (groups) =>
    rewrite(groups, (stories) => stories.filter((story) => story.id !== id)),
  )
}

export function markSeen({ id, expiresAt }: Story): void {
  useSeenHere.setState(({ stories }) => ({
    stories: [...stories.filter((story) => isLive(story, serverNow())), { id, expiresAt }],
  }))
  // If this is lost, the author misses one view.
  call(storyRoutes.markSeen, { params: { id } }).catch(() => undefined)
}
