import { setTimeout } from 'node:timers/promises'
import { transfers } from '@snp/db'
import type { Provider } from '@snp/providers'
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm'
import { secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { maxCallSeconds } from '../../platform/http/app'
import { takeStep } from './step'

/** For each provider on each node. */
const maxStepsAtOnce = 64
const leaseSeconds = maxCallSeconds + 30
const lookAgainMs = 1000

/** Works on one provider's transfers, so that a provider that stalls holds up only its own. */
export interface Worker {
  /** Starts what is due now, without waiting for it. */
  wake(): void
  /** Works until nothing is due or under way. */
  drain(): Promise<void>
  /** Starts nothing more. Steps under way finish, so that no answer is thrown away. */
  stop(): Promise<void>
}

async function leaseDue(
  { db }: Deps,
  providerId: string,
  now: Date,
  limit: number,
): Promise<string[]> {
  const due = db
    .select({ id: transfers.transactionId })
    .from(transfers)
    .where(
      and(
        eq(transfers.providerId, providerId),
        lte(transfers.dueAt, now),
        or(isNull(transfers.leasedUntil), lte(transfers.leasedUntil, now)),
      ),
    )
    .orderBy(transfers.dueAt)
    .limit(limit)
    .for('update', { skipLocked: true })
  const leased = await db
    .update(transfers)
    .set({ leasedUntil: secondsAfter(now, leaseSeconds), isHinted: false })
    .where(sql`${transfers.transactionId} = any(array${due})`)
    .returning({ id: transfers.transactionId })
  return leased.map(({ id }) => id)
}

export function createWorker(deps: Deps, provider: Provider): Worker {
  const { db, clock, log } = deps
  const steps = new Set<Promise<void>>()
  let lastFill = Promise.resolve()
  let isFillWaiting = false
  let isStopped = false

  /** A step that throws keeps its lease, which spaces out the retries. */
  async function work(id: string, leasedAt: Date): Promise<void> {
    await takeStep(deps, provider, id)
    const isOurs = eq(transfers.leasedUntil, secondsAfter(leasedAt, leaseSeconds))
    await db
      .update(transfers)
      .set({ leasedUntil: null })
      .where(and(eq(transfers.transactionId, id), isOurs))
  }

  async function fill(): Promise<void> {
    isFillWaiting = false
    if (isStopped || steps.size >= maxStepsAtOnce) return
    const now = clock.now()
    for (const id of await leaseDue(deps, provider.id, now, maxStepsAtOnce - steps.size)) {
      const step: Promise<void> = work(id, now)
        .catch((err: unknown) => log.error({ err, transactionId: id }, 'transfer step failed'))
        .finally(() => {
          steps.delete(step)
          wake()
        })
      steps.add(step)
    }
  }

  /** Fills run one at a time, and wakes that arrive meanwhile share the next one. */
  function wake(): void {
    if (isFillWaiting) return
    isFillWaiting = true
    lastFill = lastFill.then(fill).catch((err: unknown) => log.error({ err }, 'leasing failed'))
  }

  async function drain(): Promise<void> {
    wake()
    await lastFill
    while (steps.size > 0 || isFillWaiting) {
      const pause = setTimeout(lookAgainMs, undefined, { ref: false })
      if (steps.size > 0) await Promise.race([...steps, pause])
      wake()
      await lastFill
    }
  }

  return {
    wake,
    drain,
    stop() {
      isStopped = true
      return drain()
    },
  }
}
