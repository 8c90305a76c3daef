import { refundableOf, type Transaction } from '@snp/contract'
import type { Db, TransactionRow } from '@snp/db'
import {
  type Books,
  changeTransaction,
  inOneMovement,
  type Step,
  type TransactionChange,
} from '../ledger/books'
import { readTransactionRow } from '../ledger/read'
import { noteRefund } from '../requests/changes'

export interface Payment {
  send: TransactionRow
  receipt: TransactionRow
}

/** Given the id of either half. */
export async function readPayment(db: Db, id: string | null): Promise<Payment> {
  const half = await readTransactionRow(db, id)
  const other = await readTransactionRow(db, half.pairId)
  return half.type === 'send' ? { send: half, receipt: other } : { send: other, receipt: half }
}

/** Changes both halves alike, and the request that the payment answered. Gives the send. */
export async function changePayment(
  books: Books,
  { send, receipt }: Payment,
  change: TransactionChange,
  step: Step,
): Promise<Transaction> {
  const changed = inOneMovement(books, () => {
    changeTransaction(books, receipt, change, [step])
    return changeTransaction(books, send, change, [step])
  })
  await noteRefund(books, send.id, send.amount - refundableOf(changed))
  return changed
}
