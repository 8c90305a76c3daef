import { type Interest, peopleRoutes } from '@snp/contract'
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { showFailure } from '../../components/toasts'
import { byCursor } from '../../provider/query/pages'
import { call } from '../../services/http'
import { createMemberStore } from '../../stores/member-store'
import { type CardsQuery, learnCards } from '../people/queries'
import { useMe } from '../profile/me'

export function useSuggestions(interest: Interest | undefined): CardsQuery {
  return useInfiniteQuery({
    // One's own interests are in the key, so that changing them ranks afresh.
    queryKey: ['discover', 'suggestions', interest, useMe().interests],
    queryFn: ({ pageParam: cursor, signal }) =>
      learnCards(call(peopleRoutes.discover, { query: { interest, cursor } }, { signal })),
    ...byCursor,
  })
}

/** Each text has a key of its own, so a slow reply to an older one is never shown for a newer. */
export function useSearch(q: string): CardsQuery {
  return useInfiniteQuery({
    queryKey: ['discover', 'search', q],
    queryFn: ({ pageParam: cursor, signal }) =>
      learnCards(call(peopleRoutes.discover, { query: { q, cursor } }, { signal })),
    placeholderData: keepPreviousData,
    ...byCursor,
  })
}

export const useDismissed = createMemberStore<Record<string, boolean>>({})

export async function dismiss(id: string): Promise<void> {
  useDismissed.setState({ [id]: true })
  await call(peopleRoutes.dismiss, { params: { id } }).catch((error: unknown) => {
    useDismissed.setState({ [id]: false })
    showFailure(error)
  })
}
