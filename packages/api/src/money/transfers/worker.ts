import { setTimeout } from 'node:timers/promises'
import { transfers } from '@snp/db'
import type { Provider } from '@snp/providers'
import { and, eq, gt, isNull, lte, or, type SQL, sql } from 'drizzle-orm'
import { secondsAfter } from '../../platform/clock'
import { type Deps, onPool } from '../../platform/deps'
import { maxCallSeconds } from '../../platform/http/app'
import { dueAtOnce } from './schedule'
import { takeStep } from './step'

/** For each provider in each process. */
const maxStepsAtOnce = { watched: 64, polls: 32 }
const leaseSeconds = maxCallSeconds + 30
const lookAgainMs = 1000

/** Works on one provider's transfers, so that a provider that stalls delays no other. */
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
  which: SQL | undefined,
  now: Date,
  limit: number,
): Promise<string[]> {
  const due = db
    .select({ id: transfers.transactionId })
    .from(transfers)
    .where(
      and(
        which,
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

interface Track {
  deps: Deps
  which: SQL
  maxSteps: number
  steps: Set<Promise<void>>
}

export function createWorker(deps: Deps, provider: Provider): Worker {
  const { clock, log } = deps
  // Two tracks, so that a backlog of polls after an outage cannot delay new transfers.
  const tracks: Track[] = [
    {
      deps,
      which: eq(transfers.dueAt, dueAtOnce),
      maxSteps: maxStepsAtOnce.watched,
      steps: new Set(),
    },
    {
      deps: onPool(deps, 'background'),
      which: gt(transfers.dueAt, dueAtOnce),
      maxSteps: maxStepsAtOnce.polls,
      steps: new Set(),
    },
  ]
  const allSteps = (): Promise<void>[] => tracks.flatMap(({ steps }) => [...steps])
  let lastFill = Promise.resolve()
  let isFillWaiting = false
  let isStopped = false

  /** A step that throws keeps its lease, which spaces out the retries. */
  async function work({ deps }: Track, id: string, leasedAt: Date): Promise<void> {
    await takeStep(deps, provider, id)
    const isOurs = eq(transfers.leasedUntil, secondsAfter(leasedAt, leaseSeconds))
    await deps.db
      .update(transfers)
      .set({ leasedUntil: null })
      .where(and(eq(transfers.transactionId, id), isOurs))
  }

  async function fillTrack(track: Track): Promise<void> {
    const { steps, maxSteps } = track
    if (isStopped || steps.size >= maxSteps) return
    const now = clock.now()
    const which = and(eq(transfers.providerId, provider.id), track.which)
    for (const id of await leaseDue(deps, which, now, maxSteps - steps.size)) {
      const step: Promise<void> = work(track, id, now)
        .catch((err: unknown) => log.error({ err, transactionId: id }, 'transfer step failed'))
        .finally(() => {
          steps.delete(step)
          wake()
        })
      steps.add(step)
    }
  }

  async function fill(): Promise<void> {
    isFillWaiting = false
    for (const track of tracks) await fillTrack(track)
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
    while (allSteps().length > 0 || isFillWaiting) {
      const pause = setTimeout(lookAgainMs, undefined, { ref: false })
      if (allSteps().length > 0) await Promise.race([...allSteps(), pause])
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
