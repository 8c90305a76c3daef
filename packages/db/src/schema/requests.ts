import { sql } from 'drizzle-orm'
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { time, version } from './columns'
import { memberId } from './people'

export const moneyRequests = pgTable(
  'money_requests',
  {
    id: uuid().primaryKey(),
    requesterId: memberId(),
    payerId: memberId(),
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
    version: version(),
  },
  (table) => [
    uniqueIndex('money_requests_one_per_key').on(table.requesterId, table.attemptKey),
    index('money_requests_made').on(table.requesterId, table.createdAt, table.id),
    index('money_requests_received').on(table.payerId, table.createdAt, table.id),
    index('money_requests_open').on(table.expiresAt).where(sql`${table.status} = 'open'`),
    index('money_requests_payment').on(table.sendId).where(sql`${table.sendId} is not null`),
    check('money_requests_paid', sql`(${table.status} = 'paid') = (${table.sendId} is not null)`),
  ],
)

export type MoneyRequestRow = typeof moneyRequests.$inferSelect
