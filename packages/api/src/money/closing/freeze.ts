import { dayOf } from '@snp/contract'
import { allMoney, type BooksState } from '@snp/contract/support'
import { type Db, pauses, transfers } from '@snp/db'
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm'
import { readStamp, writeStamp } from '../../platform/stamps'
import { addPause } from '../pauses/pauses'
import { readLastStatement } from './reconcile'

const stamp = 'restored-from'
const isRestores = eq(pauses.cause, 'restore')

/** Stops all money in a database that has forgotten whatever happened after `lostSince`. */
export async function freezeMoney(tx: Db, now: Date, lostSince: Date): Promise<void> {
  // If the backup was itself taken during a freeze, keep that freeze's earlier start day.
  const earlier = await tx.delete(pauses).where(isRestores).returning()
  if (earlier.length === 0) await writeStamp(tx, stamp, dayOf(lostSince))
  await addPause({ tx, now }, allMoney, 'restore')
  // Marked as sent, so that a worker asks about it.
  const submissions = sql`greatest(${transfers.submissions}, 1)`
  await tx
    .update(transfers)
    .set({ isRestored: true, submissions, dueAt: now, leasedUntil: null })
    .where(and(isNull(transfers.verdict), isNotNull(transfers.dueAt)))
}

/** Null unless money is frozen. An operator is reconciled once a statement of all the lost days matches. */
export async function readFreeze(db: Db, providerIds: string[]): Promise<BooksState['restore']> {
  const [pause] = await db.select().from(pauses).where(isRestores)
  if (!pause) return null
  const to = dayOf(pause.since)
  const from = (await readStamp(db, stamp)) ?? to
  const unreconciled: string[] = []
  for (const id of providerIds) {
    const { reconciliation: last } = await readLastStatement(db, id)
    const isCovering =
      last && new Date(last.at) >= pause.since && last.from <= from && last.to >= to
    if (!isCovering || last.differenceCount > 0) unreconciled.push(id)
  }
  return { from, to, unreconciled }
}
