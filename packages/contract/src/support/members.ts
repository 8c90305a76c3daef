import { z } from 'zod'
import { accountRoutes, helpTopics } from '../account'
import { defineRoute, idParams, idSchema, pageOf, pageQuery, timeSchema } from '../core/route'
import { phoneSchema } from '../rules/phones'
import { requiredTextSchema } from '../rules/text'
import { historyFilter } from '../wallet'
import { caseLineSchema, proposalSchema } from './cases'
import { memberFileSchema, reportFileSchema } from './moderation'
import { logEntrySchema, reasonBody } from './operators'

/** Each gives someone an account or a deleted member's records, so each takes two operators. */
const accountActionSchema = z.enum(['reset_pin', 'change_number', 'detach_number', 'unseal'])
export type AccountAction = z.infer<typeof accountActionSchema>

/** Each only takes access away, so one operator is enough. */
const safeguardSchema = z.enum(['sign_out', 'cancel_reset', 'cancel_number_change', 'close_help'])
export type Safeguard = z.infer<typeof safeguardSchema>

const accountProposalFormSchema = z.discriminatedUnion('action', [
  reasonBody.extend({ action: accountActionSchema.exclude(['change_number']) }),
  reasonBody.extend({ action: z.literal('change_number'), phone: phoneSchema }),
])
export type AccountProposalForm = z.infer<typeof accountProposalFormSchema>

/** Who a deleted member was, and where their money went. */
const sealedRecordSchema = z.object({
  phone: z.string().nullable(),
  handle: z.string().nullable(),
  displayName: z.string(),
  accounts: z.array(z.object({ kind: z.string(), number: z.string(), holderName: z.string() })),
})
export type SealedRecord = z.infer<typeof sealedRecordSchema>

const standingSchema = accountRoutes.standing.reply

const accountFileSchema = z.object({
  member: memberFileSchema,
  /** Of the sign-in number. Null when there is none. */
  lastDigits: z.string().nullable(),
  createdAt: timeSchema,
  balance: z.int(),
  /** As a device that has just signed in by code would find the account. */
  standing: standingSchema.pick({
    resetCause: true,
    needsSupport: true,
    reset: true,
    numberChange: true,
  }),
  devices: accountRoutes.sessions.reply.shape.items,
  helpRequests: z.array(
    z.object({
      id: idSchema,
      topic: z.enum(helpTopics),
      message: z.string(),
      wasConfirmed: z.boolean(),
      isOpen: z.boolean(),
      createdAt: timeSchema,
    }),
  ),
  /** The newest reports about the member, and their newest payments that either side disputed. */
  reports: z.array(reportFileSchema),
  disputes: z.array(caseLineSchema),
  safeguards: z.array(safeguardSchema),
  actions: z.array(accountActionSchema),
  proposals: z.array(
    proposalSchema.extend({ action: accountActionSchema, phone: z.string().nullable() }),
  ),
  /** For the two operators who unsealed it, for a day. */
  unsealed: sealedRecordSchema.nullable(),
  log: z.array(logEntrySchema),
})
export type AccountFile = z.infer<typeof accountFileSchema>

const onOne = { access: 'operator', params: idParams } as const

export const accountSupportRoutes = {
  find: defineRoute({
    method: 'POST',
    path: '/support/search',
    summary: 'Find by number, handle, receipt or an operator’s reference. Each search is logged',
    access: 'operator',
    body: z.object({ text: requiredTextSchema(100) }),
    reply: z.object({ members: z.array(memberFileSchema), cases: z.array(caseLineSchema) }),
    rate: { max: 60, perSeconds: 60 },
  }),
  waiting: defineRoute({
    method: 'GET',
    path: '/support/members',
    summary: 'Members who asked for help, or about whom a proposal waits',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(memberFileSchema),
  }),
  read: defineRoute({
    ...onOne,
    method: 'GET',
    path: '/support/members/:id',
    summary: 'A member’s status, balance, devices, reports and disputes. The look is logged',
    reply: accountFileSchema,
  }),
  history: defineRoute({
    ...onOne,
    method: 'GET',
    path: '/support/members/:id/transactions',
    summary: 'A member’s transactions without their notes, newest first',
    query: pageQuery,
    reply: pageOf(caseLineSchema),
  }),
  statement: defineRoute({
    ...onOne,
    method: 'POST',
    path: '/support/members/:id/statement',
    summary: 'A member’s statement as CSV, with its notes',
    query: historyFilter,
    body: reasonBody,
    reply: z.string(),
  }),
  safeguard: defineRoute({
    ...onOne,
    method: 'POST',
    path: '/support/members/:id/safeguards',
    summary: 'Sign every device out, cancel a reset or a change of number, or close help requests',
    body: reasonBody.extend({ safeguard: safeguardSchema }),
  }),
  propose: defineRoute({
    ...onOne,
    method: 'POST',
    path: '/support/members/:id/proposals',
    summary: 'Propose to reset the PIN, change or detach the number, or unseal a deleted member',
    body: accountProposalFormSchema,
    reply: z.object({ id: idSchema }),
    status: 201,
  }),
}
