import type { FailureReason } from '@snp/contract'
import { z } from 'zod'
import type { Order, Report } from '../provider'
import { failed, meaning, unknown } from '../shared/adapter'
import {
  amountSchema,
  codeSchema,
  optionalCodeSchema,
  parseJson,
  readReply,
} from '../shared/replies'
import type { Reply } from '../shared/wire'

export const transactionSchema = z.object({
  status: codeSchema,
  statusReason: z.string().optional().catch(undefined),
  reference: codeSchema.nullish(),
  transactionId: optionalCodeSchema,
  amount: z.object({ value: amountSchema, unit: codeSchema }).nullish(),
})
export const searchSchema = z.array(transactionSchema)

const problemSchema = z.object({ code: codeSchema, detail: z.string().catch('') })

/** The only PIN that we send is our own: it must be changed, was wrong, or is now blocked. */
const pinCodes = [2010, 2011, 2012, 2013]

/** Every code that the specification gives with a 4xx. In a payout, the payer is the service. */
const refusals = new Map([
  ...meaning('account_unavailable', [2000, 2001, 2043]),
  ...meaning('low_funds', [2020, 2021, 2031]),
  ...meaning('operator_limit', [2022, 2023, 2025, 2030, 2040]),
  ...meaning('wrong_code', [2050, 2051, 2052]),
  ...meaning('provider_error', [...pinCodes, 2024, 2041, 2042, 4003, 4004, 4099]),
  ...meaning('provider_error', [9, 10, 11, 20, 21, 22, 23, 24, 25, 26, 27, 28, 60, 61]),
])
const failures = new Map<string, FailureReason>([
  ['FAILED', 'provider_error'],
  ['REJECTED', 'declined'],
  ['CANCELLED', 'declined'],
])
const pendingStatuses = ['PRE_INITIATED', 'INITIATED', 'PENDING', 'ACCEPTED']

export function reportOf(order: Order, transaction: z.infer<typeof transactionSchema>): Report {
  const { status, statusReason, reference, transactionId, amount } = transaction
  const facts = {
    providerRef: transactionId,
    memo: transactionId ? { transactionId } : undefined,
    echo: { reference: reference ?? undefined, amount: amount?.value, currency: amount?.unit },
  }
  if (status === 'SUCCESS') return { ...facts, state: 'succeeded' }
  if (pendingStatuses.includes(status)) return { ...facts, state: 'pending' }
  const reason = failures.get(status)
  if (!reason) return unknown(`status: ${status}`)
  const isShort = /insuffi/i.test(statusReason ?? '')
  return { ...facts, ...failed(order, isShort ? 'low_funds' : reason, status, statusReason) }
}

/** Any 5xx is left out: it may hide a payment that is under way. */
function problemOf(reply: Reply): z.infer<typeof problemSchema> | undefined {
  const isRefusal = reply.status >= 400 && reply.status < 500
  return isRefusal ? problemSchema.safeParse(parseJson(reply.text)).data : undefined
}

export function isAccountMissing(reply: Reply): boolean {
  return refusals.get(problemOf(reply)?.code ?? '') === 'account_unavailable'
}

export function readRefusal(order: Order, reply: Reply): Report | undefined {
  if (reply.status === 401) return failed(order, 'provider_error', 'HTTP 401')
  const problem = problemOf(reply)
  if (!problem) return undefined
  const reason = refusals.get(problem.code)
  if (!reason) return unknown(`${reply.operation}: code ${problem.code}`)
  const failure = failed(order, reason, `code ${problem.code}`, problem.detail)
  return pinCodes.includes(Number(problem.code)) ? { ...failure, ourFault: 'pin' } : failure
}

/** A link can be tried more than once: a success outranks the rest, and a failure ranks last. */
export function readSearch(order: Order, reply: Reply): Report | undefined {
  const reports = readReply(reply, searchSchema)
    .filter(({ reference }) => reference === order.reference)
    .map((transaction) => reportOf(order, transaction))
  return (
    reports.find(({ state }) => state === 'succeeded') ??
    reports.find(({ state }) => state !== 'failed') ??
    reports[0]
  )
}
