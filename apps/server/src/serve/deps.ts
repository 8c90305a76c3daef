import { randomInt } from 'node:crypto'
import { createLocalBus, createVault, type Deps } from '@snp/api'
import type { Db } from '@snp/db'
import { pino } from 'pino'
import { createGateways } from './gateways'
import { requireKeys } from './keys'
import { openMedia } from './media'
import type { Settings } from './settings'

/** The parts of a server that holds real money. */
export async function createServeDeps(settings: Settings, db: Db, dataDir: string): Promise<Deps> {
  const keys = await requireKeys(db, settings)
  const log = pino({ level: settings.LOG_LEVEL })
  return {
    mode: 'serve',
    db,
    log,
    clock: { now: () => new Date() },
    vault: createVault(keys),
    live: createLocalBus(),
    makeCode: () => String(randomInt(1_000_000)).padStart(6, '0'),
    publicUrl: settings.PUBLIC_URL,
    isRateLimited: true,
    ...(await openMedia(settings.S3, dataDir)),
    ...createGateways(settings, log),
  }
}
