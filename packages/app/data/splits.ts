import { type Split, splitRoutes } from '@snp/contract'
import { call } from '../services/http'
import { type List, useList } from './core/lists'
import type { Entry } from './core/overlays'
import { type Loading, useRead } from './core/reads'
import { markStale } from './core/stale'
import { type Row, tableNamed, useStored } from './core/tables'
import { acceptShare, requestListsKey, usePollMsWhile, useShares } from './requests'

const splits = tableNamed<Row & Omit<Split, 'requests'> & { requestIds: string[] }>('splits')

/** The bill itself never changes. Its shares are requests, and follow their own frames. */
function acceptSplit({ requests, ...bill }: Split): Entry {
  splits.accept({ ...bill, version: 1, requestIds: requests.map(acceptShare) })
  return { id: bill.id, needs: [] }
}

/** For a split that has just been made or changed. */
export function hearSplit(split: Split): void {
  acceptSplit(split)
  void markStale(requestListsKey)
}

export function useSplit(id: string): Split | undefined {
  const bill = useStored(() => splits.get(id))
  const requests = useShares(bill?.requestIds ?? [])
  return bill && { ...bill, requests }
}

export function useSplitLoading(id: string): Loading<Split> {
  const data = useSplit(id)
  const read = useRead({
    key: ['requests', 'split', id],
    read: async () => acceptSplit(await call(splitRoutes.read, { params: { id } })),
    freshMs: 0,
    pollMs: usePollMsWhile(data?.requests ?? []),
  })
  return { ...read, data }
}

export function useSplits(): List<Entry> {
  return useList({
    key: [...requestListsKey, 'splits'],
    read: (cursor) => call(splitRoutes.list, { query: { cursor } }),
    accept: acceptSplit,
  })
}
