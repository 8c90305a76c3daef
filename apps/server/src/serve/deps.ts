import { randomInt } from 'node:crypto'
import { createLocalBus, createVault, type Deps, holdsRightKeys } from '@snp/api'
import type { Db } from '@snp/db'
import { pino } from 'pino'
import { startupProblem } from '../problem'
import { createGateways } from './gateways'
import { openMedia } from './media'
import type { Settings } from './settings'

/** The parts of a server that holds real money. */
export async function createServeDeps(settings: Settings, db: Db, dataDir: string): Promise<Deps> {
  const keys = { encryption: settings.ENCRYPTION_KEYS, hashing: settings.HASHING_KEY }
  if (!(await holdsRightKeys(db, keys))) {
    throw startupProblem(
      'This database was used with other keys. HASHING_KEY never changes, and ENCRYPTION_KEYS keeps every earlier key.',
    )
  }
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
