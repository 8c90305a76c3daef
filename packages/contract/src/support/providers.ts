import { z } from 'zod'
import { defineRoute, timeSchema } from '../core/route'
import { directionSchema } from '../pauses'
import { moneyLimits } from '../rules/amounts'
import { reasonBody } from './operators'

/** The scope of a pause of everything. Any other is a provider and a direction: `mtn-ci:payout`. */
export const allMoney = 'all'

/** Who paused it, or what the server noticed. `failing` and `float` end by themselves. */
const pauseCauseSchema = z.enum(['owner', 'restore', 'support', 'failing', 'float', 'pin'])
export type PauseCause = z.infer<typeof pauseCauseSchema>

/** Only `snp resume` ends these. */
export const ownersCauses: PauseCause[] = ['owner', 'restore']

const pauseSchema = z.object({ cause: pauseCauseSchema, since: timeSchema })
export type Pause = z.infer<typeof pauseSchema>

/** One provider's top-ups, or its withdrawals. */
const channelSchema = z.object({
  scope: z.string(),
  providerId: z.string(),
  direction: directionSchema,
  pauses: z.array(pauseSchema),
  /** Since the last transfer that the provider answered well. */
  failuresInARow: z.int(),
  lastFailure: z.object({ cause: z.string(), isFloat: z.boolean(), at: timeSchema }).nullable(),
  hasBalanceCall: z.boolean(),
  balance: z.object({ amount: z.number(), at: timeSchema }).nullable(),
})
export type Channel = z.infer<typeof channelSchema>

const providersSchema = z.object({
  /** Those of all money. */
  pauses: z.array(pauseSchema),
  channels: z.array(channelSchema),
})
export type ProvidersFile = z.infer<typeof providersSchema>

/** Too little for the largest withdrawal. */
export function isFloatLow(direction: Channel['direction'], amount: number): boolean {
  return direction === 'payout' && amount < moneyLimits.maxAmount
}

export const providerRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/support/providers',
    summary: 'Pauses, failures and balances, for each provider and direction',
    access: 'operator',
    reply: providersSchema,
  }),
  setPause: defineRoute({
    method: 'PUT',
    path: '/support/pauses/:scope',
    summary: 'Pause or reopen all money, or one direction of one provider. Safe to repeat',
    access: 'operator',
    params: z.object({ scope: z.string().max(80) }),
    body: reasonBody.extend({ isPaused: z.boolean() }),
  }),
}
