import type { Transaction } from '@snp/contract'
import { arrayAt, type Db, type Statement, type TransactionRow, transactions } from '@snp/db'
import { inArray } from 'drizzle-orm'
import { refuse } from '../../platform/refusal'
import { type Books, viewTransaction } from './books'

/** One try at a payment, named by its member's idempotency key. */
export interface Attempt {
  userId: string
  key: string
}

/** What each key already led to, by `attemptId`. Keys that are still free are absent. */
export type AttemptLog = Map<string, TransactionRow | 'cancelled'>

/** What must be the same for a repeated key to count as the same payment. */
export type Terms = Pick<Transaction, 'type'> &
  Partial<
    Pick<
      Transaction,
      'amount' | 'counterpartyUserId' | 'methodId' | 'note' | 'postId' | 'refundOfId'
    >
  > & { phone?: string | null }

// Subqueries keep this to one index probe per key, whatever the planner thinks of the tables.
const findUsedKeys: Statement = {
  name: 'find_used_keys',
  text: `select * from (
           select user_id as "userId", attempt_key as key,
             (select id from transactions
              where user_id = asked.user_id and attempt_key = asked.attempt_key) as "madeId",
             (select true from cancelled_attempts
              where user_id = asked.user_id and attempt_key = asked.attempt_key) as "isCancelled"
           from unnest(${arrayAt(1, 'uuid')}, ${arrayAt(2, 'uuid')}) as asked(user_id, attempt_key)
           offset 0) keys
         where "madeId" is not null or "isCancelled"`,
}

export function attemptId({ userId, key }: Attempt): string {
  return `${userId} ${key}`
}

/** Call it with the members' wallets locked: that is what makes a key pay at most once. */
export async function readAttempts(tx: Db, attempts: Attempt[]): Promise<AttemptLog> {
  const values = [attempts.map(({ userId }) => userId), attempts.map(({ key }) => key)]
  const used = await tx.run<Attempt & { madeId: string | null }>(findUsedKeys, values)
  const log: AttemptLog = new Map(used.map((attempt) => [attemptId(attempt), 'cancelled']))
  // A repeated key is rare, so only it pays for reading a whole row.
  const madeIds = used.flatMap(({ madeId }) => madeId ?? [])
  if (madeIds.length === 0) return log
  const made = await tx.select().from(transactions).where(inArray(transactions.id, madeIds))
  for (const row of made) {
    log.set(attemptId({ userId: row.userId, key: row.attemptKey ?? '' }), row)
  }
  return log
}

/** The transaction that this key already made, or null if the key is unused. */
export function findReplay(
  books: Books,
  log: AttemptLog,
  attempt: Attempt,
  terms: Terms,
): Transaction | null {
  const row = log.get(attemptId(attempt))
  if (!row) return null
  if (row === 'cancelled') throw refuse('attempt_cancelled')
  const earlier = viewTransaction(books, row)
  const names = Object.keys(terms) as (keyof Terms)[]
  const made = { ...earlier, phone: earlier.toNumber?.phone ?? null }
  if (names.some((name) => made[name] !== terms[name])) throw refuse('idempotency_key_reused')
  return earlier
}
