import type { Transaction } from '@snp/contract'
import type { MoneyAction } from '@snp/contract/support'
import { type Db, type TransactionRow, transactions, transfers, users } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import { reverseSend } from '../money/disputes/reverse-send'
import type { Books } from '../money/ledger/books'
import { settle } from '../money/transfers/settle'
import { isStuck, settleByHand } from '../money/transfers/support'
import { remediesFor } from '../money/transfers/suspense'

/** What operators may propose for a transaction as it stands. */
export async function actionsFor(db: Db, now: Date, row: TransactionRow): Promise<MoneyAction[]> {
  if (row.pairId) return row.isRefunded ? [] : ['reverse']
  const stuckCount = await db.$count(transactions, and(eq(transactions.id, row.id), isStuck(now)))
  if (stuckCount > 0) return ['complete', 'fail']
  const [transfer] = await db
    .select({ job: transfers, owner: { status: users.status } })
    .from(transfers)
    .innerJoin(users, eq(users.id, row.userId))
    .where(eq(transfers.transactionId, row.id))
  return transfer ? remediesFor(transfer.job, transfer.owner) : []
}

/** In books that hold the wallets of `partiesOf`. */
export function carryOut(books: Books, action: MoneyAction, id: string): Promise<Transaction> {
  if (action === 'reverse') return reverseSend(books, id)
  if (action === 'credit' || action === 'adjust')
    return settle(books, id, { from: 'suspense', remedy: action })
  return settleByHand(books, id, action === 'complete' ? 'completed' : 'failed')
}
