import type { SQL } from 'drizzle-orm'
import { PgDialect } from 'drizzle-orm/pg-core'
import { ormOptions, type Statement } from './handle'

/** A statement built once from shared SQL fragments. Write its parameters as `$1`, `$2`. */
export function prepared(name: string, query: SQL): Statement {
  return { name, text: new PgDialect(ormOptions).sqlToQuery(query).sql }
}
