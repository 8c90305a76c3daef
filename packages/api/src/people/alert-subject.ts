import { alerts, users } from '@snp/db'
import { inArray, sql } from 'drizzle-orm'
import type { AlertSubject } from '../alerts/subjects'
import { isFollowing } from '../members/visibility'
import { hasAsked, tiesColumns } from './ties'

/** "Awa now follows you" is listed only while she does. It carries what Follow back needs. */
export const followAlerts: AlertSubject = {
  events: ['follow.started', 'follow.friends', 'follow.requested', 'follow.accepted'],

  isTrue({ id }) {
    const actor = sql`${alerts.actorId}`
    return sql`case ${alerts.event}
      when 'follow.started' then ${isFollowing(actor, id)}
      when 'follow.requested' then ${hasAsked(actor, id)}
      when 'follow.accepted' then ${isFollowing(id, actor)}
      else ${isFollowing(actor, id)} and ${isFollowing(id, actor)} end`
  },

  async readDetails(db, viewer, rows) {
    const actors = await db
      .select({ id: users.id, ties: { ...tiesColumns(viewer.id), version: users.version } })
      .from(users)
      .where(
        inArray(
          users.id,
          rows.map(({ refId }) => refId),
        ),
      )
    const byId = new Map(actors.map(({ id, ties }) => [id, { ties }]))
    return new Map(rows.map(({ id, refId }) => [id, byId.get(refId) ?? {}]))
  },
}
