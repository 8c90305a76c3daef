import { randomUUID } from 'node:crypto'
import type { Direction } from '@snp/contract'
import { z } from 'zod'
import type { Holder, Order, Report } from '../provider'
import { defineProvider, failed, holderNamed, type RealProvider, unknown } from '../shared/adapter'
import { fault, stopAfterSending } from '../shared/fault'
import { labelOf, withoutPlus } from '../shared/formats'
import {
  amountSchema,
  codeSchema,
  fieldOf,
  optionalCodeSchema,
  parseJson,
  readReply,
  unexpected,
} from '../shared/replies'
import { createWire, type Reply, type WireOptions } from '../shared/wire'
import { connectProduct, type MtnCountry, type MtnSettings } from './product'
import { failures, refusals } from './reasons'

const forms = {
  collect: { path: 'requesttopay', party: 'payer', keys: 'collection keys' },
  payout: { path: 'transfer', party: 'payee', keys: 'disbursement keys' },
}

const statusSchema = z.object({
  status: codeSchema,
  amount: amountSchema.optional(),
  currency: codeSchema.optional(),
  externalId: codeSchema.optional(),
  financialTransactionId: optionalCodeSchema,
  // MTN's specification has an object here, but its live service sends a string.
  reason: z
    .preprocess((reason) => fieldOf(reason, 'code') ?? reason, optionalCodeSchema)
    .optional(),
})
const activeSchema = z.union([
  z.boolean(),
  z.object({ result: z.boolean() }).transform(({ result }) => result),
])
const balanceSchema = z.object({ availableBalance: amountSchema, currency: z.literal('XOF') })
const nameSchema = z.object({ given_name: z.string().nullish(), family_name: z.string().nullish() })

function errorCodeOf(reply: Reply): string | undefined {
  return fieldOf(parseJson(reply.text), 'code')
}

function isUnknownToMtn(reply: Reply): boolean {
  return reply.status === 404 && errorCodeOf(reply) === 'RESOURCE_NOT_FOUND'
}

function reportOf(order: Order, reply: Reply): Report {
  const { status, reason, amount, currency, ...ids } = readReply(reply, statusSchema)
  const facts = {
    providerRef: ids.financialTransactionId,
    echo: { reference: ids.externalId, amount, currency },
  }
  if (status === 'SUCCESSFUL') return { ...facts, state: 'succeeded' }
  if (status === 'PENDING' || status === 'CREATED') return { ...facts, state: 'pending' }
  if (status !== 'FAILED') return unknown(`status: ${status}`)
  return { ...facts, ...failed(order, failures.get(reason) ?? 'provider_error', reason ?? status) }
}

export function createMtn(
  country: MtnCountry,
  settings: MtnSettings,
  options: WireOptions,
): RealProvider {
  const id = `mtn-${country.toLowerCase()}`
  const { URL, COLLECTION, DISBURSEMENT } = settings
  const wire = createWire(id, options, settings)
  const collection = connectProduct(wire, country, `${URL}/collection`, COLLECTION)
  const disbursement =
    DISBURSEMENT && connectProduct(wire, country, `${URL}/disbursement`, DISBURSEMENT)

  function productFor(direction: Direction): typeof wire {
    const product = direction === 'collect' ? collection : disbursement
    if (!product) throw fault('disbursement is not set up')
    return product
  }

  function askStatus(direction: Direction, reference: string): Promise<Reply> {
    const url = `${forms[direction].path}/${reference}`
    return productFor(direction)({ operation: 'status', url })
  }

  async function submit(order: Order): Promise<Report> {
    const { path, party } = forms[order.direction]
    const reply = await productFor(order.direction)({
      operation: path,
      method: 'POST',
      url: path,
      headers: { 'X-Reference-Id': order.reference, 'X-Callback-Url': order.callbackUrl },
      data: {
        amount: String(order.amount),
        currency: 'XOF',
        externalId: order.reference,
        [party]: { partyIdType: 'MSISDN', partyId: withoutPlus(order.account) },
        payerMessage: labelOf(order),
        payeeNote: labelOf(order),
      },
    })
    if (reply.status === 202) return { state: 'pending' }

    const code = errorCodeOf(reply)
    if (code) options.log.warn({ peer: id, code }, 'order not accepted')
    // This may be a repeat of a try that did arrive, so MTN's record outranks its refusal.
    const record = await askStatus(order.direction, order.reference).catch(stopAfterSending)
    if (!isUnknownToMtn(record)) return reportOf(order, record)
    const reason = refusals.get(code) ?? (reply.status === 400 ? 'provider_error' : undefined)
    if (!reason) throw unexpected(reply)
    return failed(order, reason, code ?? `HTTP ${reply.status}`)
  }

  async function lookUpHolder(msisdn: string): Promise<Holder> {
    const number = withoutPlus(msisdn)
    const [active, name] = await Promise.all([
      collection({ operation: 'active', url: `accountholder/msisdn/${number}/active` }),
      collection({ operation: 'name', url: `accountholder/MSISDN/${number}/basicuserinfo` }),
    ])
    if (isUnknownToMtn(active) || !readReply(active, activeSchema)) return { state: 'missing' }
    const { given_name, family_name } = readReply(name, nameSchema)
    return holderNamed(given_name, family_name)
  }

  async function probe(direction: Direction): Promise<void> {
    const reply = await askStatus(direction, randomUUID())
    if (isUnknownToMtn(reply)) return
    throw fault(`status: HTTP ${reply.status} ${errorCodeOf(reply) ?? 'with no code'}`)
  }

  async function readBalance(direction: Direction): Promise<number> {
    const reply = await productFor(direction)({ operation: 'balance', url: 'account/balance' })
    return readReply(reply, balanceSchema).availableBalance
  }

  const directions: Direction[] = disbursement ? ['collect', 'payout'] : ['collect']
  return defineProvider({
    id,
    kind: 'mtn',
    countries: [country],
    nextStep: 'approve',
    canPayOut: disbursement !== undefined,
    payoutNeeds: `the three MTN_${country}_DISBURSEMENT keys`,
    refusesRepeats: true,
    submit,
    check: async (order) => reportOf(order, await askStatus(order.direction, order.reference)),
    lookUpHolder,
    readCallback: ({ body }) => fieldOf(body, 'externalId') ?? null,
    probes: directions.map((direction) => ({
      subject: forms[direction].keys,
      direction,
      run: () => probe(direction),
    })),
    balances: Object.fromEntries(directions.map((each) => [each, () => readBalance(each)])),
  })
}
