import type { Standing } from '@snp/contract'
import { type Db, type WalletRow, wallets } from '@snp/db'
import { eq } from 'drizzle-orm'
import type { Caller } from '../platform/callers'
import type { Deps } from '../platform/deps'
import { found } from '../platform/refusal'
import { counterOf } from './confirmation'
import { minKeptDays } from './erasure'
import { hasAskedForHelp } from './help'
import { findNumberChange, toNumberChange } from './number'
import { needsSupport, toPinReset } from './pin-reset'

export async function readWalletRow(db: Db, userId: string): Promise<WalletRow> {
  return found((await db.select().from(wallets).where(eq(wallets.userId, userId)))[0])
}

/** An unconfirmed session reads this too, so it holds nothing about money or people. */
export async function readStanding(
  deps: Deps,
  caller: Pick<Caller, 'id' | 'sessionId' | 'isConfirmed'>,
): Promise<Standing> {
  const { db, clock, vault, deletedRecordDays = minKeptDays } = deps
  const now = clock.now()
  const [wallet, numberChange, hasAsked] = await Promise.all([
    readWalletRow(db, caller.id),
    findNumberChange(db, caller.id),
    hasAskedForHelp(db, caller),
  ])
  const { pinReset } = wallet
  const counter = counterOf(caller)
  const { wrong, lockedUntil } = counter.read(wallet)
  const usedUp = wrong >= counter.maxWrong ? 'tries_used_up' : null
  return {
    isConfirmed: caller.isConfirmed,
    lockedUntil: lockedUntil && lockedUntil > now ? lockedUntil.toISOString() : null,
    resetCause: pinReset?.isBySupport ? 'voided_by_support' : usedUp,
    needsSupport: await needsSupport(db, now, wallet, caller),
    reset: pinReset?.pinHash ? toPinReset(pinReset, caller.sessionId) : null,
    numberChange: numberChange ? toNumberChange(vault, numberChange) : null,
    hasAskedForHelp: hasAsked,
    deletedRecordDays,
    asOf: now.toISOString(),
  }
}
