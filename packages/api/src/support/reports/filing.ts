import { isDeepStrictEqual } from 'node:util'
import { type RouteRequest, reportRate, reportRoutes } from '@snp/contract'
import { type Db, reports, users } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { lockMembers, requireOther } from '../../members/lookups'
import { hour } from '../../platform/clock'
import { inCommit } from '../../platform/commit'
import { type Deps, onPool } from '../../platform/deps'
import type { Api } from '../../platform/domain'
import { spendQuota } from '../../platform/quota'
import { found } from '../../platform/refusal'
import { gatherEvidence, keepEvidence, openEvidence, tendEvidence } from './evidence'
import { isOpenReport } from './files'
import { reportTargets } from './targets'

type ReportForm = RouteRequest<typeof reportRoutes.create>['body']

async function toId(db: Db, target: string): Promise<string> {
  if (!target.startsWith('@')) return target
  const [member] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.handle, target.slice(1)))
  return found(member).id
}

/** Returns the report's id. Only an exact repeat, as after a lost reply, makes no new report. */
async function fileReport(deps: Deps, reporterId: string, given: ReportForm): Promise<string> {
  const form = { ...given, targetId: await toId(deps.db, given.targetId) }
  const findAuthor = found(reportTargets[form.targetType])
  const targetUserId = found(await findAuthor(deps, reporterId, form.targetId))
  requireOther(reporterId, targetUserId)
  return inCommit(deps, async (commit) => {
    const { tx, now, vault } = commit
    await lockMembers(tx, [reporterId])
    const evidence = found(await gatherEvidence(tx, { ...form, targetUserId }))
    const alike = await tx
      .select()
      .from(reports)
      .where(
        and(
          isOpenReport,
          eq(reports.targetId, form.targetId),
          eq(reports.reporterId, reporterId),
          eq(reports.reason, form.reason),
          eq(reports.details, form.details),
        ),
      )
    const repeated = alike.find((report) =>
      isDeepStrictEqual(openEvidence(vault, report), evidence),
    )
    if (repeated) return repeated.id
    const id = uuid()
    await tx.insert(reports).values({ ...form, id, targetUserId, reporterId, createdAt: now })
    await keepEvidence(commit, id, evidence)
    return id
  })
}

export function registerReports({ deps, route, scheduler }: Api): void {
  route(reportRoutes.create, async ({ caller, body }) => {
    await spendQuota(deps, `report ${caller.id}`, reportRate)
    return { id: await fileReport(deps, caller.id, body) }
  })

  scheduler.add({
    name: 'tend-evidence',
    everySeconds: hour,
    run: () => tendEvidence(onPool(deps, 'background')),
  })
}
