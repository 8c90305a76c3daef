import { type Db, notifications } from '@snp/db'
import { and, eq, type SQL } from 'drizzle-orm'
import type { LiveEvent } from '../live/bus'
import { raiseAlert } from '../notifications/raise'

function onceKeyOf(senderId: string): string {
  return `message ${senderId}`
}

function isAlertOf(userId: string, senderId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), eq(notifications.onceKey, onceKeyOf(senderId)))
}

/** Replaces the sender's last alert, so that a lively chat never buries a payment in the list. */
export async function raiseMessageAlert(
  tx: Db,
  now: Date,
  userId: string,
  senderId: string,
): Promise<LiveEvent[]> {
  await tx.delete(notifications).where(isAlertOf(userId, senderId))
  return raiseAlert(tx, now, {
    userId,
    event: 'message.received',
    refId: senderId,
    actorId: senderId,
    onceKey: onceKeyOf(senderId),
  })
}

export async function markMessageAlertRead(
  tx: Db,
  userId: string,
  senderId: string,
): Promise<void> {
  await tx.update(notifications).set({ isRead: true }).where(isAlertOf(userId, senderId))
}
