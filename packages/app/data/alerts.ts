import { type Alert, alertRoutes, outlastsBlock } from '@snp/contract'
import { call } from '../services/http'
import { entriesOf, type List, type ListSource, useList } from './core/lists'
import { type Entry, showInList } from './core/overlays'
import { type Read, type ReadOptions, useRead } from './core/reads'
import { markStale } from './core/stale'
import { acceptName } from './members'

export type AlertEntry = Entry & Omit<Alert, 'actor'> & { actorId: string | null }

function acceptAlert({ actor, ...alert }: Alert): AlertEntry {
  const actorId = actor && acceptName(actor)
  const needs = actorId && !outlastsBlock(alert) ? [actorId, alert.refId] : []
  return { ...alert, actorId, needs }
}

export const alertsList: ListSource<Alert, AlertEntry> = {
  key: ['alerts', 'list'],
  read: (cursor) => call(alertRoutes.list, { query: { cursor } }),
  accept: acceptAlert,
  freshMs: 0,
  isKeptOffline: true,
}

export const unreadAlerts: Read<{ count: number }> = {
  key: ['alerts', 'unread'],
  read: () => call(alertRoutes.unread),
  isKeptOffline: true,
}

export function useAlerts(): List<AlertEntry> {
  return useList(alertsList)
}

export function useUnreadAlerts({ freshMs }: Pick<ReadOptions, 'freshMs'> = {}): number {
  return useRead({ ...unreadAlerts, freshMs }).data?.count ?? 0
}

export function refreshAlerts(): Promise<void> {
  return markStale(['alerts'])
}

export function hearAlert(alert: Alert): void {
  acceptAlert(alert)
  void refreshAlerts()
}

export async function markRead(id: string): Promise<void> {
  await call(alertRoutes.markRead, { params: { id } })
  const listed = entriesOf(alertsList).find((alert) => alert.id === id)
  if (listed) showInList(alertsList.key, { ...listed, read: true })
  await markStale(unreadAlerts.key)
}

export async function markAllRead(upToId: string): Promise<void> {
  await call(alertRoutes.markAllRead, { body: { upToId } })
  await refreshAlerts()
}
