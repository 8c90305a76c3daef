import {
  type ExploreQuery,
  exploreRoutes,
  type Interest,
  peopleRoutes,
  type Suggestion,
} from '@snp/contract'
import { call } from '../services/http'
import { createMemberStore } from '../stores/member-store'
import type { List } from './core/lists'
import type { Entry } from './core/overlays'
import { useRankedList } from './core/ranked'
import { createToggle } from './core/toggle'
import { useMe } from './me'
import { acceptCard, type CardEntry } from './people'
import { acceptPost, findPost } from './posts'
import { relationWith } from './relations'

export type SuggestionEntry = CardEntry & Pick<Suggestion, 'bio' | 'pictures'>

const gridPageSize = 18

export function useSuggestions(interest?: Interest): List<SuggestionEntry> {
  return useRankedList({
    // One's own interests are in the key, so that changing them ranks afresh.
    key: ['people', 'suggestions', interest, useMe().interests],
    read: (cursor) => call(peopleRoutes.discover, { query: { interest, cursor } }),
    accept: (card) => ({ ...acceptCard(card), bio: card.bio, pictures: card.pictures }),
  })
}

export const useDismissed = createMemberStore<Record<string, boolean>>({})

const dismissals = createToggle(async (id, isDismissed) => {
  await call(isDismissed ? peopleRoutes.dismiss : peopleRoutes.undoDismissal, { params: { id } })
  useDismissed.setState({ [id]: isDismissed })
})

export const setDismissed = dismissals.set

/** A dismissed member keeps her place in the list until it is read again, so that this can be undone. */
export function useIsDismissed(id: string): boolean {
  const isSaved = useDismissed((dismissed) => dismissed[id] ?? false)
  return dismissals.useWish(id) ?? isSaved
}

export function isMutedPost({ id }: Entry): boolean {
  return relationWith(findPost(id)?.authorId ?? '').mutesPosts
}

export function useExplore(about: Pick<ExploreQuery, 'q' | 'tag' | 'interest'>): List<Entry> {
  return useRankedList({
    key: ['posts', 'explore', about],
    read: (cursor) =>
      call(exploreRoutes.posts, { query: { ...about, cursor, limit: gridPageSize } }),
    accept: acceptPost,
    arrange: (entries) => entries.filter((entry) => about.q || !isMutedPost(entry)),
    keepsPrevious: true,
  })
}
