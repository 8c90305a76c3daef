import { reportRate, reportRoutes } from '@snp/contract'
import { reports } from '@snp/db'
import { sql } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { requireOther } from '../../members/lookups'
import type { Api } from '../../platform/domain'
import { spendQuota } from '../../platform/quota'
import { found } from '../../platform/refusal'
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
