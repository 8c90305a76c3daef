import { z } from 'zod'
import { problem } from '../core/problems'
import { defineRoute, idSchema, pageOf, pageQuery } from '../core/route'
import { requiredTextSchema } from '../rules/text'
import { proposalSchema } from './cases'
import { memberFileSchema } from './moderation'
import { reasonBody } from './operators'
import { daySchema, providerIdSchema, statementLimits } from './statements'

/**
 * Which way each kind moves the service's money at the operator. A `sweep` takes the owner's money
 * out, and a `settlement` clears what an earlier booking of the same reference left in suspense.
 */
export const bookingKinds = {
  top_up: { sign: 1, hasMember: true },
  withdrawal: { sign: -1, hasMember: true },
  fee: { sign: -1, hasMember: false },
  funding: { sign: 1, hasMember: false },
  sweep: { sign: -1, hasMember: false },
  settlement: { sign: 0, hasMember: true },
} as const
export type BookingKind = keyof typeof bookingKinds

const wrongAmount = problem('amount_format')

const factsSchema = z.object({
  providerId: providerIdSchema,
  kind: z.enum(Object.keys(bookingKinds) as BookingKind[]),
  amount: z.int(wrongAmount).min(1, wrongAmount).max(statementLimits.amount, wrongAmount),
  /** Both as the statement has them. */
  day: daySchema,
  reference: requiredTextSchema(statementLimits.cellLength),
})

export const bookingFormSchema = factsSchema.extend({
  /** Without one, a top-up or withdrawal goes to suspense, and a settlement to adjustments. */
  memberId: idSchema.optional(),
  ...reasonBody.shape,
})
export type BookingForm = z.output<typeof bookingFormSchema>

const bookingSchema = factsSchema.extend({
  id: idSchema,
  member: memberFileSchema.nullable(),
  /** What its reference still has in suspense: above zero we hold money, below zero we are short. */
  suspense: z.int(),
  /** Null once it is booked. */
  proposal: proposalSchema.nullable(),
})
export type Booking = z.infer<typeof bookingSchema>

export const bookingRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/support/bookings',
    summary: 'Bookings that wait for approval or have money in suspense, or all that are booked',
    access: 'operator',
    query: pageQuery.extend({ list: z.enum(['open', 'booked']) }),
    reply: pageOf(bookingSchema),
  }),
  propose: defineRoute({
    method: 'POST',
    path: '/support/bookings',
    summary: 'Propose to book what only a statement shows. Gives the proposal’s id. Safe to repeat',
    access: 'operator',
    body: bookingFormSchema,
    reply: z.object({ id: idSchema }),
    status: 201,
  }),
}
