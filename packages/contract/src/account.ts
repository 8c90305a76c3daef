import { z } from 'zod'
import { codeSchema } from './auth'
import { defineRoute, idParams, idSchema, pageOf, timeSchema } from './core/route'
import { pinSchema } from './member'
import { phoneSchema } from './rules/phones'
import { textSchema } from './rules/text'
import type { Wallet } from './wallet'

const sessionSchema = z.object({
  id: idSchema,
  /** As the phone named itself at sign-in. It may be empty. */
  device: z.string(),
  createdAt: timeSchema,
  /** To the hour. */
  usedAt: timeSchema,
  isCurrent: z.boolean(),
  /** It has given the PIN. One that has not can be signed out without it. */
  isConfirmed: z.boolean(),
})
export type DeviceSession = z.infer<typeof sessionSchema>

const pinResetSchema = z.object({
  askedAt: timeSchema,
  /** The new PIN takes effect then. Meanwhile no money leaves, and the reset can be cancelled. */
  heldUntil: timeSchema,
  /** False for support's reset, which only support can cancel. */
  canCancel: z.boolean(),
  /** This session asked for it. */
  isOwn: z.boolean(),
})
export type PinReset = z.infer<typeof pinResetSchema>

const numberChangeSchema = z.object({
  /** Of the new number. Whoever holds the old one can read this. */
  lastDigits: z.string(),
  /** It takes effect then. Meanwhile no money leaves, and any session can cancel it. */
  heldUntil: timeSchema,
})
export type NumberChange = z.infer<typeof numberChangeSchema>

const standingSchema = z.object({
  isConfirmed: z.boolean(),
  /** Until then, this session's PINs are refused. */
  lockedUntil: timeSchema.nullable(),
  /** Why no PIN can confirm this session until a reset has taken effect. */
  resetCause: z.enum(['tries_used_up', 'voided_by_support']).nullable(),
  /** A reset by code would be refused. */
  needsSupport: z.boolean(),
  reset: pinResetSchema.nullable(),
  numberChange: numberChangeSchema.nullable(),
  /** Support has an unanswered request from this session. */
  hasAskedForHelp: z.boolean(),
  /** How long support could still reach the number and payout accounts after a deletion. */
  deletedRecordDays: z.int(),
  asOf: timeSchema,
})
export type Standing = z.infer<typeof standingSchema>

export const helpTopics = ['not_my_account', 'locked_out'] as const
export type HelpTopic = (typeof helpTopics)[number]
export const maxHelpLength = 500

export type DeletionObstacle =
  'pin_reset_pending' | 'payment_under_way' | 'money_owed' | 'balance_not_zero'

/** What keeps an account from being deleted now, if anything. */
export function checkDeletion(
  wallet: Pick<Wallet, 'balance' | 'owed' | 'outgoingHeldUntil'>,
  hasPaymentUnderWay: boolean,
): DeletionObstacle | null {
  if (wallet.outgoingHeldUntil) return 'pin_reset_pending'
  if (hasPaymentUnderWay) return 'payment_under_way'
  if (wallet.owed > 0) return 'money_owed'
  return wallet.balance > 0 ? 'balance_not_zero' : null
}

const pinBody = z.object({ pin: pinSchema })

export const accountRoutes = {
  proveNumber: defineRoute({
    method: 'POST',
    path: '/me/number-proof',
    summary: 'Show that one still has one’s number, with a code from POST /auth/otp',
    body: z.object({ code: codeSchema }),
  }),
  standing: defineRoute({
    method: 'GET',
    path: '/me/standing',
    summary: 'Whether this session is confirmed, and any PIN reset or change of number under way',
    reply: standingSchema,
  }),
  sessions: defineRoute({
    method: 'GET',
    path: '/me/sessions',
    summary: 'The devices signed in to one’s account, newest first',
    reply: pageOf(sessionSchema),
  }),
  revokeSession: defineRoute({
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary:
      'Sign a device out and close its sockets. A confirmed one takes the PIN. Safe to repeat',
    access: 'session',
    params: idParams,
    body: pinBody.partial().nullish(),
  }),
  requestResetCode: defineRoute({
    method: 'POST',
    path: '/me/pin-reset/code',
    summary: 'Send the SMS code that replaces a forgotten PIN',
    access: 'session',
  }),
  resetPin: defineRoute({
    method: 'POST',
    path: '/me/pin-reset',
    summary:
      'Ask for a new PIN with that code. It takes effect, and confirms this session, in 24 hours',
    access: 'session',
    body: pinBody.extend({ code: codeSchema }),
    reply: pinResetSchema,
  }),
  pinReset: defineRoute({
    method: 'GET',
    path: '/me/pin-reset',
    summary: 'The PIN reset whose wait is still running, if any',
    reply: z.object({ reset: pinResetSchema.nullable() }),
  }),
  cancelPinReset: defineRoute({
    method: 'DELETE',
    path: '/me/pin-reset',
    summary: 'Cancel the reset, from any session. Nobody is signed out',
    access: 'session',
  }),
  requestNumberCode: defineRoute({
    method: 'POST',
    path: '/me/number-change/code',
    summary: 'Send an SMS code to the number that one wants to move to',
    body: z.object({ phone: phoneSchema }),
  }),
  changeNumber: defineRoute({
    method: 'POST',
    path: '/me/number-change',
    summary: 'Move to that number in 24 hours, with its code and the PIN',
    body: pinBody.extend({ phone: phoneSchema, code: codeSchema }),
    reply: numberChangeSchema,
  }),
  cancelNumberChange: defineRoute({
    method: 'DELETE',
    path: '/me/number-change',
    summary: 'Cancel the change of number, from any session',
    access: 'session',
  }),
  askForHelp: defineRoute({
    method: 'POST',
    path: '/me/help',
    summary: 'Tell support that this is not one’s account, or that one cannot get into it',
    access: 'session',
    body: z.object({ topic: z.enum(helpTopics), message: textSchema(maxHelpLength).default('') }),
  }),
  copyOfData: defineRoute({
    method: 'GET',
    path: '/me/data',
    summary:
      'A copy of one’s own data, as a JSON file. Pictures and recordings are given by address',
    reply: z.string(),
  }),
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete one’s account, at a zero balance and with no payment under way',
    access: 'session',
    body: pinBody,
  }),
}
