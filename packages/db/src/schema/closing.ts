import type { BookingKind } from '@snp/contract/support'
import { sql } from 'drizzle-orm'
import {
  bigint,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { time } from './columns'
import { users } from './users'

/** A movement at an operator that two people entered. Its entries, and its transaction if any, have its id. */
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    providerId: text().notNull(),
    kind: text().$type<BookingKind>().notNull(),
    amount: integer().notNull(),
    day: date().notNull(),
    reference: text().notNull(),
    /** The reference as statements are matched by it. */
    matchKey: text().notNull(),
    memberId: uuid().references(() => users.id),
    /** What this booking left on the suspense account. */
    suspense: integer().notNull().default(0),
    /** Null until its proposal is approved. */
    bookedAt: time(),
  },
  (table) => [
    check('bookings_amount_positive', sql`${table.amount} > 0`),
    uniqueIndex('bookings_once')
      .on(table.providerId, table.matchKey, table.kind)
      .where(sql`${table.bookedAt} is not null and ${table.kind} <> 'settlement'`),
    index().on(table.providerId, table.matchKey),
    index().on(table.providerId, table.day),
    index('bookings_in_suspense').on(table.id).where(sql`${table.suspense} <> 0`),
  ],
)

/** The sum of each wallet's entries up to the last audited one. */
export const auditedBalances = pgTable('audited_balances', {
  walletId: uuid().primaryKey(),
  balance: integer().notNull(),
})

/** The same entries by UTC day and account, so that a report never reads the whole ledger. */
export const auditedDays = pgTable(
  'audited_days',
  {
    day: date().notNull(),
    account: text().notNull(),
    /** On a clearing account, the kind of booking or the type of transaction. */
    kind: text().notNull(),
    total: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.account, table.kind] })],
)

export type BookingRow = typeof bookings.$inferSelect
