import { hashKey, type Query, type QueryKey } from '@tanstack/react-query'
import { createMemberStore } from '../../stores/member-store'
import { queryClient } from './client'
import { markStale } from './stale'

/** What a list holds for one row: an id, and the facts that belong to the list and not to the thing. */
export interface Entry {
  id: string
  /** The row is left out when any of these members, posts or other things is gone. */
  needs: string[]
}

/** Past this many added rows, the list is read again instead. */
const maxPerList = 20

/** By the hash of a list's key, newest first. */
export const useOverlays = createMemberStore<Record<string, Entry[] | undefined>>({}, 'overlays')

/**
 * Shows a row that the server has committed, until a read that began afterwards has answered. It
 * takes the place of the row with its id, or else goes on top.
 */
export function showInList<Shown extends Entry>(key: QueryKey, entry: Shown): void {
  const hash = hashKey(key)
  const others = useOverlays.getState()[hash]?.filter(({ id }) => id !== entry.id) ?? []
  useOverlays.setState({ [hash]: [entry, ...others].slice(0, maxPerList) })
  if (others.length >= maxPerList) void markStale(key)
}

const shownAtStart = new WeakMap<Query, Entry[] | undefined>()

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return
  const { query, action } = event
  const shown = useOverlays.getState()[query.queryHash]
  if (action.type === 'fetch') shownAtStart.set(query, action.meta?.fetchMore ? undefined : shown)
  const answered = action.type === 'success' && !action.manual && shownAtStart.get(query)
  if (!answered) return
  const left = shown?.filter((entry) => !answered.includes(entry))
  useOverlays.setState({ [query.queryHash]: left?.length ? left : undefined })
})
