import { randomBytes, timingSafeEqual } from 'node:crypto'
import type { PinTrouble, WalletRow } from '@snp/db'
import { tellStanding } from '../../members/sessions'
import type { Vault } from '../../platform/vault'
import { type Books, bookAlert, walletOf } from './books'

export type PinState = Pick<
  WalletRow,
  'pinHash' | 'pinFailCount' | 'pinLockedUntil' | 'pinReset' | 'pinTrouble' | 'outgoingHeldUntil'
>

/** No hash is slow enough for 10,000 possible values: the key outside the database protects it. */
export function hashPin(
  vault: Vault,
  pin: string,
  salt = randomBytes(12).toString('base64url'),
): string {
  return `${salt}.${vault.digest('pin', `${salt}:${pin}`)}`
}

export function matchesPin(vault: Vault, pinHash: string, pin: string): boolean {
  const [salt] = pinHash.split('.')
  return timingSafeEqual(Buffer.from(pinHash), Buffer.from(hashPin(vault, pin, salt)))
}

export function updatePinState(books: Books, userId: string, state: Partial<PinState>): void {
  const wallet = walletOf(books, userId)
  books.changes.wallets.set(userId, { ...wallet, ...state, version: wallet.version + 1 })
}

/** Changes the given parts. With nothing left in it, the column goes back to null. */
export function updateTrouble(books: Books, userId: string, change: PinTrouble): void {
  const trouble = { ...walletOf(books, userId).pinTrouble, ...change }
  const { newDevices, strikes = {}, isContested } = trouble
  const isOver = !newDevices && !isContested && Object.keys(strikes).length === 0
  updatePinState(books, userId, { pinTrouble: isOver ? null : trouble })
}

/**
 * Ends the pending reset, if any. If another session contested it, only support can make the next
 * one.
 */
export function dropReset(books: Books, userId: string, isContested: boolean): void {
  const { pinReset } = walletOf(books, userId)
  if (!pinReset) return
  const { earlierHold } = pinReset
  const outgoingHeldUntil = earlierHold ? new Date(earlierHold) : null
  updatePinState(books, userId, { pinReset: null, outgoingHeldUntil })
  if (isContested) updateTrouble(books, userId, { isContested })
  bookAlert(books, { userId, event: 'pin.reset_cancelled', refId: userId })
  tellStanding(books, userId)
}
