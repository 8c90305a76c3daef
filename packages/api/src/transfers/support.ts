import { type Transaction, transferLimits } from '@snp/contract'
import { transactions, transfers } from '@snp/db'
import { and, eq, lte, type SQL, sql } from 'drizzle-orm'
import { secondsAfter } from '../core/clock'
import type { Deps } from '../core/deps'
import { refuse } from '../core/refusal'
import type { Books } from '../ledger/books'
import { providerNamed } from './providers'
import { readTransfer, type Transfer } from './read'
import { settle } from './settle'
import { takeStep } from './step'

/** Asks the provider now and books its answer. Call it outside any database transaction. */
export async function recheckTransfer(deps: Deps, transactionId: string): Promise<Transaction> {
  const { job } = await readTransfer(deps.db, transactionId)
  const provider = providerNamed(deps, job.providerId)
  if (!provider) throw refuse('method_unavailable')
  return takeStep(deps, provider, transactionId)
}

/**
 * Ends a transfer on an operator's word, in books that hold its member's wallet. The provider is
 * still asked afterwards, and an answer that contradicts the operator goes to suspense.
 */
export function settleByHand(
  books: Books,
  transactionId: string,
  outcome: 'completed' | 'failed',
): Promise<Transaction> {
  return settle(books, transactionId, { from: 'operator', outcome })
}

/** A page of a queue, oldest first: up to `limit` transfers after the one with the id `after`. */
export interface QueueWindow {
  limit: number
  after?: string
}

function listTransfers(
  { db }: Deps,
  which: SQL | undefined,
  { limit, after }: QueueWindow,
): Promise<Transfer[]> {
  return db
    .select({ transaction: transactions, job: transfers })
    .from(transfers)
    .innerJoin(transactions, eq(transactions.id, transfers.transactionId))
    .where(and(which, after ? sql`${transactions.id} > ${after}` : undefined))
    .orderBy(transactions.id)
    .limit(limit)
}

/** A condition on `transactions`, for lists and counts. */
export function isStuck(now: Date): SQL {
  const since = secondsAfter(now, -transferLimits.stuckAfterSeconds)
  return sql`${transactions.status} in ('pending', 'processing') and ${lte(transactions.createdAt, since)}`
}

/** `job.doubt` says why the provider's last answer was no use. */
export function listStuckTransfers(deps: Deps, window: QueueWindow): Promise<Transfer[]> {
  return listTransfers(deps, isStuck(deps.clock.now()), window)
}

/** `job.suspense` is the amount, and `job.verdict` is what the provider said. */
export function listSuspense(deps: Deps, window: QueueWindow): Promise<Transfer[]> {
  return listTransfers(deps, sql`${transfers.suspense} <> 0`, window)
}
