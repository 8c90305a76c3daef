import { isGsmText } from '@snp/contract'
import { z } from 'zod'
import type { Probe } from '../shared/adapter'
import { fault, isUnsent } from '../shared/fault'
import { addressSchema } from '../shared/settings'
import { createWire, timeoutsMs, type WireOptions } from '../shared/wire'
import type { SmsGateway } from './gateway'

export const kannelSettingsSchema = z.object({
  URL: addressSchema,
  USERNAME: z.string(),
  PASSWORD: z.string(),
  SENDER: z
    .string()
    .regex(/^(\+?\d{3,15}|[A-Za-z0-9 ]{1,11})$/, 'must be a number, or 11 letters at most'),
})

/** What a proxy in front of Kannel answers when it gets no answer itself. */
const gatewayTimeout = 504

function requireStatus(status: number, expected: number): void {
  if (status !== expected) throw fault(`sendsms: HTTP ${status}`)
}

export function createKannel(
  settings: z.infer<typeof kannelSettingsSchema>,
  options: WireOptions,
): SmsGateway & { probes: Probe[] } {
  const wire = createWire('kannel', options)
  let hasGoneSilent = false

  async function call(fields: Record<string, string>): Promise<number> {
    const { status } = await wire({
      operation: 'sendsms',
      timeoutMs: timeoutsMs.sms,
      url: `${settings.URL}/cgi-bin/sendsms`,
      params: new URLSearchParams({
        username: settings.USERNAME,
        password: settings.PASSWORD,
        ...fields,
      }),
    })
    return status
  }

  /** Sends nothing: Kannel checks the password (403) before it misses the recipient (400). */
  async function probe(): Promise<void> {
    requireStatus(await call({}), 400)
  }

  return {
    async send(phone, text) {
      // An unanswered text is not repeated, so a gateway that hangs must not be handed any more.
      if (hasGoneSilent) await probe()
      const coding = isGsmText(text) ? '0' : '2'
      const fields = { from: settings.SENDER, to: phone, text, coding, charset: 'UTF-8' }
      const status = await call(fields).catch((error: unknown) => {
        if (isUnsent(error)) throw error
        return gatewayTimeout
      })
      hasGoneSilent = status === gatewayTimeout
      if (hasGoneSilent) return 'unanswered'
      requireStatus(status, 202)
      return 'sent'
    },
    probes: [{ subject: 'user name and password', run: probe }],
  }
}
