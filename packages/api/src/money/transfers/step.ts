import { isUnderWay, type Transaction } from '@snp/contract'
import { transfers, users } from '@snp/db'
import { type Order, type Provider, type Report, shorten } from '@snp/providers'
import { eq } from 'drizzle-orm'
import type { Deps } from '../../platform/deps'
import { found } from '../../platform/refusal'
import { changeTransaction } from '../ledger/books'
import { writeBooks } from '../ledger/write'
import { type Channel, channelOf } from '../pauses/channels'
import { noteAnswer, noteUnknownStatus } from '../pauses/health'
import { isChannelPaused } from '../pauses/pauses'
import { askProvider, meetProvider, providerNamed, returnUrlOf } from '../providers'
import { directionOf, memoOf, readTransfer, type Transfer } from './read'
import { awaitsCode, isOverdue, isWorthRepeating } from './schedule'
import { type Finding, settle } from './settle'
import { inTurn } from './turn'

/** Until then, an operator may simply not have recorded the order yet. */
const usualWaitSeconds = 60

const neverSent: Report = {
  state: 'failed',
  reason: 'provider_error',
  cause: 'Paused before it was sent',
}

async function orderOf(deps: Deps, { transaction, job }: Transfer): Promise<Order> {
  const { db, clock, vault, publicUrl } = deps
  const [member] = await db
    .select({ language: users.language })
    .from(users)
    .where(eq(users.id, transaction.userId))
  const { language } = found(member)
  return {
    reference: job.reference,
    direction: directionOf(transaction),
    amount: transaction.amount,
    account: vault.open(job.sealedAccount),
    ageSeconds: (clock.now().getTime() - transaction.createdAt.getTime()) / 1000,
    language,
    serviceName: deps.service.name,
    callbackUrl: `${publicUrl}/callbacks/${job.providerId}`,
    returnUrl: returnUrlOf(deps, language, job.reference),
    code: job.sealedCode ? vault.open(job.sealedCode) : undefined,
    memo: memoOf(vault, job),
  }
}

async function record(
  deps: Deps,
  { transaction, job }: Transfer,
  finding: Finding,
): Promise<Transaction> {
  const { id, userId: memberId, type } = transaction
  const recorded = await writeBooks(deps, [memberId], (books) => settle(books, id, finding))
  const { providerRef } = recorded
  // After a restore, only this line says whose wallet a line of the statement belongs to.
  if (finding.from === 'submit' || providerRef !== transaction.providerRef) {
    const references = [job.reference, shorten(job.reference), providerRef]
    deps.log.info({ memberId, type, providerId: job.providerId, references }, 'transfer')
  }
  return recorded
}

/**
 * Commits the mark that a call is about to be made. It is null when the transfer has ended or
 * another worker took this turn, so not even a lapsed lease can lead to a second first call.
 * A transfer also stops here during a pause, and a payout while its member is suspended.
 */
function markSubmitted(deps: Deps, channel: Channel, seen: Transfer): Promise<Transfer | null> {
  const { id, userId } = seen.transaction
  return writeBooks(deps, [userId], async (books) => {
    const { transaction, job } = await readTransfer(books.tx, id)
    if (job.submissions !== seen.job.submissions || !isUnderWay(transaction)) return null
    if (awaitsCode(transaction) || isOverdue(transaction, books.now)) return null
    const isSuspended = books.owners.get(userId)?.status === 'suspended'
    if (isSuspended && transaction.type === 'withdrawal') return null
    if (books.isPaused || job.isRestored) return null
    if (await isChannelPaused(books.tx, channel)) {
      // The order was never sent, so fail it now rather than make the member wait for the pause to
      // end.
      if (job.submissions === 0) await settle(books, id, { from: 'submit', report: neverSent })
      return null
    }
    await books.tx
      .update(transfers)
      .set({ submissions: job.submissions + 1 })
      .where(eq(transfers.transactionId, id))
    if (job.submissions === 0) changeTransaction(books, transaction, {}, ['submitted'])
    return { transaction, job }
  })
}

async function send(deps: Deps, channel: Channel, seen: Transfer): Promise<Transaction> {
  // Build the order first. If that failed after the mark, an unsent transfer would look as if it
  // were sent.
  const order = await orderOf(deps, seen)
  const marked = await markSubmitted(deps, channel, seen)
  if (!marked) return record(deps, seen, { from: 'clock' })
  const { sealedCode } = marked.job
  const code = sealedCode ? deps.vault.open(sealedCode) : undefined
  const report = await askProvider(deps, () => channel.provider.submit({ ...order, code }))
  const recorded = await record(deps, marked, { from: 'submit', report })
  await noteAnswer(deps, channel, recorded.userId, report)
  return recorded
}

function submit(deps: Deps, provider: Provider, seen: Transfer): Promise<Transaction> {
  const channel = channelOf(provider, directionOf(seen.transaction))
  const work = (): Promise<Transaction> => send(deps, channel, seen)
  return provider.hasPayoutPin && channel.direction === 'payout'
    ? inTurn(deps, provider, work)
    : work()
}

async function check(
  deps: Deps,
  provider: Provider,
  transfer: Transfer,
): Promise<[Report, Transaction]> {
  const order = await orderOf(deps, transfer)
  const report = await askProvider(deps, () => provider.check(order))
  const checked = await record(deps, transfer, { from: 'check', report })
  const channel = channelOf(provider, order.direction)
  if (report.state === 'unknown') {
    if (isUnderWay(checked) && order.ageSeconds >= usualWaitSeconds)
      await noteUnknownStatus(deps, channel)
  } else if (isUnderWay(transfer.transaction) && !isUnderWay(checked)) {
    await noteAnswer(deps, channel, checked.userId, report)
  }
  return [report, checked]
}

/** Asks for the status and books the answer. Unlike a step, it never sends the order. */
export async function askForStatus(deps: Deps, transactionId: string): Promise<void> {
  const transfer = await readTransfer(deps.db, transactionId)
  const { transaction, job } = transfer
  const configured = providerNamed(deps, job.providerId)
  if (!configured || job.submissions === 0 || job.verdict === 'succeeded') return
  await check(deps, await meetProvider(configured, transaction.userId), transfer)
}

/** Moves a transfer on by one step. No lock is held while its provider is called. */
export async function takeStep(
  deps: Deps,
  configured: Provider,
  transactionId: string,
): Promise<Transaction> {
  const transfer = await readTransfer(deps.db, transactionId)
  const { transaction, job } = transfer
  if (job.verdict === 'succeeded') return record(deps, transfer, { from: 'clock' })
  const provider = await meetProvider(configured, transaction.userId)
  if (job.submissions === 0) return submit(deps, provider, transfer)

  const [report, checked] = await check(deps, provider, transfer)
  const mayNotHaveArrived =
    report.state === 'unknown' &&
    isUnderWay(checked) &&
    isWorthRepeating(transaction, deps.clock.now())
  return mayNotHaveArrived && provider.refusesRepeats ? submit(deps, provider, transfer) : checked
}
