import { idSchema } from '@snp/contract'
import { caseRoutes, moderationRoutes, operatorRoutes } from '@snp/contract/support'
import { operatorLog, users } from '@snp/db'
import { eq, lt } from 'drizzle-orm'
import { sendMedia } from '../media'
import { writeBooks } from '../money/ledger/write'
import { readTransfer } from '../money/transfers/read'
import { recheckTransfer } from '../money/transfers/support'
import type { Api } from '../platform/domain'
import { readCursor, toPage } from '../platform/paging'
import { registerAccountSupport } from './accounts/routes'
import { registerBooks } from './books'
import { decideDispute, readCase } from './cases'
import { logAction, penOf, readLog } from './log'
import { listMembers, setMemberStatus } from './members'
import { approveProposal, propose, rejectProposal } from './proposals'
import { countWaiting, listQueue, lookUpReference } from './queues'
import { decideReport, reopenReport } from './reports/decisions'
import { findReportedMedia, listHidden, listReports } from './reports/files'
import { signInOperator, signOutOperator } from './sign-in'

function registerOperators({ deps, route }: Api): void {
  route(operatorRoutes.signIn, ({ body, request }) => signInOperator(deps, body, request.ip))

  route(operatorRoutes.signOut, ({ operator }) => signOutOperator(deps, operator))

  route(operatorRoutes.overview, async ({ operator }) => ({
    operatorName: operator.name,
    waiting: await countWaiting(deps),
  }))

  route(operatorRoutes.log, async ({ query: { cursor, limit } }) => {
    const beforeId = readCursor(idSchema, cursor)
    const lines = await readLog(
      deps,
      beforeId ? lt(operatorLog.id, beforeId) : undefined,
      limit + 1,
    )
    return toPage(
      lines,
      limit,
      ({ id }) => id,
      (line) => line,
    )
  })
}

function registerModeration({ deps, route }: Api): void {
  route(moderationRoutes.reports, ({ query }) => listReports(deps, query))

  route(moderationRoutes.decideReport, ({ operator, params, body }) =>
    decideReport(deps, operator.id, params.id, body),
  )

  route(moderationRoutes.hidden, ({ query }) => listHidden(deps, query))

  route(moderationRoutes.reopenReport, ({ operator, params, body }) =>
    reopenReport(deps, operator.id, params.id, body.reason),
  )

  route(moderationRoutes.media, async ({ params, query, reply }) =>
    sendMedia(deps, await findReportedMedia(deps.db, params.key), query, reply),
  )

  route(moderationRoutes.suspended, ({ query }) =>
    listMembers(deps.db, eq(users.status, 'suspended'), query),
  )

  route(moderationRoutes.setStatus, ({ operator, params: { id }, body }) =>
    writeBooks(deps, [id], (books) => setMemberStatus(deps, books, operator.id, id, body)),
  )
}

function registerCases({ deps, route }: Api): void {
  route(caseRoutes.queue, ({ params, query }) => listQueue(deps, params.queue, query))

  route(caseRoutes.lookUp, ({ query }) => lookUpReference(deps.db, query.reference))

  route(caseRoutes.read, ({ operator, params }) => readCase(deps, operator.id, params.id))

  route(caseRoutes.recheck, async ({ operator, params, body: { reason } }) => {
    const targetId = (await readTransfer(deps.db, params.id)).transaction.id
    // Log first, since the provider's answer is booked in a separate commit.
    await logAction(penOf(deps, deps.db), operator.id, 'case.rechecked', { targetId, reason })
    await recheckTransfer(deps, targetId)
  })

  route(caseRoutes.closeDispute, ({ operator, params, body }) =>
    decideDispute(deps, operator.id, params.id, body),
  )

  route(caseRoutes.propose, async ({ operator, params, body }) => ({
    id: await propose(deps, operator.id, params.id, body),
  }))

  route(caseRoutes.approve, ({ operator, params }) => approveProposal(deps, operator.id, params.id))

  route(caseRoutes.reject, ({ operator, params, body }) =>
    rejectProposal(deps, operator.id, params.id, body.reason),
  )
}

export function registerSupport(api: Api): void {
  registerOperators(api)
  registerModeration(api)
  registerCases(api)
  registerAccountSupport(api)
  registerBooks(api)
}
