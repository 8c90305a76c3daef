import type { HasDefault, NotNull } from 'drizzle-orm'
import {
  integer,
  type PgIntegerBuilderInitial,
  type PgTimestampBuilderInitial,
  timestamp,
} from 'drizzle-orm/pg-core'

/** Times have no SQL default: they all come from the server's clock, which demo mode can move. */
export function time(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 })
}

/** A trigger raises it at each update of the row, so that no writer can forget to. */
export function version(): HasDefault<NotNull<PgIntegerBuilderInitial<''>>> {
  return integer().notNull().default(1)
}
