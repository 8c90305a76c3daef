import { alertCatalog, alertEvents, isGrouped, outlastsBlock } from '@snp/contract'
import { alerts } from '@snp/db'
import { inArray, type SQL, sql } from 'drizzle-orm'
import { isVisibleTo } from '../members/visibility'

/** Alerts that stay listed when their actor is blocked. A grouped alert then names another actor. */
const lastingEvents = alertEvents.filter(
  (event) => outlastsBlock({ event, kind: alertCatalog[event].kind }) || isGrouped(event),
)

/** For a query of alerts that joins `users` as the actor: an alert is hidden when its actor is. */
export function mayShowActorTo(viewerId: string): SQL {
  return sql`(${alerts.actorId} is null or ${inArray(alerts.event, lastingEvents)}
    or ${isVisibleTo(viewerId)})`
}
