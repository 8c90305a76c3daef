import { existsSync, mkdirSync, openSync } from 'node:fs'
import { join } from 'node:path'
import { claimStamp, type Deps, isAnyNodeConnected } from '@snp/api'
import { connectPostgres, type Database, type Db, openEmbedded, type Postgres } from '@snp/db'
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

/** Connects at start-up, so that a wrong host, password or certificate gets a one-line message. */
export async function reachPostgres(
  ...args: Parameters<typeof connectPostgres>
): Promise<Postgres> {
  try {
    const db = connectPostgres(...args)
    await db.run({ name: '', text: 'select' }, [])
    return db
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException
    throw startupProblem(`Cannot reach the database at DATABASE_URL: ${message || code}`)
  }
}

/** PostgreSQL when DATABASE_URL is set, otherwise the embedded database in `dataDir`. */
export async function connect(dataDir: string): Promise<Database> {
  const url = process.env.DATABASE_URL
  if (url) return reachPostgres(url)
  lockDirectory(dataDir)
  return openEmbedded({ dataDir: join(dataDir, 'database') })
}

/** A lock-down closes no socket, and cannot stop a payout that a running node has begun. */
export async function requireStoppedNodes(db: Db): Promise<void> {
  if (await isAnyNodeConnected(db)) {
    throw startupProblem('A node is running on this database. Stop every node, and try again.')
  }
}

export async function hasTables(db: Db): Promise<boolean> {
  const anyTable = { name: '', text: 'select from pg_stat_user_tables limit 1' }
  return (await db.run(anyTable, [])).length > 0
}

/** For commands that only read, and so never migrate. */
export async function requireTables(db: Db): Promise<void> {
  if (!(await hasTables(db))) {
    throw startupProblem('This database is empty: no server has run on it. Check DATABASE_URL.')
  }
}

/** `connect`, for commands that read the books of either mode. */
export async function connectToExisting(dataDir: string): Promise<Database> {
  if (!process.env.DATABASE_URL && !existsSync(join(dataDir, 'database'))) {
    throw startupProblem(
      `There is no database in ${dataDir}. Pass --data-dir, or set DATABASE_URL.`,
    )
  }
  const db = await connect(dataDir)
  await requireTables(db)
  return db
}

/** Brings the schema up to date, and refuses a database that belongs to the other mode. */
export async function prepareFor(db: Database, mode: Deps['mode']): Promise<void> {
  if ((await db.run({ name: '', text: 'select where pg_is_in_recovery()' }, [])).length > 0) {
    throw startupProblem(
      'DATABASE_URL is a standby, or is still replaying its log. Wait for it to finish, or name the primary.',
    )
  }
  await db.migrate()
  if (!(await claimStamp(db, 'mode', mode))) {
    throw startupProblem(
      `This database does not belong to "${mode}". Play money and real money never mix.`,
    )
  }
}
