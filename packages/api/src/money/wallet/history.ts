import {
  type HistoryFilter,
  maxPageSize,
  type Page,
  type PageQuery,
  type Transaction,
  transactionTypeSchema,
} from '@snp/contract'
import { transactions, users } from '@snp/db'
import { and, desc, eq, gte, lte, type SQL, sql } from 'drizzle-orm'
import { personColumns } from '../../members/person'
import type { Deps } from '../../platform/deps'
import { isPast, toPage } from '../../platform/paging'
import { toTransaction } from '../ledger/views'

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

function endOf(dayOrTime: string): Date {
  return new Date(dayOrTime.includes('T') ? dayOrTime : `${dayOrTime}T23:59:59.999Z`)
}

export async function readHistory(
  deps: Deps,
  userId: string,
  { type, from, to, cursor, limit }: HistoryFilter & PageQuery,
): Promise<Page<Transaction>> {
  const inRange = and(
    eq(transactions.userId, userId),
    from ? gte(transactions.createdAt, new Date(from)) : undefined,
    to ? lte(transactions.createdAt, endOf(to)) : undefined,
    isPast(cursor, transactions.createdAt, transactions.id),
  )
  // One index serves every filter: "all" merges the newest rows of each type.
  const newestOfEachType = (type ? [type] : transactionTypeSchema.options).map(
    (each) => sql`(select id from ${transactions} where ${inRange} and type = ${each}
                   order by created_at desc, id desc limit ${limit + 1})`,
  )
  const ids = sql.join(newestOfEachType, sql` union all `)
  const items = await readTransactions(
    deps,
    userId,
    sql`${transactions.id} = any(array(${ids}))`,
    limit + 1,
  )
  return toPage(
    items,
    limit,
    ({ createdAt, id }) => [createdAt, id],
    (item) => item,
  )
}
