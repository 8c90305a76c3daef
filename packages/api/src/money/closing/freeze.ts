import { dayOf } from '@snp/contract'
import { allMoney, type BooksState, type Period } from '@snp/contract/support'
import { type Db, pauses, stamps, transfers } from '@snp/db'
import { and, eq, inArray, isNotNull, isNull, like, sql } from 'drizzle-orm'
import { dropStamp, readStamp, writeStamp } from '../../platform/stamps'
import { addPause } from '../pauses/pauses'
import { daysOf } from './period'

const stamp = 'restored-from'
const isRestores = eq(pauses.cause, 'restore')
const reconciledPrefix = 'reconciled:'

function reconciledStampsOf(providerId: string, period: Period): string[] {
  return daysOf(period).map((day) => `${reconciledPrefix}${providerId}:${day}`)
}

/** Stops all money in a database that has forgotten whatever happened after `lostSince`. */
export async function freezeMoney(tx: Db, now: Date, lostSince: Date): Promise<void> {
  // If the backup was itself taken during a freeze, keep that freeze's earlier start day.
  const earlier = await tx.delete(pauses).where(isRestores).returning()
  const earlierFrom = earlier.length > 0 ? await readStamp(tx, stamp) : undefined
  const times = [now, lostSince, new Date(earlierFrom ?? now)].map(Number)
  await writeStamp(tx, stamp, dayOf(new Date(Math.min(...times))))
  await tx.delete(stamps).where(like(stamps.name, `${reconciledPrefix}%`))
  await addPause({ tx, now }, allMoney, 'restore')
  // Marked as sent, so that a worker asks about it.
  const submissions = sql`greatest(${transfers.submissions}, 1)`
  await tx
    .update(transfers)
    .set({ isRestored: true, submissions, dueAt: now, leasedUntil: null })
    .where(and(isNull(transfers.verdict), isNotNull(transfers.dueAt)))
}

/** Kept by day, since the lost days may hold more lines than one statement can. */
export async function noteReconciled(
  db: Db,
  providerId: string,
  period: Period,
  isMatching: boolean,
): Promise<void> {
  if ((await db.$count(pauses, isRestores)) === 0) return
  for (const name of reconciledStampsOf(providerId, period)) {
    await (isMatching ? writeStamp(db, name, '') : dropStamp(db, name))
  }
}

/** Null unless money is frozen. An operator is reconciled once each lost day has matched its statement. */
export async function readFreeze(db: Db, providerIds: string[]): Promise<BooksState['restore']> {
  const [pause] = await db.select().from(pauses).where(isRestores)
  if (!pause) return null
  const to = dayOf(pause.since)
  const from = (await readStamp(db, stamp)) ?? to
  const unreconciled: string[] = []
  for (const id of providerIds) {
    const names = reconciledStampsOf(id, { from, to })
    if ((await db.$count(stamps, inArray(stamps.name, names))) < names.length) unreconciled.push(id)
  }
  return { from, to, unreconciled }
}
