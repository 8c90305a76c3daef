import { z } from 'zod'
import { codeSchema } from './auth'
import { defineRoute, idParams, idSchema, pageOf, timeSchema } from './core/route'
import { pinSchema } from './member'
import type { Wallet } from './wallet'

const sessionSchema = z.object({
  id: idSchema,
  /** As the phone named itself at sign-in. It may be empty. */
  device: z.string(),
  createdAt: timeSchema,
  isCurrent: z.boolean(),
})
export type DeviceSession = z.infer<typeof sessionSchema>

const pinResetSchema = z.object({
  askedAt: timeSchema,
  /** Until then no money leaves the wallet, and the reset can be cancelled. */
  heldUntil: timeSchema,
  /** This session is older than the one that asked. */
  canCancel: z.boolean(),
})
export type PinReset = z.infer<typeof pinResetSchema>

export type DeletionObstacle = 'pin_reset_pending' | 'payment_under_way' | 'balance_not_zero'

/** What keeps an account from being deleted now, if anything. */
export function checkDeletion(
  wallet: Pick<Wallet, 'balance' | 'outgoingHeldUntil'>,
  hasPaymentUnderWay: boolean,
): DeletionObstacle | null {
  if (wallet.outgoingHeldUntil) return 'pin_reset_pending'
  if (hasPaymentUnderWay) return 'payment_under_way'
  return wallet.balance > 0 ? 'balance_not_zero' : null
}

const pinBody = z.object({ pin: pinSchema })

export const accountRoutes = {
  sessions: defineRoute({
    method: 'GET',
    path: '/me/sessions',
    summary: 'The devices signed in to one’s account, newest first',
    reply: pageOf(sessionSchema),
  }),
  revokeSession: defineRoute({
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'Sign a device out and close its sockets. Safe to repeat',
    access: 'session',
    params: idParams,
    body: pinBody,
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
    summary: 'Set a new PIN with that code. Outgoing money then waits 24 hours',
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
    summary: 'From an older session: bring the old PIN back and sign the asking device out',
    access: 'session',
  }),
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete one’s account, at a zero balance and with no payment under way',
    access: 'session',
    body: pinBody,
  }),
}
