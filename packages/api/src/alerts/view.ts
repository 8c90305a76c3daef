import { type Alert, definitionOf, describeAlert, type Language, printTime } from '@snp/contract'
import type { AlertRow } from '@snp/db'
import { type PersonRow, toPerson } from '../members/person'
import type { AlertDetails } from './subjects'

export function toAlert(
  row: AlertRow,
  actorRow: PersonRow | null,
  language: Language,
  details?: AlertDetails,
): Alert {
  const { id, userId, event, refId, amount } = row
  const actor = details?.actor ?? (actorRow && toPerson(actorRow))
  const { kind, path } = definitionOf(event)
  return {
    id,
    userId,
    kind,
    event,
    refId,
    actor,
    amount,
    body: describeAlert({ event, actor, amount, otherCount: details?.otherCount }, language),
    path: path.replace('{id}', refId).replace('{commentId}', row.commentId ?? ''),
    read: row.isRead,
    createdAt: printTime(row.createdAt),
    ...details,
  }
}
