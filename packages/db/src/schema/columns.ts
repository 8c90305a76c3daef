import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core'

/** Times have no SQL default: they all come from the server's clock, which demo mode can move. */
export function time(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 })
}
