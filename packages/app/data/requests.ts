import { type MoneyRequest, requestRoutes } from '@snp/contract'
import { call } from '../services/http'
import { useConnection } from '../stores/connection'
import { useHasPassed } from '../stores/server'
import { refreshAlerts } from './alerts'
import { type List, useList } from './core/lists'
import type { Entry } from './core/overlays'
import { isGone } from './core/presence'
import { type Loading, useRead } from './core/reads'
import { markStale } from './core/stale'
import { tableNamed, useStored } from './core/tables'
import { useWatch } from './core/watch'
import { acceptMember, findMember } from './members'

const pollWithoutSocketMs = 5_000

const requests = tableNamed<Omit<MoneyRequest, 'counterparty'> & { counterpartyId: string }>(
  'requests',
)

function acceptRequest({ counterparty, ...request }: MoneyRequest): Entry {
  requests.accept({ ...request, counterpartyId: counterparty.id })
  return { ...acceptMember(counterparty), id: request.id }
}

export function hearRequest(request: MoneyRequest): void {
  acceptRequest(request)
  void markStale(['requests', 'list'])
  // The alert that asked the payer has been reworded.
  if (request.direction === 'incoming' && request.status !== 'open') void refreshAlerts()
}

export function useRequest(id: string): MoneyRequest | undefined {
  const request = useStored(() => {
    const stored = requests.get(id)
    const counterparty = stored && findMember(stored.counterpartyId)
    return counterparty && { ...stored, counterparty }
  })
  useWatch(request?.counterpartyId)
  const isOverdue = useHasPassed(request?.status === 'open' ? Date.parse(request.expiresAt) : null)
  return request && isOverdue ? { ...request, status: 'expired' } : request
}

/** For a request's own screen, which polls an open one while the socket is down. */
export function useRequestLoading(id: string): Loading<MoneyRequest> {
  const data = useRequest(id)
  const isLive = useConnection((connection) => connection.isLive)
  const read = useRead({
    key: ['requests', 'one', id],
    read: async () => acceptRequest(await call(requestRoutes.read, { params: { id } })),
    freshMs: 0,
    pollMs: !isLive && data?.status === 'open' && pollWithoutSocketMs,
  })
  return { ...read, data, isGone: useStored(() => isGone(requests.get(id)?.counterpartyId ?? '')) }
}

export function useRequests(status?: 'open'): List<Entry> {
  return useList({
    key: ['requests', 'list', status],
    read: (cursor) => call(requestRoutes.list, { query: { status, cursor } }),
    accept: acceptRequest,
    arrange: (entries) =>
      entries.filter(({ id }) => !status || requests.get(id)?.status === status),
  })
}
