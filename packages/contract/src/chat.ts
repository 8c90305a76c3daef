import { z } from 'zod'
import { unreadSchema } from './alerts/routes'
import { defineRoute, idParams, idSchema, pageOf, pageQuery, timeSchema } from './core/route'
import { refusalSchema } from './errors'
import { mediaSchema, mediaTypeSchema } from './media'
import { personSchema } from './member'
import { postKindSchema } from './posts'
import { requiredTextSchema } from './rules/text'

export const chatLimits = {
  text: 4_000,
  attachmentMegabytes: 25,
  messageRate: { max: 300, perSeconds: 60 },
} as const

export const messageTextSchema = requiredTextSchema(chatLimits.text)

/** A message's place in its conversation: 1, 2, 3, with no gaps. */
const seqSchema = z.int32().min(1)

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  seq: seqSchema,
  senderId: idSchema,
  recipientId: idSchema,
  type: z.enum(['text', ...mediaTypeSchema.options]),
  /** Null with an attachment or a post that came with no words. */
  text: z.string().nullable(),
  /** The post that it shares, or the story that it answers. `GET /posts/:id` says who sees it. */
  postId: idSchema.nullable(),
  postKind: postKindSchema.nullable(),
  attachment: mediaSchema.nullable(),
  attachmentUrl: z.string().nullable(),
  durationSec: z.int().nullable(),
  sentAt: timeSchema,
  readAt: timeSchema.nullable(),
})
export type Message = z.infer<typeof messageSchema>

export const conversationSchema = z.object({
  id: idSchema,
  memberIds: z.array(idSchema),
  /** The other member. */
  peer: personSchema,
  lastMessage: messageSchema,
  lastMessageAt: timeSchema,
  unreadCount: z.int(),
})
export type Conversation = z.infer<typeof conversationSchema>

export const chatClientFrames = [
  z.object({
    type: z.literal('message.send'),
    /** Made by the phone. Sending it again returns the first message. */
    id: idSchema,
    recipientId: idSchema,
    /** Checked later by `messageTextSchema`, so that a refusal can name its message. */
    text: z.string().optional(),
    mediaKey: idSchema.optional(),
    postId: idSchema.optional(),
  }),
  z.object({ type: z.literal('typing'), recipientId: idSchema }),
  z.object({ type: z.literal('read'), senderId: idSchema, upToSeq: seqSchema }),
] as const

export const chatServerFrames = [
  z.object({ type: z.literal('message.new'), message: messageSchema }),
  refusalSchema.extend({ type: z.literal('message.refused'), id: idSchema }),
  z.object({
    type: z.literal('message.read'),
    conversationId: idSchema,
    readerId: idSchema,
    senderId: idSchema,
    upToSeq: seqSchema,
    readAt: timeSchema,
  }),
  z.object({ type: z.literal('typing'), senderId: idSchema }),
] as const

export const chatRoutes = {
  conversations: defineRoute({
    method: 'GET',
    path: '/conversations',
    summary: 'One’s conversations, by last message',
    query: pageQuery,
    reply: pageOf(conversationSchema),
  }),
  unread: defineRoute({
    method: 'GET',
    path: '/conversations/unread',
    summary: 'How many conversations have unread messages',
    reply: unreadSchema,
  }),
  messages: defineRoute({
    method: 'GET',
    path: '/users/:id/messages',
    summary: 'One’s messages with a member, newest first',
    params: idParams,
    query: pageQuery.extend({ beforeSeq: z.coerce.number<number>().pipe(seqSchema).optional() }),
    reply: pageOf(messageSchema).extend({
      peer: personSchema,
      /** The other member has read everything up to here. */
      peerReadSeq: z.int(),
    }),
  }),
}
