import { z } from 'zod'
import { defineRoute, idParams, idSchema, pageOf, pageQuery, timeSchema } from './core/route'
import { textSchema } from './rules/text'
import { transactionSchema } from './transaction'
import { transactionTypeSchema } from './transaction-states'

export const chartDays = 30

export const historyLimits = { searchLength: 100, notesSearched: 500 } as const

export const walletSchema = z.object({
  balance: z.int(),
  /** The member's debt. It is taken from the next money in, and until then nothing can go out. */
  owed: z.int(),
  spentToday: z.int(),
  /** What may still go out today under the daily limit. */
  remainingToday: z.int(),
  /** What may still come in under the balance cap. */
  room: z.int(),
  pinLockedUntil: timeSchema.nullable(),
  outgoingHeldUntil: timeSchema.nullable(),
  version: z.int(),
  updatedAt: timeSchema,
  /** The server's time when it read these figures. Countdowns run from it. */
  asOf: timeSchema,
})
export type Wallet = z.infer<typeof walletSchema>

const dayOrTime = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })])
  .refine((text) => text >= '1970' && text < '9999')

/** A bare date means that whole day. Both ends are included. */
export const historyFilter = z.object({
  type: transactionTypeSchema.optional(),
  from: dayOrTime.optional(),
  to: dayOrTime.optional(),
  /** Of bare dates, and of a statement's times: 60 in Benin, and 0 by default. */
  utcOffsetMinutes: z.coerce.number<number>().int().min(-720).max(840).optional(),
})
export type HistoryFilter = z.infer<typeof historyFilter>

const historySearch = historyFilter.extend({
  /** A name or handle, an amount, a reference, or words of a note. */
  q: textSchema(historyLimits.searchLength).optional(),
  counterpartyId: idSchema.optional(),
  postId: idSchema.optional(),
})
export type HistorySearch = z.infer<typeof historySearch>

const noteReachSchema = z.object({
  /** Given when `q` was not looked for in notes older than this. Ask again with it as `to`. */
  notesSearchedFrom: timeSchema.optional(),
})
export type NoteReach = z.infer<typeof noteReachSchema>

const totalsSchema = noteReachSchema.extend({
  count: z.int(),
  moneyIn: z.int(),
  moneyOut: z.int(),
  /** The part of `moneyIn` that the member has since sent back. */
  sentBack: z.int(),
})
export type HistoryTotals = z.infer<typeof totalsSchema>

const keyParams = z.object({ key: idSchema })

export const walletRoutes = {
  wallet: defineRoute({
    method: 'GET',
    path: '/wallet',
    summary: 'Balance, today’s spending and what the limits still allow',
    reply: walletSchema,
  }),
  spending: defineRoute({
    method: 'GET',
    path: '/wallet/spending',
    summary: 'Completed outgoing totals for the last 30 days, oldest first',
    reply: pageOf(z.object({ day: z.iso.date(), total: z.int() })),
  }),
  history: defineRoute({
    method: 'GET',
    path: '/transactions',
    summary: 'One’s transactions, newest first',
    query: pageQuery.extend(historySearch.shape),
    reply: pageOf(transactionSchema).extend(noteReachSchema.shape),
  }),
  totals: defineRoute({
    method: 'GET',
    path: '/transactions/totals',
    summary: 'The count and sums of the completed transactions that a search finds',
    query: historySearch,
    reply: totalsSchema,
  }),
  statement: defineRoute({
    method: 'GET',
    path: '/transactions/statement',
    summary:
      'Each change of balance in a period, as CSV text for spreadsheets in the caller’s language',
    query: historyFilter,
    reply: z.string(),
    rate: { max: 10, perSeconds: 60 },
  }),
  underWay: defineRoute({
    method: 'GET',
    path: '/transactions/under-way',
    summary: 'One’s pending and processing transactions, newest first',
    reply: pageOf(transactionSchema),
  }),
  transaction: defineRoute({
    method: 'GET',
    path: '/transactions/:id',
    summary: 'One transaction with its timeline',
    params: idParams,
    reply: transactionSchema,
  }),
  attempt: defineRoute({
    method: 'GET',
    path: '/attempts/:key',
    summary: 'The transaction made with an idempotency key',
    params: keyParams,
    reply: transactionSchema,
  }),
  cancelAttempt: defineRoute({
    method: 'POST',
    path: '/attempts/:key/cancel',
    summary: 'Close an unused key for good, or learn that it already paid',
    access: 'session',
    params: keyParams,
    reply: z.object({ transaction: transactionSchema.nullable() }),
  }),
}
