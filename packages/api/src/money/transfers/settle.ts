import { type FailureReason, isUnderWay, type TimelineStep, type Transaction } from '@snp/contract'
import { type TransactionRow, transfers } from '@snp/db'
import type { Report } from '@snp/providers'
import { eq, sql } from 'drizzle-orm'
import { found, refuse } from '../../platform/refusal'
import {
  type Books,
  changeTransaction,
  latestOf,
  type TransactionChange,
  viewTransaction,
  walletOf,
} from '../ledger/books'
import { dropDebt, openDebt } from '../ledger/debts'
import { aliasDigestOf, isAccepted, memoOf, readTransfer, type Transfer } from './read'
import { isOverdue, nextLookAt } from './schedule'
import { adjustSuspense, bookSuspense, type Remedy, remediesFor, walletRemedyFor } from './suspense'

/** What was learned about a transfer. A callback is never one: it only leads to a `check`. */
export type Finding =
  | { from: 'submit' | 'check'; report: Report }
  | { from: 'operator'; outcome: 'completed' | 'failed' }
  | { from: 'suspense'; remedy: Remedy }
  | { from: 'clock' }

/** A transfer as it is being decided, with what its member will be told. */
interface Decision extends Transfer {
  stored: TransactionRow
  change: TransactionChange
  steps: TimelineStep[]
}

function tell(decision: Decision, change: TransactionChange, ...steps: TimelineStep[]): void {
  Object.assign(decision.change, change)
  decision.transaction = { ...decision.transaction, ...change }
  decision.steps.push(...steps)
}

function complete(decision: Decision): void {
  tell(decision, { status: 'completed', nextStep: null, failureReason: null }, 'completed')
}

function fail(decision: Decision, failureReason: FailureReason): void {
  const status = decision.transaction.type === 'deposit' ? 'failed' : 'reversed'
  tell(decision, { status, nextStep: null, failureReason }, status)
}

/** Turns an answer that cannot be trusted, such as one with the wrong amount, into `unknown`. */
function vet({ transaction, job }: Transfer, from: 'submit' | 'check', report: Report): Report {
  const {
    reference = job.reference,
    amount = transaction.amount,
    currency = 'XOF',
  } = report.echo ?? {}
  if (reference !== job.reference || amount !== transaction.amount || currency !== 'XOF') {
    return { state: 'unknown', cause: 'The answer names another reference, amount or currency' }
  }
  // A refused repeat proves nothing, since an earlier submission may have been paid.
  if (from === 'submit' && report.state === 'failed' && job.submissions > 1) {
    return { state: 'unknown', cause: `A repeated submission was refused: ${report.reason}` }
  }
  return report
}

function keepFacts({ vault, now }: Books, decision: Decision, report: Report): void {
  const { job, transaction } = decision
  const { memo, callbackAlias, providerRef } = report
  job.doubt = report.state === 'unknown' ? report.cause : null
  if (report.state === 'failed') job.failureCause = report.cause || report.reason
  if (report.state === 'succeeded') job.failureCause = null
  if (memo) job.sealedMemo = vault.seal(JSON.stringify({ ...memoOf(vault, job), ...memo }))
  if (callbackAlias) job.aliasDigest = aliasDigestOf(vault, job.providerId, callbackAlias)
  if (providerRef && providerRef !== transaction.providerRef) tell(decision, { providerRef })
  if (!isUnderWay(transaction)) return

  tell(decision, { checkedAt: now })
  const isTaken = report.state === 'pending' || report.state === 'succeeded'
  if (isTaken && !isAccepted(transaction)) tell(decision, {}, 'accepted')
  if (report.state === 'pending' && report.pageUrl) {
    tell(decision, { nextStep: { kind: 'page', url: report.pageUrl, opensApp: report.opensApp } })
  }
}

/** Gives true when this is a final answer that the provider had not given before. */
function hearProvider(books: Books, decision: Decision, report: Report): boolean {
  const { job, transaction } = decision
  if (job.verdict === 'succeeded') return false
  keepFacts(books, decision, report)
  if (report.state !== 'succeeded' && report.state !== 'failed') return false
  if (report.state === 'failed' && report.isProvisional) {
    if (transaction.status !== 'pending') return false
    job.closedAt = books.now
    fail(decision, report.reason)
    return false
  }
  const isNews = job.verdict !== report.state
  job.verdict = report.state
  if (!isUnderWay(transaction)) return isNews
  if (report.state === 'failed') fail(decision, report.reason)
  else complete(decision)
  return isNews
}

