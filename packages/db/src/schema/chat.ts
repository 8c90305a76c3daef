import type { Message, PostKind } from '@snp/contract'
import { sql } from 'drizzle-orm'
import { check, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'
import { users } from './users'

/** Whoever changes a conversation's messages or inbox rows locks this row first. */
export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey(),
    firstId: uuid()
      .notNull()
      .references(() => users.id),
    secondId: uuid()
      .notNull()
      .references(() => users.id),
    lastSeq: integer().notNull(),
  },
  (table) => [
    unique().on(table.firstId, table.secondId),
    check('conversations_ordered_pair', sql`${table.firstId} < ${table.secondId}`),
  ],
)

/** One member's side of a conversation. */
export const inboxRows = pgTable(
  'inbox_rows',
  {
    userId: uuid().notNull(),
    peerId: uuid().notNull(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    lastMessageAt: time().notNull(),
    readSeq: integer().notNull().default(0),
    unreadCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.peerId] }),
    index().on(table.userId, table.lastMessageAt, table.conversationId),
    index().on(table.conversationId),
    index('inbox_rows_unread').on(table.userId).where(sql`${table.unreadCount} > 0`),
  ],
)

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    senderId: uuid().notNull(),
    recipientId: uuid().notNull(),
    type: text().$type<Message['type']>().notNull(),
    sealedText: text(),
    postId: uuid(),
    postKind: text().$type<PostKind>(),
    sentAt: time().notNull(),
    readAt: time(),
  },
  (table) => [unique().on(table.conversationId, table.seq)],
)

export type MessageRow = typeof messages.$inferSelect
