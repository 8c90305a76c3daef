import type { Conversation } from '@snp/contract'
import { Badge, Column, ListRow, Meta, Text } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { PersonAvatar } from '../../components/person-avatar'
import { formatWhen } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { attachmentIcons } from './attachments/icons'
import { type Outgoing, useOutbox } from './outbox/store'
import { chatStrings } from './strings'

/** What the outbox has to say of a conversation. Null when nothing waits. */
function useWaitingLine(peerId: string): ReactNode {
  const t = useStrings(chatStrings)
  const waiting = useOutbox().items.filter(({ recipientId }) => recipientId === peerId)
  if (waiting.some(({ localState }) => localState === 'failed')) {
    return <Meta icon={CircleAlert} tone='danger' text={t('notSent')} />
  }
  return waiting.length > 0 ? <Meta icon={Clock} text={t('queued')} /> : null
}

function Preview({ peer, lastMessage, unreadCount }: Conversation): ReactNode {
  const t = useStrings(chatStrings)
  const waitingLine = useWaitingLine(peer.id)
  if (waitingLine) return waitingLine

  const { attachment, senderId } = lastMessage
  const text = lastMessage.text ?? attachment?.fileName ?? t(attachment?.type ?? 'file')
  return (
    <Meta
      icon={attachment ? attachmentIcons[attachment.type] : undefined}
      tone={unreadCount > 0 ? 'color' : 'muted'}
      text={senderId === peer.id ? text : t('yours', { text })}
    />
  )
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useStrings(chatStrings)
  const { peer, lastMessageAt, unreadCount: count } = conversation
  return (
    <ListRow
      title={peer.displayName}
      leading={<PersonAvatar person={peer} />}
      detail={<Preview {...conversation} />}
      trailing={
        <Column alignItems='flex-end' gap={4} flexShrink={0}>
          <Text kind='small' tone={count > 0 ? 'accent' : 'muted'}>
            {formatWhen(lastMessageAt)}
          </Text>
          {count > 0 && (
            <Column role='img' aria-label={t('unread', { count })}>
              <Badge count={count} />
            </Column>
          )}
        </Column>
      }
      onPress={() => go('Conversation', { userId: peer.id })}
    />
  )
}

/** A conversation that only the outbox knows of. */
export function WaitingRow({ item: { recipientId, recipient } }: { item: Outgoing }): ReactNode {
  const t = useStrings(chatStrings)
  return (
    <ListRow
      title={recipient?.displayName ?? t('chat')}
      leading={recipient && <PersonAvatar person={recipient} />}
      detail={useWaitingLine(recipientId)}
      onPress={() => go('Conversation', { userId: recipientId })}
    />
  )
}
