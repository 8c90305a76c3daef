import { type Post, type Story, type StoryGroup, storyRoutes } from '@snp/contract'
import { call } from '../services/http'
import { createMemberStore } from '../stores/member-store'
import { serverNow, useServerNow } from '../stores/server'
import { queryClient } from './core/client'
import { entriesOf, type List, type ListSource, useList } from './core/lists'
import { type Entry, showInList } from './core/overlays'
import { askAbout } from './core/presence'
import { markStale } from './core/stale'
import { useStored } from './core/tables'
import { acceptMember } from './members'
import { acceptPost, findPost } from './posts'

/** By the author's id. */
type GroupEntry = Entry & { stories: Pick<Story, 'id' | 'isSeen' | 'viewCount'>[] }

const pageSize = 12
const expiryCheckMs = 10_000

/** Laid over the server's row, which can be read before the server has heard of a view. */
const useSeenHere = createMemberStore<{ stories: Pick<Story, 'id' | 'expiresAt'>[] }>(
  { stories: [] },
  'seen-stories',
)

function acceptStory({ isSeen, viewCount, ...post }: Story): GroupEntry['stories'][number] {
  return { id: acceptPost(post).id, isSeen, viewCount }
}

export const storiesList: ListSource<StoryGroup, GroupEntry> = {
  key: ['stories'],
  read: (cursor) => call(storyRoutes.row, { query: { cursor, limit: pageSize } }),
  accept: ({ author, stories }) => ({ ...acceptMember(author), stories: stories.map(acceptStory) }),
  isKeptOffline: true,
}

function isLive({ expiresAt }: Pick<Story, 'expiresAt'>, now: number): boolean {
  return Date.parse(expiresAt ?? '') > now
}

/** Stories end by the clock, so those kept on the phone end offline too. */
export function useStories(): { groups: StoryGroup[]; list: List<GroupEntry> } {
  const now = useServerNow(expiryCheckMs)
  const list = useList(storiesList)
  const seenIds = new Set(useSeenHere().stories.map(({ id }) => id))
  const groups = useStored(() =>
    list.items.flatMap((group) => {
      const stories = group.stories.flatMap((mark) => {
        const post = findPost(mark.id)
        const isSeen = mark.isSeen || seenIds.has(mark.id)
        return post && isLive(post, now) ? { ...post, ...mark, isSeen } : []
      })
      return stories[0] ? { author: stories[0].author, stories, storyCount: stories.length } : []
    }),
  )
  return { groups, list }
}

export function refreshStories(): Promise<void> {
  return markStale(storiesList.key)
}

export function refreshStoriesIfStale(): void {
  void queryClient.refetchQueries(
    { queryKey: storiesList.key, stale: true },
    { cancelRefetch: false },
  )
}

export function showOwnStory(post: Post): void {
  const own = entriesOf(storiesList).find(({ id }) => id === post.authorId)
  const earlier = own?.stories.filter(({ id }) => id !== post.id) ?? []
  const stories = [...earlier, acceptStory({ ...post, isSeen: true, viewCount: 0 })]
  showInList(storiesList.key, { ...acceptMember(post.author), stories })
  void refreshStories()
}

export function markSeen({ id, expiresAt }: Story): void {
  useSeenHere.setState(({ stories }) => ({
    stories: [...stories.filter((story) => isLive(story, serverNow())), { id, expiresAt }],
  }))
  // If this is lost, the author misses one view.
  askAbout(id, () => call(storyRoutes.markSeen, { params: { id } })).catch(() => undefined)
}

export function useStoryViewers(id: string): List<Entry & { seenAt: string }> {
  return useList({
    key: ['posts', 'about', id, 'viewers'],
    read: (cursor) => call(storyRoutes.viewers, { params: { id }, query: { cursor } }),
    accept: (viewer) => ({ ...acceptMember(viewer), seenAt: viewer.seenAt }),
    freshMs: 0,
  })
}
