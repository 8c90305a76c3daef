import { randomInt } from 'node:crypto'
import { createLogger, createVault, type Deps, noticeRecovery } from '@snp/api'
import { connectReplica, type Db, type Postgres } from '@snp/db'
import { stepsAfterRestore } from '../backup/next-steps'
import { createGateways } from './gateways'
import { requireKeys } from './keys'
import { openMedia } from './media'
import { toService } from './service'
import type { Settings } from './settings'

/** The parts of a server that holds real money. */
export async function createServeDeps(
  settings: Settings,
  db: Postgres,
  dataDir: string,
): Promise<Omit<Deps, 'live'>> {
  const vault = createVault(await requireKeys(db, settings))
  const log = createLogger(settings.LOG_LEVEL)
  const clock = { now: () => new Date() }
  async function lockDownIfRecovered(connection: Db): Promise<void> {
    if (await noticeRecovery({ db: connection, vault, clock })) console.error(stepsAfterRestore)
  }
  // A node that runs through a recovery reconnects by itself, and must not send a payout again.
  db.onConnect(lockDownIfRecovered)
  await lockDownIfRecovered(db)
  return {
    mode: 'serve',
    service: toService(settings.SERVICE),
    db,
    replica: settings.REPLICA_URL ? connectReplica(settings.REPLICA_URL) : undefined,
    log,
    vault,
    clock,
    makeCode: () => String(randomInt(1_000_000)).padStart(6, '0'),
    smsPolicy: { dailyBudget: settings.SMS.DAILY_BUDGET, countries: settings.SMS.COUNTRIES },
    publicUrl: settings.PUBLIC_URL,
    isRateLimited: true,
    oldestAppVersion: settings.OLDEST_APP_VERSION,
    deletedRecordDays: settings.DELETED_RECORD_DAYS,
    ...(await openMedia(settings.S3, dataDir)),
    ...createGateways(settings, log),
  }
}
