import { refundableOf, type Transaction } from '@snp/contract'
import type { Deps } from '../../platform/deps'
import { refuse } from '../../platform/refusal'
import { type Attempt, findReplay } from '../ledger/attempts'
import type { PinTry } from '../ledger/pin'
import { readTransactionRow } from '../ledger/read'
import { writeBooks } from '../ledger/write'
import { bookSend, readSendFacts, type SendRequest } from '../sends/decide'
import { changePayment, readPayment } from './payment'

interface SendBack extends Attempt, PinTry {
  receiptId: string
  /** What the member was shown. */
  amount?: number
}

/** Returns all that stands of a receipt, as a new send. */
export async function sendBack(
  deps: Deps,
  { receiptId, amount: shown, ...attempt }: SendBack,
): Promise<Transaction> {
  const { userId, type, counterpartyId } = await readTransactionRow(deps.db, receiptId)
  if (userId !== attempt.userId || type !== 'receipt' || !counterpartyId) throw refuse('not_found')

  return writeBooks(deps, [userId, counterpartyId], async (books) => {
    const payment = await readPayment(books.tx, receiptId)
    const { receipt: returned } = payment
    const amount = refundableOf(returned)
    const request: SendRequest = {
      ...attempt,
      recipientId: counterpartyId,
      amount,
      note: null,
      returned,
    }
    const facts = await readSendFacts(books.tx, [request])
    const replay = findReplay(books, facts.attempts, request, {
      type: 'send',
      refundOfId: receiptId,
      ...(shown !== undefined && { amount: shown }),
    })
    if (replay) return replay

    if (returned.refundOfId) throw refuse('return_not_returnable')
    if (returned.status !== 'completed' || returned.returnedAmount > 0)
      throw refuse('already_refunded')
    if (amount !== (shown ?? amount)) throw refuse('refund_changed', { amount })
    const refund = bookSend(books, facts, request)
    await changePayment(books, payment, { returnedAmount: amount }, { step: 'sent_back', amount })
    return refund
  })
}
