import { type Transaction, transferLimits } from '@snp/contract'
import { transactions } from '@snp/db'
import { lte, type SQL, sql } from 'drizzle-orm'
import { secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { refuse } from '../../platform/refusal'
import type { Books } from '../ledger/books'
import { hasStateWhere } from '../ledger/read'
import { providerNamed } from '../providers'
import { readTransfer } from './read'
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
 * still asked afterwards, and its answer wins.
 */
export function settleByHand(
  books: Books,
  transactionId: string,
  outcome: 'completed' | 'failed',
): Promise<Transaction> {
  return settle(books, transactionId, { from: 'operator', outcome })
}

/** A condition on `transactions`, for lists and counts. */
export function isStuck(now: Date): SQL {
  const since = secondsAfter(now, -transferLimits.stuckAfterSeconds)
  return sql`${hasStateWhere(({ awaits }) => awaits === 'provider')} and ${lte(transactions.createdAt, since)}`
}
