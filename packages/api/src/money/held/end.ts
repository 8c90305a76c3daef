import type { HeldEnding, Transaction } from '@snp/contract'
import type { Deps } from '../../platform/deps'
import { newId } from '../../platform/random'
import { refuse } from '../../platform/refusal'
import {
  type Books,
  changeTransaction,
  inOneMovement,
  openTransaction,
  viewTransaction,
} from '../ledger/books'
import { requireUnpaused } from '../ledger/limits'
import { writeBooks } from '../ledger/write'
import { type Held, readHeld, updateJob } from './read'

// Ending a held send only makes its job due, and the job tells the recipient. A cancel therefore
// takes the same time whether or not the number is a member's.

/** Moves a pending send from the held account to its recipient. Gives her receipt. */
export async function deliver(books: Books, held: Held, recipientId: string): Promise<Transaction> {
  const { send } = held
  const { amount, reference, sealedNote } = send
  const id = newId()
  await updateJob(books.tx, held, { dueAt: books.now, acceptedAt: books.now })
  return inOneMovement(books, () => {
    const { timeline } = changeTransaction(
      books,
      send,
      { status: 'completed', counterpartyId: recipientId, pairId: id },
      ['claimed', 'completed'],
    )
    const terms = { amount, reference, sealedNote, counterpartyId: send.userId, pairId: send.id }
    return openTransaction(
      books,
      { ...terms, id, userId: recipientId, type: 'receipt', status: 'completed' },
      timeline,
    )
  })
}

/** Moves a pending send from the held account back to its sender, where it kept its room. */
export async function returnToSender(
  books: Books,
  held: Held,
  ending: HeldEnding,
): Promise<Transaction> {
  await updateJob(books.tx, held, { dueAt: books.now })
  return changeTransaction(
    books,
    held.send,
    { status: 'reversed', reversedAmount: held.send.amount, failureReason: ending },
    [ending, 'reversed'],
  )
}

export function cancelHeld(deps: Deps, senderId: string, id: string): Promise<Transaction> {
  return writeBooks(deps, [senderId], async (books) => {
    const held = await readHeld(books.tx, id)
    const { userId, pairId, status } = held.send
    if (userId !== senderId) throw refuse('not_found')
    if (pairId) throw refuse('already_accepted')
    if (status !== 'pending') return viewTransaction(books, held.send)
    requireUnpaused(books)
    return returnToSender(books, held, 'cancelled')
  })
}
