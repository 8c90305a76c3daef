import { z } from 'zod'
import { defineRoute, idParams, idSchema, pageOf, pageQuery, timeSchema } from './core/route'
import { personSchema } from './member'
import { transactionSchema } from './transaction'

export const heldLimits = {
  /** Money that nobody has accepted by then goes back. */
  waitDays: 7,
  reminderAfterDays: 5,
  /** Numbers are reassigned, so accepting takes a code no older than this. */
  proofDays: 30,
  /** A number is new to a sender until it has accepted one of her payments. */
  newNumbersPerDay: 5,
  maxWaitingPerSender: 50,
} as const

/** The path of a held payment's link, before its code. */
export const heldLinkPrefix = '/c/'

/** When a send to a number goes back, unless it is accepted first. */
export function heldUntil(sentAt: Date | string | number): Date {
  return new Date(new Date(sentAt).getTime() + heldLimits.waitDays * 86_400_000)
}

/** Money that waits for the member's number. It is not hers until she accepts it. */
const claimSchema = z.object({
  id: idSchema,
  amount: z.int(),
  /** Null, like the note, while the obstacle is `number_unproved`. */
  sender: personSchema.nullable(),
  note: z.string().nullable(),
  /** The refusal that accepting would meet now. */
  obstacle: z.enum(['number_unproved', 'claim_on_hold', 'claim_over_cap']).nullable(),
  createdAt: timeSchema,
  expiresAt: timeSchema,
})
export type Claim = z.infer<typeof claimSchema>

/** Read `/claims` again. */
export const claimsFrame = z.object({ type: z.literal('claims.changed') })

export const heldRoutes = {
  claims: defineRoute({
    method: 'GET',
    path: '/claims',
    summary: 'Money that waits for one’s number, newest first',
    query: pageQuery,
    reply: pageOf(claimSchema),
  }),
  accept: defineRoute({
    method: 'POST',
    path: '/claims/:id/accept',
    summary: 'Take waiting money into one’s wallet, and get its receipt. Safe to repeat',
    params: idParams,
    reply: transactionSchema,
  }),
  decline: defineRoute({
    method: 'POST',
    path: '/claims/:id/decline',
    summary: 'Return waiting money to its sender. Safe to repeat',
    params: idParams,
  }),
  cancel: defineRoute({
    method: 'POST',
    path: '/transactions/:id/cancel',
    summary: 'Take back a send to a number that nobody has accepted. Safe to repeat',
    params: idParams,
    reply: transactionSchema,
  }),
}
