import { Badge, Column, ListRow, Meta, Text } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { PersonAvatar } from '../../components/people/person-avatar'
import { postStrings } from '../../components/posts/strings'
import { useOutbox } from '../../data/chat-outbox'
import type { ConversationEntry } from '../../data/conversations'
import { useMember } from '../../data/members'
import { formatWhen } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { attachmentIcons } from './attachments/icons'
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

function Preview({ id: peerId, lastMessage, unreadCount }: ConversationEntry): ReactNode {
  const t = useStrings(chatStrings)
  const posts = useStrings(postStrings)
  const waitingLine = useWaitingLine(peerId)
  if (waitingLine) return waitingLine

  const { attachment, senderId, postKind } = lastMessage
  const about = postKind ? posts(postKind) : (attachment?.fileName ?? t(attachment?.type ?? 'file'))
  const text = lastMessage.text ?? about
  return (
    <Meta
      icon={attachment ? attachmentIcons[attachment.type] : undefined}
      tone={unreadCount > 0 ? 'color' : 'muted'}
      text={senderId === peerId ? text : t('yours', { text })}
    />
  )
}

export function ConversationRow({ conversation }: { conversation: ConversationEntry }): ReactNode {
  const t = useStrings(chatStrings)
  const { id, lastMessage, unreadCount: count } = conversation
  const peer = useMember(id)
  if (!peer) return null
  return (
    <ListRow
      title={peer.displayName}
      leading={<PersonAvatar person={peer} />}
      detail={<Preview {...conversation} />}
      trailing={
        <Column alignItems='flex-end' gap={4} flexShrink={0}>
          <Text kind='small' tone={count > 0 ? 'accent' : 'muted'}>
            {formatWhen(lastMessage.sentAt)}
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

/** A conversation that only the outbox knows of. It has no name once its member is gone. */
export function WaitingRow({ recipientId }: { recipientId: string }): ReactNode {
  const t = useStrings(chatStrings)
  const recipient = useMember(recipientId)
  return (
    <ListRow
      title={recipient?.displayName ?? t('chat')}
      leading={recipient && <PersonAvatar person={recipient} />}
      detail={useWaitingLine(recipientId)}
      onPress={() => go('Conversation', { userId: recipientId })}
    />
  )
}
