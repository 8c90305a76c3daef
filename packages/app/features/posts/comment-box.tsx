import {
  countCharacters,
  describeProblem,
  nameOf,
  newCommentSchema,
  postLimits,
} from '@snp/contract'
import { Column, ErrorText, IconButton, Input, Meta, Row, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Reply from 'lucide-react-native/icons/reply'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useEffect } from 'react'
import { useMentionChoices } from '../../components/posts/mention-choices'
import { postStrings } from '../../components/posts/strings'
import { addComment } from '../../data/comments'
import { useName } from '../../data/members'
import { useLanguage, useStrings } from '../../i18n/strings'
import { messageOf } from '../../services/http'
import { type CommentDraft, changeDraft, useCommentDrafts } from './comment-drafts'

const counterFrom = postLimits.comment - 100

function Answering({ postId, authorId }: { postId: string; authorId: string }): ReactNode {
  const t = useStrings(postStrings)
  const name = nameOf(useName(authorId), useLanguage())
  return (
    <Row justifyContent='space-between' marginVertical={-8}>
      <Column flex={1}>
        <Meta icon={Reply} text={t('answering', { name })} />
      </Column>
      <IconButton
        icon={X}
        tone='muted'
        label={t('stopAnswering')}
        onPress={() => changeDraft(postId, { answerTo: undefined })}
      />
    </Row>
  )
}

/** `onSent` is for a comment that starts a thread. An answer shows where the member already is. */
export function CommentBox({ postId, onSent }: { postId: string; onSent(): void }): ReactNode {
  const t = useStrings(postStrings)
  const language = useLanguage()
  const draft = useCommentDrafts((drafts) => drafts[postId])
  const sending = useMutation({
    mutationFn: ({ answerTo, ...sent }: CommentDraft) =>
      addComment(postId, { ...sent, answerToId: answerTo?.id }),
    onSuccess(_, sent) {
      if (!sent.answerTo) onSent()
      if (useCommentDrafts.getState()[postId] === sent)
        useCommentDrafts.setState({ [postId]: undefined })
    },
  })
  function write(text: string): void {
    if (sending.error) sending.reset()
    changeDraft(postId, { text })
  }
  const { ref, choices } = useMentionChoices(draft?.text ?? '', write)
  const answerToId = draft?.answerTo?.id
  useEffect(() => {
    if (answerToId) ref.current?.focus()
  }, [answerToId])
  const length = countCharacters(draft?.text.trim() ?? '')
  const issue = newCommentSchema.safeParse(draft).error?.issues[0]
  const problem = issue && length > counterFrom ? describeProblem(issue.message, language) : null

  return (
    <>
      <ErrorText>{problem ?? (sending.error && messageOf(sending.error))}</ErrorText>
      {choices}
      {draft?.answerTo && <Answering postId={postId} authorId={draft.answerTo.authorId} />}
      <Row gap={8} alignItems='flex-end'>
        <Row flex={1} gap={8} paddingHorizontal={16} borderRadius={22} backgroundColor='$control'>
          <Input
            ref={ref}
            label={t('addComment')}
            placeholder={t('addComment')}
            value={draft?.text ?? ''}
            multiline
            style={{ flex: 1, maxHeight: 110, ...(length < 30 && { height: 44 }) }}
            onChangeText={write}
          />
          {length > counterFrom && (
            <Text kind='small' tone={problem ? 'danger' : 'muted'}>
              {`${length}/${postLimits.comment}`}
            </Text>
          )}
        </Row>
        <IconButton
          icon={ArrowUp}
          label={t('sendComment')}
          isPrimary
          isDisabled={Boolean(issue) || sending.isPending}
          onPress={() => draft && sending.mutate(draft)}
        />
      </Row>
    </>
  )
}
