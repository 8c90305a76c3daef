import {
  type AlertEvent,
  alerts,
  idSchema,
  isAlwaysOn,
  type Language,
  maxUnreadCount,
  type Notification,
  type Page,
  type PageQuery,
} from '@snp/contract'
import { type Db, notifications, users } from '@snp/db'
import { and, desc, eq, inArray, isNull, lt, or } from 'drizzle-orm'
import { readCursor, toPage } from '../core/paging'
import { personColumns } from '../people/person'
import { isVisibleTo } from '../people/visibility'
import { toNotification } from './view'

/** Records of money moved outlast a block. A request is only a message, and goes with it. */
const alwaysOnEvents = (Object.keys(alerts) as AlertEvent[]).filter(
  (event) => isAlwaysOn(alerts[event].kind) && !event.startsWith('request.'),
)

export async function listAlerts(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
  language: Language,
): Promise<Page<Notification>> {
  const beforeId = readCursor(idSchema, cursor)
  const rows = await db
    .select({ row: notifications, actor: personColumns })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .where(
      and(
        eq(notifications.userId, userId),
        beforeId ? lt(notifications.id, beforeId) : undefined,
        or(
          isNull(notifications.actorId),
          inArray(notifications.event, alwaysOnEvents),
          isVisibleTo(userId),
        ),
      ),
    )
    .orderBy(desc(notifications.id))
    .limit(limit + 1)
  return toPage(
    rows,
    limit,
    ({ row }) => row.id,
    ({ row, actor }) => toNotification(row, actor, language),
  )
}

/** Looks only at the newest: an index of unread alerts would be paid for by every payment. */
export async function countUnreadAlerts(db: Db, userId: string): Promise<number> {
  const { items } = await listAlerts(db, userId, { limit: maxUnreadCount }, 'en')
  return items.filter(({ read }) => !read).length
}
