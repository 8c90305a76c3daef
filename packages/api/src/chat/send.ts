import {
  bytesPerMegabyte,
  type ClientFrame,
  chatLimits,
  type Media,
  type Message,
  mediaTypeSchema,
  messageTextSchema,
} from '@snp/contract'
import { conversations, type Db, inboxRows, messages, users, violates } from '@snp/db'
import { eq, inArray, sql } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { attachMedia } from '../media'
import { isVisibleTo, takesMessagesFrom } from '../members/visibility'
import { type Commit, inCommit, tell } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { spendQuota } from '../platform/quota'
import { found, isRefusal, refuse } from '../platform/refusal'
import { seekVisiblePost } from '../posts/visibility'
import { raiseMessageAlert } from './alerts'
import { orderPair } from './pair'
import { prepareViews, toMessage } from './views'

type Draft = Omit<Extract<ClientFrame, { type: 'message.send' }>, 'type'> & { senderId: string }

function readText({ text, mediaKey, postId }: Draft): string | null {
  const parsed = messageTextSchema.safeParse(text ?? '')
  if (parsed.success) return parsed.data
  const [problem] = parsed.error.issues[0]?.message.split(' ') ?? []
  if (problem === 'too_long') throw refuse('message_too_long', { max: chatLimits.text })
  if (problem === 'too_many_marks') throw refuse(problem)
  if (!mediaKey && !postId) throw refuse('message_empty')
  return null
}

/** The lock makes a deletion of either account wait, so that no message outlives its erasure. */
async function lockMembers(tx: Db, { senderId, recipientId }: Draft): Promise<void> {
  const members = await tx
    .select({
      id: users.id,
      status: users.status,
      isVisible: isVisibleTo(senderId),
      isOpen: takesMessagesFrom(senderId),
    })
    .from(users)
    .where(inArray(users.id, [senderId, recipientId]))
    .for('key share')
  const sender = members.find(({ id }) => id === senderId)
  if (sender?.status !== 'active') throw refuse('account_suspended')
  if (!sender.isVisible) throw refuse('profile_required')
  if (!members.some(({ id, isVisible }) => id !== senderId && isVisible)) {
    throw refuse('chat_unavailable')
  }
  if (!members.every(({ isOpen }) => isOpen)) throw refuse('messages_restricted')
}

async function attach(tx: Db, { id, senderId, mediaKey }: Draft): Promise<Media | undefined> {
  const [attachment] = await attachMedia(tx, {
    uploaderId: senderId,
    ownerType: 'message',
    ownerId: id,
    keys: mediaKey ? [mediaKey] : [],
    types: mediaTypeSchema.options,
  })
  const megabytes = chatLimits.attachmentMegabytes
  if (attachment && attachment.sizeBytes > megabytes * bytesPerMegabyte) {
    throw refuse('media_too_large', { megabytes })
  }
  return attachment
}

/** An answer to a story that ended while it waited on the phone still goes, as words alone. */
async function findReferred(
  { tx, now }: Commit,
  { senderId, postId }: Draft,
): Promise<Pick<Message, 'postId' | 'postKind'>> {
  const post = postId && (await seekVisiblePost(tx, { id: senderId, now }, postId))
  return post ? { postId: post.id, postKind: post.kind } : { postId: null, postKind: null }
}

async function store(commit: Commit, { clock }: Deps, draft: Draft): Promise<void> {
  const { tx, vault } = commit
  const { id, senderId, recipientId } = draft
  const text = readText(draft)
  await lockMembers(tx, draft)
  const attachment = await attach(tx, draft)
  const referred = await findReferred(commit, draft)
  if (!text && !attachment && !referred.postId) throw refuse('post_unavailable')
  const [conversation] = await tx
    .insert(conversations)
    .values({ id: uuid(), ...orderPair(senderId, recipientId), lastSeq: 1 })
    .onConflictDoUpdate({
      target: [conversations.firstId, conversations.secondId],
      set: { lastSeq: sql`${conversations.lastSeq} + 1` },
    })
    .returning()
  const { id: conversationId, lastSeq: seq } = found(conversation)
  // Read under the conversation's lock, so that times follow the sequence.
  const now = clock.now()
  const row = {
    id,
    conversationId,
    seq,
    senderId,
    recipientId,
    type: attachment?.type ?? ('text' as const),
    sealedText: text && vault.seal(text),
    ...referred,
    sentAt: now,
    readAt: null,
  }
  await tx.insert(messages).values(row)
  await tx
    .insert(inboxRows)
    .values([
      { userId: senderId, peerId: recipientId, conversationId, lastMessageAt: now, unreadCount: 0 },
      { userId: recipientId, peerId: senderId, conversationId, lastMessageAt: now, unreadCount: 1 },
    ])
    .onConflictDoUpdate({
      target: [inboxRows.userId, inboxRows.peerId],
      set: {
        lastMessageAt: now,
        unreadCount: sql`${inboxRows.unreadCount} + excluded.unread_count`,
      },
    })
  const message = toMessage(vault, row, attachment)
  for (const memberId of [senderId, recipientId])
    tell(commit, memberId, { type: 'message.new', message })
  await raiseMessageAlert(commit, recipientId, senderId)
}

async function findOriginal({ db, vault }: Deps, draft: Draft): Promise<Message | undefined> {
  const [row] = await db.select().from(messages).where(eq(messages.id, draft.id))
  if (!row) return undefined
  if (row.senderId !== draft.senderId || row.recipientId !== draft.recipientId) {
    throw refuse('message_id_reused')
  }
  return (await prepareViews(db, vault, [row]))(row)
}

/**
 * Stores a message and tells both members. For an id that is already stored it returns the
 * original instead, also when a block or a limit would now refuse it.
 */
export async function sendMessage(deps: Deps, draft: Draft): Promise<Message | undefined> {
  try {
    await spendQuota(deps, `message ${draft.senderId}`, chatLimits.messageRate)
    await inCommit(deps, (commit) => store(commit, deps, draft))
    return undefined
  } catch (error) {
    const mayBeRepeat = isRefusal(error) || violates(error, 'messages_pkey')
    const original = mayBeRepeat && (await findOriginal(deps, draft))
    if (!original) throw error
    return original
  }
}
