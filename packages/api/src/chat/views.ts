import type { Media, Message } from '@snp/contract'
import type { Db, MessageRow } from '@snp/db'
import { readMediaOf } from '../media'
import type { Vault } from '../platform/vault'

export function toMessage(vault: Vault, row: MessageRow, attachment: Media | null = null): Message {
  const { sealedText, sentAt, readAt, ...fields } = row
  return {
    ...fields,
    text: sealedText && vault.open(sealedText),
    attachment,
    attachmentUrl: attachment?.url ?? null,
    durationSec: attachment?.durationSec ?? null,
    sentAt: sentAt.toISOString(),
    readAt: readAt?.toISOString() ?? null,
  }
}

/** Reads the attachments of these rows in one query, and returns how to show any of the rows. */
export async function prepareViews(
  db: Db,
  vault: Vault,
  rows: MessageRow[],
): Promise<(row: MessageRow) => Message> {
  const ids = rows.filter(({ type }) => type !== 'text').map(({ id }) => id)
  const attachments = await readMediaOf(db, 'message', ids)
  return (row) => toMessage(vault, row, attachments.get(row.id)?.[0])
}
