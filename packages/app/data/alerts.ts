import { type Alert, type AlertQuery, alertRoutes, outlastsBlock } from '@snp/contract'
import { call } from '../services/http'
import { entriesOf, type List, type ListSource, useList } from './core/lists'
import { type Entry, showInList } from './core/overlays'
import { type Read, type ReadOptions, useRead } from './core/reads'
import { markStale } from './core/stale'
import { acceptName } from './members'
import { acceptTies } from './relations'

export const alertFilters = [undefined, 'money', 'social'] satisfies AlertQuery['filter'][]
export type AlertFilter = (typeof alertFilters)[number]

export type AlertEntry = Entry & Omit<Alert, 'actor' | 'ties'> & { actorId: string | null }

function acceptAlert({ actor, ties, ...alert }: Alert): AlertEntry {
  const actorId = actor && acceptName(actor)
  if (actorId && ties) acceptTies({ ...ties, id: actorId })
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

function listOf(filter: AlertFilter): ListSource<Alert, AlertEntry> {
  if (!filter) return alertsList
  const read: typeof alertsList.read = (cursor) =>
    call(alertRoutes.list, { query: { filter, cursor } })
  return { ...alertsList, key: ['alerts', filter], read }
}

export const unreadAlerts: Read<{ count: number }> = {
  key: ['alerts', 'unread'],
  read: () => call(alertRoutes.unread),
  isKeptOffline: true,
}

export function useAlerts(filter?: AlertFilter): List<AlertEntry> {
  return useList(listOf(filter))
}

export function useUnreadAlerts({ freshMs }: Pick<ReadOptions, 'freshMs'> = {}): number {
  return useRead({ ...unreadAlerts, freshMs }).data?.count ?? 0
}

export function refreshAlerts(): Promise<void> {
  return markStale(['alerts'])
}

/** A change to a post can take away a like or a comment that an alert tells of. */
export function refreshAlertsAbout(id: string): void {
  if (entriesOf(alertsList).some(({ refId }) => refId === id)) void refreshAlerts()
}

export function hearAlert(alert: Alert): void {
  acceptAlert(alert)
  void refreshAlerts()
}

export async function markRead(id: string): Promise<void> {
  await call(alertRoutes.markRead, { params: { id } })
  for (const list of alertFilters.map(listOf)) {
    const listed = entriesOf(list).find((alert) => alert.id === id)
    if (listed) showInList(list.key, { ...listed, read: true })
  }
  await markStale(unreadAlerts.key)
}

export async function markAllRead(upToId: string): Promise<void> {
  await call(alertRoutes.markAllRead, { body: { upToId } })
  await refreshAlerts()
}
