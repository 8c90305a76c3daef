import { z } from 'zod'
import { alertSchema } from './alerts/routes'
import { chatClientFrames, chatServerFrames } from './chat'
import { refusalSchema } from './errors'
import { claimsFrame } from './held'
import { pauseFrames } from './pauses'
import { peopleFrames } from './people'
import { requestFrames } from './requests'
import { transactionSchema } from './transaction'
import { walletSchema } from './wallet'
import { watchAnswers, watchFrame } from './watch'

export const socketPath = '/ws'

/** The session is not valid, so reconnecting with the same token will not help. */
export const unauthenticatedCloseCode = 4401

/** Frames of any type, from all of a member's sockets on one node. */
export const framesPerMinute = 1_200

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('auth'),
    token: z.string().max(200),
  }),
  z.object({ type: z.literal('ping') }),
  watchFrame,
  ...chatClientFrames,
])
export type ClientFrame = z.infer<typeof clientFrameSchema>

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  /** Read `/me/standing` again. It is the one event that an unconfirmed session hears. */
  z.object({ type: z.literal('standing.changed') }),
  ...watchAnswers,
  ...peopleFrames,
  ...requestFrames,
  ...pauseFrames,
  claimsFrame,
  refusalSchema.extend({ type: z.literal('error') }),
  z.object({ type: z.literal('txn.status'), transaction: transactionSchema, wallet: walletSchema }),
  z.object({ type: z.literal('notification.new'), notification: alertSchema }),
  /** The list of alerts now reads differently, though nothing in it is new. */
  z.object({ type: z.literal('notification.changed') }),
  ...chatServerFrames,
])
export type ServerFrame = z.infer<typeof serverFrameSchema>

export type FrameOf<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>
