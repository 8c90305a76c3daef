import { dayOf, heldLimits, type Transaction } from '@snp/contract'
import { heldPayments, transactions, users } from '@snp/db'
import { and, eq, sql } from 'drizzle-orm'
import type { Deps } from '../../platform/deps'
import { newId } from '../../platform/random'
import { found, refuse } from '../../platform/refusal'
import { isServed } from '../../texts/budget'
import { type Attempt, findReplay, readAttempts } from '../ledger/attempts'
import { type Books, openTransaction } from '../ledger/books'
import { requireOutgoing } from '../ledger/limits'
import { sealPaidNumber } from '../ledger/paid-number'
import type { PinTry } from '../ledger/pin'
import { hasStateWhere } from '../ledger/read'
import { writeBooks } from '../ledger/write'
import { readTransactions } from '../wallet/history'
import { newLink } from './link-page'
import { digestOfNumber } from './read'

export interface HoldRequest extends Attempt, PinTry {
  phone: string
  amount: number
  note: string | null
}

/** Limits how many new numbers a sender pays in a day. Cancelled payments count too. */
async function requireFewNewNumbers(
  { tx, now }: Books,
  senderId: string,
  digest: string,
): Promise<void> {
  const today = await tx.rows<{ digest: string; isAsked: boolean }>(
    sql`select phone_digest as digest, bool_and(is_asked) as "isAsked" from (
          select phone_digest, created_at, false as is_asked from held_payments
          where sender_id = ${senderId} and created_at >= ${`${dayOf(now)}T00:00:00Z`}
          union all select ${digest}, ${now.toISOString()}, true) paid
        where not exists (select from held_payments where sender_id = ${senderId}
          and phone_digest = paid.phone_digest and accepted_at <= paid.created_at)
        group by 1`,
  )
  if (today.length > heldLimits.newNumbersPerDay && today.some(({ isAsked }) => isAsked))
    throw refuse('too_many_new_numbers')
}

async function requireHoldable({ tx }: Books, { userId, phone }: HoldRequest): Promise<void> {
  const isHeld = hasStateWhere(({ awaits }) => awaits === 'recipient')
  const [own, waiting] = await Promise.all([
    tx.$count(users, and(eq(users.id, userId), eq(users.phone, phone))),
    tx.$count(transactions, and(eq(transactions.userId, userId), isHeld)),
  ])
  if (own > 0) throw refuse('recipient_unavailable')
  if (waiting >= heldLimits.maxWaitingPerSender) throw refuse('too_many_held')
}

/**
 * Books a send to a number, with its job. Nothing here asks whose number it is, so neither the
 * reply nor the time that it takes can tell.
 */
export async function holdForNumber(deps: Deps, request: HoldRequest): Promise<Transaction> {
  const { userId, key, phone, amount, note } = request
  const phoneDigest = digestOfNumber(deps.vault, phone)
  const made = await writeBooks(deps, [userId], async (books) => {
    const { tx, now, vault } = books
    const attempts = await readAttempts(tx, [request])
    const replay = findReplay(books, attempts, request, { type: 'send', phone, amount, note })
    if (replay) return replay

    requireOutgoing(books, request)
    if (!isServed(deps, phone)) throw refuse('country_not_served')
    await requireHoldable(books, request)
    if (deps.isRateLimited) await requireFewNewNumbers(books, userId, phoneDigest)

    const id = newId()
    const { linkPath, linkDigest } = newLink(vault)
    await tx.insert(heldPayments).values({
      transactionId: id,
      senderId: userId,
      phoneDigest,
      linkDigest,
      nextStep: 'announce',
      dueAt: now,
      createdAt: now,
    })
    return openTransaction(
      books,
      {
        id,
        userId,
        type: 'send',
        status: 'pending',
        amount,
        attemptKey: key,
        sealedNote: note && vault.seal(note),
        sealedPayee: sealPaidNumber(vault, { phone, holderName: null, linkPath }),
      },
      ['requested', 'debited'],
    )
  })
  if (!made.counterpartyUserId) return made
  // This is a repeat of a send that has since been accepted, so read it again with its recipient's
  // name.
  return found((await readTransactions(deps, userId, eq(transactions.id, made.id)))[0])
}
