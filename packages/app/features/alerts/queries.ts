import { type Alert, alertRoutes } from '@snp/contract'
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'
import { useEffect } from 'react'
import { changeLists } from '../../provider/query/change'
import { keptOffline } from '../../provider/query/client'
import { byCursor } from '../../provider/query/pages'
import { refresh } from '../../provider/query/refresh'
import { call } from '../../services/http'
import { pushService } from '../../services/push'

export const alertsQuery = infiniteQueryOptions({
  queryKey: ['notifications', 'list'],
  queryFn: ({ pageParam: cursor }) => call(alertRoutes.list, { query: { cursor } }),
  staleTime: 0,
  ...byCursor,
  ...keptOffline,
})

export const unreadAlertsQuery = queryOptions({
  queryKey: ['notifications', 'unread'],
  queryFn: () => call(alertRoutes.unread),
  ...keptOffline,
})

export const alertSettingsQuery = queryOptions({
  queryKey: ['alert-settings'],
  queryFn: () => call(alertRoutes.settings),
  ...keptOffline,
})

export function refreshAlerts(): Promise<void> {
  return refresh(['notifications'])
}

function showAsRead(isMeant: (alert: Alert) => boolean): Promise<void> {
  changeLists<Alert>(alertsQuery.queryKey, (items) =>
    items.map((item) => (isMeant(item) ? { ...item, read: true } : item)),
  )
  return refresh(unreadAlertsQuery.queryKey)
}

export async function markRead(id: string): Promise<void> {
  await call(alertRoutes.markRead, { params: { id } })
  await showAsRead((alert) => alert.id === id)
}

export async function markAllRead(upToId: string): Promise<void> {
  await call(alertRoutes.markAllRead, { body: { upToId } })
  await showAsRead((alert) => alert.id <= upToId)
}

export function useLiveAlerts(): void {
  useEffect(() => pushService.onMessage(() => void refreshAlerts()), [])
}
