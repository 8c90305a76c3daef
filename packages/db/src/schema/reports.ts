import type { ReportState, ReportTargetType } from '@snp/contract'
import { sql } from 'drizzle-orm'
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'
import { memberId } from './people'

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    targetType: text().$type<ReportTargetType>().notNull(),
    targetId: uuid().notNull(),
    /** The member reported, or the author of what was reported. */
    targetUserId: memberId(),
    reporterId: memberId(),
    /** A key of `reportReasons`, or the reporter's own words. */
    reason: text().notNull(),
    details: text().notNull().default(''),
    /** What was reported, as it then was. Null for a report from before this was kept. */
    sealedEvidence: text(),
    state: text().$type<ReportState>().notNull().default('open'),
    createdAt: time().notNull(),
    closedAt: time(),
  },
  (table) => [
    index('reports_open').on(table.targetId, table.reporterId).where(sql`${table.state} = 'open'`),
    index('reports_queue').on(table.state, table.createdAt, table.id),
    index('reports_by_reporter').on(table.reporterId),
    index('reports_by_author').on(table.targetUserId),
  ],
)

/** Files that stay on disk for a report, whatever their owner does. */
export const reportedMedia = pgTable(
  'reported_media',
  {
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    key: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.reportId, table.key] }), index().on(table.key)],
)

export type ReportRow = typeof reports.$inferSelect
