import type { Post } from '@snp/contract'
import {
  Button,
  Column,
  IconButton,
  type ListRef,
  Row,
  RowsSkeleton,
  SectionLabel,
  Text,
  Touch,
} from '@snp/ui'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Flag from 'lucide-react-native/icons/flag'
import { type ReactNode, useRef, useState } from 'react'
import { Loaded } from '../../components/loaded'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { PersonAvatar } from '../../components/people/person-avatar'
import { peopleStrings } from '../../components/people/strings'
import { showCommentMenu } from '../../components/posts/menus'
import { PostCard } from '../../components/posts/post-card'
import { PostSkeleton } from '../../components/posts/skeleton'
import { postStrings } from '../../components/posts/strings'
import type { CommentEntry } from '../../data/comments'
import { useComments } from '../../data/comments'
import { useMe } from '../../data/me'
import { useMember } from '../../data/members'
import { useLikes, usePostLoading } from '../../data/posts'
import { formatAge } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { CommentBox } from './comment-box'

/** Past this much scrolling, most of the post's video is out of sight. */
const videoInViewPoints = 250

function CommentRow({ comment, post }: { comment: CommentEntry; post: Post }): ReactNode {
  const t = useStrings(postStrings)
  const me = useMe()
  const author = useMember(comment.authorId)
  if (!author) return null
  return (
    <Row gap={4} alignItems='flex-start' paddingVertical={4} marginRight={-10}>
      <Touch aria-label={author.displayName} onPress={() => go('Profile', { id: author.id })}>
        <PersonAvatar person={author} size={36} />
      </Touch>
      <Column flex={1} paddingTop={2}>
        <Row gap={6}>
          <Text kind='captionStrong' numberOfLines={1} flexShrink={1}>
            {author.displayName}
          </Text>
          <Text kind='caption' tone='muted' flexShrink={0}>
            {formatAge(comment.createdAt)}
          </Text>
        </Row>
        <Text userSelect='text'>{comment.text}</Text>
      </Column>
      <IconButton
        icon={Ellipsis}
        tone='muted'
        label={t('commentOptions', { name: author.displayName })}
        onPress={() => showCommentMenu(comment, author, post, me.id)}
      />
    </Row>
  )
}

function PostHead({ post, isInView }: { post: Post; isInView: boolean }): ReactNode {
  const t = useStrings(postStrings)
  const { likeCount } = useLikes(post)
  const likers = (
    <Button
      label={t('likeCount', { count: likeCount })}
      kind='link'
      isSmall
      onPress={() => go('Likes', { id: post.id })}
    />
  )
  return (
    <>
      <PostCard post={post} place='detail' isInView={isInView} />
      <Column minHeight={44} justifyContent='center'>
        <SectionLabel label={t('comments')} action={likeCount > 0 && likers} />
      </Column>
    </>
  )
}

function PostPage({ post, onRefresh }: { post: Post; onRefresh(): Promise<unknown> }): ReactNode {
  const t = useStrings(postStrings)
  const people = useStrings(peopleStrings)
  const comments = useComments(post.id)
  const list = useRef<ListRef<CommentEntry>>(null)
  const [isInView, setIsInView] = useState(true)
  const report = (
    <IconButton
      icon={Flag}
      label={people('report')}
      onPress={() => go('Report', { targetType: 'post', targetId: post.id })}
    />
  )
  const showNewest = (): void => {
    const offset = (list.current?.getFirstItemOffset() ?? 0) - videoInViewPoints
    list.current?.scrollToOffset({ offset: Math.max(0, offset), animated: true })
  }
  return (
    <Page
      title={t('post')}
      layout='list'
      right={post.relation !== 'self' && report}
      footer={<CommentBox postId={post.id} onSent={showNewest} />}
    >
      <PagedList
        ref={list}
        list={comments}
        renderItem={({ item }) => <CommentRow comment={item} post={post} />}
        ListHeaderComponent={<PostHead post={post} isInView={isInView} />}
        skeleton={<RowsSkeleton count={2} />}
        empty={<Text tone='muted'>{t('noComments')}</Text>}
        onRefresh={() => Promise.all([onRefresh(), comments.refresh()])}
        onScroll={({ nativeEvent }) => setIsInView(nativeEvent.contentOffset.y < videoInViewPoints)}
      />
    </Page>
  )
}

export function PostScreen({ route }: RouteProps<'Post'>): ReactNode {
  const t = useStrings(postStrings)
  const post = usePostLoading(route.params.id)
  if (post.data) {
    return <PostPage post={post.data} onRefresh={post.refresh} />
  }
  return (
    <Page title={t('post')}>
      <Loaded of={post} skeleton={<PostSkeleton />}>
        {() => null}
      </Loaded>
    </Page>
  )
}
