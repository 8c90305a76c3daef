import { maxPageSize } from '@snp/contract'
import type { CaseFile, DisputeClosing } from '@snp/contract/support'
import { disputes, operatorLog, operators, proposals, transfers, users } from '@snp/db'
import { and, eq, gt, inArray } from 'drizzle-orm'
import { raiseAlert } from '../alerts/raise'
import { closeDispute } from '../money/disputes/disputes'
import type { Books } from '../money/ledger/books'
import { partiesOf, readTransactionRow } from '../money/ledger/read'
import { toTransaction } from '../money/ledger/views'
import { writeBooks } from '../money/ledger/write'
import { hour, secondsAfter } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { found, refuse } from '../platform/refusal'
import { logAction, penOf, readLog } from './log'
import { toMemberFile } from './members'
import { actionsFor, readReversible } from './money-actions'

/** Payments are private, so a look is logged too: once an hour, as the console keeps asking. */
async function logView(deps: Deps, operatorId: string, targetId: string): Promise<void> {
  const isRecent = and(
    eq(operatorLog.targetId, targetId),
    eq(operatorLog.operatorId, operatorId),
    eq(operatorLog.action, 'case.viewed'),
    gt(operatorLog.createdAt, secondsAfter(deps.clock.now(), -hour)),
  )
  if ((await deps.db.$count(operatorLog, isRecent)) > 0) return
  await logAction(penOf(deps, deps.db), operatorId, 'case.viewed', { targetId })
}

export async function readCase(deps: Deps, operatorId: string, id: string): Promise<CaseFile> {
  const { db, vault } = deps
  const row = await readTransactionRow(db, id)
  await logView(deps, operatorId, id)
  const halves = [id, row.pairId ?? id]

  const people = await db
    .select()
    .from(users)
    .where(inArray(users.id, [row.userId, row.counterpartyId ?? row.userId]))
  const counterparty = people.find((user) => user.id === row.counterpartyId) ?? null
  const [job] = await db.select().from(transfers).where(eq(transfers.transactionId, id))
  const disputeRows = await db
    .select()
    .from(disputes)
    .where(inArray(disputes.transactionId, halves))
    .orderBy(disputes.createdAt)
  const [pending] = await db
    .select({ proposal: proposals, proposerName: operators.name })
    .from(proposals)
    .innerJoin(operators, eq(operators.id, proposals.proposerId))
    .where(and(inArray(proposals.transactionId, halves), eq(proposals.state, 'pending')))

  return {
    transaction: toTransaction(vault, row, counterparty),
    owner: toMemberFile(found(people.find((user) => user.id === row.userId))),
    counterparty: counterparty && toMemberFile(counterparty),
    transfer: job
      ? {
          providerId: job.providerId,
          reference: job.reference,
          verdict: job.verdict,
          doubt: job.doubt,
          suspense: job.suspense,
        }
      : null,
    disputes: disputeRows.map(({ id, transactionId, reason, state, sealedMessage, createdAt }) => ({
      id,
      transactionId,
      reason,
      state,
      message: sealedMessage && vault.open(sealedMessage),
      createdAt: createdAt.toISOString(),
    })),
    reversible: await readReversible(db, row),
    actions: await actionsFor(db, deps.clock.now(), row),
    proposal: pending
      ? {
          id: pending.proposal.id,
          action: pending.proposal.action,
          reason: vault.open(pending.proposal.sealedReason),
          proposerName: pending.proposerName,
          isOwn: pending.proposal.proposerId === operatorId,
        }
      : null,
    log: await readLog(deps, inArray(operatorLog.targetId, halves), maxPageSize),
  }
}

/** Closes a transaction's open dispute and tells its member. */
export async function endDispute(
  books: Books,
  transactionId: string,
  state: DisputeClosing['state'],
): Promise<void> {
  const { userId } = await closeDispute(books, transactionId, state)
  await raiseAlert(books, { userId, event: `dispute.${state}`, refId: transactionId })
}

export async function decideDispute(
  deps: Deps,
  operatorId: string,
  targetId: string,
  { state, reason }: DisputeClosing,
): Promise<void> {
  await writeBooks(deps, await partiesOf(deps.db, targetId), async (books) => {
    const before = found((await readTransactionRow(books.tx, targetId)).disputeState)
    if (before === state) return
    if (before !== 'open') throw refuse('already_decided')
    await endDispute(books, targetId, state)
    await logAction(books, operatorId, `dispute.${state}`, { targetId, reason })
  })
}
