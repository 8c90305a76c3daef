import { conversations, inboxRows, messages } from '@snp/db'
import { and, between, eq, sql } from 'drizzle-orm'
import { takesMessagesFrom } from '../members/visibility'
import { inCommit, tell } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { found } from '../platform/refusal'
import { markMessageAlertRead } from './alerts'
import { canSee, canTalk, isConversationOf, isInboxRowOf } from './pair'

/** Says nothing back, so that it cannot be used to test for a block. */
export async function tellTyping(
  { db, live }: Deps,
  senderId: string,
  recipientId: string,
): Promise<void> {
  const allowed = await db.rows(sql`select from users
    where id = ${recipientId} and ${takesMessagesFrom(senderId)} and ${canTalk(senderId, recipientId)}`)
  if (allowed.length > 0)
    live.publish([{ memberId: recipientId, frame: { type: 'typing', senderId } }])
}

/** Marks the sender's messages as read, up to the last one that the reader had on screen. */
export function markRead(
  deps: Deps,
  readerId: string,
  senderId: string,
  shownSeq: number,
): Promise<void> {
  return inCommit(deps, async (commit) => {
    const { tx, now } = commit
    const [conversation] = await tx
      .select()
      .from(conversations)
      .where(and(isConversationOf(readerId, senderId), canSee(readerId, senderId)))
      .for('no key update')
    if (!conversation) return
    const isOwnSide = isInboxRowOf(readerId, senderId)
    const [side] = await tx.select().from(inboxRows).where(isOwnSide)
    const { readSeq, unreadCount: unreadBefore } = found(side)
    const upToSeq = Math.min(shownSeq, conversation.lastSeq)
    if (upToSeq <= readSeq) return

    const read = await tx
      .update(messages)
      .set({ readAt: now })
      .where(
        and(
          eq(messages.conversationId, conversation.id),
          between(messages.seq, readSeq + 1, upToSeq),
          eq(messages.senderId, senderId),
        ),
      )
      .returning({ seq: messages.seq })
    const unreadCount = unreadBefore - read.length
    await tx.update(inboxRows).set({ readSeq: upToSeq, unreadCount }).where(isOwnSide)
    if (unreadCount === 0) await markMessageAlertRead(tx, readerId, senderId)

    const frame = {
      type: 'message.read',
      conversationId: conversation.id,
      readerId,
      senderId,
      upToSeq,
      readAt: now.toISOString(),
    } as const
    for (const memberId of [readerId, senderId]) tell(commit, memberId, frame)
  })
}
