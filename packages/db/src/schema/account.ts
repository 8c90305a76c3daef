import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'
import { users } from './users'

/** A forgotten PIN's replacement, while it can still be cancelled. Change it under the wallet's lock. */
export const pinResets = pgTable(
  'pin_resets',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    earlierPinHash: text().notNull(),
    /** When the asking session began. A copy, so that signing it out hides nothing. */
    askerSince: time().notNull(),
    askedAt: time().notNull(),
    heldUntil: time().notNull(),
    isSmsSent: boolean().notNull(),
  },
  (table) => [index().on(table.heldUntil)],
)

/** Deleted members whose traces are still to be removed. */
export const erasures = pgTable(
  'erasures',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    deletedAt: time().notNull(),
    dueAt: time().notNull(),
  },
  (table) => [index().on(table.dueAt)],
)

export type PinResetRow = typeof pinResets.$inferSelect
