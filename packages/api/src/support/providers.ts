import {
  allMoney,
  ownersCauses,
  type Pause,
  type ProvidersFile,
  providerRoutes,
} from '@snp/contract/support'
import { channelHealth, pauses } from '@snp/db'
import { and, eq, inArray } from 'drizzle-orm'
import { channelsOf } from '../money/pauses/channels'
import { addPause, announcePauses, liftPauses } from '../money/pauses/pauses'
import { inCommit } from '../platform/commit'
import type { Deps } from '../platform/deps'
import type { Api } from '../platform/domain'
import { refuse } from '../platform/refusal'
import { logAction } from './log'

export async function readProviders({ db, providers }: Deps): Promise<ProvidersFile> {
  const [pauseRows, healthRows] = await Promise.all([
    db.select().from(pauses).orderBy(pauses.since),
    db.select().from(channelHealth),
  ])
  const pausesOf = (scope: string): Pause[] =>
    pauseRows
      .filter((row) => row.scope === scope)
      .map(({ cause, since }) => ({ cause, since: since.toISOString() }))

  const channels = channelsOf(providers).map(({ provider, direction, scope }) => {
    const health = healthRows.find((row) => row.scope === scope)
    return {
      scope,
      providerId: provider.id,
      direction,
      pauses: pausesOf(scope),
      failuresInARow: health?.failures ?? 0,
      lastFailure: health?.failedAt
        ? { cause: health.cause, isFloat: health.isFloat, at: health.failedAt.toISOString() }
        : null,
      hasBalanceCall: Boolean(provider.balances?.[direction]),
      balance: health?.balanceAt
        ? { amount: health.balance ?? 0, at: health.balanceAt.toISOString() }
        : null,
    }
  })
  return { pauses: pausesOf(allMoney), channels }
}

/** One operator is enough, since a pause moves no money. */
export function registerProviders({ deps, route }: Api): void {
  route(providerRoutes.read, () => readProviders(deps))

  route(providerRoutes.setPause, async ({ operator, params: { scope }, body }) => {
    const isKnown =
      scope === allMoney || channelsOf(deps.providers).some((each) => each.scope === scope)
    if (!isKnown) throw refuse('not_found')
    await inCommit(deps, async (commit) => {
      const { tx } = commit
      const isOwners = and(eq(pauses.scope, scope), inArray(pauses.cause, ownersCauses))
      if (!body.isPaused && (await tx.$count(pauses, isOwners)) > 0) throw refuse('paused_by_owner')
      const hasChanged = await (body.isPaused
        ? addPause(commit, scope, 'support')
        : liftPauses(tx, scope))
      const action = body.isPaused ? 'money.paused' : 'money.reopened'
      if (hasChanged)
        await logAction(commit, operator.id, action, { reason: `${scope}: ${body.reason}` })
    })
    await announcePauses(deps)
  })
}
