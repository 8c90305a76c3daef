import { sql } from 'drizzle-orm'
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'

/** The provider's side of a top-up or withdrawal. Each row is its own job. */
export const transfers = pgTable(
  'transfers',
  {
    /** No foreign key: the ledger writes the transaction last, in the same commit. */
    transactionId: uuid().primaryKey(),
    providerId: text().notNull(),
    /** What the provider knows it by. */
    reference: uuid().notNull().unique(),
    /** A copy of the method's, so that removing the method changes nothing here. */
    sealedAccount: text().notNull(),
    accountDigest: text().notNull(),
    sealedMemo: text(),
    sealedCode: text(),
    /** The hash of another name that a callback may use for it, such as Orange's notification token. */
    aliasDigest: text(),
    /** Raised and committed before each call that could move money. */
    submissions: integer().notNull().default(0),
    /** The provider's final word, once it has given one. */
    verdict: text().$type<'succeeded' | 'failed'>(),
    /** Why the provider's last answer told us nothing. */
    doubt: text(),
    /** Why it failed, in the provider's own code or words. Members are told less. */
    failureCause: text(),
    /** Set when it ended without the provider's word: by time, or by an operator. */
    closedAt: time(),
    isClosedByHand: boolean().notNull().default(false),
    /** When it stopped being under way, for whatever reason. */
    endedAt: time(),
    /** The day that its operator's statement gave it. */
    statementDay: date(),
    /**
     * It was open when the backup was taken, so it may have been sent since. It is polled, never
     * resent.
     */
    isRestored: boolean().notNull().default(false),
    /** Its sum on the suspense account: above zero we hold money, below zero we are short. */
    suspense: integer().notNull().default(0),
    /** What support has moved from suspense to the adjustments account. */
    adjusted: integer().notNull().default(0),
    /** Null when there is nothing more to ask. */
    dueAt: time(),
    leasedUntil: time(),
    /** A callback came after the lease began, so the step under way may have missed its news. */
    isHinted: boolean().notNull().default(false),
  },
  (table) => [
    index('transfers_due').on(table.providerId, table.dueAt).where(sql`${table.dueAt} is not null`),
    index('transfers_unanswered')
      .on(table.accountDigest)
      .where(sql`${table.verdict} is null and ${table.closedAt} is null`),
    index('transfers_ended').on(table.endedAt),
    index('transfers_stated').on(table.statementDay).where(sql`${table.statementDay} is not null`),
    index('transfers_alias').on(table.aliasDigest).where(sql`${table.aliasDigest} is not null`),
    index('transfers_in_suspense').on(table.transactionId).where(sql`${table.suspense} <> 0`),
  ],
)

export type TransferRow = typeof transfers.$inferSelect
