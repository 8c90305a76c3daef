import { type AlertEvent, alerts } from '@snp/contract'
import { type Db, type NotificationRow, notifications, users } from '@snp/db'
import { inArray } from 'drizzle-orm'
import { newId } from '../core/random'
import type { LiveEvent } from '../live/bus'
import { toNotification } from './view'

export interface Alert {
  userId: string
  event: AlertEvent
  refId: string
  actorId?: string | null
  amount?: number
  /** A second alert with the same key is dropped, so a toggled like or follow alerts once. */
  onceKey?: string
}

export function toAlertRow(alert: Alert, now: Date): NotificationRow {
  return {
    id: newId(),
    userId: alert.userId,
    event: alert.event,
    refId: alert.refId,
    actorId: alert.actorId ?? null,
    amount: alert.amount ?? null,
    onceKey: alert.onceKey ?? null,
    isRead: false,
    createdAt: now,
  }
}

/**
 * Stores an alert, unless its kind is muted, in the transaction that caused it. Publish what it
 * returns after the commit. Changes of a payment's status are raised by the ledger itself.
 */
export async function raiseAlert(tx: Db, now: Date, alert: Alert): Promise<LiveEvent[]> {
  if (alert.actorId === alert.userId) return []
  const people = await tx
    .select()
    .from(users)
    .where(inArray(users.id, [alert.userId, alert.actorId ?? alert.userId]))
  const owner = people.find(({ id }) => id === alert.userId)
  const actor = people.find(({ id }) => id === alert.actorId) ?? null
  if (!owner || owner.status === 'deleted') return []
  if (owner.mutedKinds.includes(alerts[alert.event].kind)) return []

  const rows = await tx
    .insert(notifications)
    .values(toAlertRow(alert, now))
    .onConflictDoNothing()
    .returning()
  return rows.map((row) => ({
    memberId: row.userId,
    frame: { type: 'notification.new', notification: toNotification(row, actor, owner.language) },
  }))
}
