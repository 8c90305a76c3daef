import { countCharacters, describeProblem, newCommentSchema, postLimits } from '@snp/contract'
import { ErrorText, IconButton, Input, Row, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactNode } from 'react'
import { v4 as uuid } from 'uuid'
import { postStrings } from '../../components/posts/strings'
import { addComment } from '../../data/comments'
import { useLanguage, useStrings } from '../../i18n/strings'
import { messageOf } from '../../services/http'
import { createMemberStore } from '../../stores/member-store'

interface Draft {
  text: string
  /** Lasts as long as the text, so that sending it again never comments twice. */
  clientId: string
}

/** By post, so that leaving the screen or the app loses nothing typed. */
const useDrafts = createMemberStore<Record<string, Draft | undefined>>({}, 'comment-drafts')

const counterFrom = postLimits.comment - 100

export function CommentBox({ postId, onSent }: { postId: string; onSent(): void }): ReactNode {
  const t = useStrings(postStrings)
  const language = useLanguage()
  const draft = useDrafts((drafts) => drafts[postId])
  const sending = useMutation({
    mutationFn: (sent: Draft) => addComment(postId, sent),
    onSuccess(_, sent) {
      onSent()
      if (useDrafts.getState()[postId] === sent) useDrafts.setState({ [postId]: undefined })
    },
  })
  const length = countCharacters(draft?.text.trim() ?? '')
  const issue = newCommentSchema.safeParse(draft).error?.issues[0]
  const problem = issue && length > counterFrom ? describeProblem(issue.message, language) : null

  return (
    <>
      <ErrorText>{problem ?? (sending.error && messageOf(sending.error))}</ErrorText>
      <Row gap={8} alignItems='flex-end'>
        <Row flex={1} gap={8} paddingHorizontal={16} borderRadius={22} backgroundColor='$control'>
          <Input
            label={t('addComment')}
            placeholder={t('addComment')}
            value={draft?.text ?? ''}
            multiline
            style={{ flex: 1, maxHeight: 110, ...(length < 30 && { height: 44 }) }}
            onChangeText={(text) => {
              if (sending.error) sending.reset()
              useDrafts.setState({ [postId]: text ? { text, clientId: uuid() } : undefined })
            }}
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
