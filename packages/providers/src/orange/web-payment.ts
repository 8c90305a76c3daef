import { randomUUID } from 'node:crypto'
import type { Country } from '@snp/contract'
import { z } from 'zod'
import type { Order, Report } from '../provider'
import { type Adapter, failed, unknown } from '../shared/adapter'
import { stopBeforeSending } from '../shared/fault'
import { echoOf, labelOf, shorten } from '../shared/formats'
import { codeSchema, fieldOf, optionalCodeSchema, readReply } from '../shared/replies'
import { operatorSchema, secureAddressSchema } from '../shared/settings'
import type { WireOptions } from '../shared/wire'
import { connectOrange, orangeLiveUrl, reportUnpaid } from './shared'

export const webPaymentSettingsSchema = operatorSchema(
  {
    URL: secureAddressSchema.default(orangeLiveUrl),
    CLIENT_ID: z.string(),
    CLIENT_SECRET: z.string(),
    MERCHANT_KEY: z.string(),
    COUNTRY_PATH: z
      .string()
      .regex(
        /^(?!dev$)[a-z]{2,10}$/,
        'must be the live country part of Orange’s address, not "dev"',
      ),
  },
  orangeLiveUrl,
)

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
export function adaptWebPayment(
  country: Country,
  settings: z.infer<typeof webPaymentSettingsSchema>,
  options: WireOptions & { publicUrl: string },
): Adapter {
  const id = `orange-${country.toLowerCase()}`
  const wire = connectOrange(id, settings, options)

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
    if (!payToken) return failed(order, 'provider_error', 'its page never reached us')
    const orderId = shorten(order.reference)
    const query = { order_id: orderId, amount: order.amount, pay_token: payToken }
    const { status, order_id, txnid } = await post('transactionstatus', query, statusSchema)
    const facts = { providerRef: txnid, echo: { reference: echoOf(order, orderId, order_id) } }
    if (status === 'SUCCESS') return { ...facts, state: 'succeeded' }
    if (status === 'INITIATED') return { ...facts, ...reportUnpaid(order) }
    if (status === 'PENDING') return { ...facts, state: 'pending' }
    if (status === 'FAILED') return { ...facts, ...failed(order, 'declined', status) }
    if (status === 'EXPIRED') return { ...facts, ...failed(order, 'expired', status) }
    return unknown(`transactionstatus: ${status}`)
  }

  return {
    id,
    kind: 'orange',
    countries: [country],
    nextStep: 'page',
    canPayOut: false,
    payoutNeeds: `the ORANGE_BUSINESS_${country} settings`,
    refusesRepeats: false,
    // Nobody can pay on a page whose address never reached us, so here silence is a failure.
    submit: (order) => openPage(order).catch(stopBeforeSending),
    check,
    readCallback: ({ body }) => fieldOf(body, 'notif_token') ?? null,
    probes: [
      {
        subject: 'client and merchant keys (opens a page that nobody sees)',
        direction: 'collect',
        run: () =>
          openPage({
            reference: randomUUID(),
            direction: 'collect',
            amount: 100,
            account: '',
            ageSeconds: 0,
            language: 'fr',
            serviceName: '',
            callbackUrl: options.publicUrl,
            returnUrl: options.publicUrl,
            memo: {},
          }),
      },
    ],
  }
}
