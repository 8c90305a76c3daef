import { type MethodKind, say } from '@snp/contract'
import { bookingKinds } from '@snp/contract/support'
import { type BookingRow, bookings, type Db, transactions } from '@snp/db'
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm'
import { found, refuse } from '../../platform/refusal'
import { type Books, moveBetweenHouseAccounts, openTransaction, walletOf } from '../ledger/books'
import {
  adjustmentsAccount,
  clearingAccountOf,
  ownerAccount,
  suspenseAccount,
} from '../ledger/movements'
import { readMovements } from './movements'

export type BookingDraft = Omit<BookingRow, 'suspense' | 'bookedAt'>

/** For a query on `bookings`: what the row's reference still has in suspense. */
export const openSuspense = sql<number>`(select coalesce(sum(other.suspense), 0)::float8 from bookings other
  where other.provider_id = bookings.provider_id and other.match_key = bookings.match_key)`

/** Refuses to book what the ledger has already, or what may be a transfer that is still under way. */
async function requireMissing(db: Db, booking: BookingDraft): Promise<void> {
  const { providerId, matchKey, kind, memberId, amount } = booking
  const known = await readMovements(db, providerId, [matchKey])
  const isReversal = (moved: number): boolean => Math.sign(moved) === -bookingKinds[kind].sign
  const transferIds = known.flatMap((each) =>
    isReversal(each.amount) ? [] : (each.transactionId ?? []),
  )
  const [open] = await db.rows(sql`
    select from ${transactions} join transfers on transaction_id = id
    where ${inArray(transactions.id, transferIds)}
      and (verdict = 'succeeded' or due_at is not null or (verdict is null and status = 'completed'))`)
  if (open) throw refuse('already_booked')
  const isLookAlike = and(
    sql`${transactions.userId} = ${memberId} and ${transactions.status} in ('pending', 'processing')`,
    eq(transactions.type, kind === 'top_up' ? 'deposit' : 'withdrawal'),
    eq(transactions.providerId, providerId),
    eq(transactions.amount, amount),
  )
  if ((await db.$count(transactions, isLookAlike)) > 0) throw refuse('transfer_under_way')
}

/** Refuses what cannot be booked as things stand. Gives what its reference has in suspense. */
export async function vetBooking({ tx, owners }: Books, booking: BookingDraft): Promise<number> {
  const { providerId, matchKey, kind, memberId, amount } = booking
  // Lock the reference itself, since two bookings of it may lock different wallets, or none.
  await tx.rows(
    sql`select pg_advisory_xact_lock(hashtextextended(${`${providerId} ${matchKey}`}, 0))`,
  )
  const hasWallet = memberId && (owners.get(memberId)?.status ?? 'deleted') !== 'deleted'
  if (memberId && !(hasWallet && bookingKinds[kind].hasMember)) throw refuse('action_unavailable')
  const isSame = and(eq(bookings.providerId, providerId), eq(bookings.matchKey, matchKey))
  const earlier = await tx
    .select()
    .from(bookings)
    .where(and(isSame, isNotNull(bookings.bookedAt)))
  const suspense = earlier.reduce((sum, each) => sum + each.suspense, 0)
  if (kind === 'settlement') {
    if (amount > Math.abs(suspense)) throw refuse('not_in_suspense', { amount: Math.abs(suspense) })
  } else if (earlier.some((each) => each.kind === kind)) throw refuse('already_booked')
  else if (bookingKinds[kind].hasMember) await requireMissing(tx, booking)
  return suspense
}

/** Explains on the receipt why its date, and perhaps its amount, differ from the operator's. */
const note = {
  en: 'Entered by support for {amount} XOF on the operator’s statement of {day}.',
  fr: 'Inscrit par l’assistance pour {amount} F CFA figurant au relevé de l’opérateur du {day}.',
}

/** Moves `amount` from the clearing account into the wallet, or out of it as far as it goes. Gives what moved. */
function bookInWallet(
  books: Books,
  booking: BookingDraft,
  methodKind: MethodKind,
  amount: number,
): number {
  const { id, memberId: userId, providerId, reference: providerRef } = booking
  const moved = userId ? Math.max(amount, -walletOf(books, userId).balance) : 0
  if (!userId || moved === 0) return 0
  const type = moved > 0 ? 'deposit' : 'withdrawal'
  const facts = {
    id,
    userId,
    type,
    amount: Math.abs(moved),
    providerId,
    providerRef,
    methodKind,
  } as const
  const sealedNote = books.vault.seal(say(note, found(books.owners.get(userId)).language, booking))
  openTransaction(books, { ...facts, sealedNote, status: 'completed' }, ['requested', 'completed'])
  return moved
}

/**
 * Books an approved movement, in books that hold its member's wallet. What the wallet cannot cover
 * goes to suspense and never becomes a debt: the sends that paid for it may be what a restore forgot.
 */
export async function applyBooking(
  books: Books,
  booking: BookingDraft,
  methodKind: MethodKind,
): Promise<void> {
  const { id, kind, memberId } = booking
  const inSuspense = await vetBooking(books, booking)
  const { sign, hasMember } = bookingKinds[kind]
  const amount = booking.amount * (sign || Math.sign(inSuspense))
  const clearing = clearingAccountOf(booking.providerId)
  function move(from: string, to: string, sum: number): void {
    if (sum !== 0) moveBetweenHouseAccounts(books, id, { from, to, amount: sum })
  }

  const uncovered = amount - bookInWallet(books, booking, methodKind, amount)
  if (kind !== 'settlement') move(clearing, hasMember ? suspenseAccount : ownerAccount, uncovered)
  else if (memberId && uncovered !== 0) throw refuse('wallet_too_low')
  else move(suspenseAccount, memberId ? clearing : adjustmentsAccount, amount)

  const suspense = kind === 'settlement' ? -amount : hasMember ? uncovered : 0
  await books.tx.update(bookings).set({ suspense, bookedAt: books.now }).where(eq(bookings.id, id))
}
