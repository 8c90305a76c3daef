import type { TimelineStep, Transaction } from '@snp/contract'
import { arrayAt, type Db, prepared, type TransactionRow, users } from '@snp/db'
import { sql } from 'drizzle-orm'
import { isVisibleTo } from '../../members/visibility'
import { newId } from '../../platform/random'
import { found, refuse } from '../../platform/refusal'
import {
  type Attempt,
  type AttemptLog,
  attemptId,
  findReplay,
  readAttempts,
} from '../ledger/attempts'
import { type Books, inOneMovement, openTransaction } from '../ledger/books'
import { hasRoomFor, requireOutgoing } from '../ledger/limits'
import type { PinTry } from '../ledger/pin'
import { type Offer, type PostPayer, type ReadOffers, requireOffer } from './for-post'

export interface SendRequest extends Attempt, PinTry {
  recipientId: string
  amount: number
  note: string | null
  postId?: string | null
  /** The receipt that this send returns. */
  returned?: TransactionRow
}

/** What deciding needs beyond the wallets, read once for a whole batch. */
export interface SendFacts {
  attempts: AttemptLog
  /** Requests whose recipient the sender may not pay. */
  unreachable: Set<SendRequest | undefined>
  offers?: Map<PostPayer, Offer>
}

const findUnreachable = prepared(
  'find_unreachable',
  sql`select position::int - 1 as index
      from unnest(${sql.raw(arrayAt(1, 'uuid'))}, ${sql.raw(arrayAt(2, 'uuid'))})
        with ordinality as asked(sender_id, recipient_id, position)
      where (select ${isVisibleTo(sql`asked.sender_id`)} from ${users}
             where ${users.id} = asked.recipient_id) is not true`,
)

const sendSteps: TimelineStep[] = ['requested', 'debited', 'completed']

export async function readSendFacts(
  tx: Db,
  requests: SendRequest[],
  readOffers?: ReadOffers,
): Promise<SendFacts> {
  const [attempts, unreachable, offers] = await Promise.all([
    readAttempts(tx, requests),
    tx.run<{ index: number }>(findUnreachable, [
      requests.map(({ userId }) => userId),
      requests.map(({ recipientId }) => recipientId),
    ]),
    readOffers?.(tx, requests),
  ])
  return { attempts, offers, unreachable: new Set(unreachable.map(({ index }) => requests[index])) }
}

/** The send that this request already made, if any. It outranks every reason to refuse. */
export function findSendReplay(
  books: Books,
  facts: SendFacts,
  request: SendRequest,
): Transaction | null {
  const { recipientId: counterpartyUserId, amount, note } = request
  return findReplay(books, facts.attempts, request, {
    type: 'send',
    counterpartyUserId,
    phone: null,
    amount,
    note,
    postId: request.postId ?? null,
    refundOfId: null,
  })
}

/** Books a send and its receipt against the running balances, or throws a refusal. No I/O. */
export function bookSend(books: Books, facts: SendFacts, request: SendRequest): Transaction {
  const { userId, recipientId, amount, note, returned, postId = null } = request
  requireOutgoing(books, request)
  // One answer for a block, a closed account and a full wallet, so that none is revealed.
  const isReachable = recipientId !== userId && !facts.unreachable.has(request)
  if (!isReachable || !hasRoomFor(books, recipientId, amount)) throw refuse('recipient_unavailable')

  const offer = postId && requireOffer(facts.offers?.get(request), request)
  const paidFor = returned
    ? { postId: returned.postId, sealedCaption: returned.sealedCaption }
    : { postId, sealedCaption: offer && books.vault.seal(offer.caption) }

  const sendId = newId()
  const receiptId = newId()
  const sealedNote = note && books.vault.seal(note)
  const send = inOneMovement(books, () => {
    const sent = openTransaction(
      books,
      {
        id: sendId,
        userId,
        type: 'send',
        status: 'completed',
        amount,
        attemptKey: request.key,
        counterpartyId: recipientId,
        pairId: receiptId,
        refundOfId: returned?.id ?? null,
        ...paidFor,
        sealedNote,
      },
      sendSteps,
    )
    openTransaction(
      books,
      {
        id: receiptId,
        userId: recipientId,
        type: 'receipt',
        status: 'completed',
        amount,
        reference: sent.reference,
        counterpartyId: userId,
        pairId: sendId,
        refundOfId: returned?.pairId ?? null,
        ...paidFor,
        sealedNote,
      },
      sendSteps,
    )
    return sent
  })
  facts.attempts.set(attemptId(request), found(books.changes.newTransactions.get(sendId)))
  return send
}
