import { reportRate, reportRoutes } from '@snp/contract'
import { reports } from '@snp/db'
import { sql } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import type { Api } from '../core/domain'
import { spendQuota } from '../core/quota'
import { found } from '../core/refusal'
import { requireOther } from '../people/members'
import { reportTargets } from './targets'

export function registerReports({ deps, route }: Api): void {
  route(reportRoutes.create, async ({ caller, body }) => {
    await spendQuota(deps, `report ${caller.id}`, reportRate)
    const findAuthor = found(reportTargets[body.targetType])
    const targetUserId = found(await findAuthor(deps, caller.id, body.targetId))
    requireOther(caller.id, targetUserId)
    const [report] = await deps.db
      .insert(reports)
      .values({
        ...body,
        id: uuid(),
        targetUserId,
        reporterId: caller.id,
        createdAt: deps.clock.now(),
      })
      .onConflictDoUpdate({
        target: [reports.targetId, reports.reporterId],
        targetWhere: sql`${reports.state} = 'open'`,
        set: { reason: body.reason, details: body.details },
      })
      .returning({ id: reports.id })
    return found(report)
  })
}
