import type { SessionEnding } from '@snp/contract'
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'
import { users } from './users'

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique(),
    device: text().notNull(),
    /** It has given the PIN, or began while the account held nothing. */
    isConfirmed: boolean().notNull().default(false),
    createdAt: time().notNull(),
    /** To the hour. */
    usedAt: time().notNull(),
  },
  (table) => [index().on(table.userId)],
)

/** Kept for a while, to tell a device why it was signed out and when an account was last used. */
export const endedSessions = pgTable(
  'ended_sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid().notNull(),
    ending: text().$type<SessionEnding>().notNull(),
    /** Null if it was never confirmed. */
    usedAt: time(),
    endedAt: time().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.endedAt)],
)

/** The one live SMS code for a number and purpose. Both are stored as keyed hashes. */
export const smsCodes = pgTable('sms_codes', {
  subjectHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: time().notNull(),
})

export type SessionRow = typeof sessions.$inferSelect
