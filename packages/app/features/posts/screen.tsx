import { describeError, type Post } from '@snp/contract'
import {
  Button,
  Column,
  IconButton,
  type ListRef,
  Notice,
  RowsSkeleton,
  SectionLabel,
  Text,
} from '@snp/ui'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import Flag from 'lucide-react-native/icons/flag'
import Lock from 'lucide-react-native/icons/lock'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { Loaded } from '../../components/loaded'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { peopleStrings } from '../../components/people/strings'
import { toggleSaved } from '../../components/posts/menus'
import { PostCard } from '../../components/posts/post-card'
import { PostSkeleton } from '../../components/posts/skeleton'
import { postStrings } from '../../components/posts/strings'
import type { ThreadEntry } from '../../data/comments'
import { useComments } from '../../data/comments'
import { useIsSaved, useLikes, usePostLoading } from '../../data/posts'
import { useLanguage, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { CommentBox } from './comment-box'
import { Thread } from './thread'

/** Past this much scrolling, most of the post's video is out of sight. */
const videoInViewPoints = 250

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

interface PostPageProps {
  post: Post
  leadId?: string
  onRefresh(): Promise<unknown>
}

function PostPage({ post, leadId, onRefresh }: PostPageProps): ReactNode {
  const t = useStrings(postStrings)
  const people = useStrings(peopleStrings)
  const language = useLanguage()
  const comments = useComments(post.id, leadId)
  const list = useRef<ListRef<ThreadEntry>>(null)
  const [isInView, setIsInView] = useState(true)
  const isSaved = useIsSaved(post)
  const actions = (
    <>
      <IconButton
        icon={isSaved ? BookmarkCheck : Bookmark}
        tone={isSaved ? 'accent' : 'color'}
        label={t(isSaved ? 'unsave' : 'save')}
        onPress={() => toggleSaved(post.id, !isSaved)}
      />
      {post.relation !== 'self' && (
        <IconButton
          icon={Flag}
          label={people('report')}
          onPress={() => go('Report', { targetType: 'post', targetId: post.id })}
        />
      )}
    </>
  )
  const showNewest = (): void => {
    const offset = (list.current?.getFirstItemOffset() ?? 0) - videoInViewPoints
    list.current?.scrollToOffset({ offset: Math.max(0, offset), animated: true })
  }
  // True until the list has scrolled to the comment that an alert was about.
  const isLeadAhead = useRef(Boolean(leadId))
  function showLead(): void {
    if (!isLeadAhead.current || comments.items.length === 0) return
    isLeadAhead.current = false
    showNewest()
  }
  return (
    <Page
      title={t('post')}
      layout='list'
      right={actions}
      rightCount={2}
      footer={
        post.canComment ? (
          <CommentBox postId={post.id} onSent={showNewest} />
        ) : (
          <Notice icon={Lock} text={describeError('comments_restricted', language)} />
        )
      }
    >
      <PagedList
        ref={list}
        list={comments}
        renderItem={({ item }) => (
          <Thread key={item.id} thread={item} post={post} leadId={leadId} />
        )}
        ListHeaderComponent={<PostHead post={post} isInView={isInView} />}
        skeleton={<RowsSkeleton count={2} />}
        empty={<Text tone='muted'>{t('noComments')}</Text>}
        onRefresh={() => Promise.all([onRefresh(), comments.refresh()])}
        onContentSizeChange={showLead}
        onScroll={({ nativeEvent }) => setIsInView(nativeEvent.contentOffset.y < videoInViewPoints)}
      />
    </Page>
  )
}

export function PostScreen({ route, navigation }: RouteProps<'Post'>): ReactNode {
  const t = useStrings(postStrings)
  const post = usePostLoading(route.params.id)
  // A link or an alert does not know which kind it names.
  const storyAuthorId = post.data?.kind === 'story' ? post.data.authorId : undefined
  useEffect(() => {
    if (storyAuthorId)
      navigation.replace('Stories', { authorId: storyAuthorId, storyId: route.params.id })
  }, [storyAuthorId])
  if (post.data?.kind === 'post') {
    return <PostPage post={post.data} leadId={route.params.commentId} onRefresh={post.refresh} />
  }
  return (
    <Page title={t('post')}>
      <Loaded of={post} skeleton={<PostSkeleton />}>
        {() => null}
      </Loaded>
    </Page>
  )
}
