import { type Db, jobTurns } from '@snp/db'
import { lte } from 'drizzle-orm'
import { secondsAfter } from './clock'
import type { Deps } from './deps'

export interface Job {
  name: string
  /**
   * With this, one node runs the job this often. Without it, every node runs it at each tick, so it
   * must lease its rows.
   */
  everySeconds?: number
  run(): Promise<unknown>
}

export interface Scheduler {
  add(job: Job): void
  start(): void
  /** Runs whatever is due now and waits for it, as after a move of the clock. */
  runDue(): Promise<void>
  stop(): Promise<void>
}

const tickMs = 1000

/** True for the one node that gets this turn, which nobody can claim again before `dueAt`. */
export async function claimTurn(db: Db, name: string, now: Date, dueAt: Date): Promise<boolean> {
  const taken = await db
    .insert(jobTurns)
    .values({ name, dueAt })
    .onConflictDoUpdate({
      target: jobTurns.name,
      set: { dueAt },
      setWhere: lte(jobTurns.dueAt, now),
    })
    .returning()
  return taken.length > 0
}

export function createScheduler({ db, clock, log }: Deps): Scheduler {
  const jobs: Job[] = []
  const running = new Map<Job, Promise<void>>()
  const nextLookAt = new Map<Job, Date>()
  let timer: NodeJS.Timeout | undefined

  async function takeTurn(job: Job): Promise<boolean> {
    const now = clock.now()
    if (job.everySeconds === undefined) return true
    if (now < (nextLookAt.get(job) ?? now)) return false
    const dueAt = secondsAfter(now, job.everySeconds)
    const isTaken = await claimTurn(db, job.name, now, dueAt)
    nextLookAt.set(job, isTaken ? dueAt : secondsAfter(now, job.everySeconds / 10))
    return isTaken
  }

  async function run(job: Job): Promise<void> {
    try {
      if (await takeTurn(job)) await job.run()
    } catch (error) {
      log.error({ err: error, job: job.name }, 'job failed')
    }
  }

  function tick(): void {
    for (const job of jobs.filter((candidate) => !running.has(candidate))) {
      running.set(
        job,
        run(job).finally(() => running.delete(job)),
      )
    }
  }

  return {
    add: (job) => void jobs.push(job),
    start() {
      timer = setInterval(tick, tickMs)
    },
    async runDue() {
      await Promise.all(running.values())
      tick()
      await Promise.all(running.values())
    },
    async stop() {
      clearInterval(timer)
      await Promise.all(running.values())
    },
  }
}
