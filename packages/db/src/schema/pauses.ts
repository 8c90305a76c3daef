import type { PauseCause } from '@snp/contract/support'
import { bigint, boolean, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'

/** While a scope has a row, none of its payments starts. A scope is `all`, or like `mtn-ci:payout`. */
export const pauses = pgTable(
  'pauses',
  {
    scope: text().notNull(),
    cause: text().$type<PauseCause>().notNull(),
    since: time().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scope, table.cause] })],
)

/** How one provider's top-ups, or its withdrawals, are doing. */
export const channelHealth = pgTable('channel_health', {
  scope: text().primaryKey(),
  /** Failures in a row. `memberId` is the member whose transfer failed last. */
  failures: integer().notNull().default(0),
  memberId: uuid(),
  /** Of the last failure, in the provider's own code or words. */
  cause: text().notNull().default(''),
  isFloat: boolean().notNull().default(false),
  failedAt: time(),
  /** What the service holds at the provider. */
  balance: bigint({ mode: 'number' }),
  balanceAt: time(),
})

export type ChannelHealthRow = typeof channelHealth.$inferSelect
