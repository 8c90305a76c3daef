import { isPosing, isPosingAs } from '@snp/contract'
import { formerHandles, users } from '@snp/db'
import { and, eq, gt, lte, ne } from 'drizzle-orm'
import { day, secondsAfter } from '../platform/clock'
import type { Commit } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { refuse } from '../platform/refusal'

const keptSeconds = 180 * day
/** Without this cap, one member could reserve every good handle by renaming herself. */
const maxKept = 5

type Reader = Pick<Commit, 'tx' | 'now' | 'vault'>

async function isKeptFrom(
  { tx, now, vault }: Reader,
  userId: string,
  handle: string,
): Promise<boolean> {
  const isOthers = and(
    eq(formerHandles.handleHash, vault.digest('handle', handle)),
    ne(formerHandles.userId, userId),
    gt(formerHandles.keptUntil, now),
  )
  return (await tx.$count(formerHandles, isOthers)) > 0
}

export async function isHandleFree(
  { db, clock, vault, service }: Deps,
  userId: string,
  handle: string,
): Promise<boolean> {
  if (isPosing(handle) || isPosingAs(service.name, handle)) return false
  if ((await db.$count(users, and(eq(users.handle, handle), ne(users.id, userId)))) > 0)
    return false
  return !(await isKeptFrom({ tx: db, now: clock.now(), vault }, userId, handle))
}

/** People go on paying a handle that they know, so nobody else may take it for a while. */
export async function keepHandle(
  { tx, now, vault }: Commit,
  userId: string,
  handle: string,
): Promise<void> {
  const kept = { userId, keptUntil: secondsAfter(now, keptSeconds) }
  await tx
    .insert(formerHandles)
    .values({ ...kept, handleHash: vault.digest('handle', handle) })
    .onConflictDoUpdate({ target: formerHandles.handleHash, set: kept })
}

/**
 * Call it after saving the new handle. The unique index makes that save wait for the last owner's
 * commit.
 */
export async function settleHandleChange(
  commit: Commit,
  userId: string,
  { from, to }: { from: string | null; to: string },
): Promise<void> {
  const { tx, now, vault } = commit
  if (await isKeptFrom(commit, userId, to)) throw refuse('handle_taken')
  await tx.delete(formerHandles).where(eq(formerHandles.handleHash, vault.digest('handle', to)))
  if (!from) return
  const isKept = and(eq(formerHandles.userId, userId), gt(formerHandles.keptUntil, now))
  if ((await tx.$count(formerHandles, isKept)) >= maxKept)
    throw refuse('too_many_handles', { max: maxKept })
  await keepHandle(commit, userId, from)
}

export async function sweepHandles({ db, clock }: Deps): Promise<void> {
  await db.delete(formerHandles).where(lte(formerHandles.keptUntil, clock.now()))
}
