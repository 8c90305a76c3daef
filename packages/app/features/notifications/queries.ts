import { type Notification, notificationRoutes } from '@snp/contract'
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
  queryFn: ({ pageParam: cursor }) => call(notificationRoutes.list, { query: { cursor } }),
  staleTime: 0,
  ...byCursor,
  ...keptOffline,
})

export const unreadAlertsQuery = queryOptions({
  queryKey: ['notifications', 'unread'],
  queryFn: () => call(notificationRoutes.unread),
  ...keptOffline,
})

export const alertSettingsQuery = queryOptions({
  queryKey: ['alert-settings'],
  queryFn: () => call(notificationRoutes.settings),
  ...keptOffline,
})

export function refreshAlerts(): Promise<void> {
  return refresh(['notifications'])
}

function showAsRead(isMeant: (alert: Notification) => boolean): Promise<void> {
  changeLists<Notification>(alertsQuery.queryKey, (items) =>
    items.map((item) => (isMeant(item) ? { ...item, read: true } : item)),
  )
  return refresh(unreadAlertsQuery.queryKey)
}

export async function markRead(id: string): Promise<void> {
  await call(notificationRoutes.markRead, { params: { id } })
  await showAsRead((alert) => alert.id === id)
}

export async function markAllRead(upToId: string): Promise<void> {
  await call(notificationRoutes.markAllRead, { body: { upToId } })
  await showAsRead((alert) => alert.id <= upToId)
}

export function useLiveAlerts(): void {
  useEffect(() => pushService.onMessage(() => void refreshAlerts()), [])
}
