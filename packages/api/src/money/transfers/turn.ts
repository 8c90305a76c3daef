import { setTimeout } from 'node:timers/promises'
import { jobTurns } from '@snp/db'
import type { Provider } from '@snp/providers'
import { and, eq } from 'drizzle-orm'
import pLimit, { type LimitFunction } from 'p-limit'
import { secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { maxCallSeconds } from '../../platform/http/app'
import { claimTurn } from '../../platform/scheduler'

/** Longer than any call, so a turn expires only when its node has died. */
const turnSeconds = maxCallSeconds + 30
const askAgainMs = 100

const queues = new WeakMap<Provider, LimitFunction>()

/**
 * Runs one payout of a provider at a time, on all nodes together, so that a PIN which it refuses is
 * tried once and no more. The turn is a lease, so no lock is held during the call.
 */
export function inTurn<Result>(
  { db, clock }: Deps,
  provider: Provider,
  work: () => Promise<Result>,
): Promise<Result> {
  const name = `payout:${provider.id}`
  const queue = queues.get(provider) ?? pLimit(1)
  queues.set(provider, queue)
  return queue(async () => {
    for (;;) {
      const now = clock.now()
      const until = secondsAfter(now, turnSeconds)
      const isOurs = and(eq(jobTurns.name, name), eq(jobTurns.dueAt, until))
      if (await claimTurn(db, name, now, until)) {
        return work().finally(async () => void (await db.delete(jobTurns).where(isOurs)))
      }
      await setTimeout(askAgainMs)
    }
  })
}
