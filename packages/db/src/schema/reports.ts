import type { ReportState, ReportTargetType } from '@snp/contract'
import { sql } from 'drizzle-orm'
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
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
    state: text().$type<ReportState>().notNull().default('open'),
    createdAt: time().notNull(),
    closedAt: time(),
  },
  (table) => [
    uniqueIndex('reports_one_open')
      .on(table.targetId, table.reporterId)
      .where(sql`${table.state} = 'open'`),
    index('reports_queue').on(table.state, table.createdAt, table.id),
    index('reports_by_reporter').on(table.reporterId),
    index('reports_by_author').on(table.targetUserId),
  ],
)

export type ReportRow = typeof reports.$inferSelect
