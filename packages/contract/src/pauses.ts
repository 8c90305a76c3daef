import { z } from 'zod'
import { defineRoute, versionSchema } from './core/route'
import type { LinkedMethod } from './methods'
import { countryCodes, countryOf } from './rules/phones'
import { methodKindSchema } from './transaction'

/** A top-up collects from an operator's customer, and a withdrawal pays out. */
export const directionSchema = z.enum(['collect', 'payout'])
export type Direction = z.infer<typeof directionSchema>

/** What members cannot start just now. Payments that are already under way go on. */
const pausesSchema = z.object({
  version: versionSchema,
  /** No send, top-up or withdrawal at all. */
  isAllPaused: z.boolean(),
  transfers: z.array(
    z.object({
      kind: methodKindSchema,
      countries: z.array(z.enum(countryCodes)),
      direction: directionSchema,
    }),
  ),
})
export type Pauses = z.infer<typeof pausesSchema>

export function isMethodPaused(
  { transfers }: Pauses,
  { kind, msisdn }: Pick<LinkedMethod, 'kind' | 'msisdn'>,
  direction: Direction,
): boolean {
  const country = msisdn && countryOf(msisdn)
  return transfers.some(
    (paused) =>
      paused.kind === kind &&
      paused.direction === direction &&
      (!country || paused.countries.includes(country)),
  )
}

export const pauseFrames = [
  z.object({ type: z.literal('pauses.changed'), pauses: pausesSchema }),
] as const

export const pauseRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/pauses',
    summary: 'Which payments cannot be started just now',
    reply: pausesSchema,
  }),
}
