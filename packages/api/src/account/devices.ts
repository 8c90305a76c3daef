import { type DeviceSession, maxPageSize } from '@snp/contract'
import { type Db, sessions } from '@snp/db'
import { and, desc, eq, inArray } from 'drizzle-orm'
import { raiseAlert } from '../alerts/raise'
import { endSessions, readOwnSession } from '../members/sessions'
import { pinTryOf, requirePin } from '../money/ledger/pin'
import { writeBooks } from '../money/ledger/write'
import type { Caller } from '../platform/callers'
import type { Commit } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { refuse } from '../platform/refusal'
import { canCancel, findPendingReset } from './pin-reset'

/** At 20 codes a day, pushing a member's own phone off the list takes days of alerts. */
const maxSessions = maxPageSize

export async function listSessions(
  db: Db,
  { id: userId, sessionId }: Pick<Caller, 'id' | 'sessionId'>,
): Promise<DeviceSession[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.createdAt), desc(sessions.id))
  return rows.map(({ id, device, createdAt }) => ({
    id,
    device,
    createdAt: createdAt.toISOString(),
    isCurrent: id === sessionId,
  }))
}

/** Tells the member's other devices, and ends the oldest sessions past the limit. */
export async function announceSignIn(
  commit: Commit,
  userId: string,
  sessionId: string,
): Promise<void> {
  const all = await listSessions(commit.tx, { id: userId, sessionId })
  if (all.length < 2) return
  await raiseAlert(commit, { userId, event: 'session.started', refId: sessionId })
  const surplusIds = all.slice(maxSessions).map(({ id }) => id)
  if (surplusIds.length > 0) await endSessions(commit, inArray(sessions.id, surplusIds))
}

export function revokeSession(deps: Deps, caller: Caller, id: string, pin: string): Promise<void> {
  return writeBooks(deps, [caller.id], async (books) => {
    const { tx, now } = books
    const own = await readOwnSession(tx, caller)
    const isTarget = and(eq(sessions.id, id), eq(sessions.userId, caller.id))
    const [target] = await tx.select().from(sessions).where(isTarget)
    const reset = await findPendingReset(tx, caller.id, now)
    // Whoever reset the PIN knows it, and may hold more sessions than the one that asked.
    if (reset && target && (!canCancel(own, reset) || target.createdAt < own.createdAt)) {
      throw refuse('pin_reset_pending', { until: reset.heldUntil.toISOString() })
    }
    requirePin(books, pinTryOf(caller, pin))
    if (target) await endSessions(books, eq(sessions.id, target.id))
  })
}
