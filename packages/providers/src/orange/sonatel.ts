import { constants, createPublicKey, publicEncrypt, randomUUID } from 'node:crypto'
import { z } from 'zod'
import type { Holder, Order, Report } from '../provider'
import { defineProvider, failed, holderNamed, type RealProvider, unknown } from '../shared/adapter'
import { stopBeforeSending } from '../shared/fault'
import { labelOf, nationalNumber } from '../shared/formats'
import { amountSchema, fieldOf, readReply } from '../shared/replies'
import { operatorSchema, secureAddressSchema } from '../shared/settings'
import { withToken } from '../shared/token'
import { createWire, type Reply, type WireOptions } from '../shared/wire'
import { isPageOver, reportUnpaid } from './shared'
import {
  isAccountMissing,
  readRefusal,
  readSearch,
  reportOf,
  searchSchema,
  transactionSchema,
} from './sonatel-replies'

const liveUrl = 'https://api.orange-sonatel.com'

export const sonatelSettingsSchema = operatorSchema(
  {
    URL: secureAddressSchema.default(liveUrl),
    CLIENT_ID: z.string(),
    CLIENT_SECRET: z.string(),
    MERCHANT_CODE: z.string().regex(/^\d{6}$/, 'must be 6 digits'),
    API_KEY: z.string().optional(),
    NAME_LOOKUP: z.stringbool('must be true or false').default(true),
    DISTRIBUTOR: z
      .object({
        NUMBER: z.string().regex(/^\d{9}$/, 'must be 9 digits, without 221'),
        PIN: z.string(),
      })
      .optional(),
  },
  liveUrl,
)

/** Well within the time that we wait, so that a link is dead before its top-up is ended. */
const linkLifeSeconds = 10 * 60

const keySchema = z.object({ key: z.string() })
const linkSchema = z.object({ deepLink: z.url({ protocol: /^https$/ }) })
const accountSchema = z.object({
  firstName: z.string().nullish(),
  lastName: z.string().nullish(),
  barred: z.string().nullish(),
  suspended: z.string().nullish(),
})
const balanceSchema = z.object({ balance: z.object({ value: amountSchema }) })

