import { constants, createPublicKey, publicEncrypt, randomUUID } from 'node:crypto'
import { countries } from '@snp/contract'
import { z } from 'zod'
import type { Holder, Order, Report } from '../provider'
import { defineProvider, failed, holderNamed, type RealProvider } from '../shared/adapter'
import { stopBeforeSending } from '../shared/fault'
import { fieldOf, readReply } from '../shared/replies'
import { secureAddressSchema } from '../shared/settings'
import { withToken } from '../shared/token'
import { createWire, type Reply, type WireOptions } from '../shared/wire'
import { isAccountMissing, readSearch, readSubmission, searchSchema } from './sonatel-replies'

export const sonatelSettingsSchema = z.object({
  URL: secureAddressSchema.default('https://api.orange-sonatel.com'),
  CLIENT_ID: z.string(),
  CLIENT_SECRET: z.string(),
  MERCHANT_CODE: z.string().regex(/^\d{6}$/, 'must be 6 digits'),
  NAME_LOOKUP: z.stringbool('must be true or false').default(true),
  DISTRIBUTOR: z
    .object({
      NUMBER: z.string().regex(/^\d{9}$/, 'must be 9 digits, without 221'),
      PIN: z.string(),
    })
    .optional(),
})

const keySchema = z.object({ key: z.string() })
const accountSchema = z.object({
  firstName: z.string().nullish(),
  lastName: z.string().nullish(),
  barred: z.boolean().nullish(),
  suspended: z.boolean().nullish(),
})

function nationalNumber(e164: string): string {
  return e164.slice(`+${countries.SN.dialCode}`.length)
}

/** Orange Money in Senegal: top-ups with a one-time code, payouts from a distributor account. */
export function createSonatel(
  settings: z.infer<typeof sonatelSettingsSchema>,
  options: WireOptions,
): RealProvider {
  const id = 'orange-sn'
  const { DISTRIBUTOR } = settings
  const wallet = `${settings.URL}/api/eWallet/v1`
  const wire = withToken(createWire(id, options), {
    operation: 'token',
    method: 'POST',
    url: `${settings.URL}/oauth/v1/token`,
    data: new URLSearchParams({
      grant_type: 'client_credentials',
      client_id: settings.CLIENT_ID,
      client_secret: settings.CLIENT_SECRET,
    }),
  })

  /** The key is read each time, since a PIN under a retired key could count as a wrong PIN. */
  async function encryptPin(pin: string): Promise<string> {
    const url = `${settings.URL}/api/account/v1/publicKeys`
    const { key } = readReply(await wire({ operation: 'publicKeys', url }), keySchema)
    const publicKey = createPublicKey({
      key: Buffer.from(key, 'base64'),
      format: 'der',
      type: 'spki',
    })
    const padding = constants.RSA_PKCS1_PADDING
    return publicEncrypt({ key: publicKey, padding }, Buffer.from(pin)).toString('base64')
  }

  async function post(order: Order, operation: string, parties: object): Promise<Report> {
    const amount = { value: order.amount, unit: 'XOF' }
    const data = { ...parties, amount, reference: order.reference }
    const reply = await wire({ operation, method: 'POST', url: `${wallet}/${operation}`, data })
    return readSubmission(order, reply)
  }

  async function submit(order: Order): Promise<Report> {
    const customer = { idType: 'MSISDN', id: nationalNumber(order.account) }
    if (order.direction === 'collect') {
      const partner = { idType: 'CODE', id: settings.MERCHANT_CODE }
      return post(order, 'payments/onestep', {
        partner,
        customer: { ...customer, otp: order.code },
      })
    }
    if (!DISTRIBUTOR) return failed(order, 'provider_error')
    const encryptedPinCode = await encryptPin(DISTRIBUTOR.PIN).catch(stopBeforeSending)
    const partner = { idType: 'MSISDN', id: DISTRIBUTOR.NUMBER, encryptedPinCode }
    return post(order, 'cashins', { partner, customer, receiveNotification: true })
  }

  function search(reference: string): Promise<Reply> {
    return wire({ operation: 'search', url: `${wallet}/transactions`, params: { reference } })
  }

  async function lookUpHolder(msisdn: string): Promise<Holder> {
    const params = { msisdn: nationalNumber(msisdn), type: 'customer' }
    const reply = await wire({ operation: 'account', url: `${wallet}/account`, params })
    if (isAccountMissing(reply)) return { state: 'missing' }
    const { firstName, lastName, barred, suspended } = readReply(reply, accountSchema)
    return barred || suspended ? { state: 'missing' } : holderNamed(firstName, lastName)
  }

  return defineProvider({
    id,
    kind: 'orange',
    countries: ['SN'],
    nextStep: 'code',
    canPayOut: DISTRIBUTOR !== undefined,
    refusesRepeats: false,
    submit,
    check: async (order) => readSearch(order, await search(order.reference)),
    lookUpHolder: settings.NAME_LOOKUP ? lookUpHolder : undefined,
    readCallback: ({ body }) => fieldOf(body, 'reference') ?? null,
    probes: {
      'client keys': async () => readReply(await search(randomUUID()), searchSchema),
      ...(DISTRIBUTOR && {
        'public key (the PIN itself is not tried)': () => encryptPin(DISTRIBUTOR.PIN),
      }),
    },
  })
}
