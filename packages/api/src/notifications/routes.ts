import { idSchema, notificationRoutes } from '@snp/contract'
import { notifications, users } from '@snp/db'
import { and, desc, eq, lt } from 'drizzle-orm'
import type { Api } from '../core/domain'
import { readCursor, toPage } from '../core/paging'
import { personColumns } from '../people/person'
import { toNotification } from './view'

export function registerNotifications({ deps, route }: Api): void {
  route(notificationRoutes.list, async ({ caller, query, language }) => {
    const beforeId = readCursor(idSchema, query.cursor)
    const rows = await deps.db
      .select({ row: notifications, actor: personColumns })
      .from(notifications)
      .leftJoin(users, eq(users.id, notifications.actorId))
      .where(
        and(
          eq(notifications.userId, caller.id),
          beforeId ? lt(notifications.id, beforeId) : undefined,
        ),
      )
      .orderBy(desc(notifications.id))
      .limit(query.limit + 1)
    return toPage(
      rows,
      query.limit,
      ({ row }) => row.id,
      ({ row, actor }) => toNotification(row, actor, language),
    )
  })
}
