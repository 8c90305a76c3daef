import type { Page, PageQuery } from '@snp/contract'
import type { ReportFile } from '@snp/contract/support'
import { comments, type Db, type MediaRow, media, posts, reports, users } from '@snp/db'
import { and, asc, desc, eq, exists, gt, ne, notExists, or, type SQL, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { readMediaOf } from '../../media'
import { isPast, readCursor, timeAndId, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { toMemberFile } from '../members'

export const isOpenReport = eq(reports.state, 'open')

/** A subquery, or the planner takes it for rare and sorts every report to fill a page. */
const isHidden = sql<boolean>`(select 'hidden' in (${posts.status}, ${comments.status}) is true)`
const reporters = alias(users, 'reporters')
const others = alias(reports, 'others')

async function listFiles(
  db: Db,
  which: SQL | undefined,
  order: SQL[],
  limit: number,
): Promise<Page<ReportFile>> {
  const rows = await db
    .select({
      report: reports,
      author: users,
      reporter: reporters,
      caption: posts.caption,
      comment: comments.text,
      isHidden,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.targetUserId))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(posts, and(eq(posts.id, reports.targetId), ne(posts.status, 'deleted')))
    .leftJoin(comments, and(eq(comments.id, reports.targetId), ne(comments.status, 'deleted')))
    .where(which)
    .orderBy(...order)
    .limit(limit + 1)
  const targetIds = rows.flatMap(({ report }) => (report.state === 'open' ? [report.targetId] : []))
  const postMedia = await readMediaOf(db, 'post', targetIds)
  const avatars = await readMediaOf(db, 'avatar', targetIds)

  return toPage(
    rows,
    limit,
    ({ report }) => [report.createdAt, report.id],
    ({ report, author, reporter, caption, comment, isHidden }) => {
      const { id, targetType, targetId, reason, details } = report
      const text = { user: author.bio, post: caption, comment }[targetType]
      const shown = (targetType === 'user' ? avatars : postMedia).get(targetId) ?? []
      return {
        id,
        targetType,
        reason,
        details,
        reporter: toMemberFile(reporter),
        author: toMemberFile(author),
        content: text === null ? null : { text, media: shown },
        isHidden,
        createdAt: report.createdAt.toISOString(),
      }
    },
  )
}

export function listReports(db: Db, { cursor, limit }: PageQuery): Promise<Page<ReportFile>> {
  const after = readCursor(timeAndId, cursor)
  const isNext =
    after && sql`(${reports.createdAt}, ${reports.id}) > (${after[0].toISOString()}, ${after[1]})`
  return listFiles(db, and(isOpenReport, isNext), [asc(reports.createdAt), asc(reports.id)], limit)
}

/** The last upheld report of each thing that is still hidden, unless it is under review again. */
export function listHidden(db: Db, { cursor, limit }: PageQuery): Promise<Page<ReportFile>> {
  const isUpheld = eq(reports.state, 'actioned')
  const successor = db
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
  return listFiles(db, which, [desc(reports.createdAt), desc(reports.id)], limit)
}

/** Operators see a file only while a report about its post or profile is open. Never a chat's. */
export async function findReportedMedia(db: Db, key: string): Promise<MediaRow> {
  const openReport = db
    .select()
    .from(reports)
    .where(and(isOpenReport, eq(reports.targetId, media.ownerId)))
  const [row] = await db
    .select()
    .from(media)
    .where(and(eq(media.key, key), exists(openReport)))
  return found(row)
}
