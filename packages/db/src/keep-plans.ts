import { type SQL, sql } from 'drizzle-orm'
import type pg from 'pg'

/** Each connection keeps a plan for each of these. Later texts are planned at every call. */
const maxTexts = 200

/** Names each query, so that PostgreSQL can keep its plan. Planning a feed costs milliseconds. */
export function keepPlans(pool: pg.Pool): pg.Pool {
  const names = new Map<string, string>()
  function query(config: pg.QueryConfig, values: unknown[]): Promise<pg.QueryResult> {
    const { text } = config
    if (!names.has(text) && names.size < maxTexts) names.set(text, `kept_${names.size}`)
    return pool.query({ ...config, name: names.get(text) }, values)
  }
  return Object.assign(Object.create(pool), { query })
}

/** A constant written into the query. As a parameter, a limit makes PostgreSQL plan at every call. */
export function constant(value: number): SQL {
  return sql.raw(String(value))
}

/** A parameter whose value the planner cannot see, so that one kept plan serves every value. */
export function unseen(value: unknown, type: string): SQL {
  return sql`(select ${sql.param(value)}::${sql.raw(type)})::${sql.raw(type)}`
}
