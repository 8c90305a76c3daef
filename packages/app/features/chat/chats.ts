import { useOutbox } from '../../data/chat-outbox'
import type { ConversationEntry } from '../../data/conversations'
import type { List } from '../../data/core/lists'
import { useLatestCards } from '../../data/money-cards'
import { useContacts } from '../../data/payees'
import { byNewest, placeOutgoing, type TimelineEntry } from './timeline'

/** A row of Chats, by the other member's id. */
export interface Chat {
  id: string
  latest: TimelineEntry
  unreadCount: number
  hasFailed: boolean
}

/** The server's conversations, with what the outbox and the wallet have that is newer. */
export function useChats(conversations: List<ConversationEntry>): Chat[] {
  const { items: outbox } = useOutbox()
  const cards = useLatestCards()
  const friends = useContacts().items.filter(({ relation }) => relation === 'friend')
  const chats = new Map<string, Chat>()

  function note(id: string, entry: TimelineEntry, facts: Partial<Chat> = {}): void {
    const chat = chats.get(id) ?? { id, latest: entry, unreadCount: 0, hasFailed: false }
    chats.set(id, {
      ...chat,
      ...facts,
      latest: byNewest(entry, chat.latest) > 0 ? chat.latest : entry,
    })
  }

  for (const { id, lastMessage: message, unreadCount } of conversations.items)
    note(id, { kind: 'message', id: message.id, at: message.sentAt, message }, { unreadCount })
  // A card older than the loaded pages starts no row, since its conversation may be on a later
  // page.
  const loadedSince =
    conversations.more === 'none' ? '' : (conversations.items.at(-1)?.lastMessage.sentAt ?? '')
  for (const card of cards) {
    const startsChat = card.at > loadedSince && friends.some(({ id }) => id === card.peerId)
    if (chats.has(card.peerId) || startsChat) note(card.peerId, card)
  }
  for (const item of outbox)
    note(
      item.recipientId,
      placeOutgoing(item),
      item.localState === 'failed' ? { hasFailed: true } : {},
    )
  return [...chats.values()].sort((one, other) => byNewest(one.latest, other.latest))
}
