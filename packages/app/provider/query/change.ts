import type { QueryKey } from '@tanstack/react-query'
import { queryClient } from './client'
import { mapPages, type Pages } from './pages'

type Change<Data> = (data: Data, queryKey: QueryKey) => Data | undefined

/**
 * Rewrites what is cached, which stays as stale as it was: one event says nothing of the others
 * that were missed. By itself it suits only queries that merge such changes into a late reply.
 */
export function amendCached<Data>(queryKey: QueryKey, change: Change<Data>): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt: updatedAt, isInvalidated } = query.state
    if (data === undefined) continue
    queryClient.setQueryData(query.queryKey, change(data as Data, query.queryKey), { updatedAt })
    if (isInvalidated) query.invalidate()
  }
}

/** Shows a change that the server has made. A read under way could undo it, so it starts again. */
export function changeCached<Data>(queryKey: QueryKey, change: Change<Data>): void {
  const reading = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' })
  amendCached(queryKey, change)
  for (const query of reading) {
    const meta = query.state.fetchMeta ?? undefined
    // Silently, so that whoever waits for that read gets the new one. The query shows its failure.
    void query.cancel({ silent: true })
    query.fetch(undefined, { meta }).catch(() => undefined)
  }
}

export function changeLists<Item>(
  queryKey: QueryKey,
  change: (items: Item[], pageIndex: number) => Item[],
): void {
  changeCached<Pages<Item>>(queryKey, (list) => mapPages(list, change))
}
