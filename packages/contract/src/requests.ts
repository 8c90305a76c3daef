import { z } from 'zod'
import {
  defineRoute,
  idParams,
  idSchema,
  openEnum,
  pageOf,
  pageQuery,
  type Rate,
  timeSchema,
  versionSchema,
} from './core/route'
import { personSchema, pinSchema } from './member'
import { noteSchema } from './sends'
import { amountSchema, transactionSchema } from './transaction'

export const requestLimits = { openPerPayer: 3, lifeDays: 14, hoursBetweenReminders: 24 } as const
export const requestRate: Rate = { max: 100, perSeconds: 86_400 }

const requestStatuses = ['open', 'paid', 'refunded', 'declined', 'cancelled', 'expired'] as const
export type RequestStatus = (typeof requestStatuses)[number]

/** A request for money, as one of its two members sees it. */
export const moneyRequestSchema = z.object({
  id: idSchema,
  /** `incoming` when the caller is the one asked to pay. */
  direction: z.enum(['incoming', 'outgoing']),
  counterparty: personSchema,
  amount: z.int(),
  note: z.string().nullable(),
  /** `refunded` when it was paid, and all of the payment was then sent back or reversed. */
  status: openEnum(requestStatuses),
  refundedAmount: z.int(),
  /** The caller's own send or receipt, once paid. */
  transactionId: idSchema.nullable(),
  /** The bill of which it is a share. Only the member who asks can read that. */
  splitId: idSchema.nullable(),
  /** When the next reminder may go. Null until one has. */
  remindableAt: timeSchema.nullable(),
  createdAt: timeSchema,
  expiresAt: timeSchema,
  version: versionSchema,
})
export type MoneyRequest = z.infer<typeof moneyRequestSchema>

export const requestFrames = [
  z.object({ type: z.literal('request.status'), request: moneyRequestSchema }),
] as const

export const requestRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/requests',
    summary: 'Ask a follower, or a member who has paid the caller, for money',
    isIdempotent: true,
    body: z.object({ payerId: idSchema, amount: amountSchema, note: noteSchema.nullish() }),
    reply: moneyRequestSchema,
    status: 201,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/requests',
    summary: 'Requests made and received, newest first',
    query: pageQuery.extend({
      status: z.literal('open').optional(),
      counterpartyId: idSchema.optional(),
    }),
    reply: pageOf(moneyRequestSchema),
  }),
  read: defineRoute({
    method: 'GET',
    path: '/requests/:id',
    summary: 'One request',
    params: idParams,
    reply: moneyRequestSchema,
  }),
  pay: defineRoute({
    method: 'POST',
    path: '/requests/:id/pay',
    summary: 'Pay a request, once and in full',
    isIdempotent: true,
    params: idParams,
    body: z.object({ pin: pinSchema }),
    reply: transactionSchema,
    status: 201,
  }),
  remind: defineRoute({
    method: 'POST',
    path: '/requests/:id/remind',
    summary: 'Remind the payer of an open request, once a day at most',
    params: idParams,
    reply: moneyRequestSchema,
  }),
  recentPayers: defineRoute({
    method: 'GET',
    path: '/payers',
    summary: 'The members who paid the caller most recently, and so can be asked',
    reply: pageOf(personSchema),
  }),
  payer: defineRoute({
    method: 'GET',
    path: '/payers/:id',
    summary: 'Whether the caller may ask this member for money',
    params: idParams,
    reply: z.object({ mayBeAsked: z.boolean() }),
  }),
  decline: defineRoute({
    method: 'POST',
    path: '/requests/:id/decline',
    summary: 'Decline a request that one received',
    params: idParams,
    reply: moneyRequestSchema,
  }),
  cancel: defineRoute({
    method: 'POST',
    path: '/requests/:id/cancel',
    summary: 'Cancel a request that one made',
    params: idParams,
    reply: moneyRequestSchema,
  }),
}
