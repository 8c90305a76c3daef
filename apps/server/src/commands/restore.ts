import { createReadStream, existsSync, readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import {
  auditBooks,
  beginRestore,
  copyMedia,
  createDiskStore,
  createVault,
  lockDown,
} from '@snp/api'
import { Command } from 'commander'
import { type Convert, createCipher } from '../backup/cipher'
import { dumpIn, readManifest } from '../backup/layout'
import { stepsAfterRestore } from '../backup/next-steps'
import { giveToOwnerOf } from '../backup/owner'
import { loadDump } from '../backup/postgres-tools'
import { hasTables, prepareFor, reachPostgres, requireStoppedNodes } from '../database'
import { dataDirOption } from '../options'
import { startupProblem } from '../problem'
import { readEnvironment } from '../serve/environment'
import { keysOf, requireKeys } from '../serve/keys'
import { openStore } from '../serve/media'
import { storageSettingsSchema } from '../serve/settings'

async function runRestore(folder: string, flags: { keys: string; dataDir: string }): Promise<void> {
  const { takenAt, isEncrypted, files: savedFiles } = readManifest(folder)
  const dump = dumpIn(folder, isEncrypted)
  for (const path of [dump, flags.keys]) {
    if (!existsSync(path)) throw startupProblem(`There is no file ${path}.`)
  }
  const savedKeys = parseEnv(readFileSync(flags.keys, 'utf8'))
  const settings = readEnvironment(storageSettingsSchema, { ...process.env, ...savedKeys })
  const store = await openStore(settings.S3, flags.dataDir)
  const db = await reachPostgres(settings.DATABASE_URL)
  if (await hasTables(db)) {
    throw startupProblem('DATABASE_URL already has tables. Restore into a new, empty database.')
  }
  await requireStoppedNodes(db)

  const open: Convert = isEncrypted
    ? createCipher(keysOf(settings)).decrypt
    : async (bytes) => bytes
  await beginRestore(db)
  await loadDump(settings.DATABASE_URL, await open(createReadStream(dump)))
  await prepareFor(db, 'serve')
  const vault = createVault(keysOf(settings))
  await lockDown({ db, vault, clock: { now: () => new Date() } }, new Date(takenAt))
  const { files } = await copyMedia(db, createDiskStore(folder), store, open)
  await giveToOwnerOf(flags.dataDir)
  console.log(`Restored the database as of ${takenAt}, and ${files} files.`)
  if (files < savedFiles) {
    console.log(
      `WARNING: ${folder} has lost ${savedFiles - files} of its ${savedFiles} media files.`,
    )
    process.exitCode = 1
  }
  await requireKeys(db, settings)
  const { isClean } = await auditBooks(db).finally(db.close)
  if (!isClean) throw startupProblem('The books are NOT clean. Run "snp audit".')
  console.log('The keys fit, and the books add up, but they lack all that happened since.')
  console.log(stepsAfterRestore)
}

export const restoreCommand = new Command('restore')
  .description('put a backup into an empty database and a file store, with money frozen')
  .argument('<folder>', 'made by "snp backup"')
  .requiredOption('--keys <file>', 'the keys that "snp backup" wrote')
  .addOption(dataDirOption)
  .action(runRestore)
