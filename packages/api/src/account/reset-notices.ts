import { say, type Wording } from '@snp/contract'
import { pinResets, users } from '@snp/db'
import { and, eq, lte } from 'drizzle-orm'
import type { Deps } from '../platform/deps'

const notice: Wording = {
  en: 'Your SNP PIN was reset. No money can leave for 24 hours. Not you? Open SNP on your usual phone and cancel it.',
  fr: 'Votre PIN SNP a été réinitialisé. Sorties bloquées pendant 24 h. Pas vous ? Annulez dans SNP sur votre téléphone habituel.',
}

/** Sends the SMS of each reset that has had none, or of one member's. A failed one stays due. */
export async function sendResetNotices({ db, sms, log }: Deps, userId?: string): Promise<void> {
  const due = await db
    .select({ id: users.id, phone: users.phone, language: users.language })
    .from(pinResets)
    .innerJoin(users, eq(users.id, pinResets.userId))
    .where(and(eq(pinResets.isSmsSent, false), userId ? eq(users.id, userId) : undefined))
  for (const { id, phone, language } of due) {
    try {
      if (phone) await sms.send(phone, say(notice, language))
      await db.update(pinResets).set({ isSmsSent: true }).where(eq(pinResets.userId, id))
    } catch (error) {
      log.warn({ err: error }, 'PIN reset notice not sent')
    }
  }
}

/** Once the wait is over, the earlier PIN's hash has no more use. */
export async function sweepResets({ db, clock }: Deps): Promise<void> {
  await db.delete(pinResets).where(lte(pinResets.heldUntil, clock.now()))
}
