import type { AccountAction, LoggedAction, MoneyAction } from '@snp/contract/support'
import { sql } from 'drizzle-orm'
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { bookings } from './closing'
import { time } from './columns'
import { transactions } from './ledger'
import { users } from './users'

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

/** What takes two operators, about a transaction, a member or a booking. Change it only under their wallets' locks. */
export const proposals = pgTable(
  'proposals',
  {
    id: uuid().primaryKey(),
    /** For a reversal, the send and never its receipt. */
    transactionId: uuid().references(() => transactions.id),
    memberId: uuid().references(() => users.id),
    bookingId: uuid().references(() => bookings.id),
    action: text().$type<MoneyAction | AccountAction | 'book'>().notNull(),
    /** The number to move to, while the proposal is pending. */
    sealedPhone: text(),
    sealedReason: text().notNull(),
    state: text().$type<'pending' | 'approved' | 'rejected'>().notNull(),
    proposerId: uuid()
      .notNull()
      .references(() => operators.id),
    deciderId: uuid().references(() => operators.id),
    decidedAt: time(),
  },
  (table) => [
    uniqueIndex('proposals_one_pending')
      .on(table.transactionId)
      .where(sql`${table.state} = 'pending'`),
    index('proposals_by_member').on(table.memberId).where(sql`${table.memberId} is not null`),
    check(
      'proposals_one_subject',
      sql`num_nonnulls(${table.transactionId}, ${table.memberId}, ${table.bookingId}) = 1`,
    ),
    check(
      'proposals_two_operators',
      sql`${table.state} <> 'approved' or (${table.deciderId} <> ${table.proposerId}) is true`,
    ),
  ],
)

export type OperatorRow = typeof operators.$inferSelect
export type ProposalRow = typeof proposals.$inferSelect
