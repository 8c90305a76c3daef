import { outcomeOf, refundableOf } from '@snp/contract'
import type { MoneyAction } from '@snp/contract/support'
import { type Db, type TransactionRow, transactions, transfers, users, wallets } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import type { Books } from '../money/ledger/books'
import { giveBack, writeOff } from '../money/ledger/debts'
import { readTransactionRow } from '../money/ledger/read'
import { readPayment } from '../money/refunds/payment'
import { reverseSend, reversibleOf } from '../money/refunds/reverse-send'
import { settle } from '../money/transfers/settle'
import { askForStatus } from '../money/transfers/step'
import { isStuck, settleByHand } from '../money/transfers/support'
import { remediesFor } from '../money/transfers/suspense'
import type { Deps } from '../platform/deps'
import { found, refuse } from '../platform/refusal'

function isReversible(row: TransactionRow): boolean {
  return (
    row.pairId !== null &&
    row.status === 'completed' &&
    outcomeOf(row) !== 'unknown' &&
    refundableOf(row) > 0
  )
}

/** What operators may propose for a transaction as it stands. */
export async function actionsFor(db: Db, now: Date, row: TransactionRow): Promise<MoneyAction[]> {
  if (isReversible(row)) return ['reverse']
  const stuckCount = await db.$count(transactions, and(eq(transactions.id, row.id), isStuck(now)))
  if (stuckCount > 0) return ['complete', 'fail']
  const [transfer] = await db
    .select({ job: transfers, status: users.status, balance: wallets.balance })
    .from(transfers)
    .innerJoin(users, eq(users.id, row.userId))
    .innerJoin(wallets, eq(wallets.userId, row.userId))
    .where(eq(transfers.transactionId, row.id))
  if (!transfer) return []
  const { job, ...owner } = transfer
  const actions: MoneyAction[] = remediesFor({ job, transaction: row }, owner)
  if (row.debt?.recovered && owner.status !== 'deleted') actions.push('give_back')
  if (row.debt?.owed) actions.push('write_off')
  return actions
}

export async function readReversible(db: Db, row: TransactionRow): Promise<number> {
  if (!isReversible(row)) return 0
  const { receipt } = await readPayment(db, row.id)
  const [wallet] = await db.select().from(wallets).where(eq(wallets.userId, receipt.userId))
  return reversibleOf(db, receipt, found(wallet).balance)
}

/** Before an approval, and outside its transaction: the provider's final answer wins. */
export async function prepare(deps: Deps, action: MoneyAction, id: string): Promise<void> {
  if (action !== 'reverse') await askForStatus(deps, id)
}

/**
 * `books` must hold the wallets of `partiesOf`. Returns false if something is left, as after a
 * partial reversal.
 */
export async function carryOut(books: Books, action: MoneyAction, id: string): Promise<boolean> {
  switch (action) {
    case 'reverse':
      return (await reverseSend(books, id)).isRefunded
    case 'complete':
    case 'fail':
      await settleByHand(books, id, action === 'complete' ? 'completed' : 'failed')
      return true
    case 'credit':
    case 'recover':
    case 'adjust':
      await settle(books, id, { from: 'suspense', remedy: action })
      return action === 'credit'
    case 'give_back':
    case 'write_off': {
      const row = await readTransactionRow(books.tx, id)
      const actions = await actionsFor(books.tx, books.now, row)
      if (!actions.includes(action)) throw refuse('action_unavailable')
      await (action === 'give_back' ? giveBack : writeOff)(books, row)
      return true
    }
  }
}
