import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import type { Holder, Order, Report } from '../provider'
import { defineProvider, failed, holderNamed, type RealProvider, unknown } from '../shared/adapter'
import { fault } from '../shared/fault'
import { echoOf, labelOf, numberIn, shorten } from '../shared/formats'
import { codeSchema, optionalCodeSchema, parseJson, readReply } from '../shared/replies'
import { numberFormSchema, operatorSchema, secureAddressSchema } from '../shared/settings'
import { createWire, type Reply, timeoutsMs, type WireOptions } from '../shared/wire'

/** Each gateway is at an address of its own, so no host is known to be the live one. */
export const moovGatewaySettingsSchema = operatorSchema({
  URL: secureAddressSchema,
  STATUS_URL: secureAddressSchema.optional(),
  PAYOUT_URL: secureAddressSchema.optional(),
  LOOKUP_URL: secureAddressSchema.optional(),
  USERNAME: z.string(),
  PASSWORD: z.string(),
  AUTH_SCHEME: z.enum(['Basic', 'Bearer'], 'must be Basic or Bearer').optional(),
  NUMBER_FORM: numberFormSchema.optional(),
})

/** What each country's public clients send. */
const customs = {
  BF: { authScheme: 'Basic', numberForm: 'international', formatAmount: Number },
  ML: { authScheme: 'Bearer', numberForm: 'national', formatAmount: String },
} as const

/** `path` is added to an address that ends in `/apiaccess`. Any other address takes every command. */
const commands = {
  push: { id: 'mror-transaction-ussd', path: 'CustomerPayOnlineMerchant', setting: 'URL' },
  payout: {
    id: 'transfer-api-transaction',
    path: 'OnlineMerchantTransferMoneytoCustomer',
    setting: 'PAYOUT_URL',
  },
  status: {
    id: 'process-check-transaction',
    path: 'SearchTransactionByExtID',
    setting: 'STATUS_URL',
  },
  lookup: { id: 'process-check-subscriber', path: 'QueryCustomerStatus', setting: 'LOOKUP_URL' },
} as const

const statuses = { done: '0', notFound: '11', failed: '12', undecided: '15' }

const answerSchema = z.object({
  status: codeSchema,
  'request-id': codeSchema.optional(),
  'trans-id': optionalCodeSchema,
  'extended-data': z.unknown().optional(),
})
type Answer = z.infer<typeof answerSchema>

const subscriberSchema = z.object({
  status: z.string(),
  firstname: z.string().nullish(),
  lastname: z.string().nullish(),
})
const detailsSchema = z.object({
  data: z.object({ 'subscriber-details': z.string().transform(parseJson).pipe(subscriberSchema) }),
})

function reportOf(order: Order, answer: Answer): Report {
  const echo = { reference: echoOf(order, shorten(order.reference), answer['request-id']) }
  if (answer.status === statuses.done) return { echo, state: 'succeeded' }
  if (answer.status !== statuses.failed) return unknown(`status ${answer.status}`)
  const reason = order.direction === 'collect' ? 'declined' : 'provider_error'
  return { echo, ...failed(order, reason, `status ${answer.status}`) }
}

/** Moov Money's JSON gateways, in Burkina Faso and Mali. */
export function createMoovGateway(
  country: keyof typeof customs,
  settings: z.infer<typeof moovGatewaySettingsSchema>,
  options: WireOptions,
): RealProvider {
  const id = `moov-${country.toLowerCase()}`
  const wire = createWire(id, options, settings)
  const { authScheme, numberForm, formatAmount } = customs[country]
  const login = Buffer.from(`${settings.USERNAME}:${settings.PASSWORD}`).toString('base64')
  const numberOf = (e164: string): string =>
    numberIn(settings.NUMBER_FORM ?? numberForm, country, e164)

  function send(name: keyof typeof commands, data: object): Promise<Reply> {
    const command = commands[name]
    const address = settings[command.setting] ?? settings.URL
    return wire({
      operation: command.id,
      timeoutMs: name === 'push' ? timeoutsMs.prompt : undefined,
      method: 'POST',
      url: address.endsWith('/apiaccess') ? `${address}/${command.path}` : address,
      headers: {
        Authorization: `${settings.AUTH_SCHEME ?? authScheme} ${login}`,
        'command-id': command.id,
      },
      data,
    })
  }

  async function askStatus(reference: string): Promise<Answer> {
    return readReply(await send('status', { 'request-id': shorten(reference) }), answerSchema)
  }

  async function submit(order: Order): Promise<Report> {
    const isPush = order.direction === 'collect'
    const data = {
      'request-id': shorten(order.reference),
      destination: numberOf(order.account),
      amount: formatAmount(order.amount),
      remarks: labelOf(order),
      'extended-data': {},
    }
    const reply = await (isPush
      ? send('push', { ...data, message: labelOf(order) })
      : send('payout', data))
    if (reply.status === 401) return failed(order, 'provider_error', 'HTTP 401')
    const answer = readReply(reply, answerSchema)
    // In reply to an order, status 11 means "no such subscriber". In a search it means "no such
    // request".
    if (answer.status === statuses.notFound)
      return failed(order, 'account_unavailable', 'status 11')
    const providerRef = answer['trans-id']
    // To a push, "done" may only mean that the prompt was sent.
    if (isPush && answer.status === statuses.done) return { state: 'pending', providerRef }
    return { ...reportOf(order, answer), providerRef }
  }

  async function check(order: Order): Promise<Report> {
    const answer = await askStatus(order.reference)
    if (order.direction === 'collect' && answer.status === statuses.undecided)
      return { state: 'pending' }
    // "Failed" may be about the search and not the payout, and a wrong refund pays twice.
    if (order.direction === 'payout' && answer.status === statuses.failed) {
      return unknown('the search for the payout says failed: see Moov’s statement')
    }
    return reportOf(order, answer)
  }

  async function lookUpHolder(msisdn: string): Promise<Holder> {
    const data = { 'request-id': shorten(randomUUID()), destination: numberOf(msisdn) }
    const reply = await send('lookup', country === 'ML' ? { ...data, 'extended-data': {} } : data)
    const answer = readReply(reply, answerSchema)
    if ([statuses.notFound, statuses.failed].includes(answer.status)) return { state: 'missing' }
    const details = detailsSchema.safeParse(answer['extended-data']).data?.data[
      'subscriber-details'
    ]
    if (answer.status !== statuses.done || !details)
      return unknown(`look-up: status ${answer.status}`)
    if (details.status.toUpperCase() !== 'ACTIVE') return { state: 'missing' }
    return holderNamed(details.firstname, details.lastname)
  }

  /** A gateway that answers "done" or "failed" for a payment never made cannot be trusted. */
  async function probe(): Promise<void> {
    const { status } = await askStatus(randomUUID())
    if (status !== statuses.undecided && status !== statuses.notFound)
      throw fault(`status ${status} for an unknown payment, not 11 or 15`)
  }

  return defineProvider({
    id,
    kind: 'moov',
    countries: [country],
    nextStep: 'approve',
    canPayOut: true,
    refusesRepeats: false,
    submit,
    check,
    lookUpHolder,
    readCallback: () => null,
    probes: [{ subject: 'user name and password', run: probe }],
  })
}
