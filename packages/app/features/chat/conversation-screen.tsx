import { Notice, Touch } from '@snp/ui'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactNode, useEffect } from 'react'
import { hasGone } from '../../components/loaded'
import { PreparingVideo } from '../../components/media-preparing'
import { Page } from '../../components/page'
import { PersonAvatar } from '../../components/people/person-avatar'
import { ReportButton } from '../../components/people/report-button'
import { settleOutgoing } from '../../data/chat-outbox'
import { useMember } from '../../data/members'
import { useThread } from '../../data/threads'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { Composer } from './composer'
import { MessageList } from './message-list'
import { MoneyButtons } from './money/buttons'
import { useIsPeerTyping } from './signals'
import { isUnanswered, StrangerWarning } from './stranger-warning'
import { chatStrings } from './strings'

export function ConversationScreen({ route }: RouteProps<'Conversation'>): ReactNode {
  const t = useStrings(chatStrings)
  const common = useStrings(commonStrings)
  const peerId = route.params.userId
  const thread = useThread(peerId)
  const peer = useMember(peerId)
  const isTyping = useIsPeerTyping(peerId)
  const messages = thread.data?.messages
  useEffect(() => settleOutgoing(messages ?? []), [messages])

  return (
    <Page
      title={peer?.displayName ?? t('chat')}
      subtitle={isTyping ? t('typing') : (peer && `@${peer.handle}`) || undefined}
      layout='fill'
      pinned={isUnanswered(messages ?? [], peerId) && <StrangerWarning peerId={peerId} />}
      right={
        peer && (
          <Touch
            aria-label={t('viewProfile')}
            style={{ alignItems: 'center' }}
            onPress={() => go('Profile', { id: peerId })}
          >
            <PersonAvatar person={peer} size={30} />
          </Touch>
        )
      }
      footer={
        hasGone(thread) ? (
          <Notice icon={SearchX} text={common('gone')} action={<ReportButton member={peerId} />} />
        ) : (
          <>
            <PreparingVideo />
            <MoneyButtons peerId={peerId} />
            <Composer peerId={peerId} />
          </>
        )
      }
    >
      <MessageList peerId={peerId} thread={thread} />
    </Page>
  )
}
