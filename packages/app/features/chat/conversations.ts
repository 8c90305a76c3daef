import { type Conversation, chatRoutes, type FrameOf, type Message } from '@snp/contract'
import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query'
import { changeLists } from '../../provider/query/change'
import { keptOffline, queryClient } from '../../provider/query/client'
import { byCursor, itemsOf, type Pages } from '../../provider/query/pages'
import { refresh } from '../../provider/query/refresh'
import { call } from '../../services/http'

export const conversationsQuery = infiniteQueryOptions({
  queryKey: ['chat', 'conversations'],
  queryFn: ({ pageParam: cursor }) => call(chatRoutes.conversations, { query: { cursor } }),
  staleTime: 0,
  ...byCursor,
  ...keptOffline,
})

const unreadChatsQuery = queryOptions({
  queryKey: ['chat', 'unread'],
  queryFn: () => call(chatRoutes.unread),
  ...keptOffline,
})

export function useUnreadChats(): number {
  return useQuery(unreadChatsQuery).data?.count ?? 0
}

/** Keeps the list current before its tab is shown, for offline and for the badge. */
export function useKeptConversations(): void {
  useInfiniteQuery({ ...conversationsQuery, notifyOnChangeProps: [] })
}

export function findConversation(peerId: string): Conversation | undefined {
  const rows = itemsOf(queryClient.getQueryData<Pages<Conversation>>(conversationsQuery.queryKey))
  return rows.find(({ peer }) => peer.id === peerId)
}

/** The row to change in place, which saves data. None while a read that may be older is under way. */
function settledRow(peerId: string): Conversation | undefined {
  return queryClient.isFetching(conversationsQuery) ? undefined : findConversation(peerId)
}

export function noteMessage(peerId: string, message: Message): void {
  const row = settledRow(peerId)
  const isIncoming = message.senderId === peerId
  const isNext = row?.lastMessage.seq === message.seq - 1
  if (isIncoming && !(isNext && row.unreadCount)) void refresh(unreadChatsQuery.queryKey)
  if (!isNext) return void refresh(conversationsQuery.queryKey)

  const unreadCount = row.unreadCount + Number(isIncoming)
  const moved = { ...row, lastMessage: message, lastMessageAt: message.sentAt, unreadCount }
  changeLists<Conversation>(conversationsQuery.queryKey, (rows, pageIndex) => [
    ...(pageIndex === 0 ? [moved] : []),
    ...rows.filter(({ id }) => id !== row.id),
  ])
}

/** The member read this conversation, on this phone or another. */
export function noteOwnRead({ senderId, upToSeq }: FrameOf<'message.read'>): void {
  const row = settledRow(senderId)
  void refresh(unreadChatsQuery.queryKey)
  if (row?.lastMessage.seq !== upToSeq) return void refresh(conversationsQuery.queryKey)
  changeLists<Conversation>(conversationsQuery.queryKey, (rows) =>
    rows.map((each) => (each.id === row.id ? { ...each, unreadCount: 0 } : each)),
  )
}
