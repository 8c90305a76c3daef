import { type Conversation, chatRoutes, type FrameOf, type Message } from '@snp/contract'
import { call } from '../services/http'
import { entriesOf, type List, type ListSource, useList } from './core/lists'
import { type Entry, showInList } from './core/overlays'
import { type Read, useRead } from './core/reads'
import { markStale } from './core/stale'
import { acceptMember } from './members'

/** By the other member's id. */
export type ConversationEntry = Entry & Pick<Conversation, 'lastMessage' | 'unreadCount'>

export const conversationsList: ListSource<Conversation, ConversationEntry> = {
  key: ['chat', 'conversations'],
  read: (cursor) => call(chatRoutes.conversations, { query: { cursor } }),
  accept: ({ peer, lastMessage, unreadCount }) => ({
    ...acceptMember(peer),
    lastMessage,
    unreadCount,
  }),
  arrange: (rows) =>
    [...rows].sort(
      (one, other) => Date.parse(other.lastMessage.sentAt) - Date.parse(one.lastMessage.sentAt),
    ),
  freshMs: 0,
  isKeptOffline: true,
}

export const unreadChats: Read<{ count: number }> = {
  key: ['chat', 'unread'],
  read: () => call(chatRoutes.unread),
  isKeptOffline: true,
}

export function useConversations(): List<ConversationEntry> {
  return useList(conversationsList)
}

export function useUnreadChats(): number {
  return useRead(unreadChats).data?.count ?? 0
}

export function findConversation(peerId: string): ConversationEntry | undefined {
  return entriesOf(conversationsList).find(({ id }) => id === peerId)
}

/** The next message in its sequence changes the row in place, which saves data. */
export function noteMessage(peerId: string, message: Message): void {
  const row = findConversation(peerId)
  const isIncoming = message.senderId === peerId
  const isNext = row?.lastMessage.seq === message.seq - 1
  if (isIncoming && !(isNext && row.unreadCount)) void markStale(unreadChats.key)
  if (!isNext) return void markStale(conversationsList.key)
  const unreadCount = row.unreadCount + Number(isIncoming)
  showInList(conversationsList.key, { ...row, lastMessage: message, unreadCount })
}

/** The member read this conversation, on this phone or another. */
export function noteOwnRead({ senderId, upToSeq }: FrameOf<'message.read'>): void {
  const row = findConversation(senderId)
  void markStale(unreadChats.key)
  if (row?.lastMessage.seq !== upToSeq) return void markStale(conversationsList.key)
  showInList(conversationsList.key, { ...row, unreadCount: 0 })
}
