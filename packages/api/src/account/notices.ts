import { type NoticeKind, notices } from '@snp/db'
import { eq, inArray, lte } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { readMe } from '../members/profile'
import { sendText } from '../members/texts'
import { day, minute, secondsAfter } from '../platform/clock'
import type { Commit } from '../platform/commit'
import type { Deps } from '../platform/deps'

const retrySeconds = minute
const giveUpSeconds = 7 * day
/** Few enough for the slowest gateway to take them within one lease. */
const noticesAtOnce = 5

/** Warns the member by SMS, at their number or at the one that they have just lost. */
export async function queueNotice(
  { tx, now, vault }: Commit,
  userId: string,
  kind: NoticeKind,
  formerPhone?: string,
): Promise<void> {
  const sealedPhone = formerPhone && vault.seal(formerPhone)
  await tx
    .insert(notices)
    .values({ id: uuid(), userId, sealedPhone, kind, createdAt: now, dueAt: now })
}

function leaseNotices({ db, clock }: Deps): Promise<(typeof notices.$inferSelect)[]> {
  const now = clock.now()
  const due = db
    .select({ id: notices.id })
    .from(notices)
    .where(lte(notices.dueAt, now))
    .orderBy(notices.dueAt)
    .limit(noticesAtOnce)
    .for('update', { skipLocked: true })
  return db
    .update(notices)
    .set({ dueAt: secondsAfter(now, retrySeconds) })
    .where(inArray(notices.id, due))
    .returning()
}

/** One that the gateway does not take comes due again. */
export async function sendDueNotices(deps: Deps): Promise<void> {
  const { db, vault, clock, log } = deps
  for (let due = await leaseNotices(deps); due.length > 0; due = await leaseNotices(deps)) {
    for (const { id, userId, sealedPhone, kind, createdAt } of due) {
      try {
        const isStale = secondsAfter(createdAt, giveUpSeconds) < clock.now()
        const { phone: present, language } = await readMe(db, userId)
        const phone = sealedPhone ? vault.open(sealedPhone) : present
        if (phone && !isStale) await sendText(deps, { phone, kind, language })
        await db.delete(notices).where(eq(notices.id, id))
      } catch (error) {
        log.warn({ err: error }, 'notice not sent')
        return
      }
    }
  }
}
