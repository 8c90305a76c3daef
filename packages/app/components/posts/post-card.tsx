import type { Post } from '@snp/contract'
import {
  Chip,
  Column,
  type Glyph,
  haptic,
  hueOf,
  Icon,
  IconButton,
  Pop,
  paleOf,
  Row,
  Text,
  Touch,
  useAppWidth,
} from '@snp/ui'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Banknote from 'lucide-react-native/icons/banknote'
import Heart from 'lucide-react-native/icons/heart'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Send from 'lucide-react-native/icons/send'
import { type ReactNode, useState } from 'react'
import { setLiked, useLikes } from '../../data/posts'
import { commonStrings } from '../../i18n/common'
import { formatCount } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go, goBack } from '../../navigation/go'
import { Byline } from './byline'
import { Caption } from './caption'
import { showPostMenu } from './menus'
import { PaidSoFar } from './paid-so-far'
import { PostMedia } from './post-media'
import { PriceRow, payFor } from './price'
import { postStrings } from './strings'

interface TallyProps {
  icon: Glyph
  count: number
  isOn?: boolean
  isFresh?: boolean
}

function Tally({ icon, count, isOn, isFresh }: TallyProps): ReactNode {
  const glyph = <Icon of={icon} size={22} tone={isOn ? 'danger' : 'color'} isFilled={isOn} />
  return (
    <Row gap={6} paddingRight={16}>
      {isOn && isFresh ? <Pop>{glyph}</Pop> : glyph}
      <Text kind='captionStrong' maxFontSizeMultiplier={1.2}>
        {formatCount(count)}
      </Text>
    </Row>
  )
}

function like(id: string, isOn: boolean): void {
  haptic('tap')
  void setLiked(id, isOn)
}

function LikeButton({ post }: { post: Post }): ReactNode {
  const t = useStrings(postStrings)
  const { isLiked, likeCount } = useLikes(post)
  // A heart that scrolls into view already filled does not spring.
  const [wasEmpty, setWasEmpty] = useState(!isLiked)
  if (!isLiked && !wasEmpty) setWasEmpty(true)
  return (
    <Touch
      aria-label={`${t(isLiked ? 'unlike' : 'like')}, ${t('likeCount', { count: likeCount })}`}
      isRepeatable
      onPress={() => like(post.id, !isLiked)}
    >
      <Tally icon={Heart} count={likeCount} isOn={isLiked} isFresh={wasEmpty} />
    </Touch>
  )
}

/** Below this width its French label would take a line of its own. */
const labelledFromWidth = 360

function SendMoney({ post }: { post: Post }): ReactNode {
  const action = { label: useStrings(commonStrings)('sendMoney'), onPress: () => payFor(post) }
  if (useAppWidth() < labelledFromWidth) return <IconButton icon={Banknote} {...action} />
  return <Chip icon={ArrowUp} {...action} />
}

interface PostCardProps {
  post: Post
  place: 'feed' | 'detail'
  isSuggested?: boolean
  /** Lets its video play. */
  isInView: boolean
  /** Keeps its picture's place, but fetches nothing yet. */
  isFar?: boolean
}

export function PostCard({ post, place, isSuggested, isInView, isFar }: PostCardProps): ReactNode {
  const t = useStrings(postStrings)
  const { id, author, commentCount } = post
  const isInFeed = place === 'feed'
  const hasMedia = post.media.length > 0
  const comments = <Tally icon={MessageCircle} count={commentCount} />
  // Lists reuse a card for other posts; the keys below start each one afresh.
  const caption = (
    <Caption key={`caption ${id}`} post={post} isWhole={!isInFeed} isAlone={!hasMedia} />
  )

  return (
    <Column
      role='article'
      aria-label={t('postBy', { name: author.displayName })}
      gap={4}
      paddingBottom={isInFeed ? 18 : 4}
    >
      <Byline
        post={post}
        isSuggested={isSuggested}
        onMenu={() => showPostMenu(post, isInFeed ? undefined : goBack)}
      />
      {hasMedia ? (
        <PostMedia
          key={id}
          post={post}
          isInView={isInView}
          isFar={isFar}
          onLike={() => like(id, true)}
        />
      ) : (
        <Column padding={18} borderRadius={18} backgroundColor={paleOf(hueOf(author.id))}>
          {caption}
        </Column>
      )}
      <PriceRow post={post} />
      {post.relation === 'self' && <PaidSoFar postId={id} />}
      <Row flexWrap='wrap'>
        <LikeButton key={id} post={post} />
        {isInFeed ? (
          <Touch
            aria-label={t('commentCount', { count: commentCount })}
            onPress={() => go('Post', { id })}
          >
            {comments}
          </Touch>
        ) : (
          comments
        )}
        <Touch aria-label={t('share')} onPress={() => go('SharePost', { id })}>
          <Icon of={Send} size={21} />
        </Touch>
        <Column flexGrow={1} alignItems='flex-end'>
          {post.relation !== 'self' && post.price === null && <SendMoney post={post} />}
        </Column>
      </Row>
      {hasMedia && caption}
    </Column>
  )
}