/** Orange Money in Senegal: top-ups by a link into Orange's app, payouts from a distributor account. */
export function createSonatel(
  settings: z.infer<typeof sonatelSettingsSchema>,
  options: WireOptions,
): RealProvider {
  const id = 'orange-sn'
  const { DISTRIBUTOR, API_KEY } = settings
  const wallet = `${settings.URL}/api/eWallet`
  const wire = withToken(createWire(id, options, settings), {
    operation: 'token',
    method: 'POST',
    url: `${settings.URL}/oauth/v1/token`,
    data: new URLSearchParams({
      grant_type: 'client_credentials',
      client_id: settings.CLIENT_ID,
      client_secret: settings.CLIENT_SECRET,
    }),
  })

  /** In production, a GET with no content type has been refused. */
  function get(operation: string, url: string, params?: object): Promise<Reply> {
    return wire({ operation, url, params, headers: { 'Content-Type': 'application/json' } })
  }

  /** The key is read each time, since it can be revoked at any moment. */
  async function encryptPin(pin: string): Promise<string> {
    const reply = await get('publicKeys', `${settings.URL}/api/account/v1/publicKeys`)
    const key = Buffer.from(readReply(reply, keySchema).key, 'base64')
    const publicKey = createPublicKey({ key, format: 'der', type: 'spki' })
    const padding = constants.RSA_PKCS1_PADDING
    return publicEncrypt({ key: publicKey, padding }, Buffer.from(pin)).toString('base64')
  }

  async function makeLink(order: Order): Promise<Report> {
    const reply = await wire({
      operation: 'qrcode',
      method: 'POST',
      url: `${wallet}/v4/qrcode`,
      headers: { 'X-Callback-Url': order.callbackUrl, ...(API_KEY && { 'X-Api-Key': API_KEY }) },
      data: {
        code: settings.MERCHANT_CODE,
        name: labelOf(order),
        amount: { value: order.amount, unit: 'XOF' },
        validity: linkLifeSeconds,
        reference: order.reference,
        callbackSuccessUrl: order.returnUrl,
        callbackCancelUrl: order.returnUrl,
        restrictions: { isSingleUse: true, payerMsisdn: nationalNumber('SN', order.account) },
      },
    })
    const refusal = readRefusal(order, reply)
    if (refusal?.state === 'failed') return refusal
    return { state: 'pending', pageUrl: readReply(reply, linkSchema).deepLink, opensApp: true }
  }

  async function payOut(order: Order): Promise<Report> {
    if (!DISTRIBUTOR) return failed(order, 'provider_error', 'no distributor account is set')
    const encryptedPinCode = await encryptPin(DISTRIBUTOR.PIN).catch(stopBeforeSending)
    const reply = await wire({
      operation: 'cashins',
      method: 'POST',
      url: `${wallet}/v1/cashins`,
      data: {
        partner: { idType: 'MSISDN', id: DISTRIBUTOR.NUMBER, encryptedPinCode },
        customer: { idType: 'MSISDN', id: nationalNumber('SN', order.account) },
        amount: { value: order.amount, unit: 'XOF' },
        reference: order.reference,
        receiveNotification: true,
      },
    })
    return readRefusal(order, reply) ?? reportOf(order, readReply(reply, transactionSchema))
  }

  async function askStatus(order: Order, transactionId: string): Promise<Report> {
    const url = `${wallet}/v1/transactions/${encodeURIComponent(transactionId)}/status`
    const { status } = readReply(await get('status', url), transactionSchema)
    return reportOf(order, { status, transactionId })
  }

  function search(reference: string): Promise<Reply> {
    return get('search', `${wallet}/v1/transactions`, { reference })
  }

  /** Sonatel's search can lag, so a payment that it shows as pending is checked again by its id. */
  async function find(order: Order): Promise<Report | undefined> {
    const found = readSearch(order, await search(order.reference))
    if (found?.state !== 'pending' || !found.providerRef) return found
    return { ...(await askStatus(order, found.providerRef)), echo: found.echo }
  }

  async function check(order: Order): Promise<Report> {
    if (order.direction === 'payout') {
      const { transactionId } = order.memo
      const report = await (transactionId ? askStatus(order, transactionId) : find(order))
      return report ?? unknown('search: not found')
    }
    const report = await find(order)
    if (report?.state !== 'failed') return report ?? reportUnpaid(order)
    // The link can still be paid after a failed try. That failure is the payer's, so it must not
    // pause Orange.
    const reason = report.reason === 'provider_error' ? 'declined' : report.reason
    return { ...report, reason, isProvisional: !isPageOver(order) }
  }

  function readAccount(msisdn: string, type: 'customer' | 'retailer'): Promise<Reply> {
    return get('account', `${wallet}/v1/account`, { msisdn, type })
  }

  async function lookUpHolder(msisdn: string): Promise<Holder> {
    const reply = await readAccount(nationalNumber('SN', msisdn), 'customer')
    if (isAccountMissing(reply)) return { state: 'missing' }
    const { firstName, lastName, barred, suspended } = readReply(reply, accountSchema)
    // An account that is barred one way still works the other way.
    const isClosed = barred?.toLowerCase() === 'both' || suspended?.toLowerCase() === 'yes'
    return isClosed ? { state: 'missing' } : holderNamed(firstName, lastName)
  }

  /** From the profile, since Sonatel's own call for a balance would spend a try of the PIN. */
  async function readFloat(number: string): Promise<number> {
    return readReply(await readAccount(number, 'retailer'), balanceSchema).balance.value
  }

  const keyProbe = DISTRIBUTOR && {
    subject: 'public key (the PIN itself is not tried)',
    direction: 'payout' as const,
    run: () => encryptPin(DISTRIBUTOR.PIN),
  }
  return defineProvider({
    id,
    kind: 'orange',
    countries: ['SN'],
    nextStep: 'page',
    canPayOut: DISTRIBUTOR !== undefined,
    payoutNeeds: 'ORANGE_SN_DISTRIBUTOR_NUMBER and ORANGE_SN_DISTRIBUTOR_PIN',
    hasPayoutPin: true,
    refusesRepeats: false,
    // Nobody can pay by a link that never reached us, so there silence is a failure.
    submit: (order) =>
      order.direction === 'collect' ? makeLink(order).catch(stopBeforeSending) : payOut(order),
    check,
    lookUpHolder: settings.NAME_LOOKUP ? lookUpHolder : undefined,
    readCallback: ({ body }) => fieldOf(body, 'reference') ?? null,
    probes: [
      {
        subject: 'client keys',
        run: async () => readReply(await search(randomUUID()), searchSchema),
      },
      ...(keyProbe ? [keyProbe] : []),
    ],
    balances: { payout: DISTRIBUTOR && (() => readFloat(DISTRIBUTOR.NUMBER)) },
  })
}
