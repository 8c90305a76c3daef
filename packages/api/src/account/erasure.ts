import { reportReasons } from '@snp/contract'
import {
  disputes,
  endedSessions,
  erasures,
  helpRequests,
  linkedMethods,
  methodDrafts,
  reports,
  sessions,
  transactions,
  transfers,
} from '@snp/db'
import { and, eq, inArray, isNotNull, lte, or, sql } from 'drizzle-orm'
import { eraseAlertsOf } from '../alerts/erase'
import { eraseChatsOf } from '../chat/erase'
import { releaseMediaOfMember } from '../media'
import { erasePaidNumbers } from '../money/held/erase'
import { forgetSocialTraces } from '../people/forget'
import { day, hour, minute, secondsAfter } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { removePostsOfMember } from '../posts/removal'

/** A deleted member's record is kept for as long as a provider can still confirm a transfer late. */
export const minKeptDays = 30
const leaseSeconds = 10 * minute

/** Erases the member's payment notes, also from her recipients' receipts. The transactions stay. */
async function eraseNotes({ db }: Deps, userId: string): Promise<void> {
  const isOwn = eq(transactions.userId, userId)
  const receiptIds = db
    .select({ id: transactions.pairId })
    .from(transactions)
    .where(and(isOwn, eq(transactions.type, 'send')))
  for (const which of [isOwn, inArray(transactions.id, receiptIds)]) {
    await db
      .update(transactions)
      .set({ sealedNote: null, version: sql`${transactions.version} + 1` })
      .where(and(which, isNotNull(transactions.sealedNote)))
  }
}

/**
 * Erases linked accounts. A transfer that may still succeed keeps its number, to ask the provider
 * with.
 */
async function eraseAccounts({ db, vault }: Deps, userId: string, isLast: boolean): Promise<void> {
  await db.delete(linkedMethods).where(eq(linkedMethods.userId, userId))
  await db.delete(methodDrafts).where(eq(methodDrafts.userId, userId))
  const ownIds = db
    .select({ id: transactions.id })
    .from(transactions)
    .where(eq(transactions.userId, userId))
  await db
    .update(transfers)
    .set({ sealedAccount: vault.seal(''), accountDigest: '', sealedMemo: null })
    .where(
      and(
        inArray(transfers.transactionId, ownIds),
        isLast ? undefined : eq(transfers.verdict, 'succeeded'),
      ),
    )
}

/** Erases the words of reports that the member filed, and on the last pass the reports about her. */
async function eraseReports({ db }: Deps, userId: string, isLast: boolean): Promise<void> {
  if (isLast) await db.delete(reports).where(eq(reports.targetUserId, userId))
  const isListed = inArray(reports.reason, Object.keys(reportReasons))
  await db
    .update(reports)
    .set({
      details: '',
      reason: sql`case when ${isListed} then ${reports.reason} else 'other' end`,
    })
    .where(eq(reports.reporterId, userId))
}

/** Every step is safe to repeat, so a pass that is cut short simply runs again. */
async function eraseTraces(deps: Deps, userId: string, isLast: boolean): Promise<void> {
  const { db } = deps
  await forgetSocialTraces(db, userId)
  await db.atomically((tx) => removePostsOfMember(tx, userId))
  await db.atomically((tx) => eraseChatsOf(tx, userId))
  await releaseMediaOfMember(db, userId)
  await eraseAlertsOf(db, userId)
  await db.delete(sessions).where(eq(sessions.userId, userId))
  await db.delete(endedSessions).where(eq(endedSessions.userId, userId))
  await db.delete(helpRequests).where(eq(helpRequests.userId, userId))
  await eraseReports(deps, userId, isLast)
  await db.update(disputes).set({ sealedMessage: null }).where(eq(disputes.userId, userId))
  await eraseNotes(deps, userId)
  await erasePaidNumbers(db, userId, isLast)
  await eraseAccounts(deps, userId, isLast)
}

async function leaseErasure({
  db,
  clock,
}: Deps): Promise<typeof erasures.$inferSelect | undefined> {
  const now = clock.now()
  const next = db
    .select({ userId: erasures.userId })
    .from(erasures)
    .where(lte(erasures.dueAt, now))
    .limit(1)
    .for('update', { skipLocked: true })
  const [leased] = await db
    .update(erasures)
    .set({ dueAt: secondsAfter(now, leaseSeconds) })
    .where(sql`${erasures.userId} = (${next})`)
    .returning()
  return leased
}

/** Whether a report about the member, or a dispute on either half of one of their payments, is open. */
async function isUnderInquiry({ db }: Deps, userId: string): Promise<boolean> {
  const isReported = and(eq(reports.targetUserId, userId), eq(reports.state, 'open'))
  const disputed = await db
    .select({ id: disputes.id })
    .from(disputes)
    .innerJoin(transactions, eq(transactions.id, disputes.transactionId))
    .where(
      and(
        eq(disputes.state, 'open'),
        or(eq(transactions.userId, userId), eq(transactions.counterpartyId, userId)),
      ),
    )
    .limit(1)
  return disputed.length > 0 || (await db.$count(reports, isReported)) > 0
}

/**
 * When to erase again: after an hour, to catch requests that were in flight at the deletion, and
 * once more when the record's period ends. An open report or dispute delays that last pass.
 */
async function nextPassAt(deps: Deps, userId: string, deletedAt: Date): Promise<Date | undefined> {
  const now = deps.clock.now()
  const planned = [hour, (deps.deletedRecordDays ?? minKeptDays) * day]
    .map((seconds) => secondsAfter(deletedAt, seconds))
    .find((time) => time > now)
  return planned ?? ((await isUnderInquiry(deps, userId)) ? secondsAfter(now, day) : undefined)
}

export async function eraseDeletedMembers(deps: Deps): Promise<void> {
  const { db } = deps
  for (let job = await leaseErasure(deps); job; job = await leaseErasure(deps)) {
    const { userId, deletedAt } = job
    const dueAt = await nextPassAt(deps, userId, deletedAt)
    await eraseTraces(deps, userId, dueAt === undefined)
    const isThis = eq(erasures.userId, userId)
    if (dueAt) await db.update(erasures).set({ dueAt }).where(isThis)
    else await db.delete(erasures).where(isThis)
  }
}
