import type { SQL } from 'drizzle-orm'
import { PgDialect } from 'drizzle-orm/pg-core'
import { ormOptions, type Statement } from './handle'

/** A statement built once from shared SQL fragments. Write its parameters as `$1`, `$2`. */
export function prepared(name: string, query: SQL): Statement {
  return { name, text: new PgDialect(ormOptions).sqlToQuery(query).sql }
}

/**
 * An array parameter whose length the planner cannot see. Otherwise it finds a short array cheaper
 * than its kept plan assumes, and plans the statement again at every call.
 */
export function arrayAt(position: number, type: string): string {
  return `(select $${position}::${type}[])::${type}[]`
}
