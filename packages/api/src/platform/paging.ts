import { idSchema, type Page } from '@snp/contract'
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm'
import { z } from 'zod'
import { refuse } from './refusal'

/** The usual position in a list: a row's `[createdAt, id]`. */
export const timeAndId = z.tuple([
  z.coerce.date().min(new Date(0)).max(new Date('9999-01-01')),
  idSchema,
])

/** Reads what `toPage` wrote. A cursor comes from outside, so its shape is checked. */
export function readCursor<Position>(
  schema: z.ZodType<Position>,
  cursor: string | undefined,
): Position | undefined {
  if (!cursor) return undefined
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw refuse('invalid_request', { field: 'cursor' })
  }
}

/** The rows that come after a cursor in a list that runs from newest to oldest. */
export function isPast(
  cursor: string | undefined,
  time: SQLWrapper,
  id: SQLWrapper,
): SQL | undefined {
  const position = readCursor(timeAndId, cursor)
  return position && sql`(${time}, ${id}) < (${position[0].toISOString()}, ${position[1]})`
}

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url')
}

/** Takes up to `limit + 1` rows: the extra one only tells that another page exists. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
  view: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit).map(view),
    nextCursor: last ? writeCursor(positionOf(last)) : null,
  }
}

export function onlyPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null }
}
