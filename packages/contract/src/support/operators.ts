import { z } from 'zod'
import { codeSchema } from '../auth'
import { defineRoute, idSchema, pageOf, pageQuery, timeSchema } from '../core/route'
import { handleSchema } from '../member'
import { requiredTextSchema } from '../rules/text'

export const maxReasonLength = 500

/** Every action that changes something carries the operator's reason. */
export const reasonBody = z.object({ reason: requiredTextSchema(maxReasonLength) })

export const operatorSignInSchema = z.object({
  name: handleSchema,
  password: z.string().trim().max(200),
  code: codeSchema,
})

const loggedActionSchema = z.enum([
  'operator.added',
  'operator.reset',
  'operator.disabled',
  'signed_in',
  'signed_out',
  'report.hide',
  'report.suspend',
  'report.dismiss',
  'report.reopened',
  'member.suspended',
  'member.active',
  'member.searched',
  'member.viewed',
  'member.exported',
  'member.sign_out',
  'member.cancel_reset',
  'member.cancel_number_change',
  'member.close_help',
  'account.reset_pin',
  'account.change_number',
  'account.detach_number',
  'account.unseal',
  'account.approved',
  'account.rejected',
  'case.viewed',
  'case.rechecked',
  'dispute.resolved',
  'dispute.dismissed',
  'proposal.complete',
  'proposal.fail',
  'proposal.reverse',
  'proposal.credit',
  'proposal.recover',
  'proposal.adjust',
  'proposal.give_back',
  'proposal.write_off',
  'proposal.approved',
  'proposal.rejected',
  'money.paused',
  'money.reopened',
  'booking.proposed',
  'booking.approved',
  'booking.rejected',
  'books.reconciled',
])
export type LoggedAction = z.infer<typeof loggedActionSchema>

export const logEntrySchema = z.object({
  id: idSchema,
  operatorName: z.string(),
  action: loggedActionSchema,
  /** A transaction, a member, or a reported post or comment. */
  targetId: idSchema.nullable(),
  reason: z.string().nullable(),
  at: timeSchema,
})
export type LogEntry = z.infer<typeof logEntrySchema>

/** Counts stop here, so that a flood of reports never slows the console. */
export const maxQueueCount = 1000

const overviewSchema = z.object({
  operatorName: z.string(),
  waiting: z.record(
    z.enum([
      'reports',
      'disputes',
      'stuck',
      'suspense',
      'debts',
      'approvals',
      'accounts',
      'bookings',
    ]),
    z.int(),
  ),
})
export type Overview = z.infer<typeof overviewSchema>

export const operatorRoutes = {
  signIn: defineRoute({
    method: 'POST',
    path: '/support/sign-in',
    summary: 'Trade an operator’s name, password and authenticator code for a token',
    access: 'public',
    body: operatorSignInSchema,
    reply: z.object({ token: z.string(), expiresAt: timeSchema }),
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/support/sign-out',
    summary: 'End this operator session',
    access: 'operator',
  }),
  overview: defineRoute({
    method: 'GET',
    path: '/support/overview',
    summary: 'Who is signed in, and how much waits in each queue',
    access: 'operator',
    reply: overviewSchema,
  }),
  log: defineRoute({
    method: 'GET',
    path: '/support/log',
    summary: 'Every operator’s actions, newest first',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(logEntrySchema),
  }),
}
