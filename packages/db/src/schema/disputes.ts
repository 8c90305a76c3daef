import type { DisputeReason, DisputeState } from '@snp/contract'
import { sql } from 'drizzle-orm'
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'
import { transactions } from './ledger'
import { users } from './users'

export const disputes = pgTable(
  'disputes',
  {
    id: uuid().primaryKey(),
    transactionId: uuid()
      .notNull()
      .references(() => transactions.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().$type<DisputeReason>().notNull(),
    sealedMessage: text(),
    state: text().$type<DisputeState>().notNull(),
    createdAt: time().notNull(),
    closedAt: time(),
  },
  (table) => [
    uniqueIndex('disputes_one_open').on(table.transactionId).where(sql`${table.state} = 'open'`),
    index().on(table.transactionId),
    index().on(table.userId),
    index('disputes_queue').on(table.state, table.createdAt, table.id),
  ],
)

export type DisputeRow = typeof disputes.$inferSelect
