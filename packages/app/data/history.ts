import { type HistorySearch, type HistoryTotals, walletRoutes } from '@snp/contract'
import { call } from '../services/http'
import { type List, useList } from './core/lists'
import type { Entry } from './core/overlays'
import { type Loading, useRead } from './core/reads'
import { acceptFound, historyList, searchesKey, usePollMs } from './transactions'

/** A seller who waits for a payment must see it even when her socket cannot connect. */
const awaitedPollMs = 5_000

interface Options {
  isAwaited?: boolean
}

export function useHistory(
  search: HistorySearch = {},
  { isAwaited = false }: Options = {},
): List<Entry> {
  const isWhole = Object.values(search).every((value) => value === undefined)
  const pollMs = usePollMs(isAwaited, awaitedPollMs)
  return useList(
    isWhole
      ? historyList
      : {
          key: [...searchesKey, 'rows', search],
          read: (cursor) => call(walletRoutes.history, { query: { ...search, cursor } }),
          accept: acceptFound,
          pollMs,
        },
  )
}

export function useTotals(
  query: HistorySearch,
  { isAwaited = false }: Options = {},
): Loading<HistoryTotals> {
  return useRead({
    key: [...searchesKey, 'totals', query],
    read: () => call(walletRoutes.totals, { query }),
    pollMs: usePollMs(isAwaited, awaitedPollMs),
  })
}
