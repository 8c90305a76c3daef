import {
  type HistorySearch,
  maxPageSize,
  type NoteReach,
  type Page,
  type PageQuery,
  type Transaction,
} from '@snp/contract'
import { transactions, users } from '@snp/db'
import { and, desc, eq, type SQL, sql } from 'drizzle-orm'
import { personColumns } from '../../members/person'
import type { Deps } from '../../platform/deps'
import { isPast, toPage } from '../../platform/paging'
import { toTransaction } from '../ledger/views'
import { readFound } from './search'
import { newestOf } from './selection'

const newestFirst = [desc(transactions.createdAt), desc(transactions.id)]

export async function readTransactions(
  { db, vault }: Deps,
  userId: string,
  which: SQL,
  limit = maxPageSize,
): Promise<Transaction[]> {
  const rows = await db
    .select({ row: transactions, counterparty: personColumns })
    .from(transactions)
    .leftJoin(users, eq(users.id, transactions.counterpartyId))
    .where(and(eq(transactions.userId, userId), which))
    .orderBy(...newestFirst)
    .limit(limit)
  return rows.map(({ row, counterparty }) => toTransaction(vault, row, counterparty))
}

export async function readHistory(
  deps: Deps,
  userId: string,
  { cursor, limit, ...search }: HistorySearch & PageQuery,
): Promise<Page<Transaction> & NoteReach> {
  const isNext = isPast(cursor, transactions.createdAt, transactions.id)
  const { rows, notesSearchedFrom } = await readFound(deps, userId, search, (selections) => {
    const newest = selections.map((selection) => newestOf(selection, limit + 1, isNext))
    const ids = sql`select id from (${sql.join(newest, sql` union all `)}) newest`
    return readTransactions(deps, userId, sql`${transactions.id} = any(array(${ids}))`, limit + 1)
  })
  const page = toPage(
    rows.sort((one, other) => (one.createdAt + one.id < other.createdAt + other.id ? 1 : -1)),
    limit,
    ({ createdAt, id }) => [createdAt, id],
    (item) => item,
  )
  return { ...page, notesSearchedFrom }
}
