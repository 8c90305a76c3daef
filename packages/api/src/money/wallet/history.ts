import {
  type HistoryFilter,
  maxPageSize,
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
import { isInPeriod } from './period'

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

/** Read from the index, one probe for each, so that a newer release's types are listed too. */
function typesOf(userId: string): SQL {
  const firstAfter = (previous: SQL): SQL =>
    sql`(select min(type) from ${transactions} where user_id = ${userId} and type > ${previous})`
  return sql`with recursive used(name) as (
      select ${firstAfter(sql`''`)}
      union all select ${firstAfter(sql`used.name`)} from used where name is not null)
    select name from used`
}

export async function readHistory(
  deps: Deps,
  userId: string,
  { cursor, limit, ...filter }: HistoryFilter & PageQuery,
): Promise<Page<Transaction>> {
  const inRange = and(
    eq(transactions.userId, userId),
    isInPeriod(transactions.createdAt, filter),
    isPast(cursor, transactions.createdAt, transactions.id),
  )
  // One index serves every filter: "all" merges the newest rows of each type.
  const types = filter.type ? sql`select ${filter.type}::text` : typesOf(userId)
  const ids = sql`select id from (${types}) wanted(name), lateral (
    select id from ${transactions} where ${inRange} and type = wanted.name
    order by created_at desc, id desc limit ${limit + 1}) newest`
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
