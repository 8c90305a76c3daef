import type { AlertEvent, Device } from '@snp/contract'
import { sql } from 'drizzle-orm'
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { sessions } from './auth'
import { time } from './columns'

export const alerts = pgTable(
  'notifications',
  {
    userId: uuid().notNull(),
    /** Time-ordered, so the primary key also serves the list. */
    id: uuid().notNull(),
    event: text().$type<AlertEvent>().notNull(),
    refId: uuid().notNull(),
    actorId: uuid(),
    amount: integer(),
    /** The comment that the alert quotes. */
    commentId: uuid(),
    /** Alerts with the same key are raised once. */
    onceKey: text(),
    isRead: boolean().notNull(),
    /** It is about money or security, and no open app has shown it yet. */
    isUnshown: boolean().notNull().default(false),
    /** When it goes by SMS. Null once it has gone, or an app has shown it. */
    textDueAt: time(),
    createdAt: time().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex('notifications_once')
      .on(table.userId, table.onceKey)
      .where(sql`${table.onceKey} is not null`),
    index('notifications_to_text').on(table.textDueAt).where(sql`${table.textDueAt} is not null`),
    // For pruning social alerts. It leaves out alerts with an amount, so it does not slow payments.
    index('notifications_by_age')
      .on(table.event, table.createdAt)
      .where(sql`${table.amount} is null`),
  ],
)

export type AlertRow = typeof alerts.$inferSelect

/** One per session, and gone with it, so a phone that signed out is never a target. */
export const devices = pgTable('devices', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  platform: text().$type<Device['platform']>().notNull(),
  token: text().notNull().unique(),
  createdAt: time().notNull(),
})
