import { type MoneyRequest, requestRoutes } from '@snp/contract'
import { call } from '../services/http'
import { useHasPassed } from '../stores/server'
import { refreshAlerts } from './alerts'
import { type List, useList } from './core/lists'
import type { Entry } from './core/overlays'
import { isGone } from './core/presence'
import { type Loading, useRead } from './core/reads'
import { markStale } from './core/stale'
import { tableNamed, useStored } from './core/tables'
import { useWatch } from './core/watch'
import { acceptMember, acceptName, findName, useIsGone } from './members'
import { usePollMs } from './transactions'

const pollWithoutSocketMs = 5_000

export const requests = tableNamed<Omit<MoneyRequest, 'counterparty'> & { counterpartyId: string }>(
  'requests',
)

export const requestListsKey = ['requests', 'list']

/** For a split, which names each payer whether or not she can be seen. */
export function acceptShare({ counterparty, ...request }: MoneyRequest): string {
  requests.accept({ ...request, counterpartyId: acceptName(counterparty) })
  return request.id
}

export function acceptRequest(request: MoneyRequest): Entry {
  return { ...acceptMember(request.counterparty), id: acceptShare(request) }
}

export function hearRequest(request: MoneyRequest): void {
  acceptRequest(request)
  void markStale(requestListsKey)
  // The alert that asked the payer has been reworded or replaced.
  if (request.direction === 'incoming' && request.version > 1) void refreshAlerts()
}

/** Requests that were made together, and so expire together. */
export function useShares(ids: string[]): MoneyRequest[] {
  const shares = useStored(() =>
    ids.flatMap((id) => {
      const stored = requests.get(id)
      const counterparty = stored && findName(stored.counterpartyId)
      return counterparty ? { ...stored, counterparty } : []
    }),
  )
  useWatch(...shares.map(({ counterpartyId }) => counterpartyId))
  const open = shares.find(({ status }) => status === 'open')
  const isOverdue = useHasPassed(open ? Date.parse(open.expiresAt) : null)
  return shares.map((share) =>
    isOverdue && share.status === 'open' ? { ...share, status: 'expired' } : share,
  )
}

export function useRequest(id: string): MoneyRequest | undefined {
  const [request] = useShares([id])
  return useIsGone(request?.counterparty.id ?? '') ? undefined : request
}

/** An open request is polled while the socket is down. */
export function usePollMsWhile(shown: MoneyRequest[]): number | false {
  const isOpen = shown.some(({ status }) => status === 'open')
  return usePollMs(isOpen, pollWithoutSocketMs)
}

/** For a request's own screen. */
export function useRequestLoading(id: string): Loading<MoneyRequest> {
  const data = useRequest(id)
  const read = useRead({
    key: ['requests', 'one', id],
    read: async () => acceptRequest(await call(requestRoutes.read, { params: { id } })),
    freshMs: 0,
    pollMs: usePollMsWhile(data ? [data] : []),
  })
  return { ...read, data, isGone: useStored(() => isGone(requests.get(id)?.counterpartyId ?? '')) }
}

export function useRequests(status?: 'open'): List<Entry> {
  return useList({
    key: [...requestListsKey, status],
    read: (cursor) => call(requestRoutes.list, { query: { status, cursor } }),
    accept: acceptRequest,
    arrange: (entries) =>
      entries.filter(({ id }) => !status || requests.get(id)?.status === status),
  })
}
