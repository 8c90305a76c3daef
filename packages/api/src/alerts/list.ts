import {
  type Alert,
  type AlertQuery,
  alertCatalog,
  alertEvents,
  idSchema,
  isAlwaysOn,
  type Language,
  maxUnreadCount,
  type Page,
} from '@snp/contract'
import { type AlertRow, alerts, type Db, users } from '@snp/db'
import { and, desc, eq, inArray, isNull, lt, notInArray, or, type SQL, sql } from 'drizzle-orm'
import { type PersonRow, personColumns } from '../members/person'
import type { Viewer } from '../platform/callers'
import { day, secondsAfter } from '../platform/clock'
import { readCursor, toPage } from '../platform/paging'
import { isNotOwnSignIn } from './away'
import type { AlertSubject } from './subjects'
import { toAlert } from './view'
import { mayShowActorTo } from './visibility'

type Reader = Viewer & { sessionId: string }

const socialLifeSeconds = 90 * day
const pruneBatchSize = 5_000

const eventsByFilter = {
  money: alertEvents.filter((event) => alertCatalog[event].kind === 'txn'),
  social: alertEvents.filter((event) => !isAlwaysOn(alertCatalog[event].kind)),
}

function selectAlerts(
  db: Db,
  subjects: AlertSubject[],
  viewer: Reader,
  limit: number,
  which?: SQL,
): Promise<{ row: AlertRow; actor: PersonRow | null }[]> {
  return db
    .select({ row: alerts, actor: personColumns })
    .from(alerts)
    .leftJoin(users, eq(users.id, alerts.actorId))
    .where(
      and(
        eq(alerts.userId, viewer.id),
        which,
        isNotOwnSignIn(viewer.sessionId),
        mayShowActorTo(viewer.id),
        ...subjects.map(({ events, isTrue }) =>
          or(notInArray(alerts.event, events), isTrue(viewer)),
        ),
      ),
    )
    .orderBy(desc(alerts.id))
    .limit(limit)
}

export async function listAlerts(
  db: Db,
  subjects: AlertSubject[],
  viewer: Reader,
  { cursor, limit, filter }: AlertQuery,
  language: Language,
): Promise<Page<Alert>> {
  const beforeId = readCursor(idSchema, cursor)
  const which = and(
    beforeId ? lt(alerts.id, beforeId) : undefined,
    filter && inArray(alerts.event, eventsByFilter[filter]),
  )
  const listed = await selectAlerts(db, subjects, viewer, limit + 1, which)
  const found = await Promise.all(
    subjects.map(async ({ events, readDetails }) => {
      const rows = listed.map(({ row }) => row).filter(({ event }) => events.includes(event))
      return rows.length > 0 ? [...(await readDetails(db, viewer, rows))] : []
    }),
  )
  const detailsById = new Map(found.flat())
  return toPage(
    listed,
    limit,
    ({ row }) => row.id,
    ({ row, actor }) => toAlert(row, actor, language, detailsById.get(row.id)),
  )
}

/** Looks only at the newest: an index of unread alerts would be paid for by every payment. */
export async function countUnreadAlerts(
  db: Db,
  subjects: AlertSubject[],
  viewer: Reader,
): Promise<number> {
  const listed = await selectAlerts(db, subjects, viewer, maxUnreadCount)
  return listed.filter(({ row }) => !row.isRead).length
}

/** Alerts about money and security are kept. */
export async function pruneSocialAlerts(db: Db, now: Date): Promise<void> {
  const isOld = and(
    inArray(alerts.event, eventsByFilter.social),
    isNull(alerts.amount),
    lt(alerts.createdAt, secondsAfter(now, -socialLifeSeconds)),
  )
  let pruned = pruneBatchSize
  while (pruned === pruneBatchSize) {
    const rows = await db.rows(sql`delete from ${alerts} where ctid = any(array(
      select ctid from ${alerts} where ${isOld} limit ${pruneBatchSize} for update skip locked)) returning 1`)
    pruned = rows.length
  }
}
