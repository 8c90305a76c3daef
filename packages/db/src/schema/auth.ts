import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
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
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.userId)],
)

/** The one live SMS code for a number and purpose. Both are stored as keyed hashes. */
export const smsCodes = pgTable('sms_codes', {
  subjectHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: time().notNull(),
})

export type SessionRow = typeof sessions.$inferSelect
