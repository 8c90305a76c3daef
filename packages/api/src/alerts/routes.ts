import { alertRoutes, isAlwaysOn } from '@snp/contract'
import { alerts, users } from '@snp/db'
import { and, eq, lte, not, type SQL, sql } from 'drizzle-orm'
import { readMe, saveSettings } from '../members/profile'
import type { Caller } from '../platform/callers'
import { hour } from '../platform/clock'
import { onPool } from '../platform/deps'
import type { Api } from '../platform/domain'
import { found, refuse } from '../platform/refusal'
import { isNotOwnSignIn, markShown, readAway, shown } from './away'
import { saveDevice } from './devices'
import { countUnreadAlerts, listAlerts, pruneSocialAlerts } from './list'
import type { AlertSubject } from './subjects'
import { giveUpOldTexts, sendDueTexts } from './texts'

export function registerAlerts({ deps, route, scheduler }: Api, subjects: AlertSubject[]): void {
  const { db, clock } = deps
  scheduler.add({
    name: 'prune-alerts',
    everySeconds: hour,
    run: () => pruneSocialAlerts(db.pools.background, clock.now()),
  })
  scheduler.add({ name: 'texts', run: () => sendDueTexts(deps) })
  scheduler.add({
    name: 'give-up-texts',
    everySeconds: hour,
    run: () => giveUpOldTexts(onPool(deps, 'background')),
  })

  async function markRead({ id, sessionId }: Caller, which: SQL): Promise<void> {
    await db
      .update(alerts)
      .set({ isRead: true, ...shown })
      .where(and(eq(alerts.userId, id), not(alerts.isRead), isNotOwnSignIn(sessionId), which))
  }

  route(alertRoutes.list, ({ caller, query, language }) =>
    listAlerts(db, subjects, { ...caller, now: clock.now() }, query, language),
  )
  route(alertRoutes.unread, async ({ caller }) => ({
    count: await countUnreadAlerts(db, subjects, { ...caller, now: clock.now() }),
  }))
  route(alertRoutes.markRead, ({ caller, params }) => markRead(caller, eq(alerts.id, params.id)))
  route(alertRoutes.markAllRead, ({ caller, body }) =>
    markRead(caller, lte(alerts.id, body.upToId)),
  )

  route(alertRoutes.away, async ({ caller, language }) => ({
    away: await readAway(db, caller, language),
  }))
  route(alertRoutes.markShown, ({ caller, body }) => markShown(db, caller, body))

  route(alertRoutes.settings, async ({ caller }) => {
    const [settings] = await db
      .select({ mutedKinds: users.mutedKinds })
      .from(users)
      .where(eq(users.id, caller.id))
    return found(settings)
  })
  route(alertRoutes.saveSettings, async ({ caller, body }) => {
    if (body.mutedKinds.some(isAlwaysOn)) throw refuse('alert_required')
    const settings = { mutedKinds: [...new Set(body.mutedKinds)] }
    await saveSettings(deps, caller.id, settings)
    return settings
  })
  route(alertRoutes.setKind, async ({ caller, params: { kind }, body: { isOn } }) => {
    if (!isOn && isAlwaysOn(kind)) throw refuse('alert_required')
    const others = sql`array_remove(${users.mutedKinds}, ${kind})`
    await saveSettings(deps, caller.id, {
      mutedKinds: isOn ? others : sql`array_append(${others}, ${kind})`,
    })
    return readMe(db, caller.id)
  })

  route(alertRoutes.registerDevice, async ({ caller, body }) => {
    await saveDevice(deps, caller.sessionId, body)
    return { ...body, userId: caller.id, endpointId: caller.sessionId }
  })
}
