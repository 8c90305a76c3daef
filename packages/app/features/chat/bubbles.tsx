import { countCharacters, type Message } from '@snp/contract'
import {
  Button,
  Column,
  type Glyph,
  Icon,
  Meta,
  OnInk,
  ProgressBar,
  Row,
  Text,
  type Tone,
} from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import { memo, type ReactNode } from 'react'
import { PostReference } from '../../components/posts/reference'
import {
  changeOutgoing,
  describeNotSent,
  type Outgoing,
  removeOutgoing,
  useUploadProgress,
} from '../../data/chat-outbox'
import { commonStrings } from '../../i18n/common'
import { formatDuration, formatTime } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { useConnection } from '../../stores/connection'
import { Attachment } from './attachments/attachment'
import { attachmentIcons } from './attachments/icons'
import { canDeliver } from './outbox/deliver'
import { useMayRetry } from './outbox/retry'
import { chatStrings } from './strings'

const states = {
  queued: { icon: Clock, tone: 'muted' },
  sending: { icon: Clock, tone: 'muted' },
  sent: { icon: Check, tone: 'muted' },
  read: { icon: CheckCheck, tone: 'accent' },
  notSent: { icon: CircleAlert, tone: 'danger' },
} satisfies Record<string, { icon: Glyph; tone: Tone }>

interface BubbleProps {
  /** Null for the other member's message. */
  state: keyof typeof states | null
  text?: string | null
  time?: string
  children?: ReactNode
}

function isFewEmoji(text: string): boolean {
  return (
    /^[\p{Extended_Pictographic}\p{Regional_Indicator}]/u.test(text) &&
    !/[\p{L}\p{N}]/u.test(text) &&
    countCharacters(text) <= 3
  )
}

function Bubble({ state, text, time, children }: BubbleProps): ReactNode {
  const t = useStrings(chatStrings)
  const bubble = (
    <Column
      testID='message'
      alignSelf={state ? 'flex-end' : 'flex-start'}
      maxWidth='86%'
      marginVertical={3}
      paddingHorizontal={12}
      paddingVertical={8}
      gap={4}
      borderRadius={18}
      borderBottomRightRadius={state ? 6 : 18}
      borderBottomLeftRadius={state ? 18 : 6}
      backgroundColor={state ? '$background' : '$control'}
    >
      {children}
      {text && (
        <Text kind={isFewEmoji(text) ? 'display' : 'body'} userSelect='text'>
          {text}
        </Text>
      )}
      <Row gap={4} justifyContent='flex-end'>
        {time && (
          <Text kind='small' tone='muted'>
            {formatTime(time, 'clock')}
          </Text>
        )}
        {state && <Icon of={states[state].icon} tone={states[state].tone} size={14} />}
        {state && (
          <Text kind='small' tone={states[state].tone}>
            {t(state)}
          </Text>
        )}
      </Row>
    </Column>
  )
  return state ? <OnInk>{bubble}</OnInk> : bubble
}

export const MessageBubble = memo(function MessageBubble({
  message,
  state,
}: Pick<BubbleProps, 'state'> & { message: Message }): ReactNode {
  return (
    <Bubble state={state} text={message.text} time={message.sentAt}>
      {message.postId && <PostReference id={message.postId} kind={message.postKind ?? 'post'} />}
      {message.attachment && <Attachment media={message.attachment} />}
    </Bubble>
  )
})

export function OutgoingBubble({ item }: { item: Outgoing }): ReactNode {
  const t = useStrings(chatStrings)
  const common = useStrings(commonStrings)
  const { id, text, file, mediaKey, failure, postId, postKind = 'post' } = item
  const progress = useUploadProgress((all) => all[id] ?? 0)
  const waitingState = useConnection(canDeliver) ? 'sending' : 'queued'
  const hasFailed = item.localState === 'failed'
  const mayRetry = useMayRetry(item)
  const isUploading = file && !mediaKey && !hasFailed

  return (
    <Column alignItems='flex-end'>
      <Bubble state={hasFailed ? 'notSent' : waitingState} text={text}>
        {postId && <PostReference id={postId} kind={postKind} />}
        {file && (
          <Row gap={8} minWidth={160}>
            <Icon of={attachmentIcons[file.type]} />
            <Text numberOfLines={2} flexShrink={1}>
              {file.name ?? t(file.type)} {file.seconds ? formatDuration(file.seconds) : ''}
            </Text>
          </Row>
        )}
        {isUploading && <ProgressBar value={progress} label={t('sending')} />}
      </Bubble>
      {failure && <Meta text={describeNotSent(failure)} tone='danger' lines={3} />}
      <Row gap={20}>
        {(hasFailed || !item.mayHaveArrived) && (
          <Button
            label={common(hasFailed ? 'delete' : 'cancel')}
            kind='link'
            isSmall
            onPress={() => removeOutgoing(id)}
          />
        )}
        {hasFailed && mayRetry && (
          <Button
            label={common('retry')}
            kind='link'
            isSmall
            onPress={() => changeOutgoing(id, { localState: 'queued', failure: undefined })}
          />
        )}
      </Row>
    </Column>
  )
}
