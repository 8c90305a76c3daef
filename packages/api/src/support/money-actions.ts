import type { Transaction } from '@snp/contract'
import type { MoneyAction } from '@snp/contract/support'
import { type Db, type TransactionRow, transactions } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import { reverseSend } from '../disputes/reverse-send'
import type { Books } from '../ledger/books'
import { isStuck, settleByHand } from '../transfers/support'

/** What operators may propose for a transaction as it stands. */
export async function actionsFor(db: Db, now: Date, row: TransactionRow): Promise<MoneyAction[]> {
  if (row.pairId) return row.isRefunded ? [] : ['reverse']
  const stuckCount = await db.$count(transactions, and(eq(transactions.id, row.id), isStuck(now)))
  return stuckCount > 0 ? ['complete', 'fail'] : []
}

/** In books that hold the wallets of `partiesOf`. */
export function carryOut(books: Books, action: MoneyAction, id: string): Promise<Transaction> {
  if (action === 'reverse') return reverseSend(books, id)
  return settleByHand(books, id, action === 'complete' ? 'completed' : 'failed')
}
