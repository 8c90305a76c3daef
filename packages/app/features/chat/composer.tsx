import { describeProblem, messageTextSchema } from '@snp/contract'
import { ErrorText, IconButton, Input, Row, Text, Touch } from '@snp/ui'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Smile from 'lucide-react-native/icons/face-slightly-smiling'
import Paperclip from 'lucide-react-native/icons/paperclip'
import { type ReactNode, useState } from 'react'
import { Platform, ScrollView } from 'react-native'
import { enqueue } from '../../data/chat-outbox'
import { useLanguage, useStrings } from '../../i18n/strings'
import { createMemberStore } from '../../stores/member-store'
import { showAttachMenu } from './attachments/attach'
import { useTypingSignal } from './signals'
import { chatStrings } from './strings'
import { ClipBar, RecordButton, RecordingBar } from './voice/bars'
import { useVoiceNote } from './voice/use-voice-note'

const quickEmoji = ['👍', '🙏', '❤️', '😂', '😊', '🎉', '🔥', '😢']

/** What is typed and not yet sent, by the other member's id. */
const useDrafts = createMemberStore<Record<string, string | undefined>>({}, 'chat-drafts')

function EmojiRow({ onPick }: { onPick(emoji: string): void }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps='always'
      showsHorizontalScrollIndicator={false}
    >
      {quickEmoji.map((emoji) => (
        <Touch
          key={emoji}
          isRepeatable
          style={{ alignItems: 'center' }}
          onPress={() => onPick(emoji)}
        >
          <Text kind='title'>{emoji}</Text>
        </Touch>
      ))}
    </ScrollView>
  )
}

export function Composer({ peerId }: { peerId: string }): ReactNode {
  const t = useStrings(chatStrings)
  const language = useLanguage()
  const draft = useDrafts((drafts) => drafts[peerId] ?? '')
  const [hasEmojiRow, setHasEmojiRow] = useState(false)
  const signalTyping = useTypingSignal(peerId)
  const voice = useVoiceNote(peerId)
  const parsed = messageTextSchema.safeParse(draft)
  const issue = draft.trim() ? parsed.error?.issues[0] : undefined

  function write(text: string): void {
    useDrafts.setState({ [peerId]: text })
    if (text) signalTyping()
  }

  function send(): void {
    // Read afresh: a second tap can land before the emptied field is drawn.
    const { data: text } = messageTextSchema.safeParse(useDrafts.getState()[peerId])
    if (text && enqueue(peerId, { text })) useDrafts.setState({ [peerId]: undefined })
  }

  if (voice.clip)
    return <ClipBar clip={voice.clip} onSend={voice.sendClip} onDelete={voice.dropClip} />
  return (
    <>
      {hasEmojiRow && <EmojiRow onPick={(emoji) => write(draft + emoji)} />}
      {issue && <ErrorText>{describeProblem(issue.message, language)}</ErrorText>}
      <Row gap={4} alignItems='flex-end' marginHorizontal={-6}>
        {voice.seconds === null ? (
          <>
            <IconButton
              icon={Paperclip}
              label={t('attach')}
              onPress={() => showAttachMenu(peerId)}
            />
            <Row
              flex={1}
              paddingLeft={14}
              borderRadius={22}
              alignItems='flex-end'
              backgroundColor='$control'
            >
              <Input
                label={t('message')}
                placeholder={t('message')}
                multiline
                // A phone's field grows by itself; a browser's needs its rows counted.
                numberOfLines={
                  Platform.OS === 'web'
                    ? Math.min(5, draft.split('\n').length + Math.floor(draft.length / 26))
                    : undefined
                }
                value={draft}
                onChangeText={write}
                style={{ flex: 1, maxHeight: 132 }}
              />
              <IconButton
                icon={Smile}
                label={t('emoji')}
                tone={hasEmojiRow ? 'accent' : 'muted'}
                onPress={() => setHasEmojiRow(!hasEmojiRow)}
              />
            </Row>
          </>
        ) : (
          <RecordingBar seconds={voice.seconds} />
        )}
        {draft.trim() ? (
          <IconButton
            icon={ArrowUp}
            label={t('send')}
            isPrimary
            isDisabled={!parsed.success}
            onPress={send}
          />
        ) : (
          <RecordButton voice={voice} />
        )}
      </Row>
    </>
  )
}
