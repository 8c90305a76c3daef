import { type Books, moveBetweenHouseAccounts, type Owner } from '../ledger/books'
import { adjustmentsAccount, clearingAccountOf, suspenseAccount } from '../ledger/movements'
import type { Transfer } from './read'

/**
 * `credit` pays the member what she is short of, `recover` makes her owe what she was paid twice,
 * and `adjust` records a settlement outside the wallets.
 */
export type Remedy = 'credit' | 'recover' | 'adjust'

/** What the member should gain (or lose, below zero) for the books to match the provider's answer. */
function gapOf({ transaction, job }: Transfer): number {
  if (!job.verdict) return 0
  const { type, status, amount, debt } = transaction
  const unbooked = Number(job.verdict === 'succeeded') - Number(status === 'completed')
  return unbooked * (type === 'deposit' ? amount : -amount) + (debt ? amount : 0) - job.adjusted
}

/** Books in suspense whatever part of `gapOf` no wallet has covered. */
export function bookSuspense(books: Books, transfer: Transfer): void {
  const { job } = transfer
  const amount = gapOf(transfer) - job.suspense
  if (amount === 0) return
  const from = clearingAccountOf(job.providerId)
  moveBetweenHouseAccounts(books, job.transactionId, { from, to: suspenseAccount, amount })
  job.suspense += amount
}

type Holder = Pick<Owner, 'status'> & { balance: number }

/** How the wallet can close the gap, if there is one and it can. */
export function walletRemedyFor(transfer: Transfer, owner: Holder): Remedy | null {
  const gap = gapOf(transfer)
  // Support has already settled an adjusted transfer outside the wallets, so the wallet is left
  // alone.
  if (gap === 0 || transfer.job.adjusted !== 0 || owner.status === 'deleted') return null
  // No debt for a restored transfer: the restore may have lost the receipts that paid for it.
  if (transfer.job.isRestored && owner.balance < -gap) return null
  return gap > 0 ? 'credit' : 'recover'
}

export function remediesFor(transfer: Transfer, owner: Holder): Remedy[] {
  if (transfer.job.suspense === 0) return []
  const inWallet = walletRemedyFor(transfer, owner)
  return inWallet ? [inWallet, 'adjust'] : ['adjust']
}

export function adjustSuspense(books: Books, { job }: Transfer): void {
  const move = { from: suspenseAccount, to: adjustmentsAccount, amount: job.suspense }
  moveBetweenHouseAccounts(books, job.transactionId, move)
  job.adjusted += job.suspense
  job.suspense = 0
}
