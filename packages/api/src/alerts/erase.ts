import { alerts, type Db, devices, sessions } from '@snp/db'
import { eq, inArray } from 'drizzle-orm'
import { withdrawTexts } from '../texts/queue'

/**
 * Removes a member's alerts and device tokens. Other members' alerts hold only this member's id:
 * payments then read "Former member", and the other kinds are no longer listed.
 */
export async function eraseAlertsOf(db: Db, memberId: string): Promise<void> {
  const ownSessions = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, memberId))
  await db.delete(devices).where(inArray(devices.sessionId, ownSessions))
  await withdrawTexts(db, memberId)
  await db.delete(alerts).where(eq(alerts.userId, memberId))
}