function hearOperator({ now }: Books, decision: Decision, outcome: 'completed' | 'failed'): void {
  if (!isUnderWay(decision.transaction)) throw refuse('already_settled')
  decision.job.closedAt = now
  decision.job.isClosedByHand = true
  if (outcome === 'completed') complete(decision)
  else fail(decision, 'support_decision')
}

/** Writes what has been decided so far into the books. */
function book(books: Books, decision: Decision): void {
  const { stored, change, steps } = decision
  if (Object.keys(change).length > 0) changeTransaction(books, stored, change, steps)
  Object.assign(decision, { transaction: latestOf(books, stored), change: {}, steps: [] })
}

async function applyRemedy(
  books: Books,
  decision: Decision,
  remedy: Remedy,
  report?: Report,
): Promise<void> {
  const { transaction, job } = decision
  if (remedy === 'adjust') adjustSuspense(books, decision)
  else if (remedy === 'recover') openDebt(books, transaction)
  else if (transaction.debt) await dropDebt(books, transaction)
  else if (job.verdict === 'succeeded') complete(decision)
  else fail(decision, report?.state === 'failed' ? report.reason : 'provider_error')
  book(books, decision)
}

async function saveJob({ tx, now }: Books, decision: Decision, dueAt: Date | null): Promise<void> {
  const { transactionId, sealedMemo, aliasDigest, verdict, doubt, ...job } = decision.job
  const lookAt = dueAt?.toISOString() ?? null
  await tx
    .update(transfers)
    .set({
      sealedMemo,
      aliasDigest,
      verdict,
      doubt,
      failureCause: job.failureCause,
      sealedCode: isUnderWay(decision.transaction) ? job.sealedCode : null,
      closedAt: job.closedAt,
      endedAt: job.endedAt ?? (isUnderWay(decision.transaction) ? null : now),
      isClosedByHand: job.isClosedByHand,
      suspense: job.suspense,
      adjusted: job.adjusted,
      // Keep the due time set by a callback that has just arrived. Callbacks take no wallet lock.
      dueAt: sql`case when ${transfers.isHinted} then ${transfers.dueAt} else ${lookAt}::timestamptz end`,
    })
    .where(eq(transfers.transactionId, transactionId))
}

/**
 * The one place where a transfer ends, for polls, callbacks and operators alike. `books` must hold
 * its member's wallet. Hearing the same thing twice changes nothing.
 */
export async function settle(
  books: Books,
  transactionId: string,
  finding: Finding,
): Promise<Transaction> {
  const { transaction: stored, job } = await readTransfer(books.tx, transactionId)
  const decision: Decision = { stored, transaction: stored, job, change: {}, steps: [] }
  const { balance } = walletOf(books, stored.userId)
  const owner = { ...found(books.owners.get(stored.userId)), balance }

  if (finding.from === 'operator') hearOperator(books, decision, finding.outcome)
  const report = 'report' in finding ? vet(decision, finding.from, finding.report) : undefined
  const hasNewVerdict = report && hearProvider(books, decision, report)
  if (isOverdue(decision.transaction, books.now)) {
    job.closedAt = books.now
    fail(decision, 'expired')
  }
  book(books, decision)

  // The provider's final answer overrides a time-out, a settlement by support, and its own earlier
  // answer.
  const correction = hasNewVerdict && walletRemedyFor(decision, owner)
  if (correction) await applyRemedy(books, decision, correction, report)
  if (finding.from === 'suspense') {
    if (!remediesFor(decision, owner).includes(finding.remedy)) throw refuse('action_unavailable')
    await applyRemedy(books, decision, finding.remedy)
  }
  bookSuspense(books, decision)
  const dueAt = nextLookAt(decision, books.now)
  // After support settles a transfer, ask the provider at once, so that a mistake shows right away.
  await saveJob(books, decision, dueAt && finding.from === 'operator' ? books.now : dueAt)
  return viewTransaction(books, decision.transaction)
}
