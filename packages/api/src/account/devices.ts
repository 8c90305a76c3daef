import { type DeviceSession, maxPageSize } from '@snp/contract'
import { type Db, type SessionRow, sessions } from '@snp/db'
import { and, desc, eq } from 'drizzle-orm'
import { raiseAlert } from '../alerts/raise'
import { dropSessions, readOwnSession } from '../members/sessions'
import { walletOf } from '../money/ledger/books'
import { pinTryOf, requirePin } from '../money/ledger/pin'
import { writeBooks } from '../money/ledger/write'
import type { Caller } from '../platform/callers'
import type { Commit } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { refuse } from '../platform/refusal'
import { withdrawReset } from './pin-reset'

const maxSessions = maxPageSize

export async function listSessions(
  db: Db,
  userId: string,
  currentId?: string,
): Promise<DeviceSession[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.createdAt), desc(sessions.id))
  return rows.map(({ id, device, createdAt, usedAt, isConfirmed }) => ({
    id,
    device,
    createdAt: createdAt.toISOString(),
    usedAt: usedAt.toISOString(),
    isCurrent: id === currentId,
    isConfirmed,
  }))
}

/** Tells the member's other devices. Past the limit, unconfirmed sessions go first, oldest first. */
export async function announceSignIn(commit: Commit, { id, userId }: SessionRow): Promise<void> {
  const others = (await listSessions(commit.tx, userId)).filter((session) => session.id !== id)
  if (others.length === 0) return
  await raiseAlert(commit, { userId, event: 'session.started', refId: id })
  others.sort((one, other) => Number(other.isConfirmed) - Number(one.isConfirmed))
  const surplusIds = others.slice(maxSessions - 1).map((session) => session.id)
  dropSessions(commit, userId, surplusIds, 'too_many_devices')
}

export function revokeSession(deps: Deps, caller: Caller, id: string, pin?: string): Promise<void> {
  return writeBooks(deps, [caller.id], async (books) => {
    await readOwnSession(books.tx, caller)
    const isTarget = and(eq(sessions.id, id), eq(sessions.userId, caller.id))
    const [target] = await books.tx.select().from(sessions).where(isTarget)
    if (pin) requirePin(books, pinTryOf(caller, pin))
    else if (target?.isConfirmed) throw refuse('pin_needed')
    if (!target) return
    dropSessions(books, caller.id, [id], 'by_other_device')
    // Cancel that session's PIN reset too, or a stranger could return tomorrow with the PIN that he
    // chose.
    const { pinReset } = walletOf(books, caller.id)
    if (pinReset?.sessionId === id && !pinReset.isBySupport) await withdrawReset(books, caller)
  })
}
