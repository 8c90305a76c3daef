import { createVault, lockDown } from '@snp/api'
import { Command } from 'commander'
import { stepsAfterRestore } from '../backup/next-steps'
import { prepareFor, reachPostgres, requireStoppedNodes, requireTables } from '../database'
import { parseDay } from '../options'
import { readEnvironment } from '../serve/environment'
import { requireKeys } from '../serve/keys'
import { storageSettingsSchema } from '../serve/settings'

async function runFreeze({ since }: { since?: string }): Promise<void> {
  const settings = readEnvironment(storageSettingsSchema, process.env)
  const db = await reachPostgres(settings.DATABASE_URL)
  await requireTables(db)
  await requireStoppedNodes(db)
  await prepareFor(db, 'serve')
  const vault = createVault(await requireKeys(db, settings))
  const lostSince = since ? new Date(since) : undefined
  await lockDown({ db, vault, clock: { now: () => new Date() } }, lostSince).finally(db.close)
  console.log(stepsAfterRestore)
}

export const freezeCommand = new Command('freeze')
  .description(
    'lock down as "restore" does, after going back in time by other means; stop the nodes first',
  )
  .option(
    '--since <day>',
    'the day that it went back to (default: that of its last entry)',
    parseDay,
  )
  .action(runFreeze)
