import type { SQL } from 'drizzle-orm'
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import type { PoolName } from './pools'

type Orm = PgDatabase<PgQueryResultHKT>

/** Fixed SQL that each PostgreSQL connection parses once. For paths that every payment takes. */
export interface Statement {
  name: string
  text: string
}

/** Only arrays: they are written out before anything is sent, so none can fail halfway. */
export type Write = [statement: Statement, columns: unknown[][]]

/** The database, or one transaction in it. Inside a transaction, use only the handle it gives. */
export interface Db extends Omit<Orm, 'transaction' | 'execute'> {
  /** Runs hand-written SQL. Times come back as text; cast counts and sums with `::int`. */
  rows<Row>(query: SQL): Promise<Row[]>
  /** Runs a prepared statement. Arrays hold only text, numbers, booleans and nulls. Times come back as dates. */
  run<Row>(statement: Statement, values: unknown[]): Promise<Row[]>
  /** Commits what `work` did, or undoes it if it throws. Nested, it is a savepoint. */
  atomically<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>
}

/** Some of the connections to the database. */
export interface Pool extends Db {
  /** The most connections that it opens. */
  size: number
  pools: Record<PoolName, Pool>
  /** `atomically`, whose last writes travel with the COMMIT: its locks are held a round trip less. */
  commitWith<Result>(work: (tx: Db) => Promise<[Result, Write[]]>): Promise<Result>
}

/** Its own queries go to the general pool. */
export interface Database extends Pool {
  migrate(): Promise<void>
  close(): Promise<void>
}

export const ormOptions = { casing: 'snake_case' } as const

export function createHandle(orm: Orm, run: Db['run'], atomically: Db['atomically']): Db {
  async function rows<Row>(query: SQL): Promise<Row[]> {
    return ((await orm.execute(query)) as { rows: Row[] }).rows
  }
  return Object.assign(orm, { rows, run, atomically })
}

export function createTransactionHandle(orm: Orm, run: Db['run']): Db {
  const command = (text: string): Promise<unknown> => run({ name: '', text }, [])
  const tx = createHandle(orm, run, async (work) => {
    await command('savepoint nested')
    try {
      return await work(tx)
    } catch (error) {
      await command('rollback to savepoint nested')
      throw error
    } finally {
      await command('release savepoint nested')
    }
  })
  return tx
}
