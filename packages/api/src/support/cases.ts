import { maxPageSize } from '@snp/contract'
import type { CaseFile, DisputeClosing, MoneyAction } from '@snp/contract/support'
import { disputes, operatorLog, proposals, transfers, users } from '@snp/db'
import { eq, inArray } from 'drizzle-orm'
import { raiseAlert } from '../alerts/raise'
import { closeDispute } from '../money/disputes/disputes'
import type { Books } from '../money/ledger/books'
import { partiesOf, readTransactionRow } from '../money/ledger/read'
import { toTransaction } from '../money/ledger/views'
import { writeBooks } from '../money/ledger/write'
import type { Deps } from '../platform/deps'
import { found, refuse } from '../platform/refusal'
import { logAction, logView, readLog } from './log'
import { toMemberFile } from './members'
import { actionsFor, readReversible } from './money-actions'
import { readPending } from './pending'

export async function readCase(deps: Deps, operatorId: string, id: string): Promise<CaseFile> {
  const { db, vault } = deps
  const row = await readTransactionRow(db, id)
  await logView(deps, operatorId, 'case.viewed', id)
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
  const isAbout = inArray(proposals.transactionId, halves)
  const [proposal = null] = await readPending<MoneyAction>(deps, operatorId, isAbout)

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
          failureCause: job.failureCause,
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
    proposal,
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
