import type { Transaction } from '@snp/contract'
import { type MoneyRequestRow, moneyRequests } from '@snp/db'
import { eq } from 'drizzle-orm'
import { raiseAlert } from '../../alerts/raise'
import { inCommit } from '../../platform/commit'
import type { Deps } from '../../platform/deps'
import { refuse } from '../../platform/refusal'
import type { Attempt } from '../ledger/attempts'
import type { PinTry } from '../ledger/pin'
import { writeBooks } from '../ledger/write'
import { bookSend, findSendReplay, readSendFacts, type SendRequest } from '../sends/decide'
import { changeRequests } from './changes'
import { lockRequest, readRequest } from './read'
import { statusAt } from './view'

function requireOpen(now: Date, row: MoneyRequestRow): void {
  if (statusAt(now, row) !== 'open') throw refuse('request_closed')
}

/** Pays a request as an ordinary send. The request closes in the commit that moves the money. */
export async function payRequest(
  deps: Deps,
  { requestId, ...attempt }: Attempt & PinTry & { requestId: string },
): Promise<Transaction> {
  // Blocks are ignored here, so that a repeat made after a block still finds its payment.
  const [asked] = await deps.db.select().from(moneyRequests).where(eq(moneyRequests.id, requestId))
  if (asked?.payerId !== attempt.userId) throw refuse('not_found')
  const request: SendRequest = {
    ...attempt,
    recipientId: asked.requesterId,
    amount: asked.amount,
    note: asked.sealedNote && deps.vault.open(asked.sealedNote),
  }

  return writeBooks(deps, [asked.payerId, asked.requesterId], async (books) => {
    const row = await lockRequest(books.tx, requestId)
    const facts = await readSendFacts(books.tx, [request])
    const replay = findSendReplay(books, facts, request)
    if (replay && replay.id !== row.sendId) throw refuse('idempotency_key_reused')
    if (replay) return replay

    requireOpen(books.now, row)
    const send = bookSend(books, facts, request)
    const paid = { status: 'paid' as const, sendId: send.id, receiptId: send.pairId }
    await changeRequests(books, eq(moneyRequests.id, requestId), paid)
    return send
  })
}

/** The payer declines; the requester cancels. Repeating either changes nothing. */
export async function closeRequest(
  deps: Deps,
  memberId: string,
  id: string,
  status: 'declined' | 'cancelled',
): Promise<void> {
  const { direction } = await readRequest(deps, memberId, id)
  if ((direction === 'incoming') !== (status === 'declined')) throw refuse('not_found')

  await inCommit(deps, async (commit) => {
    const row = await lockRequest(commit.tx, id)
    if (row.status === status) return
    requireOpen(commit.now, row)
    await changeRequests(commit, eq(moneyRequests.id, id), { status })
    if (status === 'cancelled') return
    const alert = { userId: row.requesterId, actorId: memberId, refId: id, amount: row.amount }
    await raiseAlert(commit, { ...alert, event: 'request.declined' })
  })
}
