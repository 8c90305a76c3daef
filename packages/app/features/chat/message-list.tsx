import type { Message } from '@snp/contract'
import { Button, Column, EmptyState, metrics, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import { isSameDay } from 'date-fns/isSameDay'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { type ReactNode, useEffect, useRef } from 'react'
import { FlatList } from 'react-native'
import { hasGone, Loaded } from '../../components/loaded'
import { type Outgoing, useOutbox } from '../../data/chat-outbox'
import type { Loading } from '../../data/core/reads'
import { loadEarlier, type Thread } from '../../data/threads'
import { formatWhen } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { showFailure } from '../../services/toasts'
import { serverNow } from '../../stores/server'
import { MessageBubble, OutgoingBubble } from './bubbles'
import { chatStrings } from './strings'

type Entry = Message | Outgoing

function DayLabel({ time }: { time: string }): ReactNode {
  const t = useStrings(chatStrings)
  return (
    <Text kind='label' tone='muted' textAlign='center' paddingVertical={10}>
      {isSameDay(time, serverNow()) ? t('today') : formatWhen(time)}
    </Text>
  )
}

interface MessageListProps {
  peerId: string
  thread: Loading<Thread>
}

export function MessageList({ peerId, thread }: MessageListProps): ReactNode {
  const t = useStrings(chatStrings)
  const list = useRef<FlatList<Entry>>(null)
  const { messages = [], peerReadSeq = 0 } = thread.data ?? {}
  const outgoing = useOutbox()
    .items.filter(
      ({ id, recipientId }) => recipientId === peerId && !messages.some((m) => m.id === id),
    )
    .reverse()
  const entries: Entry[] = [...outgoing, ...messages]
  const oldestSeq = messages.at(-1)?.seq ?? 1
  const earlier = useMutation({ mutationFn: () => loadEarlier(peerId, oldestSeq) })

  const newestOutgoingId = outgoing[0]?.id
  useEffect(() => {
    if (newestOutgoingId) list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [newestOutgoingId])

  function renderEntry(entry: Entry, older: Entry | undefined): ReactNode {
    if ('localState' in entry) return <OutgoingBubble item={entry} />
    const startsDay = !(older && 'sentAt' in older && isSameDay(older.sentAt, entry.sentAt))
    const ownState = entry.seq <= peerReadSeq ? 'read' : 'sent'
    return (
      <>
        {startsDay && <DayLabel time={entry.sentAt} />}
        <MessageBubble message={entry} state={entry.senderId === peerId ? null : ownState} />
      </>
    )
  }

  if (entries.length === 0) {
    return (
      <Column flex={1} justifyContent='center' padding={metrics.gutter}>
        {!hasGone(thread) && (
          <Loaded of={thread}>
            {() => <EmptyState icon={MessageCircle} title={t('noMessages')} />}
          </Loaded>
        )}
      </Column>
    )
  }

  // FlashList cannot be inverted, which is what keeps a chat still as earlier pages load.
  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <Column>{renderEntry(item, entries[index + 1])}</Column>}
      initialNumToRender={15}
      keyboardShouldPersistTaps='handled'
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 120 }}
      contentContainerStyle={{ paddingHorizontal: metrics.gutter, paddingVertical: 4 }}
      onEndReachedThreshold={1}
      onEndReached={() => oldestSeq > 1 && !earlier.isPending && earlier.mutate()}
      ListFooterComponent={
        oldestSeq > 1 ? (
          <Button
            label={t('earlier')}
            kind='link'
            isSmall
            isLoading={earlier.isPending}
            onPress={() => earlier.mutate(undefined, { onError: showFailure })}
          />
        ) : null
      }
    />
  )
}
