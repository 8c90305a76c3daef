import { sql } from 'drizzle-orm'
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { time, version } from './columns'
import { memberId } from './people'

/** A bill. Its shares are rows of `money_requests`, and add up with `ownShare` to its amount. */
export const splits = pgTable(
  'splits',
  {
    id: uuid().primaryKey(),
    requesterId: memberId(),
    attemptKey: uuid().notNull(),
    amount: integer().notNull(),
    ownShare: integer().notNull(),
    sealedNote: text(),
    createdAt: time().notNull(),
  },
  (table) => [
    uniqueIndex('splits_one_per_key').on(table.requesterId, table.attemptKey),
    index('splits_made').on(table.requesterId, table.createdAt, table.id),
  ],
)

export const moneyRequests = pgTable(
  'money_requests',
  {
    id: uuid().primaryKey(),
    requesterId: memberId(),
    payerId: memberId(),
    splitId: uuid().references(() => splits.id),
    attemptKey: uuid().notNull(),
    amount: integer().notNull(),
    sealedNote: text(),
    /** An open request past `expiresAt` is expired, also before the job has come to it. */
    status: text().$type<'open' | 'paid' | 'declined' | 'cancelled' | 'expired'>().notNull(),
    sendId: uuid(),
    receiptId: uuid(),
    /** What has been sent back or reversed of its payment. */
    refundedAmount: integer().notNull().default(0),
    createdAt: time().notNull(),
    expiresAt: time().notNull(),
    remindedAt: time(),
    version: version(),
  },
  (table) => [
    uniqueIndex('money_requests_one_per_key').on(table.requesterId, table.attemptKey),
    index('money_requests_made').on(table.requesterId, table.createdAt, table.id),
    index('money_requests_received').on(table.payerId, table.createdAt, table.id),
    index('money_requests_between').on(table.requesterId, table.payerId, table.createdAt),
    index('money_requests_shares').on(table.splitId).where(sql`${table.splitId} is not null`),
    index('money_requests_open').on(table.expiresAt).where(sql`${table.status} = 'open'`),
    index('money_requests_payment').on(table.sendId).where(sql`${table.sendId} is not null`),
    check('money_requests_paid', sql`(${table.status} = 'paid') = (${table.sendId} is not null)`),
  ],
)

export type SplitRow = typeof splits.$inferSelect
export type MoneyRequestRow = typeof moneyRequests.$inferSelect
