import { type Alert, alertCatalog, describeAlert, type Language } from '@snp/contract'
import type { AlertRow } from '@snp/db'
import { type PersonRow, toPerson } from '../members/person'

export function toAlert(row: AlertRow, actorRow: PersonRow | null, language: Language): Alert {
  const { id, userId, event, refId, amount } = row
  const actor = actorRow && toPerson(actorRow)
  return {
    id,
    userId,
    kind: alertCatalog[event].kind,
    event,
    refId,
    actor,
    amount,
    body: describeAlert({ event, actor, amount }, language),
    read: row.isRead,
    createdAt: row.createdAt.toISOString(),
  }
}
