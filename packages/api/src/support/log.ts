import type { LogEntry, LoggedAction } from '@snp/contract/support'
import { type Db, operatorLog, operators } from '@snp/db'
import { and, desc, eq, gt, type SQL } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { hour, secondsAfter } from '../platform/clock'
import type { Commit } from '../platform/commit'
import type { Deps } from '../platform/deps'

/**
 * The transaction and time of a log line. Pass the action's own `Commit`, so that both commit
 * together.
 */
export type Pen = Pick<Commit, 'tx' | 'now' | 'vault'>

export function penOf({ clock, vault }: Pick<Deps, 'clock' | 'vault'>, tx: Db): Pen {
  return { tx, now: clock.now(), vault }
}

export async function logAction(
  { tx, now, vault }: Pen,
  operatorId: string,
  action: LoggedAction,
  { targetId, reason }: { targetId?: string; reason?: string } = {},
): Promise<void> {
  // Sealed, since a reason often quotes a member's name, number or note.
  const sealedReason = reason && vault.seal(reason)
  await tx
    .insert(operatorLog)
    .values({ id: uuid(), operatorId, action, targetId, sealedReason, createdAt: now })
}

/** Viewing a payment or an account is logged too, but only once an hour, since the console polls. */
export async function logView(
  deps: Deps,
  operatorId: string,
  action: 'case.viewed' | 'member.viewed',
  targetId: string,
): Promise<void> {
  const isRecent = and(
    eq(operatorLog.targetId, targetId),
    eq(operatorLog.operatorId, operatorId),
    eq(operatorLog.action, action),
    gt(operatorLog.createdAt, secondsAfter(deps.clock.now(), -hour)),
  )
  if ((await deps.db.$count(operatorLog, isRecent)) > 0) return
  await logAction(penOf(deps, deps.db), operatorId, action, { targetId })
}

/** Newest first. */
export async function readLog(
  { db, vault }: Deps,
  which: SQL | undefined,
  limit: number,
): Promise<LogEntry[]> {
  const rows = await db
    .select({ row: operatorLog, operatorName: operators.name })
    .from(operatorLog)
    .innerJoin(operators, eq(operators.id, operatorLog.operatorId))
    .where(which)
    .orderBy(desc(operatorLog.id))
    .limit(limit)
  return rows.map(({ row, operatorName }) => ({
    id: row.id,
    operatorName,
    action: row.action,
    targetId: row.targetId,
    reason: row.sealedReason && vault.open(row.sealedReason),
    at: row.createdAt.toISOString(),
  }))
}
