import type { ReportDecision } from '@snp/contract/support'
import { type Db, type ReportRow, reports } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import { raiseAlert } from '../../alerts/raise'
import type { Books } from '../../money/ledger/books'
import { writeBooks } from '../../money/ledger/write'
import type { Deps } from '../../platform/deps'
import { found, refuse } from '../../platform/refusal'
import { type Sight, setCommentSight, setPostSight } from '../../posts/removal'
import { logAction } from '../log'
import { setMemberStatus } from '../members'
import { isOpenReport } from './files'

/** Locks the author's wallet, so that two operators cannot decide at the same time. */
async function withReport(
  deps: Deps,
  id: string,
  work: (books: Books, report: ReportRow) => Promise<void>,
): Promise<void> {
  const read = async (db: Db): Promise<ReportRow> =>
    found((await db.select().from(reports).where(eq(reports.id, id)))[0])
  const { targetUserId } = await read(deps.db)
  await writeBooks(deps, [targetUserId], async (books) => work(books, await read(books.tx)))
}

/** Hides a post or comment, or shows it again, and tells its author if that changed anything. */
async function setSight(books: Books, report: ReportRow, sight: Sight): Promise<void> {
  const { targetType, targetId, targetUserId: userId } = report
  if (targetType === 'user') return
  const change = targetType === 'post' ? setPostSight : setCommentSight
  if (!(await change(books, targetId, sight))) return
  const event = sight === 'hidden' ? (`${targetType}.hidden` as const) : 'content.restored'
  await raiseAlert(books, { userId, event, refId: targetId })
}

export function decideReport(
  deps: Deps,
  operatorId: string,
  id: string,
  { decision, reason }: ReportDecision,
): Promise<void> {
  return withReport(deps, id, async (books, report) => {
    const { tx, now } = books
    const { targetType, targetId, targetUserId, state: before } = report
    const state = decision === 'dismiss' ? 'dismissed' : 'actioned'
    if (targetType === 'user' && decision === 'hide') throw refuse('action_unavailable')
    if (before !== 'open' && before !== state) throw refuse('already_decided')
    if (decision === 'suspend') {
      await setMemberStatus(deps, books, operatorId, targetUserId, { status: 'suspended', reason })
    }
    if (before !== 'open') return

    await setSight(books, report, decision === 'dismiss' ? 'visible' : 'hidden')
    await tx
      .update(reports)
      .set({ state, closedAt: now })
      .where(and(isOpenReport, eq(reports.targetId, targetId)))
    await logAction(books, operatorId, `report.${decision}`, { targetId, reason })
  })
}

/** What was hidden stays so until the report is decided again. */
export function reopenReport(
  deps: Deps,
  operatorId: string,
  id: string,
  reason: string,
): Promise<void> {
  return withReport(deps, id, async (books, { targetId, state }) => {
    const { tx } = books
    if ((await tx.$count(reports, and(isOpenReport, eq(reports.targetId, targetId)))) > 0) return
    if (state !== 'actioned') throw refuse('action_unavailable')
    await tx.update(reports).set({ state: 'open', closedAt: null }).where(eq(reports.id, id))
    await logAction(books, operatorId, 'report.reopened', { targetId, reason })
  })
}
