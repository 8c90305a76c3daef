import type { Message } from '@snp/contract'
import { useMutation } from '@tanstack/react-query'
import { type Outgoing, useOutbox } from '../../data/chat-outbox'
import { useIsGone } from '../../data/members'
import { type MoneyCard, type Unloaded, useMoneyCards } from '../../data/money-cards'
import { loadEarlier } from '../../data/threads'

export type TimelineEntry =
  | MoneyCard
  | { kind: 'message'; id: string; at: string; message: Message }
  /** It has no time while it waits, since it will come after all that the server has. */
  | { kind: 'outgoing'; id: string; at?: string; outgoing: Outgoing }

interface Timeline {
  /** Newest first. */
  entries: TimelineEntry[]
  earlier: Unloaded | undefined
}

/** Equal times keep their order. */
export function byNewest(one: { at?: string }, other: { at?: string }): number {
  if (one.at === other.at) return 0
  return !one.at || (other.at && one.at > other.at) ? -1 : 1
}

/** The server's sequence decides, also where two of its nodes' clocks differ. */
function placeMessages(newestFirst: Message[]): TimelineEntry[] {
  let at = newestFirst[0]?.sentAt ?? ''
  return newestFirst.map((message) => {
    if (message.sentAt < at) at = message.sentAt
    return { kind: 'message', id: message.id, at, message }
  })
}

export function placeOutgoing(outgoing: Outgoing): TimelineEntry {
  const at = outgoing.localState === 'failed' ? outgoing.placedAt : undefined
  return { kind: 'outgoing', id: outgoing.id, at, outgoing }
}

/** Messages, payments and requests page apart, so they show only as far back as all are loaded. */
export function useTimeline(peerId: string, messages: Message[]): Timeline {
  const money = useMoneyCards(peerId)
  const { cards, unloaded } = useIsGone(peerId) ? { cards: [], unloaded: [] } : money
  const outgoing = useOutbox()
    .items.filter(
      ({ id, recipientId }) => recipientId === peerId && !messages.some((sent) => sent.id === id),
    )
    .reverse()
  const oldest = messages.at(-1)
  const paging = useMutation({ mutationFn: (seq: number) => loadEarlier(peerId, seq) })
  const idleState = paging.isError ? 'failed' : 'ready'
  const unloadedMessages: Unloaded[] =
    oldest && oldest.seq > 1
      ? [
          {
            before: oldest.sentAt,
            state: paging.isPending ? 'reading' : idleState,
            read: () => paging.mutate(oldest.seq),
          },
        ]
      : []
  const [earlier] = [...unloadedMessages, ...unloaded].sort((one, other) =>
    one.before < other.before ? 1 : -1,
  )
  const entries = [...outgoing.map(placeOutgoing), ...placeMessages(messages), ...cards]
    .filter(({ at }) => !at || !earlier || at >= earlier.before)
    .sort(byNewest)
  return { entries, earlier }
}
