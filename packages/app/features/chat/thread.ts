import { chatRoutes, type Message, type Person } from '@snp/contract'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { amendCached } from '../../provider/query/change'
import { keptOffline, queryClient } from '../../provider/query/client'
import { call, isRefusedWith } from '../../services/http'
import { findConversation } from './conversations'
import { threadKeyOf, threadsKey } from './keys'
import { settleOutgoing } from './outbox/store'

/** What this phone holds of one conversation. */
export interface Thread {
  peer: Person | null
  /** Newest first, with no gap. */
  messages: Message[]
  peerReadSeq: number
}

const pageSize = 30
const threadsKept = 20
const noThread: Thread = { peer: null, messages: [], peerReadSeq: 0 }

/**
 * Merging never goes backwards, so replies and frames may come in any order. What lies beyond a
 * gap is dropped, and is fetched again by scrolling: no missed message can hide between two others.
 */
function merge(peerId: string, arrived: Partial<Thread>): Thread {
  const kept = queryClient.getQueryData<Thread>(threadKeyOf(peerId)) ?? noThread
  const all = [...(arrived.messages ?? []), ...kept.messages]
  const sorted = [...new Map(all.map((message) => [message.seq, message])).values()].sort(
    (one, other) => other.seq - one.seq,
  )
  const newestSeq = sorted[0]?.seq ?? 0
  return {
    peer: arrived.peer ?? kept.peer,
    messages: sorted.filter(({ seq }, index) => seq === newestSeq - index),
    peerReadSeq: Math.max(kept.peerReadSeq, arrived.peerReadSeq ?? 0),
  }
}

async function fetchThread(peerId: string, beforeSeq?: number): Promise<Thread> {
  try {
    const { items, peer, peerReadSeq } = await call(chatRoutes.messages, {
      params: { id: peerId },
      query: { beforeSeq, limit: pageSize },
    })
    settleOutgoing(items)
    return merge(peerId, { messages: items, peer, peerReadSeq })
  } catch (error) {
    if (isRefusedWith(error, 'not_found')) queryClient.setQueryData(threadKeyOf(peerId), noThread)
    throw error
  }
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

/** Closed threads keep one page each, and only the latest threads stay on the phone. */
function trimThreads(): void {
  const cache = queryClient.getQueryCache()
  const closed = cache
    .findAll({ queryKey: threadsKey, type: 'inactive' })
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
  for (const query of closed.splice(threadsKept)) cache.remove(query)
  for (const { queryKey } of closed) amendCached(queryKey, newestOf)
}

export function useThread(peerId: string): UseQueryResult<Thread> {
  const thread = useQuery({
    queryKey: threadKeyOf(peerId),
    queryFn: () => fetchThread(peerId),
    initialData() {
      const row = findConversation(peerId)
      return row && { ...noThread, peer: row.peer, messages: [row.lastMessage] }
    },
    staleTime: 0,
    ...keptOffline,
  })
  useEffect(() => trimThreads, [])
  return thread
}
