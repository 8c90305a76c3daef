import type { DisputeForm, DisputeState, Transaction } from '@snp/contract'
import { disputes } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import type { Deps } from '../../platform/deps'
import { found, refuse } from '../../platform/refusal'
import { type Books, changeTransaction, viewTransaction } from '../ledger/books'
import { partiesOf, readTransactionRow } from '../ledger/read'
import { writeBooks } from '../ledger/write'

/** The other party is not told: a dispute is between one member and support. */
export async function openDispute(
  deps: Deps,
  userId: string,
  transactionId: string,
  { reason, message }: DisputeForm,
): Promise<Transaction> {
  const parties = await partiesOf(deps.db, transactionId)
  if (parties[0] !== userId) throw refuse('not_found')

  return writeBooks(deps, parties, async (books) => {
    const row = await readTransactionRow(books.tx, transactionId)
    if (row.disputeState === 'open') return viewTransaction(books, row)
    await books.tx.insert(disputes).values({
      id: uuid(),
      transactionId,
      userId,
      reason,
      sealedMessage: message ? books.vault.seal(message) : null,
      state: 'open',
      createdAt: books.now,
    })
    return changeTransaction(books, row, { disputeState: 'open' })
  })
}

/** Closes a transaction's open dispute, in books that hold the wallets of `partiesOf`. */
export async function closeDispute(
  books: Books,
  transactionId: string,
  state: Exclude<DisputeState, 'open'>,
): Promise<Transaction> {
  const [closed] = await books.tx
    .update(disputes)
    .set({ state, closedAt: books.now })
    .where(and(eq(disputes.transactionId, transactionId), eq(disputes.state, 'open')))
    .returning()
  const row = await readTransactionRow(books.tx, found(closed).transactionId)
  return changeTransaction(books, row, { disputeState: state })
}
