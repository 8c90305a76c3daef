import type {
  Debt,
  DisputeState,
  FailureReason,
  MethodKind,
  NextStep,
  Transaction,
  TransactionStatus,
  TransactionType,
} from '@snp/contract'
import { sql } from 'drizzle-orm'
import {
  bigint,
  check,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { time } from './columns'
import { isNotAsMade } from './history'
import type { PendingReset, PinTrouble } from './pins'
import { users } from './users'

/** XOF by the UTC day on which the transactions were made. */
export type DayTotals = Record<string, number>

/** Everything that a payment decision needs sits in this row, so one lock covers it all. */
export const wallets = pgTable(
  'wallets',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    balance: integer().notNull().default(0),
    /** The sum of its transactions' debts. While it is above zero, the balance is zero. */
    owed: integer().notNull().default(0),
    /** Room kept under the cap for pending top-ups, processing withdrawals and held sends. */
    reserved: integer().notNull().default(0),
    spentByDay: json().$type<DayTotals>().notNull().default({}),
    /** Processing withdrawals and held sends: they count against the daily limit, not as spending. */
    leavingByDay: json().$type<DayTotals>().notNull().default({}),
    pinHash: text(),
    pinFailCount: integer().notNull().default(0),
    pinLockedUntil: time(),
    /** Both are null for almost every wallet, so a payment pays nothing to read them. */
    pinReset: json().$type<PendingReset>(),
    pinTrouble: json().$type<PinTrouble>(),
    outgoingHeldUntil: time(),
    version: integer().notNull().default(0),
    updatedAt: time().notNull(),
  },
  (table) => [
    index('wallets_resetting').on(table.userId).where(sql`${table.pinReset} is not null`),
    check(
      'wallets_not_negative',
      sql`${table.balance} >= 0 and ${table.reserved} >= 0 and ${table.owed} >= 0`,
    ),
  ],
)

/** A send that is no send-back, and of which nothing came back: it shows that a payee is known. */
export const isKeptPayment = sql`type = 'send' and status = 'completed' and refund_of_id is null and reversed_amount = 0 and returned_amount = 0`

/** References from this table and the next are checked per statement: see the guards migration. */
export const transactions = pgTable(
  'transactions',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    type: text().$type<TransactionType>().notNull(),
    status: text().$type<TransactionStatus>().notNull(),
    amount: integer().notNull(),
    reference: text().notNull(),
    attemptKey: uuid(),
    counterpartyId: uuid(),
    pairId: uuid(),
    refundOfId: uuid(),
    reversedAmount: integer().notNull().default(0),
    returnedAmount: integer().notNull().default(0),
    debt: json().$type<Debt>(),
    /** On a recovery: the transaction whose money it took as that came in. */
    takenFromId: uuid(),
    methodId: uuid(),
    methodKind: text().$type<MethodKind>(),
    methodLastDigits: text(),
    /** Names the clearing account on the other side of a deposit or withdrawal. */
    providerId: text(),
    providerRef: text(),
    sealedNote: text(),
    /** A `PaidNumber`, on a send or a payout to a phone number. */
    sealedPayee: text(),
    postId: uuid(),
    /** That post's words when it was paid. */
    sealedCaption: text(),
    nextStep: json().$type<NextStep>(),
    failureReason: text().$type<FailureReason>(),
    disputeState: text().$type<DisputeState>(),
    balanceAfter: integer(),
    timeline: json().$type<Transaction['timeline']>().notNull(),
    checkedAt: time(),
    createdAt: time().notNull(),
    completedAt: time(),
    version: integer().notNull(),
  },
  (table) => [
    check('transactions_amount_positive', sql`${table.amount} > 0`),
    check(
      'transactions_refunded_once',
      sql`${table.reversedAmount} + ${table.returnedAmount} <= ${table.amount}`,
    ),
    uniqueIndex('transactions_one_per_key')
      .on(table.userId, table.attemptKey)
      .where(sql`${table.attemptKey} is not null`),
    uniqueIndex('transactions_one_refund')
      .on(table.refundOfId)
      .where(
        sql`${table.refundOfId} is not null and ${table.type} = 'send' and ${table.status} = 'completed'`,
      ),
    index('transactions_by_match_key')
      .on(sql`ltrim(upper(${table.providerRef}), '0')`)
      .where(sql`${table.providerRef} is not null`),
    // The columns after each `id` let totals, and counts of payments to a payee, read no row.
    index('transactions_history').on(
      table.userId,
      table.type,
      table.createdAt,
      table.id,
      table.amount,
    ),
    index('transactions_between').on(
      table.userId,
      table.counterpartyId,
      table.type,
      table.createdAt,
      table.id,
      table.amount,
      table.status,
      table.refundOfId,
      table.reversedAmount,
      table.returnedAmount,
    ),
    index('transactions_for_post')
      .on(table.postId, table.userId, table.type, table.createdAt, table.id, table.amount)
      .where(sql`${table.postId} is not null`),
    index('transactions_not_as_made')
      .on(table.userId, table.type, table.counterpartyId)
      .where(isNotAsMade),
    index('transactions_debts').on(table.userId).where(sql`${table.debt} is not null`),
    index('transactions_under_way')
      .on(table.userId)
      .where(sql`${table.status} in ('pending', 'processing')`),
    index('transactions_reference').on(table.reference).where(sql`${table.type} <> 'receipt'`),
  ],
)

/**
 * Append-only. An entry is on a member's wallet or on a house account (`clearing:<provider>`,
 * `held`, `suspense`, `adjustments`, `debts`, `write-offs`). A house account's balance is the sum of its
 * entries, so it has no row to queue on.
 */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Shared by the entries that move one sum of money. They add up to zero. */
    movementId: uuid().notNull(),
    /** On a house account it may be a booking's id. */
    transactionId: uuid().notNull(),
    walletId: uuid(),
    houseAccount: text(),
    delta: integer().notNull(),
    balanceAfter: integer(),
    createdAt: time().notNull(),
  },
  (table) => [
    check(
      'ledger_entries_one_account',
      sql`(${table.walletId} is null) <> (${table.houseAccount} is null)`,
    ),
    index('ledger_entries_statement')
      .on(table.walletId, table.createdAt)
      .where(sql`${table.walletId} is not null`),
    index('ledger_entries_house_by_transaction')
      .on(table.transactionId)
      .where(sql`${table.houseAccount} is not null`),
    index('ledger_entries_house_statement')
      .on(table.houseAccount, table.createdAt)
      .where(sql`${table.houseAccount} is not null`),
  ],
)

/** Keys that a member closed, so that a delayed request cannot pay later. */
export const cancelledAttempts = pgTable(
  'cancelled_attempts',
  {
    userId: uuid()
      .notNull()
      .references(() => wallets.userId),
    attemptKey: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.attemptKey] })],
)

export type WalletRow = typeof wallets.$inferSelect
export type TransactionRow = typeof transactions.$inferSelect
export type EntryRow = typeof ledgerEntries.$inferInsert
