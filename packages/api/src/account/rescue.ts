import { createToken, endSessions } from '../members/sessions'
import { type Books, bookAlert, walletOf } from '../money/ledger/books'
import { dropReset, hashPin, updatePinState } from '../money/ledger/pin-state'
import { day, secondsAfter } from '../platform/clock'
import { refuse } from '../platform/refusal'
import { queueNotice } from './notices'
import { dropNumberChange, isNumberTaken, setNumber } from './number'
import { waitSeconds } from './pin-reset'

const secondsToChoosePin = 7 * day

/**
 * Support's reset. It ends every session and voids the PIN. Whoever holds the number then chooses a
 * new PIN, which works after 24 hours.
 */
export async function voidPin(books: Books, userId: string): Promise<void> {
  const { now, vault } = books
  await dropNumberChange(books, userId)
  const { pinReset, outgoingHeldUntil } = walletOf(books, userId)
  const earlierHold = pinReset ? pinReset.earlierHold : (outgoingHeldUntil?.toISOString() ?? null)
  updatePinState(books, userId, {
    // Store the hash of a random secret: with no hash at all, any session could set a first PIN.
    pinHash: hashPin(vault, createToken()),
    pinFailCount: 0,
    pinLockedUntil: null,
    pinTrouble: null,
    pinReset: {
      pinHash: null,
      sessionId: null,
      isBySupport: true,
      askedAt: now.toISOString(),
      dueAt: secondsAfter(now, secondsToChoosePin).toISOString(),
      earlierHold,
    },
  })
  await endSessions(books, userId, 'by_support')
  bookAlert(books, { userId, event: 'pin.voided', refId: userId })
  await queueNotice(books, userId, 'pinVoided')
}

/** Undoes what was asked for with the account's present number or PIN, which may be a thief's. */
export async function dropMembersChanges(books: Books, userId: string): Promise<void> {
  await dropNumberChange(books, userId)
  if (!walletOf(books, userId).pinReset?.isBySupport) dropReset(books, userId, true)
}

/**
 * Support's change of number, or with null its removal. It takes effect at once, so that whoever
 * holds the old number cannot cancel it. Outgoing money is then held for a day.
 */
export async function reassignNumber(
  books: Books,
  userId: string,
  phone: string | null,
): Promise<void> {
  if (phone && (await isNumberTaken(books.tx, phone))) throw refuse('number_taken')
  await dropMembersChanges(books, userId)
  // Restart support's reset, since whoever holds the old number may have chosen its new PIN.
  if (walletOf(books, userId).pinReset) await voidPin(books, userId)
  await setNumber(books, userId, { phone, provedAt: null })
  if (!phone) return
  const heldUntil = secondsAfter(books.now, waitSeconds)
  const { pinReset } = walletOf(books, userId)
  updatePinState(books, userId, {
    outgoingHeldUntil: heldUntil,
    pinReset: pinReset && { ...pinReset, earlierHold: heldUntil.toISOString() },
  })
  await endSessions(books, userId, 'by_support')
}
