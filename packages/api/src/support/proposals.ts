import type { ProposalForm } from '@snp/contract/support'
import { type ProposalRow, proposals } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import type { Books } from '../money/ledger/books'
import { partiesOf, readTransactionRow } from '../money/ledger/read'
import { writeBooks } from '../money/ledger/write'
import type { Deps } from '../platform/deps'
import { found, refuse } from '../platform/refusal'
import { endDispute } from './cases'
import { logAction } from './log'
import { actionsFor, carryOut, prepare } from './money-actions'

/** Returns the proposal's id. Its own proposer asking again gets the same one. */
export async function propose(
  deps: Deps,
  proposerId: string,
  id: string,
  { action, reason }: ProposalForm,
): Promise<string> {
  return writeBooks(deps, await partiesOf(deps.db, id), async (books) => {
    const { tx, now, vault } = books
    const row = await readTransactionRow(tx, id)
    if (!(await actionsFor(tx, now, row)).includes(action)) throw refuse('action_unavailable')

    const transactionId = row.type === 'receipt' ? found(row.pairId) : id
    const [pending] = await tx
      .select()
      .from(proposals)
      .where(and(eq(proposals.transactionId, transactionId), eq(proposals.state, 'pending')))
    if (pending?.proposerId === proposerId && pending.action === action) return pending.id
    if (pending) throw refuse('proposal_pending')

    const proposal = { id: uuid(), transactionId, action, proposerId }
    await tx
      .insert(proposals)
      .values({ ...proposal, sealedReason: vault.seal(reason), state: 'pending' })
    await logAction(books, proposerId, `proposal.${action}`, { targetId: transactionId, reason })
    return proposal.id
  })
}

interface Verdict {
  deciderId: string
  state: 'approved' | 'rejected'
  reason?: string
}

async function readProposal({ db }: Deps, id: string): Promise<ProposalRow> {
  const [proposal] = await db.select().from(proposals).where(eq(proposals.id, id))
  return found(proposal)
}

/** The verdict, its effect and its log line are one commit, so a repeat finds nothing to do. */
async function decide(
  deps: Deps,
  id: string,
  { deciderId, state, reason }: Verdict,
  apply?: (books: Books) => Promise<void>,
): Promise<void> {
  const isThis = eq(proposals.id, id)
  const { transactionId } = await readProposal(deps, id)
  await writeBooks(deps, await partiesOf(deps.db, transactionId), async (books) => {
    // Locked too, since disabling its proposer rejects it without any wallet.
    const proposal = found((await books.tx.select().from(proposals).where(isThis).for('update'))[0])
    if (proposal.state === state) return
    if (proposal.state !== 'pending') throw refuse('already_decided')
    await apply?.(books)
    await books.tx.update(proposals).set({ state, deciderId }).where(isThis)
    await logAction(books, deciderId, `proposal.${state}`, { targetId: transactionId, reason })
  })
}

export async function approveProposal(deps: Deps, deciderId: string, id: string): Promise<void> {
  const { action, transactionId, proposerId, state } = await readProposal(deps, id)
  if (state === 'pending' && proposerId !== deciderId) await prepare(deps, action, transactionId)
  await decide(deps, id, { deciderId, state: 'approved' }, async (books) => {
    if (proposerId === deciderId) throw refuse('second_operator_needed')
    if (!(await carryOut(books, action, transactionId))) return
    const moved = await readTransactionRow(books.tx, transactionId)
    const other = moved.pairId ? [await readTransactionRow(books.tx, moved.pairId)] : []
    for (const half of [moved, ...other]) {
      if (half.disputeState === 'open') await endDispute(books, half.id, 'resolved')
    }
  })
}

export function rejectProposal(
  deps: Deps,
  deciderId: string,
  id: string,
  reason: string,
): Promise<void> {
  return decide(deps, id, { deciderId, state: 'rejected', reason })
}
