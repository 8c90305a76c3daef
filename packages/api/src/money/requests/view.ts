import { type MoneyRequest, type RequestStatus, requestLimits } from '@snp/contract'
import { type MoneyRequestRow, users } from '@snp/db'
import { inArray } from 'drizzle-orm'
import { type PersonRow, personColumns, toPerson } from '../../members/person'
import { hour, secondsAfter } from '../../platform/clock'
import { type Commit, tell } from '../../platform/commit'
import type { Vault } from '../../platform/vault'

export function statusAt(now: Date, row: MoneyRequestRow): RequestStatus {
  if (row.refundedAmount === row.amount) return 'refunded'
  return row.status === 'open' && row.expiresAt <= now ? 'expired' : row.status
}

export function remindableAtOf({ remindedAt }: MoneyRequestRow): Date | null {
  return remindedAt && secondsAfter(remindedAt, requestLimits.hoursBetweenReminders * hour)
}

/** The request as seen by whichever of its two members is not `counterparty`. */
export function toMoneyRequest(
  vault: Vault,
  now: Date,
  row: MoneyRequestRow,
  counterparty: PersonRow,
): MoneyRequest {
  const status = statusAt(now, row)
  const isIncoming = counterparty.id === row.requesterId
  return {
    id: row.id,
    direction: isIncoming ? 'incoming' : 'outgoing',
    counterparty: toPerson(counterparty),
    amount: row.amount,
    note: row.sealedNote && vault.open(row.sealedNote),
    status,
    refundedAmount: row.refundedAmount,
    transactionId: isIncoming ? row.sendId : row.receiptId,
    splitId: row.splitId,
    remindableAt: remindableAtOf(row)?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    // A request reads as expired before the job has written that, so its version must rise here
    // too.
    version: row.version + Number(status === 'expired' && row.status === 'open'),
  }
}

/** Tells both members how a request now stands. */
export async function announce(commit: Commit, row: MoneyRequestRow): Promise<void> {
  const { tx, vault, now } = commit
  const people = await tx
    .select(personColumns)
    .from(users)
    .where(inArray(users.id, [row.requesterId, row.payerId]))
  for (const counterparty of people) {
    const memberId = counterparty.id === row.payerId ? row.requesterId : row.payerId
    const request = toMoneyRequest(vault, now, row, counterparty)
    tell(commit, memberId, { type: 'request.status', request })
  }
}
