import { checkAmount, checkOutgoing } from '@snp/contract'
import { refuse } from '../../platform/refusal'
import { type Books, walletOf } from './books'
import { type PinTry, requirePin } from './pin'
import { roomIn, toWallet } from './views'

/** Read under the wallet's lock, so it also catches a suspension or deletion of a moment ago. */
export function requireOpenAccount(books: Books, userId: string): void {
  if (books.owners.get(userId)?.status !== 'active') throw refuse('account_suspended')
}

/** For whatever a member starts that moves money. */
export function requireUnpaused({ isPaused }: Books): void {
  if (isPaused) throw refuse('money_paused')
}

export function requireAmount(amount: number): void {
  const code = checkAmount(amount)
  if (code) throw refuse(code)
}

/** Everything that must hold before money leaves a wallet, by a send or a withdrawal. */
export function requireOutgoing(books: Books, order: PinTry & { amount: number }): void {
  const { userId, amount } = order
  requireOpenAccount(books, userId)
  requireAmount(amount)
  requirePin(books, order)
  requireUnpaused(books)
  const wallet = toWallet(walletOf(books, userId), books.now)
  if (wallet.outgoingHeldUntil)
    throw refuse('outgoing_on_hold', { until: wallet.outgoingHeldUntil })
  const code = checkOutgoing(amount, wallet)
  if (code) throw refuse(code)
}

export function hasRoomFor(books: Books, userId: string, amount: number): boolean {
  return amount <= roomIn(walletOf(books, userId))
}
