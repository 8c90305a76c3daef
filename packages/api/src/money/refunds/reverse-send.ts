import { refundableOf, type Transaction } from '@snp/contract'
import type { Db, TransactionRow } from '@snp/db'
import { refuse } from '../../platform/refusal'
import { type Books, type TransactionChange, walletOf } from '../ledger/books'
import { readRecoveries, reopenDebts } from '../ledger/debts'
import { hasRoomFor } from '../ledger/limits'
import { changePayment, readPayment } from './payment'

/** As far as the recipient's balance goes, counting what this very payment repaid of a debt. */
export async function reversibleOf(
  db: Db,
  receipt: TransactionRow,
  balance: number,
): Promise<number> {
  const recoveries = await readRecoveries(db, 'takenFromId', receipt)
  const within = recoveries.reduce((sum, { amount }) => sum + amount, balance)
  return Math.min(refundableOf(receipt), within)
}

/**
 * Takes back what it can of a send, given the id of either half. `books` must hold the wallets of
 * `partiesOf`. The rest can be reversed later.
 */
export async function reverseSend(books: Books, transactionId: string): Promise<Transaction> {
  const payment = await readPayment(books.tx, transactionId)
  const { send, receipt } = payment
  if (refundableOf(send) === 0) throw refuse('already_refunded')
  const { balance } = walletOf(books, receipt.userId)
  const amount = await reversibleOf(books.tx, receipt, balance)
  if (amount === 0) throw refuse('reversal_not_covered')
  const isClosed = books.owners.get(send.userId)?.status === 'deleted'
  if (isClosed || !hasRoomFor(books, send.userId, amount)) throw refuse('reversal_not_receivable')

  if (amount > balance) await reopenDebts(books, receipt)
  if (send.refundOfId) {
    const first = await readPayment(books.tx, send.refundOfId)
    const returnedAmount = first.send.returnedAmount - amount
    await changePayment(books, first, { returnedAmount }, { step: 'return_reversed', amount })
  }
  const reversedAmount = send.reversedAmount + amount
  if (reversedAmount < send.amount) {
    return changePayment(books, payment, { reversedAmount }, { step: 'partly_reversed', amount })
  }
  const whole: TransactionChange = {
    reversedAmount,
    status: 'reversed',
    failureReason: 'support_decision',
  }
  return changePayment(books, payment, whole, { step: 'reversed', amount })
}
