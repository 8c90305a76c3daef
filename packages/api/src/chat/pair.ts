import { conversations, inboxRows, users } from '@snp/db'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import { isVisibleTo } from '../members/visibility'

export function orderPair(one: string, other: string): { firstId: string; secondId: string } {
  return one < other ? { firstId: one, secondId: other } : { firstId: other, secondId: one }
}

export function isConversationOf(one: string, other: string): SQL | undefined {
  const { firstId, secondId } = orderPair(one, other)
  return and(eq(conversations.firstId, firstId), eq(conversations.secondId, secondId))
}

export function isInboxRowOf(userId: string, peerId: string): SQL | undefined {
  return and(eq(inboxRows.userId, userId), eq(inboxRows.peerId, peerId))
}

/** Whether `viewerId` may see the member. Asked both ways, it says that the two may talk. */
export function canSee(viewerId: string, memberId: string): SQL<boolean> {
  return sql`exists (select from ${users}
    where ${users.id} = ${memberId} and ${isVisibleTo(viewerId)})`
}

export function canTalk(one: string, other: string): SQL<boolean> {
  return sql`(${canSee(one, other)} and ${canSee(other, one)})`
}
