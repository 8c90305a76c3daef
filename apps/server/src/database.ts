import { mkdirSync, openSync } from 'node:fs'
import { join } from 'node:path'
import { claimStamp, type Deps } from '@snp/api'
import { connectPostgres, type Database, isUnavailable, openEmbedded } from '@snp/db'
import { tryLock } from 'fs-native-extensions'
import { startupProblem } from './problem'

/** Two processes on one embedded database lose commits. The system frees this lock on any exit. */
function lockDirectory(dataDir: string): void {
  mkdirSync(dataDir, { recursive: true })
  if (!tryLock(openSync(join(dataDir, 'lock'), 'a'))) {
    throw startupProblem(
      `${dataDir} is in use by another server. Stop it, or pass another --data-dir.`,
    )
  }
}

/** PostgreSQL when DATABASE_URL is set, otherwise the embedded database in `dataDir`. */
export async function connect(dataDir: string): Promise<Database> {
  const url = process.env.DATABASE_URL
  if (url) return connectPostgres(url)
  lockDirectory(dataDir)
  return openEmbedded({ dataDir: join(dataDir, 'database') })
}

export function explainUnreachable(error: unknown): never {
  throw isUnavailable(error) ? startupProblem('Cannot reach the database at DATABASE_URL.') : error
}

/** Brings the schema up to date, and refuses a database that belongs to the other mode. */
export async function prepareFor(db: Database, mode: Deps['mode']): Promise<void> {
  await db.migrate().catch(explainUnreachable)
  if (!(await claimStamp(db, 'mode', mode))) {
    throw startupProblem(
      `This database does not belong to "${mode}". Play money and real money never mix.`,
    )
  }
}
