import {
  type HistoryFilter,
  isUnderWay,
  type Page,
  type Transaction,
  type Wallet,
  walletRoutes,
} from '@snp/contract'
import {
  infiniteQueryOptions,
  queryOptions,
  replaceEqualDeep,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query'
import { amendCached } from '../../provider/query/change'
import { keptOffline, queryClient } from '../../provider/query/client'
import { byCursor, mapPages, type Pages } from '../../provider/query/pages'
import { expire, refresh } from '../../provider/query/refresh'
import { call } from '../../services/http'
import { useFrame } from '../../services/socket'
import { useConnection } from '../../stores/connection'
import { syncClock } from '../../stores/server'
import { matchesFilter, mergeNewer, noteHeard } from './heard'

const pollWithoutSocketMs = 3_000
const slowestReplyMs = 60_000

/** A slow reply must not undo a newer socket event. */
function keepNewest(kept: unknown, arrived: unknown): unknown {
  const versionOf = (data: unknown): number =>
    (data as { version: number } | undefined)?.version ?? -1
  return versionOf(kept) > versionOf(arrived) ? kept : replaceEqualDeep(kept, arrived)
}

/** A server restored from a backup has a lower version, and its figures must still replace ours. */
function keepNewestWallet(kept: unknown, arrived: unknown): Wallet {
  const timeOf = (wallet: unknown): number => Date.parse((wallet as Wallet | undefined)?.asOf ?? '')
  const isLaterRead = timeOf(arrived) - timeOf(kept) > slowestReplyMs
  return (isLaterRead ? arrived : keepNewest(kept, arrived)) as Wallet
}

export const walletQuery = queryOptions({
  queryKey: ['wallet'],
  async queryFn(): Promise<Wallet> {
    const wallet = await call(walletRoutes.wallet)
    syncClock(wallet.asOf)
    return wallet
  },
  structuralSharing: keepNewestWallet,
  ...keptOffline,
})

export const spendingQuery = queryOptions({
  queryKey: ['spending'],
  queryFn: () => call(walletRoutes.spending),
})

function withHeard(
  pages: Pages<Transaction> | undefined,
  filter: HistoryFilter,
): Pages<Transaction> | undefined {
  return mapPages(pages, (items, index) => {
    const isWholeList = pages?.pages[0]?.nextCursor === null
    const oldest = isWholeList ? '' : (items.at(-1)?.createdAt ?? '')
    return mergeNewer(
      items,
      (heard) => index === 0 && heard.createdAt >= oldest && matchesFilter(heard, filter),
    )
  })
}

function stillUnderWay(page: Page<Transaction>): Page<Transaction> {
  return { ...page, items: mergeNewer(page.items, () => true).filter(isUnderWay) }
}

export function useHistory(filter: HistoryFilter = {}): UseInfiniteQueryResult<Pages<Transaction>> {
  const isWhole = Object.values(filter).every((value) => value === undefined)
  const options = infiniteQueryOptions({
    queryKey: ['history', filter],
    queryFn: ({ pageParam: cursor }) =>
      call(walletRoutes.history, { query: { ...filter, cursor } }),
    structuralSharing: (kept, arrived) =>
      replaceEqualDeep(kept, withHeard(arrived as Pages<Transaction>, filter)),
    ...byCursor,
    ...(isWhole && keptOffline),
  })
  return useInfiniteQuery(options) as UseInfiniteQueryResult<Pages<Transaction>>
}

async function readTransaction(id: string): Promise<Transaction> {
  const transaction = await call(walletRoutes.transaction, { params: { id } })
  acceptTransaction(transaction)
  return transaction
}

/** One that has left the server's list ended unheard, so it is read for every screen to learn how. */
async function readUnderWay(): Promise<Page<Transaction>> {
  const page = await call(walletRoutes.underWay)
  const shown = queryClient.getQueryData<Page<Transaction>>(['under-way']) ?? page
  const ended = stillUnderWay(shown).items.filter(
    ({ id }) => !page.items.some((listed) => listed.id === id),
  )
  await Promise.allSettled(ended.map(({ id }) => readTransaction(id)))
  return page
}

export function useUnderWay(): Transaction[] {
  const isLive = useConnection((connection) => connection.isLive)
  const { data } = useQuery({
    queryKey: ['under-way'],
    queryFn: readUnderWay,
    structuralSharing: (kept, arrived) =>
      replaceEqualDeep(kept, stillUnderWay(arrived as Page<Transaction>)),
    refetchInterval: ({ state }) =>
      !isLive && Boolean(state.data?.items.length) && pollWithoutSocketMs * 3,
    ...keptOffline,
  })
  return data?.items ?? []
}

function findInHistory(id: string): Transaction | undefined {
  const lists = queryClient.getQueriesData<Pages<Transaction>>({ queryKey: ['history'] })
  return lists
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find((each) => each.id === id)
}

/** One transaction, kept current by the socket, or by polling while the socket is down. */
export function useTransaction(id: string): UseQueryResult<Transaction> {
  const isLive = useConnection((connection) => connection.isLive)
  return useQuery({
    queryKey: ['transaction', id],
    queryFn: () => readTransaction(id),
    initialData: () => findInHistory(id),
    initialDataUpdatedAt: 0,
    structuralSharing: keepNewest,
    refetchInterval: ({ state }) =>
      !isLive && state.data !== undefined && isUnderWay(state.data) && pollWithoutSocketMs,
  })
}

/** Puts a transaction from any source into every list and screen that shows it. */
export function acceptTransaction(transaction: Transaction, wallet?: Wallet): void {
  if (wallet)
    queryClient.setQueryData(walletQuery.queryKey, (kept) => keepNewestWallet(kept, wallet))
  if (!noteHeard(transaction)) return

  queryClient.setQueryData(['transaction', transaction.id], (kept) => keepNewest(kept, transaction))
  amendCached(['under-way'], stillUnderWay)
  amendCached<Pages<Transaction>>(['history'], (pages, [, filter]) =>
    withHeard(pages, filter as HistoryFilter),
  )
  if (!wallet) void refresh(walletQuery.queryKey)
  void refresh(spendingQuery.queryKey)
  expire(['payees'])
}

export function useLiveWallet(): void {
  useFrame('txn.status', ({ transaction, wallet }) => acceptTransaction(transaction, wallet))
}
