import { transferLimits } from '@snp/contract'
import type { TransactionRow } from '@snp/db'
import { day, minute, secondsAfter } from '../../platform/clock'
import { isAccepted, type Transfer } from './read'

const eager = { everySeconds: 10, forSeconds: 5 * minute }
const patientEverySeconds = 5 * minute
const watchAfterClosingSeconds = 30 * day

/** Sorts ahead of every poll, so that a backlog never delays what a member is watching. */
export const dueAtOnce = new Date(0)

export function awaitsCode({ nextStep }: TransactionRow): boolean {
  return nextStep?.kind === 'code'
}

/** When a pending top-up is given up. A withdrawal never is: its money may have left. */
export function deadlineOf(transaction: TransactionRow): Date | null {
  if (transaction.status !== 'pending') return null
  const { codeWaitSeconds, topUpWaitSeconds } = transferLimits
  const wait = awaitsCode(transaction) ? codeWaitSeconds : topUpWaitSeconds
  return secondsAfter(transaction.createdAt, wait)
}

export function isOverdue(transaction: TransactionRow, now: Date): boolean {
  const deadline = deadlineOf(transaction)
  return deadline !== null && now >= deadline
}

/** The wait starts when the provider is first told, which a code or an outage can delay. */
function secondsWaited({ timeline, createdAt }: TransactionRow, now: Date): number {
  const since = timeline.find(({ step }) => step === 'submitted')?.at ?? createdAt
  return (now.getTime() - new Date(since).getTime()) / 1000
}

/** Whether to resend an order. Top-ups stop sooner, since a late prompt would surprise the member. */
export function isWorthRepeating(transaction: TransactionRow, now: Date): boolean {
  const limit = transaction.type === 'deposit' ? eager.forSeconds : day
  return !isAccepted(transaction) && secondsWaited(transaction, now) < limit
}

/** When to look at a transfer next, or null when there is nothing more to learn. */
export function nextLookAt({ transaction, job }: Transfer, now: Date): Date | null {
  if (job.verdict) return null
  const isFresh = secondsWaited(transaction, now) < eager.forSeconds
  const poll = secondsAfter(now, isFresh ? eager.everySeconds : patientEverySeconds)
  if (job.closedAt) {
    const isWatched =
      job.submissions > 0 && now < secondsAfter(job.closedAt, watchAfterClosingSeconds)
    if (!isWatched) return null
    // A transfer ended by support or by a time-out is polled as usual for a day, and daily after
    // that.
    const since = job.isClosedByHand ? job.closedAt : transaction.createdAt
    return now < secondsAfter(since, day) ? poll : secondsAfter(now, day)
  }
  const deadline = deadlineOf(transaction)
  if (awaitsCode(transaction)) return deadline
  return deadline && deadline < poll ? deadline : poll
}
