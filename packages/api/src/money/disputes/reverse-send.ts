import type { Transaction } from '@snp/contract'
import { refuse } from '../../platform/refusal'
import { type Books, changeTransaction, inOneMovement, walletOf } from '../ledger/books'
import { hasRoomFor } from '../ledger/limits'
import { readTransactionRow } from '../ledger/read'

/**
 * Takes a send back from its recipient, given the id of either half. `books` must hold the wallets
 * of `partiesOf`. It shares `isRefunded` with a send-back, so only one of the two can happen.
 */
export async function reverseSend(books: Books, transactionId: string): Promise<Transaction> {
  const half = await readTransactionRow(books.tx, transactionId)
  const other = await readTransactionRow(books.tx, half.pairId)
  const [send, receipt] = half.type === 'send' ? [half, other] : [other, half]
  if (send.isRefunded) throw refuse('already_refunded')
  if (walletOf(books, receipt.userId).balance < send.amount) throw refuse('reversal_not_covered')
  const isClosed = books.owners.get(send.userId)?.status === 'deleted'
  if (isClosed || !hasRoomFor(books, send.userId, send.amount)) {
    throw refuse('reversal_not_receivable')
  }

  const change = {
    status: 'reversed',
    isRefunded: true,
    failureReason: 'support_decision',
  } as const
  return inOneMovement(books, () => {
    changeTransaction(books, receipt, change, ['reversed'])
    return changeTransaction(books, send, change, ['reversed'])
  })
}
