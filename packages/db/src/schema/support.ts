import type { LoggedAction, MoneyAction } from '@snp/contract/support'
import { sql } from 'drizzle-orm'
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'
import { transactions } from './ledger'

/** Support staff. They are never deleted, so that the log keeps their names. */
export const operators = pgTable('operators', {
  id: uuid().primaryKey(),
  name: text().notNull().unique(),
  passwordHash: text().notNull(),
  sealedTotpSecret: text().notNull(),
  /** The 30-second step of the last code accepted. Only a later one works. */
  lastTotpStep: integer().notNull().default(0),
  createdAt: time().notNull(),
  disabledAt: time(),
})

export const operatorSessions = pgTable('operator_sessions', {
  tokenHash: text().primaryKey(),
  operatorId: uuid()
    .notNull()
    .references(() => operators.id),
  expiresAt: time().notNull(),
})

/** Append-only. */
export const operatorLog = pgTable(
  'operator_log',
  {
    id: uuid().primaryKey(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    action: text().$type<LoggedAction>().notNull(),
    targetId: uuid(),
    sealedReason: text(),
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.targetId, table.id)],
)

/** A move of money by hand. Change it only under the locks of its transaction's wallets. */
export const proposals = pgTable(
  'proposals',
  {
    id: uuid().primaryKey(),
    /** For a reversal, the send and never its receipt. */
    transactionId: uuid()
      .notNull()
      .references(() => transactions.id),
    action: text().$type<MoneyAction>().notNull(),
    sealedReason: text().notNull(),
    state: text().$type<'pending' | 'approved' | 'rejected'>().notNull(),
    proposerId: uuid()
      .notNull()
      .references(() => operators.id),
    deciderId: uuid().references(() => operators.id),
  },
  (table) => [
    uniqueIndex('proposals_one_pending')
      .on(table.transactionId)
      .where(sql`${table.state} = 'pending'`),
    check(
      'proposals_two_operators',
      sql`${table.state} <> 'approved' or (${table.deciderId} <> ${table.proposerId}) is true`,
    ),
  ],
)

export type OperatorRow = typeof operators.$inferSelect
export type ProposalRow = typeof proposals.$inferSelect
