import { type Conversation, chatRoutes, type FrameOf, type Message } from '@snp/contract'
import { infiniteQueryOptions, queryOptions, useQuery } from '@tanstack/react-query'
import { keptOffline, queryClient } from '../../provider/query/client'
import { byCursor, itemsOf, mapPages, type Pages } from '../../provider/query/pages'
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

/** So that the list opens offline even if its tab was never shown. It costs one read on each phone. */
export function keepConversations(): void {
  queryClient.infiniteQuery({ ...conversationsQuery, staleTime: 'static' }).catch(() => undefined)
}

export function findConversation(peerId: string): Conversation | undefined {
  const rows = itemsOf(queryClient.getQueryData<Pages<Conversation>>(conversationsQuery.queryKey))
  return rows.find(({ peer }) => peer.id === peerId)
}

/** The row to change in place, which saves data. None while a read that may be older is under way. */
function settledRow(peerId: string): Conversation | undefined {
  return queryClient.isFetching(conversationsQuery) ? undefined : findConversation(peerId)
}

function changeRows(change: (rows: Conversation[], pageIndex: number) => Conversation[]): void {
  queryClient.setQueryData<Pages<Conversation>>(conversationsQuery.queryKey, (pages) =>
    mapPages(pages, change),
  )
}

export function noteMessage(peerId: string, message: Message): void {
  const row = settledRow(peerId)
  const isIncoming = message.senderId === peerId
  if (isIncoming && !row?.unreadCount) void refresh(unreadChatsQuery.queryKey)
  if (row?.lastMessage.seq !== message.seq - 1) return void refresh(conversationsQuery.queryKey)

  const unreadCount = row.unreadCount + Number(isIncoming)
  const moved = { ...row, lastMessage: message, lastMessageAt: message.sentAt, unreadCount }
  changeRows((rows, pageIndex) => [
    ...(pageIndex === 0 ? [moved] : []),
    ...rows.filter(({ id }) => id !== row.id),
  ])
}

/** The member read this conversation, on this phone or another. */
export function noteOwnRead({ senderId, upToSeq }: FrameOf<'message.read'>): void {
  const row = settledRow(senderId)
  void refresh(unreadChatsQuery.queryKey)
  if (row?.lastMessage.seq !== upToSeq) return void refresh(conversationsQuery.queryKey)
  changeRows((rows) =>
    rows.map((each) => (each.id === row.id ? { ...each, unreadCount: 0 } : each)),
  )
}
