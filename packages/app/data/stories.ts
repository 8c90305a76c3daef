import { type Post, type Story, type StoryGroup, storyRoutes } from '@snp/contract'
import { useEffect, useMemo } from 'react'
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

type Mark = Entry & Pick<Story, 'isSeen' | 'viewCount'>

/** By the author's id. It holds her next few stories, so that they open at once and offline. */
type GroupEntry = Entry & Pick<StoryGroup, 'storyCount'> & { stories: Mark[] }

const rowPage = { limit: 12, perAuthor: 5 }
const expiryCheckMs = 10_000

/**
 * Stories, and photos of a story that has several. Laid over the server's row, which can be read
 * before the server has heard of a view.
 */
const useSeenHere = createMemberStore<{ stories: Pick<Story, 'id' | 'expiresAt'>[] }>(
  { stories: [] },
  'seen-stories',
)

function acceptStory({ isSeen, viewCount, ...post }: Story): Mark {
  return { ...acceptPost(post), isSeen, viewCount }
}

export const storiesList: ListSource<StoryGroup, GroupEntry> = {
  key: ['stories'],
  read: (cursor) => call(storyRoutes.row, { query: { cursor, ...rowPage } }),
  // Release 0.1.0 saved whole groups, with no count.
  accept: ({ author, stories, storyCount = stories.length }) => ({
    ...acceptMember(author),
    stories: stories.map(acceptStory),
    storyCount,
  }),
  isKeptOffline: true,
}

export function isLive({ expiresAt }: Pick<Post, 'expiresAt'>, now: number): boolean {
  return expiresAt === null || Date.parse(expiresAt) > now
}

export function wasSeenHere(storyIdOrMediaKey: string): boolean {
  return useSeenHere.getState().stories.some(({ id }) => id === storyIdOrMediaKey)
}

/** Stories end by the clock, so those kept on the phone end offline too. */
function useFindStories(): (marks: Mark[]) => Story[] {
  const now = useServerNow(expiryCheckMs)
  const seenIds = new Set(useSeenHere().stories.map(({ id }) => id))
  return (marks) =>
    marks.flatMap(({ id, isSeen, viewCount }) => {
      const post = findPost(id)
      if (!post || !isLive(post, now)) return []
      return { ...post, viewCount, isSeen: isSeen || seenIds.has(id) }
    })
}

export function useStories(): { groups: StoryGroup[]; list: List<GroupEntry> } {
  const list = useList(storiesList)
  const findStories = useFindStories()
  const groups = useStored(() =>
    list.items.flatMap(({ storyCount, stories: marks }) => {
      const stories = findStories(marks)
      return stories[0] ? { author: stories[0].author, stories, storyCount } : []
    }),
  )
  return { groups, list }
}

/** All of an author's stories, oldest first. They are read only if the row does not hold them all. */
export function useStoriesOf(authorId: string): { stories: Story[]; list: List<Mark> } {
  const inRow = useList(storiesList).items.find(({ id }) => id === authorId)
  const isPartial = !inRow || inRow.storyCount > inRow.stories.length
  const list = useList({
    key: [...storiesList.key, 'of', authorId],
    async read(cursor) {
      const page = await call(storyRoutes.row, { query: { authorId, cursor } })
      return { ...page, items: page.items.flatMap(({ stories }) => stories) }
    },
    accept: acceptStory,
    isEnabled: isPartial,
    freshMs: 0,
  })
  const wantsMore = isPartial && list.more === 'ready'
  useEffect(() => {
    if (wantsMore) list.readMore()
  }, [wantsMore, list.items.length])
  // On leaving, reload the stories row so that it holds her next unseen stories.
  useEffect(() => () => void (isPartial && refreshStories()), [isPartial, authorId])

  const findStories = useFindStories()
  // Keep every story loaded so far, since the row can be reloaded while one is playing.
  const marks = useMemo(() => new Map<string, Mark>(), [authorId])
  for (const mark of [...list.items, ...(inRow?.stories ?? [])]) marks.set(mark.id, mark)
  const stories = useStored(() =>
    findStories([...marks.values()]).sort(
      (one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt),
    ),
  )
  return { stories, list }
}

export function refreshStories(): Promise<void> {
  return markStale(storiesList.key)
}

export function refreshStoriesIfStale(): void {
  void queryClient.refetchQueries(
    { queryKey: storiesList.key, exact: true, stale: true },
    { cancelRefetch: false },
  )
}

export function showOwnStory(post: Post): void {
  const own = entriesOf(storiesList).find(({ id }) => id === post.authorId)
  const earlier = own?.stories.filter(({ id }) => id !== post.id) ?? []
  const stories = [...earlier, acceptStory({ ...post, isSeen: true, viewCount: 0 })]
  const storyCount = (own?.storyCount ?? 0) - (own?.stories.length ?? 0) + stories.length
  showInList(storiesList.key, { ...acceptMember(post.author), stories, storyCount })
  void refreshStories()
}

/** A story of several photos counts as seen once each has been. */
export function markSeen({ id, media, expiresAt }: Story, mediaKey?: string): void {
  const isWhole = media.every(({ key }) => key === mediaKey || wasSeenHere(key))
  const seen = { id: isWhole ? id : (mediaKey ?? ''), expiresAt }
  useSeenHere.setState(({ stories }) => ({
    stories: [
      ...stories.filter((story) => story.id !== seen.id && isLive(story, serverNow())),
      seen,
    ],
  }))
  // If this is lost, the author misses one view.
  if (isWhole)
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
