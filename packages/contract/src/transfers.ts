import { z } from 'zod'
import { problem } from './core/problems'
import { defineRoute, idParams, idSchema } from './core/route'
import { pinSchema } from './member'
import { amountSchema, transactionSchema } from './transaction'

export const transferLimits = {
  /** For one member, and for one number or card. */
  maxPendingTopUps: 3,
  /** A top-up whose code is not typed in this time ends, having charged nothing. */
  codeWaitSeconds: 15 * 60,
  /** A top-up also ends when the operator's page or link stays unpaid for this long. */
  pageWaitSeconds: 15 * 60,
  topUpWaitSeconds: 24 * 3600,
  /** Support sees a transfer as stuck after this long. */
  stuckAfterSeconds: 15 * 60,
} as const

/** The one-time code that an operator gives for a payment. Spaces and dashes are dropped. */
export const operatorCodeSchema = z
  .string()
  .max(40, problem('operator_code'))
  .overwrite((typed) => typed.replace(/[\s\p{Cf}\p{Pd}]/gu, ''))
  .regex(/^\d{4,8}$/, problem('operator_code'))

const orderSchema = z.object({ methodId: idSchema, amount: amountSchema })

export const transferRoutes = {
  topUp: defineRoute({
    method: 'POST',
    path: '/topups',
    summary: 'Start a top-up. Follow it by socket; nextStep says what the member must do',
    isIdempotent: true,
    body: orderSchema,
    reply: transactionSchema,
    status: 201,
  }),
  withdraw: defineRoute({
    method: 'POST',
    path: '/withdrawals',
    summary: 'Debit the wallet and start a payout, to a linked method or to a looked-up holder',
    isIdempotent: true,
    body: orderSchema
      .extend({ methodId: idSchema.optional(), lookupId: idSchema.optional(), pin: pinSchema })
      .refine(({ methodId, lookupId }) => !methodId !== !lookupId, {
        error: problem('one_payee'),
        path: ['methodId'],
      }),
    reply: transactionSchema,
    status: 201,
  }),
  submitCode: defineRoute({
    method: 'POST',
    path: '/transactions/:id/code',
    summary:
      'Give the operator’s code for a top-up. Only the first counts, so it is safe to repeat',
    params: idParams,
    body: z.object({ code: operatorCodeSchema }),
    reply: transactionSchema,
  }),
}
