import type { HelpTopic } from '@snp/contract'
import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'
import { users } from './users'

/** A move to a new number, while it can still be cancelled. Change it under the wallet's lock. */
export const numberChanges = pgTable(
  'number_changes',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    sealedPhone: text().notNull(),
    /** When the code proved the new number. */
    askedAt: time().notNull(),
    dueAt: time().notNull(),
  },
  (table) => [index().on(table.dueAt)],
)

/** What a session told support about the account that it opened. */
export const helpRequests = pgTable(
  'help_requests',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    sessionId: uuid().notNull(),
    wasConfirmed: boolean().notNull(),
    topic: text().$type<HelpTopic>().notNull(),
    sealedMessage: text().notNull(),
    createdAt: time().notNull(),
    closedAt: time(),
  },
  (table) => [
    index().on(table.userId),
    index('help_requests_open').on(table.id).where(sql`${table.closedAt} is null`),
  ],
)

/** Handles that were given up, as keyed hashes: a deleted member's is kept from others too. */
export const formerHandles = pgTable(
  'former_handles',
  {
    handleHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    keptUntil: time().notNull(),
  },
  (table) => [index().on(table.userId)],
)

/** Deleted members whose traces are still to be removed. */
export const erasures = pgTable(
  'erasures',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    /** Who they were and where their money went, which two operators can open until the last pass. */
    sealedRecord: text(),
    deletedAt: time().notNull(),
    dueAt: time().notNull(),
  },
  (table) => [index().on(table.dueAt)],
)

export type NumberChangeRow = typeof numberChanges.$inferSelect
