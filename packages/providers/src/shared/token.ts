import { z } from 'zod'
import { stopBeforeSending } from './fault'
import { readReply } from './replies'
import type { Call, Wire } from './wire'

interface Token {
  value: string
  renewAtMs: number
}

const tokenSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.coerce.number().positive(),
})
const shareOfLifeUsed = 0.8

/** Adds an OAuth token to each call. Callers share one token, and one request for the next. */
export function withToken(wire: Wire, tokenCall: Call): Wire {
  let held: Token | undefined
  let renewal: Promise<Token> | undefined

  async function renew(): Promise<Token> {
    const { access_token, expires_in } = readReply(await wire(tokenCall), tokenSchema)
    held = { value: access_token, renewAtMs: Date.now() + expires_in * 1000 * shareOfLifeUsed }
    return held
  }

  async function getToken(refused?: Token): Promise<Token> {
    if (held && held !== refused && Date.now() < held.renewAtMs) return held
    renewal ??= renew()
      .catch(stopBeforeSending)
      .finally(() => {
        renewal = undefined
      })
    return renewal
  }

  return async (call) => {
    const sendWith = ({ value }: Token): ReturnType<Wire> =>
      wire({ ...call, headers: { ...call.headers, Authorization: `Bearer ${value}` } })
    const token = await getToken()
    const reply = await sendWith(token)
    // A 401 comes before the operator reads the request, so even a payout is safe to resend.
    return reply.status === 401 ? sendWith(await getToken(token)) : reply
  }
}
