import { Button, Column, EmptyState, metrics } from '@snp/ui'
import { isSameDay } from 'date-fns/isSameDay'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react'
import { FlatList, type ViewToken } from 'react-native'
import { hasGone, Loaded } from '../../components/loaded'
import type { Loading } from '../../data/core/reads'
import type { Thread } from '../../data/threads'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { useIsOffline } from '../../stores/connection'
import { MessageBubble, OutgoingBubble } from './bubbles'
import { DayLabel, NewMessagesLine } from './dividers'
import { PaymentCard, RequestCard } from './money/cards'
import { useReading } from './reading'
import { chatStrings } from './strings'
import { type TimelineEntry, useTimeline } from './timeline'

/** Within this many points of the newest entry, the list follows what arrives. */
const nearEnd = 120
/** An entry counts as shown when all of it is, or when it fills this much of the list. */
const viewability = { viewAreaCoveragePercentThreshold: 25 }

interface MessageListProps {
  peerId: string
  thread: Loading<Thread>
}

export function MessageList({ peerId, thread }: MessageListProps): ReactNode {
  const t = useStrings(chatStrings)
  const common = useStrings(commonStrings)
  const isOffline = useIsOffline()
  const list = useRef<FlatList<TimelineEntry>>(null)
  const [visibleIds, setVisibleIds] = useState<string[]>([])
  const [isAtEnd, setIsAtEnd] = useState(true)
  const { peerReadSeq = 0, readSeq } = thread.data ?? {}
  const { entries, earlier } = useTimeline(peerId, thread.data?.messages ?? [])
  const messages = entries.flatMap((entry) => (entry.kind === 'message' ? entry.message : []))
  const { unread, lineId, soughtId, needsEarlier } = useReading({
    peerId,
    messages,
    readSeq,
    visibleIds,
    isAtEnd,
  })

  const noteVisible = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleIds(viewableItems.map(({ key }) => key)),
    [],
  )

  function bringOnScreen(id: string | undefined): void {
    const index = entries.findIndex((entry) => entry.id === id)
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.8, animated: false })
  }
  // Runs at every render, since the list measures a distant entry only after scrolling near it.
  useEffect(() => bringOnScreen(soughtId))

  useEffect(() => {
    if (needsEarlier && earlier?.state === 'ready' && !isOffline) earlier.read()
  })

  const newestQueuedId = entries.find(({ at }) => !at)?.id
  useEffect(() => {
    if (newestQueuedId) list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [newestQueuedId])

  function renderEntry(entry: TimelineEntry): ReactNode {
    if (entry.kind === 'outgoing') return <OutgoingBubble item={entry.outgoing} />
    if (entry.kind !== 'message')
      return entry.kind === 'payment' ? (
        <PaymentCard id={entry.id} />
      ) : (
        <RequestCard id={entry.id} />
      )
    const { message } = entry
    const ownState = message.seq <= peerReadSeq ? 'read' : 'sent'
    return <MessageBubble message={message} state={message.senderId === peerId ? null : ownState} />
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

  return (
    <Column flex={1} position='relative'>
      {/* FlashList cannot be inverted, which is what keeps a chat still as earlier pages load. */}
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <Column>
            {item.at && !isSameDay(item.at, entries[index + 1]?.at ?? 0) && (
              <DayLabel time={item.at} />
            )}
            {item.id === lineId && <NewMessagesLine />}
            {renderEntry(item)}
          </Column>
        )}
        initialNumToRender={15}
        keyboardShouldPersistTaps='handled'
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: nearEnd,
        }}
        contentContainerStyle={{ paddingHorizontal: metrics.gutter, paddingVertical: 4 }}
        viewabilityConfig={viewability}
        onViewableItemsChanged={noteVisible}
        onScroll={({ nativeEvent }) => setIsAtEnd(nativeEvent.contentOffset.y < nearEnd)}
        onContentSizeChange={() => bringOnScreen(soughtId)}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
        onEndReachedThreshold={1}
        onEndReached={() => earlier?.state !== 'reading' && earlier?.read()}
        ListFooterComponent={
          earlier && (
            <Button
              label={earlier.state === 'failed' ? common('retry') : t('earlier')}
              kind='link'
              isSmall
              isDisabled={isOffline}
              isLoading={earlier.state === 'reading'}
              onPress={earlier.read}
            />
          )
        }
      />
      {unread.length > 0 && !isAtEnd && (
        <Column position='absolute' bottom={4} alignSelf='center'>
          <Button
            label={t('new', { count: unread.length })}
            icon={ArrowDown}
            kind='soft'
            isSmall
            onPress={() => bringOnScreen(unread.at(-1)?.id)}
          />
        </Column>
      )}
    </Column>
  )
}
