import { createHash, randomUUID, timingSafeEqual } from 'node:crypto'
import type { Country, Direction, FailureReason } from '@snp/contract'
import { z } from 'zod'
import type { Order, Report } from '../provider'
import { type Adapter, failed, unknown } from '../shared/adapter'
import { echoOf, lengthen, numberIn, shorten } from '../shared/formats'
import {
  amountSchema,
  codeSchema,
  fieldOf,
  optionalCodeSchema,
  parseJson,
  readReply,
  unexpected,
} from '../shared/replies'
import { numberFormSchema, operatorSchema, secureAddressSchema } from '../shared/settings'
import type { Reply, WireOptions } from '../shared/wire'
import { connectOrange, orangeLiveUrl } from './shared'

export const businessSettingsSchema = operatorSchema(
  {
    URL: secureAddressSchema.default(orangeLiveUrl),
    CLIENT_ID: z.string(),
    CLIENT_SECRET: z.string(),
    CALLBACK_PASSWORD: z.string().min(16, 'must be 16 characters or more'),
    COUNTRY_PATH: z
      .string()
      .regex(/^(?!sx$)[a-z]{2,10}$/, 'must be the live country part of Orange’s address, not "sx"')
      .optional(),
    NUMBER_FORM: numberFormSchema.default('national'),
    /** A contract has one of the two. */
    TOP_UP_SERVICE: z.enum(['debit', 'withdraw'], 'must be debit or withdraw').default('debit'),
  },
  orangeLiveUrl,
)

const callbackUser = 'orange'
const refusingStatuses = [400, 401, 403, 404, 429]
/** It stands for a wrong amount, but also for an error inside Orange. */
const technicalErrorCode = '30'

const detailsSchema = z.object({
  amount: amountSchema.optional(),
  currency: codeSchema.optional(),
  transactionId: optionalCodeSchema,
  requestId: optionalCodeSchema,
  txnId: optionalCodeSchema,
})
/** One client reads the details under `transactionData`, and another beside the status. */
const statusSchema = detailsSchema.extend({
  status: codeSchema,
  message: z.string().catch(''),
  transactionData: detailsSchema.optional(),
})
const notificationSchema = z.object({ transactionData: z.object({ transactionId: z.string() }) })
const problemSchema = z.object({ description: z.string() })

/** Orange explains a failure only in words. They choose our message, never whether money moved. */
function reasonIn(words: string, otherwise: FailureReason): FailureReason {
  if (/account is unknown/i.test(words)) return 'account_unavailable'
  if (/insuffi/i.test(words)) return 'low_funds'
  return /délai/i.test(words) ? 'expired' : otherwise
}

function reportOf(order: Order, reply: Reply): Report {
  const { status, message, transactionData: nested, ...beside } = readReply(reply, statusSchema)
  const { amount, currency } = nested ?? beside
  const named = nested ? nested.transactionId : beside.requestId
  const facts = {
    providerRef: nested?.txnId ?? (beside.requestId && beside.transactionId),
    echo: { reference: echoOf(order, shorten(order.reference), named), amount, currency },
  }
  if (status === 'SUCCESS' || status === 'SUCCESSFUL') return { ...facts, state: 'succeeded' }
  if (status === 'PENDING') return { ...facts, state: 'pending' }
  if (status !== 'FAILED') return unknown(`status: ${status}`)
  const otherwise = order.direction === 'collect' ? 'declined' : 'provider_error'
  return { ...facts, ...failed(order, reasonIn(message, otherwise), message || status) }
}

function isSameSecret(one: string, other: string): boolean {
  const digest = (text: string): Buffer => createHash('sha256').update(text).digest()
  return timingSafeEqual(digest(one), digest(other))
}

/** The Orange Money Business API: top-ups approved on the phone, and payouts. */
export function adaptBusiness(
  country: Country,
  settings: z.infer<typeof businessSettingsSchema>,
  options: WireOptions,
): Adapter {
  const id = `orange-${country.toLowerCase()}`
  const wire = connectOrange(id, settings, options)
  const base = `${settings.URL}/om_partner_api/v1/${settings.COUNTRY_PATH ?? country.toLowerCase()}`
  const services = { collect: settings.TOP_UP_SERVICE, payout: 'credit' }
  const login = Buffer.from(`${callbackUser}:${settings.CALLBACK_PASSWORD}`).toString('base64')

  async function submit(order: Order): Promise<Report> {
    const operation = services[order.direction]
    const data = {
      peerId: numberIn(settings.NUMBER_FORM, country, order.account),
      peerIdType: 'msisdn',
      amount: order.amount,
      currency: 'XOF',
      transactionId: shorten(order.reference),
    }
    const reply = await wire({ operation, method: 'POST', url: `${base}/${operation}`, data })
    if (reply.status === 202) return { state: 'pending' }

    const problem = parseJson(reply.text)
    const code = fieldOf(problem, 'code')
    const isRefusal = refusingStatuses.includes(reply.status) && code !== technicalErrorCode
    if (!isRefusal || !code) throw unexpected(reply)
    const words = problemSchema.safeParse(problem).data?.description ?? ''
    return failed(order, reasonIn(words, 'provider_error'), `code ${code}`, words)
  }

  function askStatus(direction: Direction, reference: string): Promise<Reply> {
    const url = `${base}/${services[direction]}/transactions/${shorten(reference)}`
    return wire({ operation: 'status', url })
  }

  async function probe(): Promise<void> {
    const reply = await askStatus('payout', randomUUID())
    if (reply.status !== 404) throw unexpected(reply)
  }

  return {
    id,
    kind: 'orange',
    countries: [country],
    nextStep: 'approve',
    canPayOut: true,
    refusesRepeats: false,
    submit,
    check: async (order) => reportOf(order, await askStatus(order.direction, order.reference)),
    readCallback: ({ body }) =>
      lengthen(notificationSchema.safeParse(body).data?.transactionData.transactionId ?? ''),
    // Only Business API callbacks carry the password. They have a path, and Web Payment's have
    // none.
    admitsCallback: ({ path, headers }) =>
      !path || isSameSecret(String(headers.authorization), `Basic ${login}`),
    probes: [{ subject: 'Business API keys', run: probe }],
  }
}
