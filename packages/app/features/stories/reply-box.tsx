import { describeProblem, messageTextSchema, type Story } from '@snp/contract'
import { Column, Cover, ErrorText, IconButton, Input, Row, Text, Touch } from '@snp/ui'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactNode } from 'react'
import { Pressable } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { commonStrings } from '../../i18n/common'
import { useLanguage, useStrings } from '../../i18n/strings'
import { createMemberStore } from '../../stores/member-store'
import { answer, reactions } from './answers'
import { storyStrings } from './strings'

/** By author, so that closing the box, or the story's end, loses nothing typed. */
const useTyped = createMemberStore<Record<string, string | undefined>>({})

function ReplyForm({ story, onClose }: { story: Story; onClose(): void }): ReactNode {
  const t = useStrings(storyStrings)
  const common = useStrings(commonStrings)
  const language = useLanguage()
  const { authorId, author } = story
  const typed = useTyped((all) => all[authorId] ?? '')
  const { data: text, error } = messageTextSchema.safeParse(typed)
  const problem = typed.trim() && error?.issues[0]?.message
  const label = t('replyTo', { name: author.displayName })

  function sendText(): void {
    if (!text || !answer(story, text)) return
    useTyped.setState({ [authorId]: undefined })
    onClose()
  }

  return (
    <>
      <Pressable
        role='button'
        aria-label={common('cancel')}
        style={{ flex: 1 }}
        onPress={onClose}
      />
      <Column
        gap={8}
        padding={12}
        paddingBottom={useSafeAreaInsets().bottom + 8}
        backgroundColor='black'
      >
        <Row justifyContent='space-between'>
          {reactions.map((emoji) => (
            <Touch
              key={emoji}
              aria-label={t('reactWith', { emoji })}
              onPress={() => answer(story, emoji) && onClose()}
            >
              <Text fontSize={32} lineHeight={42} textAlign='center' maxFontSizeMultiplier={1}>
                {emoji}
              </Text>
            </Touch>
          ))}
        </Row>
        <ErrorText>{problem && describeProblem(problem, language)}</ErrorText>
        <Row gap={8}>
          <Row flex={1} paddingHorizontal={16} borderRadius={22} backgroundColor='$control'>
            <Input
              label={label}
              placeholder={t('replyPrompt')}
              value={typed}
              autoFocus
              returnKeyType='send'
              style={{ flex: 1 }}
              onChangeText={(next) => useTyped.setState({ [authorId]: next })}
              onSubmitEditing={sendText}
            />
          </Row>
          <IconButton
            icon={ArrowUp}
            label={t('sendReply')}
            isPrimary
            isDisabled={!text}
            onPress={sendText}
          />
        </Row>
      </Column>
    </>
  )
}

/** Over the paused story: reactions, and a line to write on. */
export function ReplyBox(props: { story: Story; onClose(): void }): ReactNode {
  const t = useStrings(storyStrings)
  return (
    <Cover label={t('reply')} isSheer onClose={props.onClose}>
      <ReplyForm {...props} />
    </Cover>
  )
}
