import type {
  AccountProposalForm,
  LoggedAction,
  MoneyAction,
  ProposalForm,
} from '@snp/contract/support'
import { type ProposalRow, proposals } from '@snp/db'
import { and, eq, type SQL } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { isNumberTaken } from '../account/number'
import { applyBooking } from '../money/closing/bookings'
import type { Books } from '../money/ledger/books'
import { partiesOf, readTransactionRow } from '../money/ledger/read'
import { writeBooks } from '../money/ledger/write'
import { providerNamed } from '../money/providers'
import type { Deps } from '../platform/deps'
import { found, refuse } from '../platform/refusal'
import { accountActionsFor, carryOutOnAccount } from './accounts/actions'
import { readBooking } from './bookings'
import { endDispute } from './cases'
import { logAction } from './log'
import { actionsFor, carryOut, prepare } from './money-actions'

type Draft = Pick<ProposalRow, 'proposerId' | 'action'> &
  ({ transactionId: string } | { memberId: string }) & { reason: string; phone?: string }

/**
 * Files a proposal and returns its id. It is refused while a proposal that matches `isRival` is
 * pending, unless it repeats that very proposal.
 */
async function file(
  books: Books,
  { reason, phone, ...draft }: Draft,
  isRival: SQL | undefined,
  logged: LoggedAction,
): Promise<string> {
  const { tx, vault } = books
  const [pending] = await tx
    .select()
    .from(proposals)
    .where(and(isRival, eq(proposals.state, 'pending')))
  if (pending) {
    const isSamePhone = !pending.sealedPhone || vault.open(pending.sealedPhone) === phone
    const isRepeat = pending.proposerId === draft.proposerId && pending.action === draft.action
    if (isRepeat && isSamePhone) return pending.id
    throw refuse('proposal_pending')
  }
  const id = uuid()
  const sealed = { sealedReason: vault.seal(reason), sealedPhone: phone && vault.seal(phone) }
  await tx.insert(proposals).values({ ...draft, ...sealed, id, state: 'pending' })
  const targetId = 'memberId' in draft ? draft.memberId : draft.transactionId
  await logAction(books, draft.proposerId, logged, { targetId, reason })
  return id
}

export async function propose(
  deps: Deps,
  proposerId: string,
  id: string,
  form: ProposalForm,
): Promise<string> {
  return writeBooks(deps, await partiesOf(deps.db, id), async (books) => {
    const row = await readTransactionRow(books.tx, id)
    const possible = await actionsFor(books.tx, books.now, row)
    if (!possible.includes(form.action)) throw refuse('action_unavailable')
    const transactionId = row.type === 'receipt' ? found(row.pairId) : id
    const isRival = eq(proposals.transactionId, transactionId)
    return file(books, { ...form, proposerId, transactionId }, isRival, `proposal.${form.action}`)
  })
}

export function proposeOnAccount(
  deps: Deps,
  proposerId: string,
  memberId: string,
  form: AccountProposalForm,
): Promise<string> {
  return writeBooks(deps, [memberId], async (books) => {
    const { action } = form
    if (!(await accountActionsFor(books.tx, memberId)).includes(action))
      throw refuse('action_unavailable')
    if ('phone' in form && (await isNumberTaken(books.tx, form.phone))) throw refuse('number_taken')
    const isRival = and(eq(proposals.memberId, memberId), eq(proposals.action, action))
    return file(books, { ...form, proposerId, memberId }, isRival, `account.${action}`)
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

interface Subject {
  topic: 'account' | 'booking' | 'proposal'
  targetId: string
  walletIds: string[]
}

async function subjectOf({ db }: Deps, proposal: ProposalRow): Promise<Subject> {
  const { transactionId, memberId, bookingId } = proposal
  if (memberId) return { topic: 'account', targetId: memberId, walletIds: [memberId] }
  if (transactionId)
    return {
      topic: 'proposal',
      targetId: transactionId,
      walletIds: await partiesOf(db, transactionId),
    }
  const booking = await readBooking(db, found(bookingId))
  return {
    topic: 'booking',
    targetId: booking.id,
    walletIds: booking.memberId ? [booking.memberId] : [],
  }
}

/** The verdict, its effect and its log line are one commit, so a repeat finds nothing to do. */
async function decide(
  deps: Deps,
  id: string,
  { deciderId, state, reason }: Verdict,
  apply?: (books: Books) => Promise<void>,
): Promise<void> {
  const isThis = eq(proposals.id, id)
  const { topic, targetId, walletIds } = await subjectOf(deps, await readProposal(deps, id))
  await writeBooks(deps, walletIds, async (books) => {
    // Lock the proposal too, since disabling its proposer rejects it without taking a wallet lock.
    const proposal = found((await books.tx.select().from(proposals).where(isThis).for('update'))[0])
    if (proposal.state === state) return
    if (proposal.state !== 'pending') throw refuse('already_decided')
    await apply?.(books)
    await books.tx
      .update(proposals)
      .set({ state, deciderId, decidedAt: books.now, sealedPhone: null })
      .where(isThis)
    await logAction(books, deciderId, `${topic}.${state}`, { targetId, reason })
  })
}

async function moveMoney(books: Books, action: MoneyAction, transactionId: string): Promise<void> {
  if (!(await carryOut(books, action, transactionId))) return
  const moved = await readTransactionRow(books.tx, transactionId)
  const other = moved.pairId ? [await readTransactionRow(books.tx, moved.pairId)] : []
  for (const half of [moved, ...other]) {
    if (half.disputeState === 'open') await endDispute(books, half.id, 'resolved')
  }
}

export async function approveProposal(deps: Deps, deciderId: string, id: string): Promise<void> {
  const proposal = await readProposal(deps, id)
  const { transactionId, memberId, bookingId, proposerId, state } = proposal
  const moneyAction = proposal.action as MoneyAction
  const isSecond = proposerId !== deciderId
  if (transactionId && state === 'pending' && isSecond)
    await prepare(deps, moneyAction, transactionId)
  await decide(deps, id, { deciderId, state: 'approved' }, async (books) => {
    if (!isSecond) throw refuse('second_operator_needed')
    if (memberId) return carryOutOnAccount(books, memberId, proposal)
    if (transactionId) return moveMoney(books, moneyAction, transactionId)
    const booking = await readBooking(books.tx, found(bookingId))
    return applyBooking(books, booking, found(providerNamed(deps, booking.providerId)).kind)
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
