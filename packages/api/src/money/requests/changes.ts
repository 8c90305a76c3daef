import { alerts, type MoneyRequestRow, moneyRequests } from '@snp/db'
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm'
import { raiseAlert } from '../../alerts/raise'
import { type Commit, inCommit } from '../../platform/commit'
import type { Deps } from '../../platform/deps'
import { announce, statusAt } from './view'

const expiriesPerCommit = 200

/** The `onceKey` of the alert that asks the payer, by which it is found again. */
function askingKeyOf({ id }: MoneyRequestRow): string {
  return `request ${id}`
}

function isAskingAlertOf(row: MoneyRequestRow): SQL | undefined {
  return and(eq(alerts.userId, row.payerId), eq(alerts.onceKey, askingKeyOf(row)))
}

/** A request has one alert in its payer's list, so a reminder replaces the one before. */
export async function alertPayer(
  commit: Commit,
  row: MoneyRequestRow,
  event: 'request.received' | 'request.reminded',
): Promise<void> {
  await commit.tx.delete(alerts).where(isAskingAlertOf(row))
  await raiseAlert(commit, {
    userId: row.payerId,
    actorId: row.requesterId,
    refId: row.id,
    amount: row.amount,
    event,
    onceKey: askingKeyOf(row),
  })
}

/** The one way that a request changes: both members hear, and the payer's alert stops asking. */
export async function changeRequests(
  commit: Commit,
  which: SQL,
  change: Partial<MoneyRequestRow>,
): Promise<number> {
  const { tx, now } = commit
  const rows = await tx.update(moneyRequests).set(change).where(which).returning()
  for (const row of rows) {
    const status = statusAt(now, row)
    if (status !== 'open') {
      await tx
        .update(alerts)
        .set({ event: `request.received.${status}` })
        .where(isAskingAlertOf(row))
    }
    await announce(commit, row)
  }
  return rows.length
}

/** Keeps the request that a send paid, if there is one, true to what came back of that send. */
export async function noteRefund(
  commit: Commit,
  sendId: string,
  refundedAmount: number,
): Promise<void> {
  await changeRequests(commit, eq(moneyRequests.sendId, sendId), { refundedAmount })
}

export async function expireRequests(deps: Deps): Promise<void> {
  const count = await inCommit(deps, (commit) => {
    const due = commit.tx
      .select({ id: moneyRequests.id })
      .from(moneyRequests)
      .where(and(eq(moneyRequests.status, 'open'), lte(moneyRequests.expiresAt, commit.now)))
      .limit(expiriesPerCommit)
      .for('update', { skipLocked: true })
    return changeRequests(commit, inArray(moneyRequests.id, due), { status: 'expired' })
  })
  if (count >= expiriesPerCommit) await expireRequests(deps)
}
