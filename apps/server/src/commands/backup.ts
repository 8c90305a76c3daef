import { createWriteStream, existsSync } from 'node:fs'
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { dirname, resolve, sep } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { copyMedia, createDiskStore } from '@snp/api'
import { Command } from 'commander'
import { createCipher } from '../backup/cipher'
import { dumpIn, writeManifest } from '../backup/layout'
import { dumpDatabase } from '../backup/postgres-tools'
import { reachPostgres, requireTables } from '../database'
import { dataDirOption } from '../options'
import { startupProblem } from '../problem'
import { readEnvironment } from '../serve/environment'
import { requireKeys } from '../serve/keys'
import { openStore } from '../serve/media'
import { storageSettingsSchema } from '../serve/settings'

/** Never replaces other keys: they may be the only ones that open an older backup. */
async function saveKeys(path: string): Promise<void> {
  const text = ['ENCRYPTION_KEYS', 'HASHING_KEY']
    .map((name) => `${name}=${process.env[name]?.replace(/\s/g, '')}\n`)
    .join('')
  if (!existsSync(path)) return writeFile(path, text, { mode: 0o600, flush: true })
  if ((await readFile(path, 'utf8')) !== text) {
    throw startupProblem(`${path} holds something else. Give --keys a new file.`)
  }
}

async function runBackup(folder: string, flags: { keys: string; dataDir: string }): Promise<void> {
  const settings = readEnvironment(storageSettingsSchema, process.env)
  if (resolve(flags.keys).startsWith(resolve(folder) + sep)) {
    throw startupProblem('Keep the keys outside the backup: together they open everything.')
  }
  if (!existsSync(dirname(flags.keys))) {
    throw startupProblem(
      `Cannot write ${flags.keys}: there is no folder ${dirname(flags.keys)}. Make or mount it first.`,
    )
  }
  await mkdir(folder, { recursive: true, mode: 0o700 })
  if ((await readdir(folder)).length > 0) throw startupProblem(`${folder} is not empty.`)

  const db = await reachPostgres(settings.DATABASE_URL)
  await requireTables(db)
  const { encrypt } = createCipher(await requireKeys(db, settings))
  await saveKeys(flags.keys)
  const takenAt = new Date().toISOString()
  await dumpDatabase(settings.DATABASE_URL, async (dump) =>
    pipeline(await encrypt(dump), createWriteStream(dumpIn(folder), { flush: true })),
  )
  // Copy media after the dump, so that every file named in the dump is included.
  const copy = createDiskStore(folder)
  const store = await openStore(settings.S3, flags.dataDir)
  const { files, missing } = await copyMedia(db, store, copy, encrypt)
  await Promise.all([db.close(), rm(copy.scratchDir, { recursive: true, force: true })])
  if (files === 0 && missing > 0) {
    throw startupProblem('No media file was found. Pass the --data-dir or S3 settings of "serve".')
  }
  writeManifest(folder, { takenAt, files, isEncrypted: true })
  console.log(`Saved the database and ${files} files in ${folder}, and the keys in ${flags.keys}.`)
  if (missing > 0) console.log(`${missing} files were no longer in the store.`)
}

export const backupCommand = new Command('backup')
  .description('make an encrypted copy of the database and media of "serve", while it runs')
  .argument('<folder>', 'a new or empty folder')
  .requiredOption('--keys <file>', 'where to write the keys, away from the folder')
  .addOption(dataDirOption)
  .action(runBackup)
