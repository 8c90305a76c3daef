import { idSchema, type Page, type PageQuery } from '@snp/contract'
import { type Db, suggestionLists } from '@snp/db'
import { and, type Column, eq, lt, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { v7 as uuid } from 'uuid'
import { z } from 'zod'
import { day, secondsAfter } from './clock'
import type { Deps } from './deps'
import { readCursor, writeCursor } from './paging'
import { refuse } from './refusal'
import { onReplica } from './replica'

/** Ranked at a time; the list grows by this many pages as the member scrolls. */
const pagesPerBatch = 2
export const maxListLength = 10_000
const listsPerMember = 50
const listLifeSeconds = day

const positionSchema = z.tuple([idSchema, z.int().min(0).max(maxListLength)])

export interface Ranking<Item> {
  /** The next best ids that are not listed yet. */
  rank(db: Db, listedIds: string[], count: number): Promise<string[]>
  /**
   * Loads the ids that are still visible. If it ends the page early, `used` says how many ids it
   * took.
   */
  read(ids: string[]): Promise<{ items: Item[]; used?: number }>
}

/** Stores a new order in the table of `column`, and drops the member's oldest past `max`. */
export async function storeOrder(
  db: Db,
  column: Column,
  max: number,
  { id, userId, ids, createdAt }: typeof suggestionLists.$inferSelect,
): Promise<void> {
  const { table, name } = column
  await db.rows(sql`
    with dropped as (delete from ${table} where id = any(array(select id from ${table}
      where user_id = ${userId} order by created_at desc offset ${max - 1} for update skip locked)))
    insert into ${table} (id, user_id, created_at, ${sql.identifier(toSnakeCase(name))})
    values (${id}, ${userId}, ${createdAt.toISOString()}, ${sql.param(ids)})`)
}

async function readList(db: Db, userId: string, id: string): Promise<string[]> {
  const [list] = await db
    .select()
    .from(suggestionLists)
    .where(and(eq(suggestionLists.id, id), eq(suggestionLists.userId, userId)))
  if (!list) throw refuse('suggestions_expired')
  return list.ids
}

async function saveList(
  db: Db,
  list: typeof suggestionLists.$inferSelect,
  isNew: boolean,
): Promise<void> {
  if (isNew) return storeOrder(db, suggestionLists.ids, listsPerMember, list)
  await db.update(suggestionLists).set({ ids: list.ids }).where(eq(suggestionLists.id, list.id))
}

/** A page of a ranking that keeps changing. Its order is stored, so paging never repeats on any node. */
export async function readRankedPage<Item>(
  deps: Deps,
  userId: string,
  { cursor, limit }: PageQuery,
  { rank, read }: Ranking<Item>,
): Promise<Page<Item>> {
  const { db, clock } = deps
  const [id, start] = readCursor(positionSchema, cursor) ?? [uuid(), 0]
  const listedIds = cursor ? await readList(db, userId, id) : []
  const addedIds =
    listedIds.length > start + limit
      ? []
      : await onReplica(deps, (from) => rank(from, listedIds, pagesPerBatch * limit + 1))
  const ids = [...listedIds, ...addedIds].slice(0, maxListLength)
  const [{ items, used = limit }] = await Promise.all([
    read(ids.slice(start, start + limit)),
    addedIds.length > 0 && saveList(db, { id, userId, ids, createdAt: clock.now() }, !cursor),
  ])
  const hasMore = ids.length > start + used
  return { items, nextCursor: hasMore ? writeCursor([id, start + used]) : null }
}

export async function sweepRankedLists({ db, clock }: Deps): Promise<void> {
  const oldest = secondsAfter(clock.now(), -listLifeSeconds)
  await db.delete(suggestionLists).where(lt(suggestionLists.createdAt, oldest))
}
