import { isGsmText } from '@snp/contract'
import { z } from 'zod'
import type { Probe } from '../shared/adapter'
import { fault } from '../shared/fault'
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

export function createKannel(
  settings: z.infer<typeof kannelSettingsSchema>,
  options: WireOptions,
): SmsGateway & { probes: Probe[] } {
  const wire = createWire('kannel', options)

  async function call(fields: Record<string, string>, expectedStatus: number): Promise<void> {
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
    if (status !== expectedStatus) throw fault(`sendsms: HTTP ${status}`)
  }

  return {
    send(phone, text) {
      const coding = isGsmText(text) ? '0' : '2'
      return call({ from: settings.SENDER, to: phone, text, coding, charset: 'UTF-8' }, 202)
    },
    // With no recipient, Kannel answers 400 if the password is right and 403 if it is wrong.
    probes: [{ subject: 'user name and password', run: () => call({}, 400) }],
  }
}
