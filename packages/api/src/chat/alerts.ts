import { alerts, type Db } from '@snp/db'
import { and, eq, type SQL } from 'drizzle-orm'
import { raiseAlert } from '../alerts/raise'
import type { Commit } from '../platform/commit'

function onceKeyOf(senderId: string): string {
  return `message ${senderId}`
}

function isAlertOf(userId: string, senderId: string): SQL | undefined {
  return and(eq(alerts.userId, userId), eq(alerts.onceKey, onceKeyOf(senderId)))
}

/** Replaces the sender's last alert, so that a lively chat never buries a payment in the list. */
export async function raiseMessageAlert(
  commit: Commit,
  userId: string,
  senderId: string,
): Promise<void> {
  await commit.tx.delete(alerts).where(isAlertOf(userId, senderId))
  await raiseAlert(commit, {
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
  await tx.update(alerts).set({ isRead: true }).where(isAlertOf(userId, senderId))
}
