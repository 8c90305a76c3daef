import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import type { Holder, Order, Report } from '../provider'
import { defineProvider, failed, holderNamed, type RealProvider, unknown } from '../shared/adapter'
import { fault } from '../shared/fault'
import { echoOf, labelOf, shorten, withoutPlus } from '../shared/formats'
import { codeSchema, optionalCodeSchema, parseJson, readReply } from '../shared/replies'
import { secureAddressSchema } from '../shared/settings'
import { createWire, type Reply, timeoutsMs, type WireOptions } from '../shared/wire'

/** Some of Moov's gateways have one address for every command, and some one for each. */
export const moovBurkinaSettingsSchema = z.object({
  URL: secureAddressSchema,
  STATUS_URL: secureAddressSchema.optional(),
  PAYOUT_URL: secureAddressSchema.optional(),
  LOOKUP_URL: secureAddressSchema.optional(),
  USERNAME: z.string(),
  PASSWORD: z.string(),
})

const pushCommand = 'mror-transaction-ussd'
const statuses = { done: '0', failed: '12', undecided: '15' }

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
  return { echo, ...failed(order, order.direction === 'collect' ? 'declined' : 'provider_error') }
}

export function createMoovBurkina(
  settings: z.infer<typeof moovBurkinaSettingsSchema>,
  options: WireOptions,
): RealProvider {
  const id = 'moov-bf'
  const wire = createWire(id, options)

  function send(command: string, url: string | undefined, data: object): Promise<Reply> {
    return wire({
      operation: command,
      timeoutMs: command === pushCommand ? timeoutsMs.prompt : undefined,
      method: 'POST',
      url: url ?? settings.URL,
      auth: { username: settings.USERNAME, password: settings.PASSWORD },
      headers: { 'command-id': command },
      data,
    })
  }

  async function askStatus(reference: string): Promise<Answer> {
    const data = { 'request-id': shorten(reference) }
    return readReply(
      await send('process-check-transaction', settings.STATUS_URL, data),
      answerSchema,
    )
  }

  async function submit(order: Order): Promise<Report> {
    const isPush = order.direction === 'collect'
    const data = {
      'request-id': shorten(order.reference),
      destination: withoutPlus(order.account),
      amount: order.amount,
      remarks: labelOf(order),
      'extended-data': {},
    }
    const reply = await (isPush
      ? send(pushCommand, settings.URL, { ...data, message: labelOf(order) })
      : send('transfer-api-transaction', settings.PAYOUT_URL, data))
    if (reply.status === 401) return failed(order, 'provider_error')
    const answer = readReply(reply, answerSchema)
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
    const data = { 'request-id': shorten(randomUUID()), destination: withoutPlus(msisdn) }
    const reply = await send('process-check-subscriber', settings.LOOKUP_URL, data)
    const answer = readReply(reply, answerSchema)
    if (answer.status === statuses.failed) return { state: 'missing' }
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
    if (status !== statuses.undecided)
      throw fault(`status ${status} for an unknown payment, not 15`)
  }

  return defineProvider({
    id,
    kind: 'moov',
    countries: ['BF'],
    nextStep: 'approve',
    canPayOut: true,
    refusesRepeats: false,
    submit,
    check,
    lookUpHolder,
    readCallback: () => null,
    probes: { 'user name and password': probe },
  })
}
