import { isAlwaysOn, notificationRoutes } from '@snp/contract'
import { notifications, users } from '@snp/db'
import { and, eq, lte, not, type SQL } from 'drizzle-orm'
import type { Api } from '../core/domain'
import { found, refuse } from '../core/refusal'
import { saveDevice } from './devices'
import { countUnreadAlerts, listAlerts } from './list'

export function registerNotifications({ deps, route }: Api): void {
  const { db } = deps

  async function markRead(userId: string, which: SQL): Promise<void> {
    await db
      .update(notifications)
      .set({ isRead: true })
      .where(and(eq(notifications.userId, userId), not(notifications.isRead), which))
  }

  route(notificationRoutes.list, ({ caller, query, language }) =>
    listAlerts(db, caller.id, query, language),
  )
  route(notificationRoutes.unread, async ({ caller }) => ({
    count: await countUnreadAlerts(db, caller.id),
  }))
  route(notificationRoutes.markRead, ({ caller, params }) =>
    markRead(caller.id, eq(notifications.id, params.id)),
  )
  route(notificationRoutes.markAllRead, ({ caller, body }) =>
    markRead(caller.id, lte(notifications.id, body.upToId)),
  )

  route(notificationRoutes.settings, async ({ caller }) => {
    const [settings] = await db
      .select({ mutedKinds: users.mutedKinds })
      .from(users)
      .where(eq(users.id, caller.id))
    return found(settings)
  })
  route(notificationRoutes.saveSettings, async ({ caller, body }) => {
    if (body.mutedKinds.some(isAlwaysOn)) throw refuse('alert_required')
    const settings = { mutedKinds: [...new Set(body.mutedKinds)] }
    await db.update(users).set(settings).where(eq(users.id, caller.id))
    return settings
  })

  route(notificationRoutes.registerDevice, async ({ caller, body }) => {
    await saveDevice(deps, caller.sessionId, body)
    return { ...body, userId: caller.id, endpointId: caller.sessionId }
  })
}
