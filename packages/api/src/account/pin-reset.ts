import type { PinReset } from '@snp/contract'
import {
  type Db,
  endedSessions,
  numberChanges,
  type PendingReset,
  type SessionRow,
  sessions,
  users,
  type WalletRow,
  wallets,
} from '@snp/db'
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm'
import { raiseVersions } from '../members/lookups'
import { readOwnSession, setConfirmed, tellStanding } from '../members/sessions'
import { type Books, bookAlert, walletOf } from '../money/ledger/books'
import { newDeviceCounter } from '../money/ledger/pin'
import { dropReset, hashPin, updatePinState, updateTrouble } from '../money/ledger/pin-state'
import { writeBooks } from '../money/ledger/write'
import type { Caller } from '../platform/callers'
import { day, secondsAfter } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { refuse } from '../platform/refusal'
import { markConfirmed } from './confirmation'
import { queueNotice } from './notices'

/** For a new PIN or number: time for the owner to see the warning and cancel. */
export const waitSeconds = day
/** Operators give an idle number to someone else after about three months. */
const dormantSeconds = 60 * day

export function toPinReset(reset: PendingReset, sessionId: string | null): PinReset {
  return {
    askedAt: reset.askedAt,
    heldUntil: reset.dueAt,
    canCancel: !reset.isBySupport,
    isOwn: reset.sessionId === sessionId,
  }
}

/** Whether only support may reset the PIN, because an SMS code is not proof enough for this session. */
export async function needsSupport(
  db: Db,
  now: Date,
  { userId, pinReset, pinTrouble }: WalletRow,
  { isConfirmed }: Pick<SessionRow, 'isConfirmed'>,
): Promise<boolean> {
  if (pinReset?.isBySupport) return false
  if (pinTrouble?.isContested) return true
  const lastUse = sql`greatest(${users.createdAt}, ${users.activeAt},
    (select max(used_at) from ${sessions} where user_id = ${userId} and is_confirmed),
    (select max(used_at) from ${endedSessions} where user_id = ${userId}))`
  const isDormant = sql<boolean>`${lastUse} <= ${secondsAfter(now, -dormantSeconds).toISOString()}`
  const [user] = await db
    .select({ status: users.status, isDormant })
    .from(users)
    .where(eq(users.id, userId))
  return user?.status !== 'active' || (user.isDormant && !isConfirmed)
}

/**
 * One session cannot replace another's reset, or the member would think that the warning was about
 * hers.
 */
export async function requireResettable(
  db: Db,
  now: Date,
  wallet: WalletRow,
  session: Pick<SessionRow, 'id' | 'isConfirmed'>,
): Promise<void> {
  const { userId, pinReset } = wallet
  if (await needsSupport(db, now, wallet, session)) throw refuse('reset_needs_support')
  const isMoving = (await db.$count(numberChanges, eq(numberChanges.userId, userId))) > 0
  if (isMoving || (pinReset?.pinHash && pinReset.sessionId !== session.id)) {
    throw refuse('pin_reset_pending', { until: wallet.outgoingHeldUntil?.toISOString() })
  }
}

/** The present PIN goes on working meanwhile, and giving it cancels the reset. */
export async function startReset(
  books: Books,
  session: SessionRow,
  pin: string,
): Promise<PinReset> {
  const { tx, now, vault } = books
  const { id: sessionId, userId } = session
  const wallet = walletOf(books, userId)
  await requireResettable(tx, now, wallet, session)
  const dueAt = secondsAfter(now, waitSeconds)
  const pinReset: PendingReset = {
    isBySupport: false,
    earlierHold: wallet.outgoingHeldUntil?.toISOString() ?? null,
    ...wallet.pinReset,
    pinHash: hashPin(vault, pin),
    sessionId,
    askedAt: now.toISOString(),
    dueAt: dueAt.toISOString(),
  }
  updatePinState(books, userId, { pinReset, outgoingHeldUntil: dueAt })
  bookAlert(books, { userId, event: 'pin.reset', refId: sessionId })
  tellStanding(books, userId)
  await queueNotice(books, userId, 'pinReset')
  return toPinReset(pinReset, sessionId)
}

/** Ends the pending reset on the word of one of the member's sessions. */
export async function withdrawReset(books: Books, { id, sessionId }: Caller): Promise<void> {
  const { pinReset, pinHash } = walletOf(books, id)
  dropReset(books, id, pinReset?.sessionId !== sessionId)
  if (!pinHash) await raiseVersions(books.tx, [id])
}

export function cancelPinReset(deps: Deps, caller: Caller): Promise<void> {
  return writeBooks(deps, [caller.id], async (books) => {
    await readOwnSession(books.tx, caller)
    const { pinReset } = walletOf(books, caller.id)
    if (!pinReset) throw refuse('no_pin_reset')
    if (pinReset.isBySupport) throw refuse('cannot_cancel_reset')
    await withdrawReset(books, caller)
  })
}

/**
 * Applies a reset that is due. Unconfirmed sessions get their ten tries back, but a PIN lock
 * continues.
 */
async function finishReset(books: Books, userId: string): Promise<void> {
  const wallet = walletOf(books, userId)
  const { pinReset } = wallet
  if (!pinReset || new Date(pinReset.dueAt) > books.now) return
  const { pinHash, sessionId } = pinReset
  if (!pinHash) return dropReset(books, userId, true)

  updatePinState(books, userId, { pinHash, pinReset: null })
  updateTrouble(books, userId, { strikes: {}, isContested: false })
  newDeviceCounter.write(books, userId, { ...newDeviceCounter.read(wallet), wrong: 0 })
  if (sessionId) await markConfirmed(books, userId, sessionId)
  // This is the account's first PIN, so its other sessions must now give it.
  if (sessionId && !wallet.pinHash)
    await setConfirmed(books, userId, ne(sessions.id, sessionId), false)
  bookAlert(books, { userId, event: 'pin.reset_done', refId: userId })
  tellStanding(books, userId)
}

export async function finishDueResets(deps: Deps): Promise<void> {
  const isDue = sql`(${wallets.pinReset} ->> 'dueAt')::timestamptz <= ${deps.clock.now().toISOString()}`
  const due = await deps.db
    .select({ userId: wallets.userId })
    .from(wallets)
    .where(and(isNotNull(wallets.pinReset), isDue))
  for (const { userId } of due) {
    await writeBooks(deps, [userId], (books) => finishReset(books, userId))
  }
}
