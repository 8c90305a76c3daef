import type { Transaction } from '@snp/contract'
import type { Deps } from '../../platform/deps'
import { refuse } from '../../platform/refusal'
import type { Attempt } from '../ledger/attempts'
import { changeTransaction } from '../ledger/books'
import type { PinTry } from '../ledger/pin'
import { readTransactionRow } from '../ledger/read'
import { writeBooks } from '../ledger/write'
import { bookSend, findSendReplay, readSendFacts, type SendRequest } from './decide'

/** Returns a receipt in full as a new send. A payment is returned once, by anyone. */
export async function sendBack(
  deps: Deps,
  { receiptId, ...attempt }: Attempt & PinTry & { receiptId: string },
): Promise<Transaction> {
  const { userId, type, counterpartyId, amount } = await readTransactionRow(deps.db, receiptId)
  if (userId !== attempt.userId || type !== 'receipt' || !counterpartyId) throw refuse('not_found')
  const request: SendRequest = {
    ...attempt,
    recipientId: counterpartyId,
    amount,
    note: null,
    refundOfId: receiptId,
  }

  return writeBooks(deps, [userId, counterpartyId], async (books) => {
    const facts = await readSendFacts(books.tx, [request])
    const replay = findSendReplay(books, facts, request)
    if (replay) return replay

    const receipt = await readTransactionRow(books.tx, receiptId)
    if (receipt.isRefunded || receipt.status !== 'completed') throw refuse('already_refunded')
    const refund = bookSend(books, facts, request)
    changeTransaction(books, receipt, { isRefunded: true })
    changeTransaction(books, await readTransactionRow(books.tx, receipt.pairId), {
      isRefunded: true,
    })
    return refund
  })
}
