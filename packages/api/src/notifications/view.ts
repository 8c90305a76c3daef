import { alerts, describeAlert, type Language, type Notification } from '@snp/contract'
import type { NotificationRow } from '@snp/db'
import { type PersonRow, toPerson } from '../people/person'

export function toNotification(
  row: NotificationRow,
  actorRow: PersonRow | null,
  language: Language,
): Notification {
  const { id, userId, event, refId, amount } = row
  const actor = actorRow && toPerson(actorRow)
  return {
    id,
    userId,
    kind: alerts[event].kind,
    event,
    refId,
    actor,
    amount,
    body: describeAlert({ event, actor, amount }, language),
    read: row.isRead,
    createdAt: row.createdAt.toISOString(),
  }
}
