import { type AlertEvent, alertCatalog } from '@snp/contract'
import { type AlertRow, alerts, users } from '@snp/db'
import { inArray } from 'drizzle-orm'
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
  /** A second alert with the same key is dropped, so a toggled like or follow alerts once. */
  onceKey?: string
}

export function toAlertRow(alert: NewAlert, now: Date): AlertRow {
  return {
    id: newId(),
    userId: alert.userId,
    event: alert.event,
    refId: alert.refId,
    actorId: alert.actorId ?? null,
    amount: alert.amount ?? null,
    commentId: alert.commentId ?? null,
    onceKey: alert.onceKey ?? null,
    isRead: false,
    createdAt: now,
  }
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

  const rows = await tx
    .insert(alerts)
    .values(toAlertRow(alert, now))
    .onConflictDoNothing()
    .returning()
  for (const row of rows) {
    const notification = toAlert(row, actor, owner.language)
    tell(commit, row.userId, { type: 'notification.new', notification })
  }
}
