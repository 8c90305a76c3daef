import {
  type AlertEvent,
  alertCatalog,
  definitionOf,
  isGrouped,
  mustBeShown,
  textAfterSeconds,
} from '@snp/contract'
import { type AlertRow, alerts, type Db, users } from '@snp/db'
import { inArray, isNotNull, sql } from 'drizzle-orm'
import { secondsAfter } from '../platform/clock'
import { type Commit, tell } from '../platform/commit'
import { newId } from '../platform/random'
import { toAlert } from './view'

export interface NewAlert {
  userId: string
  event: AlertEvent
  refId: string
  actorId?: string | null
  amount?: number
  /** The list shows this comment's words, and leaves the alert out once the comment is gone. */
  commentId?: string
  /** A second alert with the same key is dropped, so a toggled follow alerts once. */
  onceKey?: string
  /** Listed as read and not announced: it follows from what the member just did. */
  isQuiet?: boolean
}

export function toAlertRow(alert: NewAlert, now: Date): AlertRow {
  const isUnshown = !alert.isQuiet && mustBeShown(alert.event)
  return {
    id: newId(),
    userId: alert.userId,
    event: alert.event,
    refId: alert.refId,
    actorId: alert.actorId ?? null,
    amount: alert.amount ?? null,
    commentId: alert.commentId ?? null,
    onceKey: alert.onceKey ?? null,
    isRead: alert.isQuiet ?? false,
    isUnshown,
    textDueAt:
      isUnshown && !definitionOf(alert.event).hasOwnText
        ? secondsAfter(now, textAfterSeconds)
        : null,
    createdAt: now,
  }
}

/** A group is one row, which moves to the top and is unread again when someone else joins it. */
function store(tx: Db, row: AlertRow): Promise<AlertRow[]> {
  if (!isGrouped(row.event)) return tx.insert(alerts).values(row).onConflictDoNothing().returning()
  const group = { ...row, onceKey: `${row.event} ${row.refId}` }
  return tx
    .insert(alerts)
    .values(group)
    .onConflictDoUpdate({
      target: [alerts.userId, alerts.onceKey],
      targetWhere: isNotNull(alerts.onceKey),
      set: group,
      setWhere: sql`${alerts.actorId} <> excluded.actor_id`,
    })
    .returning()
}

/**
 * Stores an alert, unless its kind is muted, in the commit that caused it, and tells its member.
 * Changes of a payment's status are raised by the ledger itself.
 */
export async function raiseAlert(commit: Commit, alert: NewAlert): Promise<void> {
  const { tx, now } = commit
  if (alert.actorId === alert.userId) return
  const people = await tx
    .select()
    .from(users)
    .where(inArray(users.id, [alert.userId, alert.actorId ?? alert.userId]))
  const owner = people.find(({ id }) => id === alert.userId)
  const actor = people.find(({ id }) => id === alert.actorId) ?? null
  if (!owner || owner.status === 'deleted') return
  if (owner.mutedKinds.includes(alertCatalog[alert.event].kind)) return

  const rows = await store(tx, toAlertRow(alert, now))
  if (rows.length === 0 || alert.isQuiet) return tellAlertsChanged(commit, alert.userId)
  for (const row of rows) {
    const notification = toAlert(row, actor, owner.language)
    tell(commit, row.userId, { type: 'notification.new', notification })
  }
}

/** Tells a member's open apps that her list now reads differently, as after a like is taken back. */
export function tellAlertsChanged(commit: Commit, userId: string): void {
  tell(commit, userId, { type: 'notification.changed' })
}
