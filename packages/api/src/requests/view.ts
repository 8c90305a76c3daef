import type { MoneyRequest } from '@snp/contract'
import { type Db, type MoneyRequestRow, users } from '@snp/db'
import { inArray } from 'drizzle-orm'
import type { Vault } from '../core/vault'
import type { LiveEvent } from '../live/bus'
import { type PersonRow, personColumns, toPerson } from '../people/person'

export function statusAt(now: Date, row: MoneyRequestRow): MoneyRequest['status'] {
  return row.status === 'open' && row.expiresAt <= now ? 'expired' : row.status
}

/** The request as seen by whichever of its two members is not `counterparty`. */
export function toMoneyRequest(
  vault: Vault,
  now: Date,
  row: MoneyRequestRow,
  counterparty: PersonRow,
): MoneyRequest {
  const isIncoming = counterparty.id === row.requesterId
  return {
    id: row.id,
    direction: isIncoming ? 'incoming' : 'outgoing',
    counterparty: toPerson(counterparty),
    amount: row.amount,
    note: row.sealedNote && vault.open(row.sealedNote),
    status: statusAt(now, row),
    transactionId: isIncoming ? row.sendId : row.receiptId,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  }
}

/** The frames that tell both members how a request now stands. */
export async function announce(
  { tx, vault, now }: { tx: Db; vault: Vault; now: Date },
  row: MoneyRequestRow,
): Promise<LiveEvent[]> {
  const people = await tx
    .select(personColumns)
    .from(users)
    .where(inArray(users.id, [row.requesterId, row.payerId]))
  return people.map((counterparty) => ({
    memberId: counterparty.id === row.payerId ? row.requesterId : row.payerId,
    frame: { type: 'request.status', request: toMoneyRequest(vault, now, row, counterparty) },
  }))
}
