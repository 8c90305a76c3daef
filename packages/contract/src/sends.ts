import { z } from 'zod'
import { problem } from './core/problems'
import { defineRoute, idParams, idSchema, pageOf, timeSchema } from './core/route'
import { personSchema, pinSchema } from './member'
import { operatorKindSchema } from './methods'
import { phoneSchema } from './rules/phones'
import { textSchema } from './rules/text'
import { amountSchema, transactionSchema } from './transaction'

export const maxNoteLength = 100
export const noteSchema = textSchema(maxNoteLength)

/** Paying the same person the same amount again within this time asks first. */
export const repeatWindowSeconds = 120

/** Counting stops here, so that a payee's card costs the same however long the history. */
export const maxCountedPayments = 100

export const payeeSchema = personSchema.extend({
  relation: z.enum(['friend', 'following', 'follower', 'none']),
  timesPaid: z.int(),
  lastPaidAt: timeSchema.nullable(),
  /** Amounts paid to them within the repeat window. */
  justPaid: z.array(z.int()),
})
export type Payee = z.infer<typeof payeeSchema>

/** What a payer should know before trusting a name. */
const cautionsSchema = z.object({
  /** The account is less than a week old. */
  isNew: z.boolean(),
  /** Its name or handle changed within the last week, and since the payer last paid it. */
  wasRenamed: z.boolean(),
  /** The handle of a different member, whom the payer has paid or follows, with a name like theirs. */
  namesake: z.string().nullable(),
})
export type Cautions = z.infer<typeof cautionsSchema>

const numberLookupSchema = z.object({
  payee: payeeSchema.nullable(),
  /** The number's operator, if it pays out and names holders. It follows from the prefix alone. */
  payoutKind: operatorKindSchema.nullable(),
})
export type NumberLookup = z.infer<typeof numberLookupSchema>

export const sendRoutes = {
  send: defineRoute({
    method: 'POST',
    path: '/sends',
    summary: 'Send money with no fee: at once to a recipientId, or held for a phone until accepted',
    isIdempotent: true,
    body: z
      .object({
        recipientId: idSchema.optional(),
        phone: phoneSchema.optional(),
        amount: amountSchema,
        note: noteSchema.nullish(),
        /** A post or story of the recipient's. If it has a price, that must be the amount. */
        postId: idSchema.nullish(),
        pin: pinSchema,
      })
      .refine(({ recipientId, phone }) => !recipientId !== !phone, {
        error: problem('one_payee'),
        path: ['recipientId'],
      }),
    reply: transactionSchema,
    status: 201,
  }),
  sendBack: defineRoute({
    method: 'POST',
    path: '/transactions/:id/send-back',
    summary: 'Return to its sender all that stands of a receipt, once',
    isIdempotent: true,
    params: idParams,
    body: z.object({
      pin: pinSchema,
      /** What the member was shown. If another amount is left by now, nothing is paid. */
      amount: amountSchema.optional(),
    }),
    reply: transactionSchema,
    status: 201,
  }),
  contacts: defineRoute({
    method: 'GET',
    path: '/payees',
    summary: 'Recent payees, then friends, then people followed',
    reply: pageOf(payeeSchema),
  }),
  lookUpNumber: defineRoute({
    method: 'POST',
    path: '/payees/lookup',
    isLookUp: true,
    summary: 'How a number can be paid; payee is null unless its member chose to be found',
    body: z.object({ phone: phoneSchema }),
    reply: numberLookupSchema,
  }),
  payee: defineRoute({
    method: 'GET',
    path: '/payees/:id',
    summary: 'What to show about a recipient before paying them',
    params: idParams,
    reply: payeeSchema.extend({ cautions: cautionsSchema }),
  }),
}
