import { isCommonPin } from '@snp/contract'
import { sessions } from '@snp/db'
import { ne } from 'drizzle-orm'
import { raiseVersions } from '../members/lookups'
import { readOwnSession, setConfirmed } from '../members/sessions'
import { bookAlert, walletOf } from '../money/ledger/books'
import { type PinTry, requirePin } from '../money/ledger/pin'
import { hashPin, updatePinState } from '../money/ledger/pin-state'
import { writeBooks } from '../money/ledger/write'
import type { Caller } from '../platform/callers'
import type { Deps } from '../platform/deps'
import { refuse } from '../platform/refusal'
import { markConfirmed } from './confirmation'
import { startReset } from './pin-reset'

export function requireUncommon({ takesCommonPins }: Deps, pin: string): void {
  if (!takesCommonPins && isCommonPin(pin)) throw refuse('pin_too_common')
}

export function setFirstPin(deps: Deps, caller: Caller, pin: string): Promise<void> {
  const { id: userId, sessionId } = caller
  return writeBooks(deps, [userId], async (books) => {
    const session = await readOwnSession(books.tx, caller)
    const { pinHash, pinReset, balance, reserved } = walletOf(books, userId)
    if (pinHash) throw refuse('pin_already_set')
    await raiseVersions(books.tx, [userId])
    if (pinReset || balance + reserved > 0) return void (await startReset(books, session, pin))

    updatePinState(books, userId, { pinHash: hashPin(books.vault, pin) })
    await markConfirmed(books, userId, sessionId)
    // Other sessions were confirmed while the account was empty. They must now give the new PIN.
    await setConfirmed(books, userId, ne(sessions.id, sessionId), false)
  })
}

export function changePin(deps: Deps, current: PinTry, pin: string): Promise<void> {
  const { userId, sessionId } = current
  return writeBooks(deps, [userId], (books) => {
    requirePin(books, current)
    if (pin === current.pin) throw refuse('pin_unchanged')
    updatePinState(books, userId, { pinHash: hashPin(books.vault, pin) })
    bookAlert(books, { userId, event: 'pin.changed', refId: sessionId })
  })
}
