import { z } from 'zod'
import { problem } from '../core/problems'
import { defineRoute, idParams, idSchema, pageOf, pageQuery, timeSchema } from '../core/route'
import { disputeReasonSchema } from '../disputes'
import { disputeStateSchema, transactionSchema } from '../transaction'
import { memberFileSchema } from './moderation'
import { logEntrySchema, reasonBody } from './operators'

/** As read out or typed: any case, any spacing, and O, I or L for the digits that they look like. */
export const referenceSchema = z
  .string()
  .max(40, problem('reference_format'))
  .overwrite((typed) =>
    typed
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1')
      .replace(/^.{4}/, '$&-'),
  )
  .regex(/^\w{4}-\w{4}$/, problem('reference_format'))

const caseQueueSchema = z.enum(['disputes', 'stuck', 'suspense', 'debts', 'approvals'])
export type CaseQueue = z.infer<typeof caseQueueSchema>

/** A line of a list. The note is left out: only opening a case shows it, and that is logged. */
export const caseLineSchema = transactionSchema
  .pick({ id: true, type: true, status: true, amount: true, reference: true, createdAt: true })
  .extend({ owner: memberFileSchema })
export type CaseLine = z.infer<typeof caseLineSchema>

const moneyActionSchema = z.enum([
  'complete',
  'fail',
  'reverse',
  'credit',
  'recover',
  'adjust',
  'give_back',
  'write_off',
])
export type MoneyAction = z.infer<typeof moneyActionSchema>

const proposalFormSchema = reasonBody.extend({ action: moneyActionSchema })
export type ProposalForm = z.infer<typeof proposalFormSchema>

export const proposalSchema = z.object({
  id: idSchema,
  reason: z.string(),
  proposerName: z.string(),
  isOwn: z.boolean(),
})
export type PendingProposal = z.infer<typeof proposalSchema>

const caseFileSchema = z.object({
  transaction: transactionSchema,
  owner: memberFileSchema,
  counterparty: memberFileSchema.nullable(),
  transfer: z
    .object({
      providerId: z.string(),
      /** What the provider knows it by. */
      reference: z.string(),
      verdict: z.enum(['succeeded', 'failed']).nullable(),
      doubt: z.string().nullable(),
      /** Why it failed, in the provider's own code or words. */
      failureCause: z.string().nullable(),
      /** Above zero we hold money that is not ours; below zero we are short. */
      suspense: z.int(),
    })
    .nullable(),
  /** Of both halves of a send. */
  disputes: z.array(
    z.object({
      id: idSchema,
      transactionId: idSchema,
      reason: disputeReasonSchema,
      message: z.string().nullable(),
      state: disputeStateSchema,
      createdAt: timeSchema,
    }),
  ),
  /** What a reversal of this send would take from its recipient now. */
  reversible: z.int(),
  /** What may be proposed now. */
  actions: z.array(moneyActionSchema),
  proposal: proposalSchema.extend({ action: moneyActionSchema }).nullable(),
  log: z.array(logEntrySchema),
})
export type CaseFile = z.infer<typeof caseFileSchema>

const disputeClosingSchema = reasonBody.extend({ state: disputeStateSchema.exclude(['open']) })
export type DisputeClosing = z.infer<typeof disputeClosingSchema>

const onOne = { access: 'operator', params: idParams } as const

export const caseRoutes = {
  queue: defineRoute({
    method: 'GET',
    path: '/support/queues/:queue',
    summary: 'The transactions that wait in a queue, oldest first',
    access: 'operator',
    params: z.object({ queue: caseQueueSchema }),
    query: pageQuery,
    reply: pageOf(caseLineSchema),
  }),
  lookUp: defineRoute({
    method: 'GET',
    path: '/support/transactions',
    summary: 'The transactions with a receipt’s reference',
    access: 'operator',
    query: z.object({ reference: referenceSchema }),
    reply: pageOf(caseLineSchema),
  }),
  read: defineRoute({
    ...onOne,
    method: 'GET',
    path: '/support/transactions/:id',
    summary: 'A transaction with its provider’s word, disputes and history',
    reply: caseFileSchema,
  }),
  recheck: defineRoute({
    ...onOne,
    method: 'POST',
    path: '/support/transactions/:id/recheck',
    summary: 'Ask the provider now, and book its answer',
    body: reasonBody,
    rate: { max: 30, perSeconds: 60 },
  }),
  closeDispute: defineRoute({
    ...onOne,
    method: 'PUT',
    path: '/support/transactions/:id/dispute',
    summary: 'Close a transaction’s dispute without moving money',
    body: disputeClosingSchema,
  }),
  propose: defineRoute({
    ...onOne,
    method: 'POST',
    path: '/support/transactions/:id/proposals',
    summary:
      'Propose to settle a stuck transfer, reverse a send, or clear suspense or a debt. Nothing moves yet',
    body: proposalFormSchema,
    reply: z.object({ id: idSchema }),
    status: 201,
  }),
  approve: defineRoute({
    ...onOne,
    method: 'POST',
    path: '/support/proposals/:id/approval',
    summary:
      'As a second operator, carry a proposal out, once. A transfer’s provider is asked first',
  }),
  reject: defineRoute({
    ...onOne,
    method: 'POST',
    path: '/support/proposals/:id/rejection',
    summary: 'Reject or withdraw a proposal',
    body: reasonBody,
  }),
}
