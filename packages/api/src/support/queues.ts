import { idSchema, maxPageSize, type Page, type PageQuery } from '@snp/contract'
import { type CaseLine, type CaseQueue, maxQueueCount, type Overview } from '@snp/contract/support'
import { bookings, type Db, reports, transactions, users } from '@snp/db'
import { and, eq, gt, type SQL, sql, type Table } from 'drizzle-orm'
import { isStuck } from '../money/transfers/support'
import type { Deps } from '../platform/deps'
import { readCursor, toPage } from '../platform/paging'
import { found } from '../platform/refusal'
import { isOpenBooking } from './bookings'
import { toMemberFile } from './members'
import { isOpenReport } from './reports/files'

/** Conditions on `transactions`. Each starts from a small index, never from the whole history. */
function queuesAt(now: Date): Record<CaseQueue, SQL> {
  const among = (ids: SQL): SQL => sql`${transactions.id} = any(array(${ids}))`
  return {
    disputes: among(sql`select transaction_id from disputes where state = 'open'`),
    stuck: among(sql`select id from ${transactions} where ${isStuck(now)}`),
    suspense: among(sql`select transaction_id from transfers where suspense <> 0`),
    debts: among(
      sql`select id from ${transactions} where debt is not null and (debt->>'owed')::int > 0`,
    ),
    approvals: among(sql`select transaction_id from proposals where state = 'pending'`),
  }
}

export async function listCases(
  db: Db,
  which: SQL,
  { cursor, limit }: PageQuery,
): Promise<Page<CaseLine>> {
  const afterId = readCursor(idSchema, cursor)
  const rows = await db
    .select({ row: transactions, owner: users })
    .from(transactions)
    .innerJoin(users, eq(users.id, transactions.userId))
    .where(and(which, afterId ? gt(transactions.id, afterId) : undefined))
    .orderBy(transactions.id)
    .limit(limit + 1)
  return toPage(
    rows,
    limit,
    ({ row }) => row.id,
    ({ row: { id, type, status, amount, reference, createdAt }, owner }) => ({
      id,
      type,
      status,
      amount,
      reference,
      createdAt: createdAt.toISOString(),
      owner: toMemberFile(owner),
    }),
  )
}

export function listQueue(
  { db, clock }: Deps,
  queue: CaseQueue,
  page: PageQuery,
): Promise<Page<CaseLine>> {
  return listCases(db, queuesAt(clock.now())[queue], page)
}

/** A receipt shares its send's reference, so the send stands for both. */
export function lookUpReference(db: Db, reference: string): Promise<Page<CaseLine>> {
  const which = sql`${transactions.reference} = ${reference} and ${transactions.type} <> 'receipt'`
  return listCases(db, which, { limit: maxPageSize })
}

/** A member's own half of each payment that either side has disputed. */
export async function listDisputed(db: Db, userId: string): Promise<CaseLine[]> {
  const which = sql`${transactions.id} = any(array(
    select case when t.user_id = ${userId} then t.id else t.pair_id end
    from disputes d join transactions t on t.id = d.transaction_id
    where d.user_id = ${userId} or t.counterparty_id = ${userId}
    order by d.created_at desc limit ${maxPageSize}))`
  return (await listCases(db, which, { limit: maxPageSize })).items
}

/** A condition on `users`. */
export const isAccountWaiting = sql`${users.id} = any(array(
  select user_id from help_requests where closed_at is null
  union select member_id from proposals where state = 'pending'))`

export async function countWaiting({ db, clock }: Deps): Promise<Overview['waiting']> {
  const count = (table: Table, which: SQL): SQL =>
    sql`(select count(*)::int from (select from ${table} where ${which} limit ${maxQueueCount}) few)`
  const ofCases = Object.entries(queuesAt(clock.now())).map(
    ([name, which]) => sql`${count(transactions, which)} as ${sql.identifier(name)}`,
  )
  const [counts] = await db.rows<Overview['waiting']>(
    sql`select ${count(reports, isOpenReport)} as reports, ${count(users, isAccountWaiting)} as accounts,
      ${count(bookings, isOpenBooking)} as bookings, ${sql.join(ofCases, sql`, `)}`,
  )
  return found(counts)
}
