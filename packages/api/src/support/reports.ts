import type { Page, PageQuery } from '@snp/contract'
import type { ReportDecision, ReportFile } from '@snp/contract/support'
import { comments, type Db, type MediaRow, media, posts, reports, users } from '@snp/db'
import { and, eq, exists, ne, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Deps } from '../core/deps'
import { readCursor, timeAndId, toPage } from '../core/paging'
import { found, refuse } from '../core/refusal'
import { writeBooks } from '../ledger/write'
import { readMediaOf } from '../media'
import { hideComment, hidePost } from '../posts/removal'
import { logAction } from './log'
import { setMemberStatus, toMemberFile } from './members'

export const isOpenReport = eq(reports.state, 'open')

const reporters = alias(users, 'reporters')

export async function listReports(db: Db, { cursor, limit }: PageQuery): Promise<Page<ReportFile>> {
  const after = readCursor(timeAndId, cursor)
  const rows = await db
    .select({
      report: reports,
      author: users,
      reporter: reporters,
      caption: posts.caption,
      comment: comments.text,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.targetUserId))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(posts, and(eq(posts.id, reports.targetId), ne(posts.status, 'deleted')))
    .leftJoin(comments, and(eq(comments.id, reports.targetId), ne(comments.status, 'deleted')))
    .where(
      and(
        isOpenReport,
        after &&
          sql`(${reports.createdAt}, ${reports.id}) > (${after[0].toISOString()}, ${after[1]})`,
      ),
    )
    .orderBy(reports.createdAt, reports.id)
    .limit(limit + 1)
  const targetIds = rows.map(({ report }) => report.targetId)
  const postMedia = await readMediaOf(db, 'post', targetIds)
  const avatars = await readMediaOf(db, 'avatar', targetIds)

  return toPage(
    rows,
    limit,
    ({ report }) => [report.createdAt, report.id],
    ({ report, author, reporter, caption, comment }) => {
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
        createdAt: report.createdAt.toISOString(),
      }
    },
  )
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

export async function decideReport(
  deps: Deps,
  operatorId: string,
  id: string,
  { decision, reason }: ReportDecision,
): Promise<void> {
  const read = async (db: Db): Promise<typeof reports.$inferSelect> =>
    found((await db.select().from(reports).where(eq(reports.id, id)))[0])
  const { targetType, targetId, targetUserId } = await read(deps.db)
  if (decision === 'hide' && targetType === 'user') throw refuse('action_unavailable')

  // The author's wallet lock also puts two operators' decisions in turn.
  await writeBooks(deps, [targetUserId], async (books) => {
    const { tx, now } = books
    const state = decision === 'dismiss' ? 'dismissed' : 'actioned'
    const before = (await read(tx)).state
    if (before !== 'open' && before !== state) throw refuse('already_decided')
    if (decision === 'suspend') {
      await setMemberStatus(books, operatorId, targetUserId, { status: 'suspended', reason })
    }
    if (before !== 'open') return

    if (state === 'actioned' && targetType === 'post') await hidePost(tx, targetId)
    if (state === 'actioned' && targetType === 'comment') await hideComment(tx, targetId)
    await tx
      .update(reports)
      .set({ state, closedAt: now })
      .where(and(isOpenReport, eq(reports.targetId, targetId)))
    await logAction(books, operatorId, `report.${decision}`, { targetId, reason })
  })
}
