import type { Page, PageQuery } from '@snp/contract'
import type { ReportFile } from '@snp/contract/support'
import {
  comments,
  type Db,
  type MediaRow,
  media,
  posts,
  reportedMedia,
  reports,
  users,
} from '@snp/db'
import { and, asc, desc, eq, exists, gt, notExists, or, type SQL, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Deps } from '../../platform/deps'
import { isPast, readCursor, timeAndId, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { toMemberFile } from '../members'
import { gatherEvidence, openEvidence } from './evidence'

export const isOpenReport = eq(reports.state, 'open')

/** A subquery, or the planner expects few matches and sorts every report to fill one page. */
const isHidden = sql<boolean>`(select 'hidden' in (${posts.status}, ${comments.status}) is true)`
const reporters = alias(users, 'reporters')
const others = alias(reports, 'others')

/** A deleted member's closed reports show what they were about only once `isUnsealed`. */
export async function listFiles(
  { db, vault }: Deps,
  which: SQL | undefined,
  order: SQL[],
  limit: number,
  isUnsealed = false,
): Promise<Page<ReportFile>> {
  const rows = await db
    .select({ report: reports, author: users, reporter: reporters, isHidden })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.targetUserId))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(posts, eq(posts.id, reports.targetId))
    .leftJoin(comments, eq(comments.id, reports.targetId))
    .where(which)
    .orderBy(...order)
    .limit(limit + 1)

  const files = rows.map(async ({ report, author, reporter, isHidden }): Promise<ReportFile> => {
    const { id, targetType, reason, details, state } = report
    const evidence = openEvidence(vault, report) ?? (await gatherEvidence(db, report))
    const isSealed = author.status === 'deleted' && !isUnsealed
    const closedContent = evidence && !isSealed ? { ...evidence, media: [] } : null
    return {
      id,
      targetType,
      reason,
      details,
      state,
      reporter: toMemberFile(reporter),
      author: toMemberFile(author),
      content: state === 'open' ? evidence : closedContent,
      isHidden,
      createdAt: report.createdAt.toISOString(),
    }
  })
  return toPage(
    await Promise.all(files),
    limit,
    ({ createdAt, id }) => [createdAt, id],
    (file) => file,
  )
}

export function listReports(deps: Deps, { cursor, limit }: PageQuery): Promise<Page<ReportFile>> {
  const after = readCursor(timeAndId, cursor)
  const isNext =
    after && sql`(${reports.createdAt}, ${reports.id}) > (${after[0].toISOString()}, ${after[1]})`
  return listFiles(
    deps,
    and(isOpenReport, isNext),
    [asc(reports.createdAt), asc(reports.id)],
    limit,
  )
}

/** The last upheld report of each thing that is still hidden, unless it is under review again. */
export function listHidden(deps: Deps, { cursor, limit }: PageQuery): Promise<Page<ReportFile>> {
  const isUpheld = eq(reports.state, 'actioned')
  const successor = deps.db
    .select()
    .from(others)
    .where(
      and(
        eq(others.targetUserId, reports.targetUserId),
        eq(others.targetId, reports.targetId),
        or(eq(others.state, 'open'), and(eq(others.state, 'actioned'), gt(others.id, reports.id))),
      ),
    )
  const isNext = isPast(cursor, reports.createdAt, reports.id)
  const which = and(isUpheld, isHidden, notExists(successor), isNext)
  return listFiles(deps, which, [desc(reports.createdAt), desc(reports.id)], limit)
}

/** Operators see a file only while a report that holds it is open. Never a chat's. */
export async function findReportedMedia(db: Db, key: string): Promise<MediaRow> {
  const openReport = db
    .select()
    .from(reportedMedia)
    .innerJoin(reports, eq(reports.id, reportedMedia.reportId))
    .where(and(isOpenReport, eq(reportedMedia.key, media.key)))
  const [row] = await db
    .select()
    .from(media)
    .where(and(eq(media.key, key), exists(openReport)))
  return found(row)
}
