import { sessions } from '@snp/db'
import { eq } from 'drizzle-orm'
import { noteNumberProved } from '../members/accounts'
import { readOwnSession, setConfirmed } from '../members/sessions'
import {
  type Counter,
  confirmedCounter,
  newDeviceCounter,
  pinTryOf,
  requirePin,
} from '../money/ledger/pin'
import { writeBooks } from '../money/ledger/write'
import type { Caller } from '../platform/callers'
import type { Commit } from '../platform/commit'
import type { Deps } from '../platform/deps'

export function counterOf({ isConfirmed }: { isConfirmed: boolean }): Counter {
  return isConfirmed ? confirmedCounter : newDeviceCounter
}

/**
 * Confirms a session. The SMS code that opened it now counts as proof that the member has the
 * number.
 */
export async function markConfirmed(commit: Commit, userId: string, id: string): Promise<void> {
  const [session] = await setConfirmed(commit, userId, eq(sessions.id, id), true)
  if (session) await noteNumberProved(commit.tx, userId, session.createdAt)
}

export function confirmSession(deps: Deps, caller: Caller, pin: string): Promise<void> {
  return writeBooks(deps, [caller.id], async (books) => {
    const session = await readOwnSession(books.tx, caller)
    requirePin(books, pinTryOf(caller, pin), counterOf(session))
    await markConfirmed(books, caller.id, session.id)
  })
}
