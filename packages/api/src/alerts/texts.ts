import { alerts, users } from '@snp/db'
import { and, eq, inArray, isNotNull, lt, lte, sql } from 'drizzle-orm'
import { day, hour, secondsAfter } from '../platform/clock'
import { type Commit, inCommit } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { spendQuota } from '../platform/quota'
import { keepRefusal } from '../platform/refusal'
import { countQueuedTexts, queueText, sendQueuedTexts } from '../texts/queue'
import { readUnshown } from './away'
import { foldAlerts } from './text-wording'

const wording = { en: '{service}: {news}', fr: '{service} : {news}' }

/**
 * A member's later texts of the day are spaced out, so two members paying each other cannot spend
 * the budget.
 */
const promptTexts = { max: 5, perSeconds: day }
const spacedTexts = { max: 1, perSeconds: 2 * hour }
/**
 * With this many texts in the queue, no more are added. Waiting alerts are later combined into one
 * text.
 */
const maxQueued = 20
const giveUpSeconds = 3 * day
const giveUpBatchSize = 5_000

/** Counts one text for this member, or says until when she has had enough. */
async function spendMemberQuota(deps: Deps, { tx }: Commit, userId: string): Promise<Date | null> {
  const inside = { ...deps, db: tx }
  if (!(await spendQuota(inside, `texts ${userId}`, promptTexts).catch(keepRefusal))) return null
  const refusal = await spendQuota(inside, `texts-spaced ${userId}`, spacedTexts).catch(keepRefusal)
  return refusal ? new Date(String(refusal.details?.retryAt)) : null
}

/** Queues one text for the member who has waited longest. False if there is none. */
function textNextMember(deps: Deps): Promise<boolean> {
  return inCommit(deps, async (commit) => {
    const { tx, now } = commit
    // One node at a time, or two nodes could each text half of a member's alerts.
    const [turn] = await tx.rows<{ isMine: boolean }>(
      sql`select pg_try_advisory_xact_lock(hashtext('alert-texts')) as "isMine"`,
    )
    if (!turn?.isMine) return false
    const [due] = await tx
      .select({ id: alerts.id, userId: users.id, phone: users.phone, language: users.language })
      .from(alerts)
      .innerJoin(users, eq(users.id, alerts.userId))
      .where(lte(alerts.textDueAt, now))
      .orderBy(alerts.textDueAt)
      .limit(1)
    if (!due) return false
    const { userId, phone, language } = due
    const unshown = await readUnshown(tx, userId, isNotNull(alerts.textDueAt))
    const putOffUntil = await spendMemberQuota(deps, commit, userId)
    const ids = [due.id, ...unshown.map(({ row }) => row.id)]
    await tx
      .update(alerts)
      .set({ textDueAt: putOffUntil })
      .where(and(eq(alerts.userId, userId), inArray(alerts.id, ids), isNotNull(alerts.textDueAt)))
    if (phone && !putOffUntil && unshown.length > 0) {
      const values = { news: foldAlerts(unshown, language) }
      await queueText(commit, { phone, share: 'alerts', language, wording, values, refId: userId })
    }
    return true
  })
}

async function queueDueAlerts(deps: Deps): Promise<number> {
  const room = maxQueued - (await countQueuedTexts(deps.db, 'alerts'))
  let count = 0
  while (count < room && (await textNextMember(deps))) count++
  return count
}

/** Sends what is queued, and each change of money or security that no open app showed in time. */
export async function sendDueTexts(deps: Deps): Promise<void> {
  do await sendQueuedTexts(deps)
  while ((await queueDueAlerts(deps)) > 0)
}

/** Drops texts that have waited too long, so that a small budget is spent on recent news. */
export async function giveUpOldTexts({ db, clock }: Deps): Promise<void> {
  const isOld = lt(alerts.textDueAt, secondsAfter(clock.now(), -giveUpSeconds))
  let count = giveUpBatchSize
  while (count === giveUpBatchSize) {
    const rows = await db.rows(sql`update ${alerts} set text_due_at = null where ctid = any(array(
      select ctid from ${alerts} where ${isOld} limit ${giveUpBatchSize} for update skip locked)) returning 1`)
    count = rows.length
  }
}
