import { lookUp } from '../core/look-up'
import type { Transaction } from '../transaction'
import { isUnderWay } from '../transaction-states'
import { transferLimits } from '../transfers'
import { type HeldEnding, type Outcome, outcomeOf } from './outcome'

/** What is known of a transfer that is still under way. */
type Stage =
  | 'deposit.starting'
  | 'deposit.approve'
  | 'deposit.page'
  | 'deposit.code'
  | 'deposit.unheard'
  | 'deposit.late'
  | 'deposit.lateUnheard'
  | 'withdrawal.late'

/** Outcomes that read differently when the payment went to a phone number. */
const toNumberSituations = {
  'send.completed': 'send.accepted',
  'withdrawal.completed': 'payout.completed',
  'withdrawal.reversed': 'payout.reversed',
} as const

export type NumberSituation =
  (typeof toNumberSituations)[keyof typeof toNumberSituations] | `send.${'pending' | HeldEnding}`

/** An outcome, or for a transfer under way its stage. Everything shown follows from it. */
export type Situation = Outcome | Stage | NumberSituation

/** When a transfer that is still under way becomes late, in milliseconds. */
export function lateAtOf({ createdAt }: Transaction): number {
  return Date.parse(createdAt) + transferLimits.stuckAfterSeconds * 1000
}

function stageOf(transaction: Transaction, now: number): Stage | null {
  const { type, nextStep, timeline, checkedAt } = transaction
  const has = (wanted: string): boolean => timeline.some(({ step }) => step === wanted)
  const isLate = now >= lateAtOf(transaction)
  if (type === 'withdrawal') return isLate ? 'withdrawal.late' : null
  if (type !== 'deposit') return null
  if (nextStep?.kind === 'code') return 'deposit.code'
  if (isLate) return has('accepted') ? 'deposit.late' : 'deposit.lateUnheard'
  if (!has('submitted')) return 'deposit.starting'
  // Some operators answer an order only after the member approves, so it is "unheard" only after a
  // poll.
  if (checkedAt && !has('accepted')) return 'deposit.unheard'
  if (nextStep?.kind === 'page') return 'deposit.page'
  return nextStep?.kind === 'approve' ? 'deposit.approve' : null
}

/** `now` is the server's time, in milliseconds. */
export function situationOf(transaction: Transaction, now: number): Situation {
  const outcome = outcomeOf(transaction)
  const isWaiting = outcome !== 'unknown' && isUnderWay(transaction)
  if (isWaiting) return stageOf(transaction, now) ?? outcome
  return (transaction.toNumber && lookUp(toNumberSituations, outcome)) || outcome
}
