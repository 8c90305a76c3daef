import { randomBytes, timingSafeEqual } from 'node:crypto'
import type { WalletRow } from '@snp/db'
import type { Caller } from '../../platform/callers'
import { minute, secondsAfter } from '../../platform/clock'
import { type Refusal, refuse } from '../../platform/refusal'
import type { Vault } from '../../platform/vault'
import { type Books, keepIfRefused, walletOf } from './books'

const maxWrongAttempts = 5
const lockSeconds = 30 * minute

/** A PIN as one session typed it. */
export interface PinTry {
  userId: string
  sessionId: string
  pin: string
}

export function pinTryOf({ id, sessionId }: Caller, pin: string): PinTry {
  return { userId: id, sessionId, pin }
}

type PinState = Pick<WalletRow, 'pinHash' | 'pinFailCount' | 'pinLockedUntil' | 'outgoingHeldUntil'>

/** No hash is slow enough for 10,000 possible values: the key outside the database protects it. */
export function hashPin(
  vault: Vault,
  pin: string,
  salt = randomBytes(12).toString('base64url'),
): string {
  return `${salt}.${vault.digest('pin', `${salt}:${pin}`)}`
}

function matchesPin(vault: Vault, pinHash: string, pin: string): boolean {
  const [salt] = pinHash.split('.')
  return timingSafeEqual(Buffer.from(pinHash), Buffer.from(hashPin(vault, pin, salt)))
}

function lockedUntil(time: Date): Refusal {
  return refuse('pin_locked', { lockedUntil: time.toISOString() })
}

export function updatePinState(books: Books, userId: string, state: Partial<PinState>): void {
  const wallet = walletOf(books, userId)
  books.changes.wallets.set(userId, { ...wallet, ...state, version: wallet.version + 1 })
}

/** Every route that takes a PIN comes here under the wallet's lock, so the count is exact. */
export function requirePin(books: Books, { userId, pin }: PinTry): void {
  const { pinHash, pinFailCount, pinLockedUntil } = walletOf(books, userId)
  const count = (state: Partial<PinState>): void =>
    keepIfRefused(books, (kept) => updatePinState(kept, userId, state))
  if (!pinHash) throw refuse('pin_required')
  if (pinLockedUntil && pinLockedUntil > books.now) throw lockedUntil(pinLockedUntil)

  if (matchesPin(books.vault, pinHash, pin)) {
    if (pinFailCount > 0) count({ pinFailCount: 0 })
    return
  }
  const triesLeft = maxWrongAttempts - pinFailCount - 1
  if (triesLeft > 0) {
    count({ pinFailCount: pinFailCount + 1 })
    throw refuse('wrong_pin', { triesLeft })
  }
  const until = secondsAfter(books.now, lockSeconds)
  count({ pinFailCount: 0, pinLockedUntil: until })
  throw lockedUntil(until)
}

export function setFirstPin(books: Books, userId: string, pin: string): void {
  if (walletOf(books, userId).pinHash) throw refuse('pin_already_set')
  updatePinState(books, userId, { pinHash: hashPin(books.vault, pin) })
}

export function changePin(books: Books, current: PinTry, pin: string): void {
  requirePin(books, current)
  updatePinState(books, current.userId, { pinHash: hashPin(books.vault, pin) })
}
