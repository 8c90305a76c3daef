import { requestRate, splitRoutes } from '@snp/contract'
import { moneyRequests } from '@snp/db'
import { eq } from 'drizzle-orm'
import type { Api } from '../../platform/domain'
import { spendQuota } from '../../platform/quota'
import { remindPayers } from '../requests/remind'
import { cancelSplit } from './cancel'
import { createSplit } from './create'
import { listSplits, readSplit } from './read'

export function registerSplits({ deps, route }: Api): void {
  route(splitRoutes.create, async ({ caller, key, body }) => {
    await spendQuota(deps, `request ${caller.id}`, requestRate, body.shares.length)
    const ask = { ...body, requesterId: caller.id, attemptKey: key, note: body.note || null }
    return readSplit(deps, caller.id, await createSplit(deps, ask))
  })

  route(splitRoutes.list, ({ caller, query }) => listSplits(deps, caller.id, query))

  route(splitRoutes.read, ({ caller, params }) => readSplit(deps, caller.id, params.id))

  route(splitRoutes.remind, async ({ caller, params }) => {
    await remindPayers(deps, caller.id, eq(moneyRequests.splitId, params.id))
    return readSplit(deps, caller.id, params.id)
  })

  route(splitRoutes.cancel, async ({ caller, params }) => {
    await cancelSplit(deps, caller.id, params.id)
    return readSplit(deps, caller.id, params.id)
  })
}
