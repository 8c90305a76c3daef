import { idSchema, type Page, type PageQuery } from '@snp/contract'
import type { Booking, BookingForm } from '@snp/contract/support'
import { type BookingRow, bookings, type Db, proposals, users } from '@snp/db'
import { and, desc, eq, isNotNull, lt, sql } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { openSuspense, vetBooking } from '../money/closing/bookings'
import { matchKeyOf } from '../money/ledger/reference'
import { writeBooks } from '../money/ledger/write'
import { providerNamed } from '../money/providers'
import type { Deps } from '../platform/deps'
import { readCursor, toPage } from '../platform/paging'
import { found, refuse } from '../platform/refusal'
import { logAction } from './log'
import { toMemberFile } from './members'
import { readPending } from './pending'

/** A condition on `bookings`: it waits for approval, or left money in suspense that is still there. */
export const isOpenBooking = sql`${bookings.id} = any(array(
  select booking_id from proposals where state = 'pending'
  union select id from bookings where suspense <> 0 and kind <> 'settlement' and ${openSuspense} <> 0))`

export async function readBooking(db: Db, id: string): Promise<BookingRow> {
  return found((await db.select().from(bookings).where(eq(bookings.id, id)))[0])
}

/** Returns the proposal's id, which is the same when its proposer asks again. */
export function proposeBooking(
  deps: Deps,
  proposerId: string,
  { reason, memberId, ...facts }: BookingForm,
): Promise<string> {
  found(providerNamed(deps, facts.providerId))
  const draft = {
    ...facts,
    id: uuid(),
    matchKey: matchKeyOf(facts.reference),
    memberId: memberId ?? null,
  }
  return writeBooks(deps, memberId ? [memberId] : [], async (books) => {
    const { tx, vault } = books
    await vetBooking(books, draft)
    const isSame = (['providerId', 'matchKey', 'kind'] as const).map((key) =>
      eq(bookings[key], draft[key]),
    )
    const [rival] = await tx
      .select()
      .from(proposals)
      .innerJoin(bookings, eq(bookings.id, proposals.bookingId))
      .where(and(eq(proposals.state, 'pending'), ...isSame))
    if (rival) {
      const isRepeat = (['amount', 'day', 'memberId'] as const).every(
        (key) => rival.bookings[key] === draft[key],
      )
      if (isRepeat && rival.proposals.proposerId === proposerId) return rival.proposals.id
      throw refuse('proposal_pending')
    }
    const proposal = {
      id: uuid(),
      bookingId: draft.id,
      proposerId,
      sealedReason: vault.seal(reason),
    }
    await tx.insert(bookings).values(draft)
    await tx.insert(proposals).values({ ...proposal, action: 'book', state: 'pending' })
    await logAction(books, proposerId, 'booking.proposed', { targetId: draft.id, reason })
    return proposal.id
  })
}

/** Newest first. */
export async function listBookings(
  deps: Deps,
  viewerId: string,
  { list, cursor, limit }: PageQuery & { list: 'open' | 'booked' },
): Promise<Page<Booking>> {
  const beforeId = readCursor(idSchema, cursor)
  const isListed = list === 'open' ? isOpenBooking : isNotNull(bookings.bookedAt)
  const rows = await deps.db
    .select({ booking: bookings, member: users, suspense: openSuspense })
    .from(bookings)
    .leftJoin(users, eq(users.id, bookings.memberId))
    .where(and(isListed, beforeId ? lt(bookings.id, beforeId) : undefined))
    .orderBy(desc(bookings.id))
    .limit(limit + 1)
  const pending = await readPending(deps, viewerId, isNotNull(proposals.bookingId))
  return toPage(
    rows,
    limit,
    ({ booking }) => booking.id,
    ({ booking: { id, providerId, kind, amount, day, reference }, member, suspense }) => ({
      id,
      providerId,
      kind,
      amount,
      day,
      reference,
      suspense,
      member: member && toMemberFile(member),
      proposal: pending.find(({ bookingId }) => bookingId === id) ?? null,
    }),
  )
}
