import { checkDeletion } from '@snp/contract'
import { erasures, users } from '@snp/db'
import { eq } from 'drizzle-orm'
import { keepHandle } from '../members/handles'
import { endSessions } from '../members/sessions'
import { walletOf } from '../money/ledger/books'
import { requireOpenAccount } from '../money/ledger/limits'
import { type PinTry, requirePin } from '../money/ledger/pin'
import { updatePinState } from '../money/ledger/pin-state'
import { toWallet } from '../money/ledger/views'
import { writeBooks } from '../money/ledger/write'
import { tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { found, refuse } from '../platform/refusal'
import { sealRecord } from './sealed-record'

const anonymous: Partial<typeof users.$inferInsert> = {
  status: 'deleted',
  phone: null,
  phoneProvedAt: null,
  handle: null,
  displayName: '',
  foldedName: '',
  bio: '',
  avatarKey: null,
  interestMask: 0,
}

/**
 * Under the wallet's lock, a payment has either arrived, and stops this, or will find the account
 * closed. The member vanishes in this commit; the erasure job removes what they made.
 */
export function deleteAccount(deps: Deps, pinTry: PinTry): Promise<void> {
  const { userId } = pinTry
  return writeBooks(deps, [userId], async (books) => {
    const { tx, now } = books
    requireOpenAccount(books, userId)
    requirePin(books, pinTry)
    const wallet = walletOf(books, userId)
    // Every payment under way reserves room in the wallet, so `reserved` tells whether there is
    // one.
    const obstacle = checkDeletion(toWallet(wallet, now), wallet.reserved > 0)
    if (obstacle) throw refuse(obstacle)

    const user = found((await tx.select().from(users).where(eq(users.id, userId)))[0])
    const sealedRecord = await sealRecord(books, user)
    if (user.handle) await keepHandle(books, userId, user.handle)
    await tx.update(users).set(anonymous).where(eq(users.id, userId))
    await tx.insert(erasures).values({ userId, sealedRecord, deletedAt: now, dueAt: now })
    updatePinState(books, userId, { pinHash: null, pinTrouble: null })
    tellWatchers(books, userId)
    await endSessions(books, userId, 'account_deleted')
  })
}
