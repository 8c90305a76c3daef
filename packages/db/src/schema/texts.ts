import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'

/** The parts of the daily SMS budget. `restore` is counted, but lies outside the budget. */
export type TextShare = 'newcomers' | 'members' | 'resets' | 'alerts' | 'invitations' | 'restore'

/** Each SMS that the gateway has not taken yet. */
export const queuedTexts = pgTable(
  'queued_texts',
  {
    id: uuid().primaryKey(),
    share: text().$type<TextShare>().notNull(),
    /** The number and the words. */
    sealedContent: text().notNull(),
    /** What the text is about, so that it can be withdrawn when it is no longer true. */
    refId: uuid(),
    dueAt: time().notNull(),
    expiresAt: time().notNull(),
  },
  (table) => [index().on(table.dueAt), index().on(table.refId)],
)

/** By UTC day. A long text counts once for each SMS that the owner pays for. */
export const textCounts = pgTable(
  'text_counts',
  {
    day: date().notNull(),
    share: text().$type<TextShare>().notNull(),
    sent: integer().notNull().default(0),
    overBudget: integer().notNull().default(0),
    failed: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.day, table.share] })],
)

export type QueuedTextRow = typeof queuedTexts.$inferSelect
