import type { HistorySearch } from '@snp/contract'
import { transactions } from '@snp/db'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import { isInPeriod } from './period'

/**
 * Some of a member's transactions, as ranges of one index: those that pass `where` for any row of
 * `ranges`. A list merges the newest of each range, and a total adds the ranges up.
 */
export interface Selection {
  /** Each range holds one type of transaction, which the SQL reads as `wanted.name`. */
  ranges: SQL
  where: SQL | undefined
}

/** Read from the index, one probe for each, so that a newer release's types are listed too. */
function typesOf(userId: string): SQL {
  const firstAfter = (previous: SQL): SQL =>
    sql`(select min(type) from ${transactions} where user_id = ${userId} and type > ${previous})`
  return sql`with recursive used(name) as (
      select ${firstAfter(sql`''`)}
      union all select ${firstAfter(sql`used.name`)} from used where name is not null)
    select name from used where name is not null`
}

/** Everything in a search but its text. */
export function passesFilter(userId: string, filter: HistorySearch): SQL | undefined {
  const { type, counterpartyId, postId } = filter
  return and(
    eq(transactions.userId, userId),
    isInPeriod(transactions.createdAt, filter),
    type && eq(transactions.type, type),
    counterpartyId ? eq(transactions.counterpartyId, counterpartyId) : undefined,
    postId ? eq(transactions.postId, postId) : undefined,
  )
}

export function selectFiltered(userId: string, { type, ...filter }: HistorySearch): Selection {
  return {
    ranges: sql`(${type ? sql`select ${type}::text` : typesOf(userId)}) wanted(name)`,
    where: and(passesFilter(userId, filter), sql`type = wanted.name`),
  }
}

/** A query for the ids and times of the newest in a selection. */
export function newestOf({ ranges, where }: Selection, count: number, isWanted?: SQL): SQL {
  const newest = sql`order by created_at desc, id desc limit ${count}`
  return sql`(select id, created_at from ${ranges}, lateral (
    select id, created_at from ${transactions} where ${and(where, isWanted)} ${newest}) hits ${newest})`
}
