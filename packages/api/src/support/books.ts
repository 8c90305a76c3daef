import { Readable } from 'node:stream'
import { type BooksState, bookingRoutes, booksRoutes, statementRoutes } from '@snp/contract/support'
import type { Db } from '@snp/db'
import { sql } from 'drizzle-orm'
import { askFullAudit, isFullAuditAsked, readLastAudit } from '../money/audit/routine'
import { readFreeze } from '../money/closing/freeze'
import { readLastStatement, reconcile } from '../money/closing/reconcile'
import { readDayReport, toReportCsv } from '../money/closing/report'
import { providerNamed } from '../money/providers'
import type { Deps } from '../platform/deps'
import type { Api } from '../platform/domain'
import { asDownload } from '../platform/http/download'
import { found } from '../platform/refusal'
import { listBookings, proposeBooking } from './bookings'
import { logAction, penOf } from './log'

/** A log archive counts only if its last attempt succeeded. */
async function hasArchiveOrStandby(db: Db): Promise<boolean> {
  const signs = await db.rows(sql`
    select 1 from pg_stat_replication
    union all select 1 from pg_stat_archiver where current_setting('archive_mode') <> 'off'
      and last_archived_time >= coalesce(last_failed_time, '-infinity')`)
  return signs.length > 0
}

async function readState({ db, mode, providers }: Deps): Promise<BooksState> {
  const ids = providers.map(({ id }) => id)
  return {
    isFullAuditAsked: await isFullAuditAsked(db),
    audit: await readLastAudit(db),
    isUnprotected: mode === 'serve' && !(await hasArchiveOrStandby(db)),
    restore: await readFreeze(db, ids),
    providers: await Promise.all(
      ids.map(async (id) => ({ id, ...(await readLastStatement(db, id)) })),
    ),
  }
}

export function registerBooks({ deps, route }: Api): void {
  const { db, clock } = deps

  route(booksRoutes.state, () => readState(deps))

  route(booksRoutes.askFullAudit, () => askFullAudit(db))

  route(booksRoutes.report, ({ params }) => readDayReport(db, params.day, clock.now()))

  route(booksRoutes.reportCsv, async ({ params: { day }, language, reply }) => {
    const csv = toReportCsv(await readDayReport(db, day, clock.now()), language)
    return asDownload(reply, `report-${day}.csv`, 'text/csv', Readable.from([csv]))
  })

  route(statementRoutes.reconcile, async ({ operator, params, body }) => {
    const { id } = found(providerNamed(deps, params.providerId))
    const result = await reconcile(db, clock.now(), id, body)
    const reason = `${id}: ${body.from} – ${body.to}`
    await logAction(penOf(deps, db), operator.id, 'books.reconciled', { reason })
    return result
  })

  route(bookingRoutes.list, ({ operator, query }) => listBookings(deps, operator.id, query))

  route(bookingRoutes.propose, async ({ operator, body }) => ({
    id: await proposeBooking(deps, operator.id, body),
  }))
}
