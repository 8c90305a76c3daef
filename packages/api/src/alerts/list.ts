import {
  type Alert,
  type AlertEvent,
  alertCatalog,
  idSchema,
  isAlwaysOn,
  type Language,
  maxUnreadCount,
  type Page,
  type PageQuery,
} from '@snp/contract'
import { alerts, type Db, users } from '@snp/db'
import { and, desc, eq, inArray, isNull, lt, or } from 'drizzle-orm'
import { personColumns } from '../members/person'
import { isVisibleTo } from '../members/visibility'
import { readCursor, toPage } from '../platform/paging'
import { toAlert } from './view'

/** Records of money moved outlast a block. A request is only a message, and goes with it. */
const alwaysOnEvents = (Object.keys(alertCatalog) as AlertEvent[]).filter(
  (event) => isAlwaysOn(alertCatalog[event].kind) && !event.startsWith('request.'),
)

export async function listAlerts(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
  language: Language,
): Promise<Page<Alert>> {
  const beforeId = readCursor(idSchema, cursor)
  const rows = await db
    .select({ row: alerts, actor: personColumns })
    .from(alerts)
    .leftJoin(users, eq(users.id, alerts.actorId))
    .where(
      and(
        eq(alerts.userId, userId),
        beforeId ? lt(alerts.id, beforeId) : undefined,
        or(isNull(alerts.actorId), inArray(alerts.event, alwaysOnEvents), isVisibleTo(userId)),
      ),
    )
    .orderBy(desc(alerts.id))
    .limit(limit + 1)
  return toPage(
    rows,
    limit,
    ({ row }) => row.id,
    ({ row, actor }) => toAlert(row, actor, language),
  )
}

/** Looks only at the newest: an index of unread alerts would be paid for by every payment. */
export async function countUnreadAlerts(db: Db, userId: string): Promise<number> {
  const { items } = await listAlerts(db, userId, { limit: maxUnreadCount }, 'en')
  return items.filter(({ read }) => !read).length
}
