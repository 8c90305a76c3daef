import { chatRoutes, type Message } from '@snp/contract'
import { type Query, type QueryKey, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { call } from '../services/http'
import { findConversation } from './conversations'
import { queryClient } from './core/client'
import { askAbout } from './core/presence'
import { type Loading, toQueryOptions } from './core/reads'
import { markStale } from './core/stale'
import { acceptMember, useIsGone } from './members'
import { cardKeys } from './money-cards'

/** What this phone holds of one conversation. */
export interface Thread {
  /** Newest first, with no gap. */
  messages: Message[]
  peerReadSeq: number
  /** How far the member herself has read. Undefined until the server has answered. */
  readSeq?: number
}

const pageSize = 30
const threadsKept = 20
const noThread: Thread = { messages: [], peerReadSeq: 0 }
const threadsKey = ['chat', 'thread']

function threadKeyOf(peerId: string): string[] {
  return [...threadsKey, peerId]
}

/**
 * Replies and frames may come in any order. Messages older than a gap in `seq` are dropped and
 * fetched again on scroll, so the thread never shows two messages with a missing one between.
 */
function merge(peerId: string, arrived: Partial<Thread>): Thread {
  const kept = queryClient.getQueryData<Thread>(threadKeyOf(peerId)) ?? noThread
  const all = [...(arrived.messages ?? []), ...kept.messages]
  const sorted = [...new Map(all.map((message) => [message.seq, message])).values()].sort(
    (one, other) => other.seq - one.seq,
  )
  const newestSeq = sorted[0]?.seq ?? 0
  return {
    messages: sorted.filter(({ seq }, index) => seq === newestSeq - index),
    peerReadSeq: Math.max(kept.peerReadSeq, arrived.peerReadSeq ?? 0),
    readSeq:
      arrived.readSeq === undefined ? kept.readSeq : Math.max(kept.readSeq ?? 0, arrived.readSeq),
  }
}

async function fetchThread(peerId: string, beforeSeq?: number): Promise<Thread> {
  const { items, peer, peerReadSeq } = await askAbout(peerId, () =>
    call(chatRoutes.messages, { params: { id: peerId }, query: { beforeSeq, limit: pageSize } }),
  )
  acceptMember(peer)
  const readSeq = items.find(({ senderId, readAt }) => senderId === peerId && readAt)?.seq ?? 0
  return merge(peerId, { messages: items, peerReadSeq, readSeq })
}

export async function loadEarlier(peerId: string, beforeSeq: number): Promise<void> {
  queryClient.setQueryData(threadKeyOf(peerId), await fetchThread(peerId, beforeSeq))
}

/** Adds what the socket brought to a thread that this phone holds. */
export function addToThread(peerId: string, arrived: Partial<Thread>): void {
  const query = queryClient.getQueryCache().find({ queryKey: threadKeyOf(peerId) })
  if (!query) return
  const thread = merge(peerId, arrived)
  queryClient.setQueryData(threadKeyOf(peerId), query.isActive() ? thread : newestOf(thread))
}

function newestOf(thread: Thread): Thread {
  return { ...thread, messages: thread.messages.slice(0, pageSize) }
}

/** Only the latest conversations stay on the phone. Gives the closed ones among those. */
function keepLatest(queryKey: QueryKey): Query[] {
  const cache = queryClient.getQueryCache()
  const closed = cache
    .findAll({ queryKey, type: 'inactive' })
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
  for (const query of closed.splice(threadsKept)) cache.remove(query)
  return closed
}

/** Closed threads keep one page each. */
function trimThreads(): void {
  Object.values(cardKeys).forEach(keepLatest)
  for (const { queryKey, state } of keepLatest(threadsKey)) {
    queryClient.setQueryData<Thread>(queryKey, (thread) => thread && newestOf(thread), {
      updatedAt: state.dataUpdatedAt,
    })
  }
}

export function useThread(peerId: string): Loading<Thread> {
  const key = threadKeyOf(peerId)
  const { data, error } = useQuery({
    ...toQueryOptions({ key, freshMs: 0, isKeptOffline: true }),
    queryFn: () => fetchThread(peerId),
    initialData() {
      const row = findConversation(peerId)
      return row && { ...noThread, messages: [row.lastMessage] }
    },
  })
  const isGone = useIsGone(peerId)
  useEffect(() => trimThreads, [])
  return { data: isGone ? undefined : data, error, isGone, refresh: () => markStale(key) }
}
