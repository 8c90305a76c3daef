import type { Post } from '@snp/contract'
import { Button, Column, IconButton, Row, Text, Touch } from '@snp/ui'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactNode } from 'react'
import { PersonAvatar } from '../../components/people/person-avatar'
import { showCommentMenu } from '../../components/posts/menus'
import { postStrings } from '../../components/posts/strings'
import { Words } from '../../components/posts/words'
import { type CommentEntry, type ThreadEntry, useAnswers } from '../../data/comments'
import { useMember } from '../../data/members'
import { commonStrings } from '../../i18n/common'
import { formatAge } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { useMemberId } from '../../stores/session'
import { startAnswer } from './comment-drafts'

interface ThreadProps {
  post: Post
  /** The comment that an alert was about. */
  leadId?: string
}

function CommentRow({ comment, post, leadId }: ThreadProps & { comment: CommentEntry }): ReactNode {
  const t = useStrings(postStrings)
  const memberId = useMemberId()
  const author = useMember(comment.authorId)
  if (!author) return null
  const { id, parentId, text, mentions, createdAt } = comment
  const name = author.displayName
  return (
    <Row
      testID='comment'
      gap={4}
      alignItems='flex-start'
      paddingTop={4}
      paddingLeft={6}
      marginLeft={-6}
      marginRight={-10}
      borderRadius={14}
      backgroundColor={id === leadId ? '$halo' : 'transparent'}
    >
      <Touch aria-label={name} onPress={() => go('Profile', { id: author.id })}>
        <PersonAvatar person={author} size={parentId ? 30 : 36} />
      </Touch>
      <Column flex={1} paddingTop={2} alignItems='flex-start'>
        <Row gap={6} maxWidth='100%'>
          <Text kind='captionStrong' numberOfLines={1} flexShrink={1}>
            {name}
          </Text>
          {author.id === post.authorId && (
            <Text kind='caption' tone='accent' flexShrink={0}>
              {t('author')}
            </Text>
          )}
        </Row>
        <Text userSelect='text' maxWidth='100%' zIndex={1}>
          <Words text={text} mentions={mentions} />
        </Text>
        <Row gap={14} minHeight={44} marginTop={-10} marginBottom={-4}>
          <Text kind='caption' tone='muted'>
            {formatAge(createdAt)}
          </Text>
          {post.canComment && (
            <Touch
              aria-label={t('answerTo', { name })}
              onPress={() =>
                startAnswer(post.id, id, author, parentId !== null && author.id !== memberId)
              }
            >
              <Text kind='captionStrong' tone='muted'>
                {t('answer')}
              </Text>
            </Touch>
          )}
        </Row>
      </Column>
      <IconButton
        icon={Ellipsis}
        tone='muted'
        label={t('commentOptions', { name })}
        onPress={() => showCommentMenu(comment, author, post, memberId)}
      />
    </Row>
  )
}

/** A comment over its answers, oldest first. */
export function Thread({ thread, ...shared }: ThreadProps & { thread: ThreadEntry }): ReactNode {
  const t = useStrings(postStrings)
  const common = useStrings(commonStrings)
  const { items, more, readMore } = useAnswers(thread)
  return (
    <Column>
      <CommentRow comment={thread} {...shared} />
      <Column paddingLeft={40}>
        {more !== 'none' && (
          <Row paddingLeft={8}>
            <Button
              label={more === 'failed' ? common('retry') : t('earlierAnswers')}
              kind='link'
              isSmall
              isLoading={more === 'reading'}
              onPress={readMore}
            />
          </Row>
        )}
        {items.map((answer) => (
          <CommentRow key={answer.id} comment={answer} {...shared} />
        ))}
      </Column>
    </Column>
  )
}
