import { type Db, heldPayments, transactions } from '@snp/db'
import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm'

/**
 * Forgets the numbers that a deleted member paid. Her own goes from her payers' receipts on the
 * last pass, with the rest of what could name her.
 */
export async function erasePaidNumbers(db: Db, userId: string, isLast: boolean): Promise<void> {
  const isOwn = eq(transactions.userId, userId)
  const own = db.select({ id: transactions.id }).from(transactions).where(isOwn)
  const received = db
    .select({ id: transactions.pairId })
    .from(transactions)
    .where(and(isOwn, eq(transactions.type, 'receipt')))
  for (const ids of isLast ? [own, received] : [own]) {
    await db
      .delete(heldPayments)
      .where(and(inArray(heldPayments.transactionId, ids), isNull(heldPayments.dueAt)))
    await db
      .update(transactions)
      .set({ sealedPayee: null, version: sql`${transactions.version} + 1` })
      .where(and(inArray(transactions.id, ids), isNotNull(transactions.sealedPayee)))
  }
}
