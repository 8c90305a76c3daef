import { sql } from 'drizzle-orm'
import { bigint, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'

/** A transaction that has not completed, or of which something came back. */
export const isNotAsMade = sql`(status <> 'completed' or reversed_amount > 0 or returned_amount > 0)`

/**
 * The count and sum of a member's transactions of one type, from the first up to a time, whatever
 * became of them. Amounts never change, so only a transaction that is made with an earlier time
 * could outdate a row, and a trigger then deletes it.
 */
export const runningTotals = pgTable(
  'running_totals',
  {
    userId: uuid().notNull(),
    type: text().notNull(),
    upTo: time().notNull(),
    count: integer().notNull(),
    total: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.type, table.upTo] })],
)
