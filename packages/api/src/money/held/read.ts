import { heldLimits, heldUntil } from '@snp/contract'
import {
  type Db,
  type HeldPaymentRow,
  heldPayments,
  type TransactionRow,
  transactions,
  type UserRow,
} from '@snp/db'
import { eq, type SQL } from 'drizzle-orm'
import { day, secondsAfter } from '../../platform/clock'
import { found } from '../../platform/refusal'
import type { Vault } from '../../platform/vault'

/** A send to a number. Both rows change only under the lock of the sender's wallet. */
export interface Held {
  send: TransactionRow
  job: HeldPaymentRow
}

export function digestOfNumber(vault: Vault, phone: string): string {
  return vault.digest('held-number', phone)
}

export async function findHeld(db: Db, which: SQL): Promise<Held | undefined> {
  const [held] = await db
    .select({ send: transactions, job: heldPayments })
    .from(heldPayments)
    .innerJoin(transactions, eq(transactions.id, heldPayments.transactionId))
    .where(which)
  return held
}

export async function readHeld(db: Db, id: string): Promise<Held> {
  return found(await findHeld(db, eq(heldPayments.transactionId, id)))
}

export async function updateJob(
  db: Db,
  { send }: Held,
  change: Partial<HeldPaymentRow>,
): Promise<void> {
  await db.update(heldPayments).set(change).where(eq(heldPayments.transactionId, send.id))
}

/** A held send stops waiting at its deadline, even if the job has not yet returned the money. */
export function isWaiting(send: TransactionRow, now: Date): boolean {
  return send.status === 'pending' && now < heldUntil(send.createdAt)
}

export function hasProvedNumber(
  { phoneProvedAt }: Pick<UserRow, 'phoneProvedAt'>,
  now: Date,
): boolean {
  return phoneProvedAt !== null && now < secondsAfter(phoneProvedAt, heldLimits.proofDays * day)
}
