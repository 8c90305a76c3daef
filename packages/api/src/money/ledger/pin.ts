import type { AlertEvent } from '@snp/contract'
import { dropSessions, tellStanding } from '../../members/sessions'
import type { Caller } from '../../platform/callers'
import { minute, secondsAfter } from '../../platform/clock'
import { type Refusal, refuse } from '../../platform/refusal'
import { type Books, bookAlert, keepIfRefused, walletOf } from './books'
import { dropReset, matchesPin, type PinState, updatePinState, updateTrouble } from './pin-state'

const wrongPinsPerLock = 5
const lockSeconds = 30 * minute
/** A session ends after this many locks or wrong PINs with no right PIN in between. */
const sessionEndsAt = { locks: 2, wrong: 10 }
/** Shared by all unconfirmed sessions, since someone with the SIM card can open as many as he likes. */
const maxWrongOnNewDevices = 10
const maxSessionsWithStrikes = 200

/** A PIN as one session typed it. */
export interface PinTry {
  userId: string
  sessionId: string
  pin: string
}

export function pinTryOf({ id, sessionId }: Caller, pin: string): PinTry {
  return { userId: id, sessionId, pin }
}

interface Count {
  wrong: number
  lockedUntil: Date | null
}

/**
 * A count of wrong PINs. Confirmed and unconfirmed sessions have one each, so a stranger cannot
 * lock the owner out.
 */
export interface Counter {
  read(state: PinState): Count
  write(books: Books, userId: string, count: Count): void
  maxWrong: number
  lockAlert: AlertEvent
}

export const confirmedCounter: Counter = {
  read: ({ pinFailCount, pinLockedUntil }) => ({
    wrong: pinFailCount,
    lockedUntil: pinLockedUntil,
  }),
  write: (books, userId, { wrong, lockedUntil }) =>
    updatePinState(books, userId, {
      pinFailCount: wrong % wrongPinsPerLock,
      pinLockedUntil: lockedUntil,
    }),
  maxWrong: Number.POSITIVE_INFINITY,
  lockAlert: 'pin.locked',
}

export const newDeviceCounter: Counter = {
  read({ pinTrouble }) {
    const { wrong = 0, lockedUntil } = pinTrouble?.newDevices ?? {}
    return { wrong, lockedUntil: lockedUntil ? new Date(lockedUntil) : null }
  },
  write(books, userId, { wrong, lockedUntil }) {
    const count = { wrong, lockedUntil: lockedUntil?.toISOString() ?? null }
    updateTrouble(books, userId, { newDevices: wrong > 0 || lockedUntil ? count : undefined })
  },
  maxWrong: maxWrongOnNewDevices,
  lockAlert: 'pin.locked_on_new_device',
}

/** Why this count takes no PIN now, not even the right one. */
function barrierOf(
  { maxWrong }: Counter,
  { wrong, lockedUntil }: Count,
  now: Date,
): Refusal | null {
  if (wrong >= maxWrong) return refuse('pin_tries_used_up')
  if (!lockedUntil || lockedUntil <= now) return null
  return refuse('pin_locked', { lockedUntil: lockedUntil.toISOString() })
}

function strikeSession(books: Books, { userId, sessionId }: PinTry, isLock: boolean): void {
  const { [sessionId]: own, ...others } = walletOf(books, userId).pinTrouble?.strikes ?? {}
  const struck = { wrong: (own?.wrong ?? 0) + 1, locks: (own?.locks ?? 0) + Number(isLock) }
  const strikes = Object.fromEntries(Object.entries(others).slice(1 - maxSessionsWithStrikes))
  updateTrouble(books, userId, { strikes: { ...strikes, [sessionId]: struck } })
  if (struck.locks < sessionEndsAt.locks && struck.wrong < sessionEndsAt.wrong) return
  dropSessions(books, userId, [sessionId], 'wrong_pins')
}

function countWrongPin(books: Books, pinTry: PinTry, counter: Counter, wrong: number): Refusal {
  const { userId } = pinTry
  const isLock = wrong % wrongPinsPerLock === 0
  const count = { wrong, lockedUntil: isLock ? secondsAfter(books.now, lockSeconds) : null }
  keepIfRefused(books, (kept) => {
    counter.write(kept, userId, count)
    strikeSession(kept, pinTry, isLock)
    if (!isLock) return
    bookAlert(kept, { userId, event: counter.lockAlert, refId: userId })
    tellStanding(kept, userId)
  })
  const triesLeft = wrongPinsPerLock - (wrong % wrongPinsPerLock)
  return barrierOf(counter, count, books.now) ?? refuse('wrong_pin', { triesLeft })
}

/** A right PIN cancels a pending reset: either a stranger asked for it, or it is no longer needed. */
function acceptPin(books: Books, { userId, sessionId }: PinTry, counter: Counter): void {
  const { [sessionId]: _, ...strikes } = walletOf(books, userId).pinTrouble?.strikes ?? {}
  counter.write(books, userId, { wrong: 0, lockedUntil: null })
  updateTrouble(books, userId, { strikes, isContested: false })
  dropReset(books, userId, false)
}

/** Every PIN comes here under the wallet's lock, so the counts are exact. No I/O. */
export function requirePin(books: Books, pinTry: PinTry, counter = confirmedCounter): void {
  const wallet = walletOf(books, pinTry.userId)
  const { pinHash, pinReset, pinTrouble } = wallet
  const isPin = (hash: string | null): boolean =>
    !!hash && matchesPin(books.vault, hash, pinTry.pin)
  const count = counter.read(wallet)
  const barrier = barrierOf(counter, count, books.now)
  if (barrier) throw barrier
  // Check the reset's PIN first. Otherwise a thief could reset to a guess, and then try that guess
  // uncounted.
  if (pinReset && isPin(pinReset.pinHash))
    throw refuse('outgoing_on_hold', { until: pinReset.dueAt })
  if (!pinHash && !pinReset) throw refuse('pin_required')
  if (!isPin(pinHash)) throw countWrongPin(books, pinTry, counter, count.wrong + 1)

  const hasTrouble = pinTrouble?.isContested || pinTrouble?.strikes?.[pinTry.sessionId]
  if (count.wrong > 0 || pinReset || hasTrouble) {
    keepIfRefused(books, (kept) => acceptPin(kept, pinTry, counter))
  }
}
