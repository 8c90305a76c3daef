import { index, integer, pgTable, text } from 'drizzle-orm/pg-core'
import { time } from './columns'

/** Facts about this database, such as the mode that it belongs to. */
export const stamps = pgTable('stamps', {
  name: text().primaryKey(),
  value: text().notNull(),
})

/** When each periodic job is next due, so that one node runs it. */
export const jobTurns = pgTable('job_turns', {
  name: text().primaryKey(),
  dueAt: time().notNull(),
})

/** Counters for limits that must hold across nodes and restarts. */
export const quotas = pgTable(
  'quotas',
  {
    key: text().primaryKey(),
    used: integer().notNull(),
    resetsAt: time().notNull(),
  },
  (table) => [index().on(table.resetsAt)],
)
