import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import type { Order, Report } from '../provider'
import { defineProvider, failed, type RealProvider, unknown } from '../shared/adapter'
import { stopBeforeSending } from '../shared/fault'
import { echoOf, labelOf, shorten } from '../shared/formats'
import { codeSchema, fieldOf, optionalCodeSchema, readReply } from '../shared/replies'
import { secureAddressSchema } from '../shared/settings'
import { withToken } from '../shared/token'
import { createWire, type WireOptions } from '../shared/wire'

export const webPaymentSettingsSchema = z.object({
  URL: secureAddressSchema.default('https://api.orange.com'),
  CLIENT_ID: z.string(),
  CLIENT_SECRET: z.string(),
  MERCHANT_KEY: z.string(),
  COUNTRY_PATH: z
    .string()
    .regex(/^(?!dev$)[a-z]{2,10}$/, 'must be the live country part of Orange’s address, not "dev"'),
})

const pageSchema = z.object({
  pay_token: z.string().min(1),
  notif_token: codeSchema,
  payment_url: z.url({ protocol: /^https$/ }),
})
const statusSchema = z.object({
  status: codeSchema,
  order_id: codeSchema.optional(),
  txnid: optionalCodeSchema,
})

/** Top-ups on a page of Orange's, where the member types a code obtained by USSD. */
export function createOrangeWebPayment(
  country: 'CI' | 'ML',
  settings: z.infer<typeof webPaymentSettingsSchema>,
  options: WireOptions & { publicUrl: string },
): RealProvider {
  const id = `orange-${country.toLowerCase()}`
  const wire = withToken(createWire(id, options), {
    operation: 'token',
    method: 'POST',
    url: `${settings.URL}/oauth/v3/token`,
    auth: { username: settings.CLIENT_ID, password: settings.CLIENT_SECRET },
    data: new URLSearchParams({ grant_type: 'client_credentials' }),
  })

  async function post<Body>(
    operation: string,
    data: object,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    const url = `${settings.URL}/orange-money-webpay/${settings.COUNTRY_PATH}/v1/${operation}`
    return readReply(await wire({ operation, method: 'POST', url, data }), schema)
  }

  async function openPage(order: Order): Promise<Report> {
    const request = {
      merchant_key: settings.MERCHANT_KEY,
      currency: 'XOF',
      order_id: shorten(order.reference),
      amount: order.amount,
      return_url: order.returnUrl,
      cancel_url: order.returnUrl,
      notif_url: order.callbackUrl,
      lang: order.language,
      reference: labelOf(order),
    }
    const page = await post('webpayment', request, pageSchema)
    return {
      state: 'pending',
      pageUrl: page.payment_url,
      memo: { payToken: page.pay_token },
      callbackAlias: page.notif_token,
    }
  }

  async function check(order: Order): Promise<Report> {
    const { payToken } = order.memo
    if (!payToken) return failed(order, 'provider_error')
    const orderId = shorten(order.reference)
    const query = { order_id: orderId, amount: order.amount, pay_token: payToken }
    const { status, order_id, txnid } = await post('transactionstatus', query, statusSchema)
    const facts = { providerRef: txnid, echo: { reference: echoOf(order, orderId, order_id) } }
    if (status === 'SUCCESS') return { ...facts, state: 'succeeded' }
    if (status === 'INITIATED' || status === 'PENDING') return { ...facts, state: 'pending' }
    if (status === 'FAILED') return { ...facts, ...failed(order, 'declined') }
    if (status === 'EXPIRED') return { ...facts, ...failed(order, 'expired') }
    return unknown(`transactionstatus: ${status}`)
  }

  return defineProvider({
    id,
    kind: 'orange',
    countries: [country],
    nextStep: 'page',
    canPayOut: false,
    refusesRepeats: false,
    // Nobody can pay on a page whose address never reached us, so here silence is a failure.
    submit: (order) => openPage(order).catch(stopBeforeSending),
    check,
    readCallback: ({ body }) => fieldOf(body, 'notif_token') ?? null,
    probes: {
      'client and merchant keys (opens a page that nobody sees)': () =>
        openPage({
          reference: randomUUID(),
          direction: 'collect',
          amount: 100,
          account: '',
          language: 'fr',
          callbackUrl: options.publicUrl,
          returnUrl: options.publicUrl,
          memo: {},
        }),
    },
  })
}
