import { Badge, Column, Icon, ListRow, Meta, Row, Text } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { PersonAvatar } from '../../components/people/person-avatar'
import { postStrings } from '../../components/posts/strings'
import { useMember } from '../../data/members'
import { usePhoneToday } from '../../i18n/days'
import { formatWhen } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { attachmentIcons } from './attachments/icons'
import type { Chat } from './chats'
import { CardPreview } from './money/preview'
import { chatStrings } from './strings'

function Preview({ id: peerId, latest, unreadCount }: Chat): ReactNode {
  const t = useStrings(chatStrings)
  const posts = useStrings(postStrings)
  if (latest.kind === 'outgoing') {
    if (latest.outgoing.localState === 'queued') return <Meta icon={Clock} text={t('queued')} />
    return <Meta icon={CircleAlert} tone='danger' text={t('notSent')} />
  }
  if (latest.kind !== 'message') return <CardPreview id={latest.id} />

  const { attachment, senderId, postKind } = latest.message
  const about = postKind ? posts(postKind) : (attachment?.fileName ?? t(attachment?.type ?? 'file'))
  const text = latest.message.text ?? about
  return (
    <Meta
      icon={attachment ? attachmentIcons[attachment.type] : undefined}
      tone={unreadCount > 0 ? 'color' : 'muted'}
      text={senderId === peerId ? text : t('yours', { text })}
    />
  )
}

/** A chat that only the outbox still knows of has no name once its member is gone. */
export function ConversationRow({ chat }: { chat: Chat }): ReactNode {
  const t = useStrings(chatStrings)
  const { id, latest, hasFailed, unreadCount: count } = chat
  const peer = useMember(id)
  const today = usePhoneToday()
  const isWaiting = latest.kind === 'outgoing'
  return (
    <ListRow
      title={peer?.displayName ?? t('chat')}
      leading={peer && <PersonAvatar person={peer} />}
      detail={<Preview {...chat} />}
      trailing={
        <Column alignItems='flex-end' gap={4} flexShrink={0}>
          <Text kind='small' tone={count > 0 ? 'accent' : 'muted'}>
            {!isWaiting && formatWhen(latest.at, today)}
          </Text>
          <Row gap={6}>
            {hasFailed && !isWaiting && (
              <Column role='img' aria-label={t('notSentToast')}>
                <Icon of={CircleAlert} tone='danger' size={16} />
              </Column>
            )}
            {count > 0 && (
              <Column role='img' aria-label={t('unread', { count })}>
                <Badge count={count} />
              </Column>
            )}
          </Row>
        </Column>
      }
      onPress={() => go('Conversation', { userId: id })}
    />
  )
}
