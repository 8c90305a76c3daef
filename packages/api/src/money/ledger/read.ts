import { type StateRule, statesWhere } from '@snp/contract'
import { type Db, type TransactionRow, transactions } from '@snp/db'
import { eq, type SQL, sql } from 'drizzle-orm'
import { found } from '../../platform/refusal'

/** A condition on `transactions`. Its values are written out, so that a partial index can serve it. */
export function hasStateWhere(isWanted: (rule: StateRule) => boolean): SQL {
  const cases = statesWhere(isWanted).map(
    ({ type, status }) =>
      sql`(${transactions.type} = '${sql.raw(type)}' and ${transactions.status} = '${sql.raw(status)}')`,
  )
  return sql`(${sql.join(cases, sql` or `)})`
}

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
