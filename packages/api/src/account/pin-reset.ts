import type { PinReset } from '@snp/contract'
import { type Db, type PinResetRow, pinResets, type SessionRow, sessions } from '@snp/db'
import { and, eq, gt, gte, sql } from 'drizzle-orm'
import { raiseAlert } from '../alerts/raise'
import { endSessions, readOwnSession } from '../members/sessions'
import { walletOf } from '../money/ledger/books'
import { hashPin, updatePinState } from '../money/ledger/pin'
import { writeBooks } from '../money/ledger/write'
import type { Caller } from '../platform/callers'
import { day, secondsAfter } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { refuse } from '../platform/refusal'

const holdSeconds = day

export async function findPendingReset(
  db: Db,
  userId: string,
  now: Date,
): Promise<PinResetRow | undefined> {
  const [reset] = await db
    .select()
    .from(pinResets)
    .where(and(eq(pinResets.userId, userId), gt(pinResets.heldUntil, now)))
  return reset
}

export function canCancel(session: SessionRow, reset: PinResetRow): boolean {
  return session.createdAt < reset.askerSince
}

function toPinReset(reset: PinResetRow, viewer: SessionRow): PinReset {
  return {
    askedAt: reset.askedAt.toISOString(),
    heldUntil: reset.heldUntil.toISOString(),
    canCancel: canCancel(viewer, reset),
  }
}

export async function readPinReset({ db, clock }: Deps, caller: Caller): Promise<PinReset | null> {
  const reset = await findPendingReset(db, caller.id, clock.now())
  return reset ? toPinReset(reset, await readOwnSession(db, caller)) : null
}

/** Call it once the SMS code is redeemed. A PIN lock and the count of wrong PINs stay as they are. */
export function resetPin(deps: Deps, caller: Caller, pin: string): Promise<PinReset> {
  const userId = caller.id
  return writeBooks(deps, [userId], async (books) => {
    const { tx, now, vault } = books
    const asker = await readOwnSession(tx, caller)
    const { pinHash } = walletOf(books, userId)
    if (!pinHash) throw refuse('pin_required')

    const pending = await findPendingReset(tx, userId, now)
    const reset: PinResetRow = {
      userId,
      // Otherwise a second reset, cancelled, would leave the first one's PIN with no wait.
      earlierPinHash: pending?.earlierPinHash ?? pinHash,
      askerSince: asker.createdAt,
      askedAt: now,
      heldUntil: secondsAfter(now, holdSeconds),
      isSmsSent: false,
    }
    await tx
      .insert(pinResets)
      .values(reset)
      .onConflictDoUpdate({ target: pinResets.userId, set: reset })
    updatePinState(books, userId, {
      pinHash: hashPin(vault, pin),
      outgoingHeldUntil: reset.heldUntil,
    })
    await raiseAlert(books, { userId, event: 'pin.reset', refId: asker.id })
    return toPinReset(reset, asker)
  })
}

export function cancelPinReset(deps: Deps, caller: Caller): Promise<void> {
  const userId = caller.id
  return writeBooks(deps, [userId], async (books) => {
    const { tx, now } = books
    const own = await readOwnSession(tx, caller)
    const reset = await findPendingReset(tx, userId, now)
    if (!reset) throw refuse('no_pin_reset')
    if (!canCancel(own, reset)) throw refuse('cannot_cancel_reset')

    await tx.delete(pinResets).where(eq(pinResets.userId, userId))
    updatePinState(books, userId, { pinHash: reset.earlierPinHash, outgoingHeldUntil: null })
    // Later sessions go too: whoever could ask for the reset could also sign in again.
    const isAskerOrLater = sql`${eq(sessions.userId, userId)} and ${gte(sessions.createdAt, reset.askerSince)}`
    await endSessions(books, isAskerOrLater)
    await raiseAlert(books, { userId, event: 'pin.reset_cancelled', refId: own.id })
  })
}
