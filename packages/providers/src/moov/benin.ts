import { createCipheriv, randomUUID } from 'node:crypto'
import { z } from 'zod'
import type { Holder, Order, Report } from '../provider'
import { defineProvider, failed, holderNamed, type RealProvider, unknown } from '../shared/adapter'
import { fault } from '../shared/fault'
import { echoOf, labelOf, shorten, withoutPlus } from '../shared/formats'
import { amountSchema, codeSchema, optionalCodeSchema, readReply } from '../shared/replies'
import { operatorSchema, secureAddressSchema } from '../shared/settings'
import { createWire, timeoutsMs, type WireOptions } from '../shared/wire'
import { failures, refusals, statuses } from './benin-statuses'
import { readEnvelope, writeEnvelope } from './soap'

const liveUrl = 'https://apimarchand.moov-africa.bj'

export const moovBeninSettingsSchema = operatorSchema(
  {
    URL: secureAddressSchema.default(liveUrl),
    USERNAME: z.string(),
    PASSWORD: z.string(),
    ENCRYPTION_KEY: z.string().regex(/^[ -~]{32}$/, 'must be the 32 characters that Moov gave'),
    /** The service's own account, whose balance is then read. */
    ACCOUNT_NUMBER: z
      .string()
      .regex(/^229\d{8,10}$/, 'must be digits that start with 229')
      .optional(),
  },
  liveUrl,
)
type Settings = z.infer<typeof moovBeninSettingsSchema>

/** Answered once the member has accepted or refused, unlike `PushWithPending`. */
const pushOperation = 'Push'

const answerSchema = z.object({
  status: codeSchema,
  description: z.string().optional(),
  /** Moov's own id. */
  referenceid: optionalCodeSchema,
  /** Our reference, in the reply to a payout. */
  transactionid: optionalCodeSchema,
  balance: amountSchema.optional().catch(undefined),
  firstname: z.string().optional(),
  lastname: z.string().optional(),
  subscriberstatus: z.string().optional(),
})
type Answer = z.infer<typeof answerSchema>

/** The zero IV is Moov's rule. The result is a fixed secret, like a password. */
function tokenOf({ USERNAME, PASSWORD, ENCRYPTION_KEY }: Settings): string {
  const cipher = createCipheriv('aes-256-cbc', ENCRYPTION_KEY, Buffer.alloc(16))
  const encrypted = [cipher.update(`0:${USERNAME}:${PASSWORD}`), cipher.final()]
  return Buffer.concat(encrypted).toString('base64')
}

function verdictOf(order: Order, { status }: Answer, reasons: typeof failures): Report {
  if (status === statuses.done) return { state: 'succeeded' }
  if (status === statuses.pending) return { state: 'pending' }
  const reason = reasons.get(status)
  return reason ? failed(order, reason, `status ${status}`) : unknown(`status ${status}`)
}

export function createMoovBenin(settings: Settings, options: WireOptions): RealProvider {
  const id = 'moov-bj'
  const wire = createWire(id, options, settings)
  const token = tokenOf(settings)

  async function call(operation: string, children: object): Promise<Answer> {
    const reply = await wire({
      operation,
      timeoutMs: operation === pushOperation ? timeoutsMs.prompt : undefined,
      method: 'POST',
      url: `${settings.URL}/com.tlc.merchant.api/UssdPush`,
      headers: { 'Content-Type': 'application/xml; charset=utf-8', Accept: '*/*' },
      data: writeEnvelope(operation, { token, ...children }),
    })
    return readReply(reply, answerSchema, (xml) => readEnvelope(operation, xml))
  }

  function push(order: Order): Promise<Answer> {
    return call(pushOperation, {
      msisdn: withoutPlus(order.account),
      message: labelOf(order),
      amount: order.amount,
      externaldata1: shorten(order.reference),
      externaldata2: '',
      fee: 0,
    })
  }

  function transfer(order: Order): Promise<Answer> {
    return call('transferFlooz', {
      request: {
        destination: withoutPlus(order.account),
        amount: order.amount,
        referenceid: shorten(order.reference),
        walletid: 0,
        extendeddata: labelOf(order),
      },
    })
  }

  function askStatus(transid: string): Promise<Answer> {
    return call('getTransactionStatus', { request: { transid } })
  }

  async function submit(order: Order): Promise<Report> {
    const answer = await (order.direction === 'collect' ? push(order) : transfer(order))
    const { referenceid, transactionid } = answer
    const report: Report = {
      ...verdictOf(order, answer, refusals),
      providerRef: referenceid,
      memo: referenceid ? { referenceid } : undefined,
      echo: { reference: echoOf(order, shorten(order.reference), transactionid) },
    }
    // Moov also says this when it has only stopped waiting for the member, who may still approve.
    const mayBePaid = order.direction === 'collect' && answer.status === statuses.promptEnded
    return report.state === 'failed' ? { ...report, isProvisional: mayBePaid } : report
  }

  async function check(order: Order): Promise<Report> {
    const moovId = order.memo.referenceid
    const answer = await askStatus(moovId ?? shorten(order.reference))
    const { status, description, referenceid } = answer
    // Status 0 may only mean that the query worked, so the description must say success too.
    if (
      status === statuses.done &&
      description &&
      !/^(succ|transaction complet)/i.test(description)
    ) {
      return unknown('status 0, but not described as a success')
    }
    const facts = moovId
      ? { echo: { reference: echoOf(order, moovId, referenceid) } }
      : { providerRef: referenceid }
    return { ...verdictOf(order, answer, failures), ...facts }
  }

  async function lookUpHolder(msisdn: string): Promise<Holder> {
    const answer = await call('getMobileAccountStatus', {
      request: { msisdn: withoutPlus(msisdn) },
    })
    if (refusals.get(answer.status) === 'account_unavailable') return { state: 'missing' }
    if (answer.status !== statuses.done) return unknown(`look-up: status ${answer.status}`)
    if (answer.subscriberstatus !== 'ACTIVE') return { state: 'missing' }
    return holderNamed(answer.firstname, answer.lastname)
  }

  async function probe(): Promise<void> {
    const { status } = await askStatus(shorten(randomUUID()))
    if (status !== statuses.unknownTransaction)
      throw fault(`getTransactionStatus: status ${status}`)
  }

  async function readBalance(msisdn: string): Promise<number> {
    const { status, balance } = await call('getBalance', { request: { msisdn } })
    if (status !== statuses.done || balance === undefined)
      throw fault(`getBalance: status ${status}`)
    return balance
  }

  const { ACCOUNT_NUMBER } = settings
  return defineProvider({
    id,
    kind: 'moov',
    countries: ['BJ'],
    nextStep: 'approve',
    canPayOut: true,
    refusesRepeats: false,
    submit,
    check,
    lookUpHolder,
    readCallback: () => null,
    probes: [{ subject: 'user name, password and key', run: probe }],
    balances: { payout: ACCOUNT_NUMBER ? () => readBalance(ACCOUNT_NUMBER) : undefined },
  })
}
