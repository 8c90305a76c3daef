import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { gatherWrites } from './gather-writes'
import {
  createHandle,
  createTransactionHandle,
  type Database,
  type Db,
  ormOptions,
  type Pool,
  type Statement,
  type Write,
} from './handle'
import { keepPlans } from './keep-plans'
import { migrationsFolder } from './migrations'
import { forEachPool, minConnections, poolRules } from './pools'
import { giveWay } from './right-of-way'

const connectionTimeoutMillis = 5_000
const migrationLockId = 7_301
/** A node that dies without a word would otherwise keep its wallets locked for hours. */
const maxIdleInTransactionMs = 30_000
/** A new connection must plan each statement again, which takes longer than a whole payment. */
const maxIdleMs = 180_000

/**
 * Writes a PostgreSQL array through JSON, which is much faster than the driver. The two formats
 * differ only in their brackets, unless JSON has escaped a control character.
 */
function toParameter(value: unknown): unknown {
  if (!Array.isArray(value)) return value
  const json = JSON.stringify(value)
  return /\\[bfnrtu]/.test(json) ? value : `{${json.slice(1, -1)}}`
}

type OnConnect = (connection: Db) => Promise<void>

export interface Postgres extends Database {
  /** Runs on each later connection before anything else can. If it throws, the connection is not used. */
  onConnect(prepare: OnConnect): void
}

function toQuery({ name, text }: Statement, values: unknown[]): pg.QueryConfig {
  return { name, text, values: values.map(toParameter) }
}

function runOn(client: pg.Pool | pg.PoolClient): Db['run'] {
  return async (statement, values) => {
    if ('connection' in client) gatherWrites(client.connection.stream)
    return (await client.query(toQuery(statement, values))).rows
  }
}

function handleOf(client: pg.PoolClient): Db {
  const orm = drizzle(client, ormOptions)
  return createHandle(orm, runOn(client), (work) =>
    orm.transaction((tx) => work(createTransactionHandle(tx, runOn(client)))),
  )
}

function openPool(
  { keepsPlans, givesWay, ...config }: pg.PoolConfig & { keepsPlans: boolean; givesWay: boolean },
  preparations: OnConnect[] = [],
): Pool & Pick<pg.Pool, 'end'> {
  const pool = new pg.Pool({
    ...config,
    idleTimeoutMillis: maxIdleMs,
    idle_in_transaction_session_timeout: maxIdleInTransactionMs,
    // Lets a caller send several statements before the first answer; they still run in order.
    pipeline: true,
    // JIT compiling costs more than any of our queries takes to run.
    options: '-c jit=off',
    async onConnect(client) {
      for (const prepare of preparations) await prepare(handleOf(client as pg.PoolClient))
    },
  })
  // A lost connection is handled where its query fails. Without a listener, this event would crash
  // Node.
  pool.on('error', () => undefined)
  pool.on('connect', (client) => client.on('error', () => undefined))
  if (givesWay) giveWay(pool)

  const handles = new WeakMap<pg.PoolClient, Db>()

  async function commitWith<Result>(work: (tx: Db) => Promise<[Result, Write[]]>): Promise<Result> {
    const client = await pool.connect()
    const tx =
      handles.get(client) ?? createTransactionHandle(drizzle(client, ormOptions), runOn(client))
    handles.set(client, tx)
    try {
      gatherWrites(client.connection.stream)
      const [, [result, writes]] = await Promise.all([client.query('begin'), work(tx)])
      // All are made before one is sent, so that no COMMIT follows only some of them.
      const queries = [...writes.map((write) => toQuery(...write)), 'commit']
      gatherWrites(client.connection.stream)
      const answers = await Promise.all(queries.map((query) => client.query(query)))
      // PostgreSQL answers COMMIT with ROLLBACK, and no error, once a statement has failed.
      if (answers.at(-1)?.command !== 'COMMIT') throw new Error('The transaction was rolled back')
      client.release()
      return result
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        (broken: Error) => client.release(broken),
      )
      throw error
    }
  }

  const atomically: Db['atomically'] = (work) => commitWith(async (tx) => [await work(tx), []])

  const orm = drizzle(keepsPlans ? keepPlans(pool) : pool, ormOptions)
  return Object.assign(createHandle(orm, runOn(pool), atomically), {
    commitWith,
    size: pool.options.max,
    pools: {} as Pool['pools'],
    end: (): Promise<void> => pool.end(),
  })
}

/** With `queryTimeoutMs`, a query on a connection that has gone silent fails instead of hanging. */
export function connectPostgres(
  url: string,
  { queryTimeoutMs = 0, connections = 3 * minConnections } = {},
): Postgres {
  const preparations: OnConnect[] = []
  const pools = forEachPool((name) =>
    openPool(
      {
        ...poolRules[name],
        connectionString: url,
        application_name: `snp_${name}`,
        max: Math.floor((connections * poolRules[name].shares) / minConnections),
        connectionTimeoutMillis: poolRules[name].waitSeconds * 1000,
        query_timeout: queryTimeoutMs,
        statement_timeout: queryTimeoutMs,
      },
      preparations,
    ),
  )
  for (const pool of Object.values(pools)) pool.pools = pools
  // Background work stays on its own connections, even to change a balance.
  pools.background.pools = forEachPool(() => pools.background)

  return Object.assign(pools.general, {
    onConnect: (prepare: OnConnect): void => void preparations.push(prepare),
    async migrate(): Promise<void> {
      // Outside the pool, whose time limits a migration may well pass.
      const client = new pg.Client({ connectionString: url, connectionTimeoutMillis })
      await client.on('error', () => undefined).connect()
      try {
        // Nodes that start together take turns. Closing the connection frees the lock.
        await client.query('select pg_advisory_lock($1)', [migrationLockId])
        await migrate(drizzle(client), { migrationsFolder })
      } finally {
        await client.end()
      }
    },
    async close(): Promise<void> {
      await Promise.all(Object.values(pools).map((pool) => pool.end()))
    },
  })
}

/** Its waits are short, since the primary can answer instead. */
export function connectReplica(url: string): Db & Pick<pg.Pool, 'end'> {
  const waits = { connectionTimeoutMillis: 1_000, query_timeout: 3_000, statement_timeout: 3_000 }
  return openPool({
    ...poolRules.social,
    connectionString: url,
    application_name: 'snp_replica',
    max: 3,
    ...waits,
  })
}
