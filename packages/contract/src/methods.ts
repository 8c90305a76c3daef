import { z } from 'zod'
import { defineRoute, idParams, idSchema, openEnum, pageOf, timeSchema } from './core/route'
import { countryCodes, phoneSchema } from './rules/phones'
import { requiredTextSchema } from './rules/text'
import { failureReasonSchema, methodKindSchema, nextStepKindSchema } from './transaction'

export const maxLinkedMethods = 10
export const maxHolderNameLength = 80
export const holderNameSchema = requiredTextSchema(maxHolderNameLength)

export const operatorKindSchema = methodKindSchema.exclude(['card'])
export type OperatorKind = z.infer<typeof operatorKindSchema>

/** What one provider offers. A kind appears more than once when it differs by country. */
export const methodOptionSchema = z.object({
  kind: methodKindSchema,
  countries: z.array(z.enum(countryCodes)),
  nextStep: nextStepKindSchema,
  canPayOut: z.boolean(),
  hasLookup: z.boolean(),
})
export type MethodOption = z.infer<typeof methodOptionSchema>

export const linkedMethodSchema = z.object({
  id: idSchema,
  kind: methodKindSchema,
  msisdn: z.string().nullable(),
  cardLast4: z.string().nullable(),
  cardBrand: z.string().nullable(),
  holderName: z.string(),
  /** False when the member typed the name, because the operator has no look-up. */
  isVerified: z.boolean(),
  /** False once this server no longer reaches the method's provider. */
  canTopUp: z.boolean(),
  canPayOut: z.boolean(),
  nextStep: nextStepKindSchema,
  createdAt: timeSchema,
})
export type LinkedMethod = z.infer<typeof linkedMethodSchema>

const holderLookupSchema = z.object({
  lookupId: idSchema,
  holderName: z.string().nullable(),
  kind: operatorKindSchema,
  canPayOut: z.boolean(),
})
export type HolderLookup = z.infer<typeof holderLookupSchema>

export const cardLinkSchema = z.object({
  id: idSchema,
  status: z.enum(['pending', 'linked', 'failed']),
  /** The provider's form. Like every page address, it may be relative to the server. */
  url: z.string(),
  method: linkedMethodSchema.nullable(),
  failureReason: openEnum(failureReasonSchema.options).nullable(),
})
export type CardLink = z.infer<typeof cardLinkSchema>

/** Every hosted page ends at an address under this path. Close it then, and read the status. */
export const providerReturnPath = '/provider-return/'

export const methodRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/methods',
    summary: 'One’s linked methods, newest first',
    reply: pageOf(linkedMethodSchema),
  }),
  options: defineRoute({
    method: 'GET',
    path: '/methods/options',
    summary: 'What can be linked on this server',
    reply: pageOf(methodOptionSchema),
  }),
  lookUp: defineRoute({
    method: 'POST',
    path: '/methods/lookup',
    isLookUp: true,
    summary: 'Check a number against its operator; holderName is null where there is no look-up',
    /** With no `kind`, the operator is the one whose prefix the number has. */
    body: z.object({ kind: operatorKindSchema.optional(), msisdn: phoneSchema }),
    reply: holderLookupSchema,
  }),
  link: defineRoute({
    method: 'POST',
    path: '/methods',
    summary: 'Confirm a look-up, with a typed name if it gave none. Safe to repeat',
    body: z.object({ lookupId: idSchema, holderName: holderNameSchema.optional() }),
    reply: linkedMethodSchema,
    status: 201,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/methods/:id',
    summary: 'Remove a method. Its transfers go on, and its receipts stay',
    access: 'session',
    params: idParams,
  }),
  startCardLink: defineRoute({
    method: 'POST',
    path: '/methods/card-links',
    summary: 'Open the card provider’s hosted form',
    reply: cardLinkSchema,
    status: 201,
  }),
  cardLink: defineRoute({
    method: 'GET',
    path: '/methods/card-links/:id',
    summary: 'Ask the card provider how its form ended',
    params: idParams,
    reply: cardLinkSchema,
    rate: { max: 120, perSeconds: 60 },
  }),
}
