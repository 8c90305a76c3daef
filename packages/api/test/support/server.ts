import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pino } from 'pino'
import { afterAll } from 'vitest'
import { createDemoDeps, type DemoDeps } from '../../src/demo/deps'
import { grantPlayMoney } from '../../src/demo/members'
import { buildDemoServer } from '../../src/demo/server'
import { createClient, signUp } from './client'
import { openTestDatabase } from './database'

/**
 * Starts a demo server for this test file, on a database of its own. Jobs run only when a test
 * calls `advance`, or starts `api.scheduler`. Tests share it, so each makes its own members.
 */
export async function startServer(overrides: Partial<DemoDeps> = {}) {
  const db = await openTestDatabase()
  const log = pino({ level: 'error' })
  const dataDir = await mkdtemp(join(tmpdir(), 'snp-data-'))
  const deps = {
    ...(await createDemoDeps({ db: overrides.db ?? db, log, dataDir, isRateLimited: false })),
    hasFfmpeg: false,
    ...overrides,
  }
  const api = await buildDemoServer(deps)
  const url = await api.app.listen({ host: '127.0.0.1', port: 0 })
  afterAll(async () => {
    await api.app.close()
    await db.close()
    await rm(dataDir, { recursive: true })
  })

  return {
    url,
    db,
    deps,
    dataDir,
    api,
    anonymous: createClient(url),
    async member({ balance = 0, ...profile }: Record<string, unknown> & { balance?: number } = {}) {
      const member = await signUp(url, profile)
      if (balance > 0) await grantPlayMoney(deps, member.id, balance)
      return member
    },
    async advance(seconds: number) {
      deps.clock.advance(seconds)
      await api.scheduler.runDue()
    },
    /** Moves to 01:00 UTC of the next day, so that a test of daily totals never meets midnight. */
    startNewDay() {
      const secondsIntoDay = (deps.clock.now().getTime() / 1000) % 86_400
      deps.clock.advance(90_000 - secondsIntoDay)
    },
  }
}
