import { type Db, type TransactionRow, transactions } from '@snp/db'
import { eq } from 'drizzle-orm'
import { found } from '../../platform/refusal'

/** To change a transaction, read it once to learn whose wallet to lock, and again under the lock. */
export async function readTransactionRow(db: Db, id: string | null): Promise<TransactionRow> {
  const [row] = await db
    .select()
    .from(transactions)
    .where(eq(transactions.id, found(id)))
  return found(row)
}

/** Whose wallets to lock before changing a transaction: its owner's, then the counterparty's. */
export async function partiesOf(db: Db, id: string): Promise<string[]> {
  const { userId, counterpartyId } = await readTransactionRow(db, id)
  return counterpartyId ? [userId, counterpartyId] : [userId]
}
