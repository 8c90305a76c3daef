import type { TransferRow } from '@snp/db'
import { type Books, moveBetweenHouseAccounts, type Owner } from '../ledger/books'
import { adjustmentsAccount, clearingAccountOf, suspenseAccount } from '../ledger/movements'
import type { Transfer } from './read'

/** `credit` pays the wallet what it is owed. `adjust` records a settlement outside the wallets. */
export type Remedy = 'credit' | 'adjust'

/** Whatever the provider moved and the wallet did not, or the reverse, sits in suspense. */
export function bookSuspense(books: Books, { transaction, job }: Transfer): void {
  if (!job.verdict) return
  const { id, type, status, amount } = transaction
  const unbooked = Number(job.verdict === 'succeeded') - Number(status === 'completed')
  const delta = unbooked * (type === 'deposit' ? amount : -amount) - job.suspense - job.adjusted
  if (delta === 0) return
  const from = clearingAccountOf(job.providerId)
  moveBetweenHouseAccounts(books, id, { from, to: suspenseAccount, amount: delta })
  job.suspense += delta
}

/** No remedy takes money from a wallet: its member was told that it is theirs. */
export function remediesFor(job: TransferRow, owner: Pick<Owner, 'status'>): Remedy[] {
  if (job.suspense === 0) return []
  // After an adjustment, a surplus only means that the provider changed its answer.
  const isOwed = job.suspense > 0 && job.adjusted === 0 && owner.status !== 'deleted'
  return isOwed ? ['credit', 'adjust'] : ['adjust']
}

export function adjustSuspense(books: Books, { job }: Transfer): void {
  const move = { from: suspenseAccount, to: adjustmentsAccount, amount: job.suspense }
  moveBetweenHouseAccounts(books, job.transactionId, move)
  job.adjusted += job.suspense
  job.suspense = 0
}
