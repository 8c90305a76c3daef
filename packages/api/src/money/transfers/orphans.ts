import { transactions, transfers } from '@snp/db'
import { and, eq, lte, notInArray } from 'drizzle-orm'
import type { Deps } from '../../platform/deps'
import { writeBooks } from '../ledger/write'
import { isOverdue } from './schedule'
import { settle } from './settle'

/**
 * No worker serves a provider that has left the settings, so its top-ups run out of time here.
 * Nothing else is decided: the provider is asked again once it is back.
 */
export async function expireOrphans(deps: Deps): Promise<void> {
  const { db, clock, providers, log } = deps
  const now = clock.now()
  const configuredIds = providers.map(({ id }) => id)
  const orphans = await db
    .select({ transaction: transactions })
    .from(transfers)
    .innerJoin(transactions, eq(transactions.id, transfers.transactionId))
    .where(and(lte(transfers.dueAt, now), notInArray(transfers.providerId, configuredIds)))
  if (orphans.length === 0) return

  const providerIds = [...new Set(orphans.map(({ transaction }) => transaction.providerId))]
  log.warn({ providerIds, count: orphans.length }, 'transfers wait for a provider with no settings')
  for (const { transaction } of orphans) {
    if (!isOverdue(transaction, now)) continue
    const { id, userId } = transaction
    await writeBooks(deps, [userId], (books) => settle(books, id, { from: 'clock' }))
  }
}
