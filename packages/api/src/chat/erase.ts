import { conversations, type Db, inboxRows, messages } from '@snp/db'
import { and, eq, inArray, ne } from 'drizzle-orm'
import { releaseMedia } from '../media'

/** Removes a member's conversations, with both sides' messages and attachments. Safe to repeat. */
export async function eraseChatsOf(db: Db, memberId: string): Promise<void> {
  const conversationIds = db
    .select({ id: inboxRows.conversationId })
    .from(inboxRows)
    .where(eq(inboxRows.userId, memberId))
  const withAttachments = db
    .select({ id: messages.id })
    .from(messages)
    .where(and(inArray(messages.conversationId, conversationIds), ne(messages.type, 'text')))
  await releaseMedia(db, 'message', withAttachments)
  await db.delete(conversations).where(inArray(conversations.id, conversationIds))
}
