import type { FailureReason } from '@snp/contract'
import { z } from 'zod'
import type { Order, Report } from '../provider'
import { failed, unknown } from '../shared/adapter'
import {
  amountSchema,
  codeSchema,
  optionalCodeSchema,
  parseJson,
  readReply,
} from '../shared/replies'
import type { Reply } from '../shared/wire'

const transactionSchema = z.object({
  status: codeSchema,
  reference: codeSchema.nullish(),
  transactionId: optionalCodeSchema,
  amount: z.object({ value: amountSchema, unit: codeSchema }).nullish(),
})
export const searchSchema = z.array(transactionSchema)

const problemSchema = z.object({ code: codeSchema, detail: z.string().catch('') })

const refusals = new Map<string | undefined, FailureReason>([
  ['2000', 'account_unavailable'],
  ['2001', 'account_unavailable'],
  ['2013', 'account_unavailable'],
  ['2020', 'low_funds'],
  ['2021', 'low_funds'],
  ['2022', 'low_funds'],
])
const failures = new Map<string, FailureReason>([
  ['FAILED', 'provider_error'],
  ['REJECTED', 'declined'],
  ['CANCELLED', 'declined'],
])
const pendingStatuses = ['PRE_INITIATED', 'INITIATED', 'PENDING', 'ACCEPTED']

function reportOf(order: Order, transaction: z.infer<typeof transactionSchema>): Report {
  const { status, reference, transactionId, amount } = transaction
  const facts = {
    providerRef: transactionId,
    echo: { reference: reference ?? undefined, amount: amount?.value, currency: amount?.unit },
  }
  if (status === 'SUCCESS') return { ...facts, state: 'succeeded' }
  if (pendingStatuses.includes(status)) return { ...facts, state: 'pending' }
  const reason = failures.get(status)
  return reason ? { ...facts, ...failed(order, reason) } : unknown(`status: ${status}`)
}

function problemOf(reply: Reply): z.infer<typeof problemSchema> | undefined {
  const isRefusal = [400, 404, 422].includes(reply.status)
  return isRefusal ? problemSchema.safeParse(parseJson(reply.text)).data : undefined
}

export function isAccountMissing(reply: Reply): boolean {
  return refusals.get(problemOf(reply)?.code) === 'account_unavailable'
}

export function readSubmission(order: Order, reply: Reply): Report {
  if (reply.status === 401) return failed(order, 'provider_error')
  const problem = problemOf(reply)
  if (!problem) return reportOf(order, readReply(reply, transactionSchema))
  const reason = refusals.get(problem.code)
  if (reason) return failed(order, reason)
  // The list of codes is incomplete, and refunding a payout that went out would pay it twice.
  if (order.direction === 'payout') return unknown(`${reply.operation}: code ${problem.code}`)
  return failed(order, /\botp\b/i.test(problem.detail) ? 'wrong_code' : 'declined')
}

/** A reference is not known to be unique: a success outranks the rest, and a failure ranks last. */
export function readSearch(order: Order, reply: Reply): Report {
  const reports = readReply(reply, searchSchema)
    .filter(({ reference }) => reference === order.reference)
    .map((transaction) => reportOf(order, transaction))
  return (
    reports.find(({ state }) => state === 'succeeded') ??
    reports.find(({ state }) => state !== 'failed') ??
    reports[0] ??
    unknown('search: not found')
  )
}
