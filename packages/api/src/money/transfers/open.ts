import { type NextStep, type Transaction, transferLimits } from '@snp/contract'
import { transactions, transfers } from '@snp/db'
import type { Provider } from '@snp/providers'
import { and, eq, isNull, sql } from 'drizzle-orm'
import { v4 as randomUuid, v7 as uuid } from 'uuid'
import type { Deps } from '../../platform/deps'
import { found, refuse } from '../../platform/refusal'
import { type Attempt, findReplay, readAttempts } from '../ledger/attempts'
import { type Books, changeTransaction, openTransaction, viewTransaction } from '../ledger/books'
import {
  hasRoomFor,
  requireAmount,
  requireOpenAccount,
  requireOutgoing,
  requireUnpaused,
} from '../ledger/limits'
import { sealPaidNumber } from '../ledger/paid-number'
import type { PinTry } from '../ledger/pin'
import { writeBooks } from '../ledger/write'
import { channelOf } from '../pauses/channels'
import { requireOpenChannel } from '../pauses/pauses'
import { findLinkedAccount, findNamedAccount, type OutsideAccount } from './account'
import { directionOf, readTransfer } from './read'
import { awaitsCode, dueAtOnce } from './schedule'
import { isStuck } from './support'

export type TransferRequest = Attempt & { methodId?: string; lookupId?: string; amount: number } & (
    | { type: 'deposit' }
    | ({ type: 'withdrawal' } & PinTry)
  )

/** A transfer as its member sees it, and whose worker has something to do. */
export interface Started {
  transaction: Transaction
  providerId: string | null
}

/** A late top-up does not count, so that an operator's silence never blocks the next one. */
async function requireFewPending({ tx, now }: Books, method: OutsideAccount): Promise<void> {
  // Lock the number itself, since two members who linked it lock different wallets.
  await tx.rows(sql`select pg_advisory_xact_lock(hashtextextended(${method.accountDigest}, 0))`)
  const isPending = sql`${transactions.type} = 'deposit' and ${transactions.status} = 'pending' and not (${isStuck(now)})`
  const ofMember = await tx.$count(
    transactions,
    and(eq(transactions.userId, method.userId), isPending),
  )
  const ofAccount = await tx
    .select({ id: transactions.id })
    .from(transfers)
    .innerJoin(transactions, and(eq(transactions.id, transfers.transactionId), isPending))
    .where(
      and(
        eq(transfers.accountDigest, method.accountDigest),
        isNull(transfers.verdict),
        isNull(transfers.closedAt),
      ),
    )
  const max = transferLimits.maxPendingTopUps
  if (Math.max(ofMember, ofAccount.length) >= max) throw refuse('too_many_pending', { max })
}

async function requireTopUp(books: Books, method: OutsideAccount, amount: number): Promise<void> {
  requireOpenAccount(books, method.userId)
  requireAmount(amount)
  requireUnpaused(books)
  if (!hasRoomFor(books, method.userId, amount)) throw refuse('balance_limit')
  await requireFewPending(books, method)
}

/** A page's address is known only once the provider has answered. */
function firstStepOf({ nextStep }: Provider): NextStep | null {
  return nextStep === 'page' ? null : { kind: nextStep }
}

/** Books a top-up or withdrawal with its job. A worker calls the provider after the commit. */
export async function openTransfer(deps: Deps, request: TransferRequest): Promise<Started> {
  const { userId, key, type, methodId = null, lookupId, amount } = request
  const method = lookupId
    ? await findNamedAccount(deps, userId, lookupId)
    : await findLinkedAccount(deps, userId, found(methodId))
  const { provider, named } = method ?? {}
  // Compare repeats by number and not by look-up id, since the look-up expires.
  const terms = { type, methodId, amount, ...(named && { phone: named.phone }) }

  return writeBooks(deps, [userId], async (books) => {
    const attempts = await readAttempts(books.tx, [request])
    const replay = findReplay(books, attempts, request, terms)
    if (replay) return { transaction: replay, providerId: null }

    if (!method) throw refuse(lookupId ? 'lookup_expired' : 'not_found')
    if (!provider) throw refuse('method_unavailable')
    if (request.type === 'deposit') await requireTopUp(books, method, amount)
    else if (provider.canPayOut) requireOutgoing(books, request)
    else throw refuse('payout_unavailable')
    await requireOpenChannel(books.tx, channelOf(provider, directionOf(request)))

    const isTopUp = type === 'deposit'
    const transaction = openTransaction(
      books,
      {
        id: uuid(),
        userId,
        type,
        status: isTopUp ? 'pending' : 'processing',
        amount,
        attemptKey: key,
        methodId,
        methodKind: method.kind,
        methodLastDigits: method.lastDigits,
        sealedPayee: named ? sealPaidNumber(books.vault, named) : null,
        providerId: provider.id,
        nextStep: isTopUp ? firstStepOf(provider) : null,
      },
      isTopUp ? ['requested'] : ['requested', 'debited'],
    )
    await books.tx.insert(transfers).values({
      transactionId: transaction.id,
      providerId: provider.id,
      reference: randomUuid(),
      sealedAccount: method.sealedAccount,
      accountDigest: method.accountDigest,
      dueAt: dueAtOnce,
    })
    return { transaction, providerId: provider.id }
  })
}

export function giveCode(deps: Deps, userId: string, id: string, code: string): Promise<Started> {
  return writeBooks(deps, [userId], async (books) => {
    const { transaction } = await readTransfer(books.tx, id)
    if (transaction.userId !== userId) throw refuse('not_found')
    if (!awaitsCode(transaction)) {
      return { transaction: viewTransaction(books, transaction), providerId: null }
    }
    await books.tx
      .update(transfers)
      .set({ sealedCode: books.vault.seal(code), dueAt: dueAtOnce, isHinted: true })
      .where(eq(transfers.transactionId, id))
    return {
      transaction: changeTransaction(books, transaction, { nextStep: null }),
      providerId: transaction.providerId,
    }
  })
}
