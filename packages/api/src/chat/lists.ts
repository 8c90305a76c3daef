import {
  type Conversation,
  type chatRoutes,
  maxUnreadCount,
  type Page,
  type PageQuery,
  type RouteReply,
  type RouteRequest,
} from '@snp/contract'
import { conversations, type Db, inboxRows, messages, users } from '@snp/db'
import { and, desc, eq, lt, ne, sql } from 'drizzle-orm'
import { z } from 'zod'
import { personColumns, toPerson } from '../members/person'
import { isVisibleTo } from '../members/visibility'
import type { Deps } from '../platform/deps'
import { readCursor, timeAndId, toPage } from '../platform/paging'
import { found } from '../platform/refusal'
import { isInboxRowOf } from './pair'
import { prepareViews } from './views'

export async function listConversations(
  { db, vault }: Deps,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  const before = readCursor(timeAndId, cursor)
  const rows = await db
    .select({ side: inboxRows, peer: personColumns, last: messages })
    .from(inboxRows)
    .innerJoin(users, eq(users.id, inboxRows.peerId))
    .innerJoin(conversations, eq(conversations.id, inboxRows.conversationId))
    .innerJoin(
      messages,
      and(eq(messages.conversationId, conversations.id), eq(messages.seq, conversations.lastSeq)),
    )
    .where(
      and(
        eq(inboxRows.userId, userId),
        isVisibleTo(userId),
        before &&
          sql`(${inboxRows.lastMessageAt}, ${inboxRows.conversationId})
            < (${before[0].toISOString()}, ${before[1]})`,
      ),
    )
    .orderBy(desc(inboxRows.lastMessageAt), desc(inboxRows.conversationId))
    .limit(limit + 1)
  const view = await prepareViews(
    db,
    vault,
    rows.map(({ last }) => last),
  )
  return toPage(
    rows,
    limit,
    ({ side }) => [side.lastMessageAt, side.conversationId],
    ({ side, peer, last }) => ({
      id: side.conversationId,
      memberIds: [userId, peer.id],
      peer: toPerson(peer),
      lastMessage: view(last),
      lastMessageAt: side.lastMessageAt.toISOString(),
      unreadCount: side.unreadCount,
    }),
  )
}

export async function countUnreadConversations(db: Db, userId: string): Promise<number> {
  const rows = await db
    .select({ peerId: inboxRows.peerId })
    .from(inboxRows)
    .innerJoin(users, eq(users.id, inboxRows.peerId))
    .where(
      and(eq(inboxRows.userId, userId), sql`${inboxRows.unreadCount} > 0`, isVisibleTo(userId)),
    )
    .limit(maxUnreadCount)
  return rows.length
}

export async function listMessages(
  { db, vault }: Deps,
  userId: string,
  { params, query }: RouteRequest<typeof chatRoutes.messages>,
): Promise<RouteReply<typeof chatRoutes.messages>> {
  const beforeSeq = readCursor(z.int32().min(1), query.cursor) ?? query.beforeSeq
  const [match] = await db
    .select({ peer: personColumns, peerSide: inboxRows })
    .from(users)
    .leftJoin(inboxRows, isInboxRowOf(params.id, userId))
    .where(and(eq(users.id, params.id), ne(users.id, userId), isVisibleTo(userId)))
  const { peer, peerSide } = found(match)
  const rows = peerSide
    ? await db
        .select()
        .from(messages)
        .where(
          and(
            eq(messages.conversationId, peerSide.conversationId),
            beforeSeq ? lt(messages.seq, beforeSeq) : undefined,
          ),
        )
        .orderBy(desc(messages.seq))
        .limit(query.limit + 1)
    : []
  return {
    ...toPage(rows, query.limit, ({ seq }) => seq, await prepareViews(db, vault, rows)),
    peer: toPerson(peer),
    peerReadSeq: peerSide?.readSeq ?? 0,
  }
}
