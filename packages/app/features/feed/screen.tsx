import { useScrollToTop } from '@react-navigation/native'
import type { Post } from '@snp/contract'
import { Button, EmptyState, type ListRef } from '@snp/ui'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react'
import { PagedList } from '../../components/paged-list'
import { TabPage } from '../../components/tab-page'
import { showFailure } from '../../components/toasts'
import { defineStrings, useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import { itemsOf } from '../../provider/query/pages'
import { isRefusedWith } from '../../services/http'
import { useIsOffline } from '../../stores/connection'
import { useOutbox } from '../composer/outbox'
import { UploadStrip } from '../composer/upload-strip'
import { PostCard } from '../posts/post-card'
import { stopTappedVideo } from '../posts/post-video'
import { PostSkeleton } from '../posts/skeleton'
import { useIsWatched } from '../posts/watching'
import { refreshStories, refreshStoriesIfStale } from '../stories/queries'
import { StoriesRow } from '../stories/row'
import { isFeedOutdated, refreshFeed, useFeed, useOwnNewPosts } from './queries'

const strings = defineStrings('feed', {
  empty: { en: 'Follow people to fill your feed', fr: 'Suivez des gens pour remplir votre fil' },
  emptyHelp: {
    en: 'Their posts of the last 7 days will show here.',
    fr: 'Leurs publications des 7 derniers jours s’afficheront ici.',
  },
  discover: { en: 'Discover people', fr: 'Découvrir des gens' },
})

/** Further down than this, the member is reading, and the feed is left as it is. */
const nearTopPoints = 200
const viewability = { itemVisiblePercentThreshold: 55, minimumViewTime: 200 }

function EmptyFeed(): ReactNode {
  const t = useStrings(strings)
  return (
    <EmptyState icon={Users} title={t('empty')} body={t('emptyHelp')}>
      <Button label={t('discover')} onPress={() => goToTab('Discover')} />
    </EmptyState>
  )
}

function FeedHeader(): ReactNode {
  return (
    <>
      <StoriesRow />
      <UploadStrip />
    </>
  )
}

async function refreshAll(): Promise<void> {
  void refreshStories()
  // A post whose upload ends during the read stays on top.
  const earlier = useOwnNewPosts.getState().posts
  const dropEarlier = (): void =>
    useOwnNewPosts.setState(({ posts }) => ({
      posts: posts.filter((post) => !earlier.includes(post)),
    }))
  await refreshFeed().then(dropEarlier, showFailure)
}

export function FeedScreen(): ReactNode {
  const query = useFeed()
  const ownPosts = useOwnNewPosts(({ posts }) => posts)
  const sharedCount = ownPosts.length + useOutbox(({ outgoing }) => outgoing.length)
  const ranked = useMemo(() => itemsOf(query.data), [query.data])
  const posts = useMemo(() => [...ownPosts, ...ranked], [ownPosts, ranked])
  const [videoInView, setVideoInView] = useState<string>()
  // The list mounts rows well past the screen. Until the first scroll, those fetch no pictures.
  const [lastNearIndex, setLastNearIndex] = useState(1)
  const list = useRef<ListRef<Post>>(null)
  const isNearTop = useRef(true)
  const isWatched = useIsWatched()
  const isOffline = useIsOffline()
  const isEmpty = ranked.length === 0
  const hasExpired = isRefusedWith(query.error, 'feed_expired')

  // A browser has no pull to refresh, so the tab's own button refreshes too.
  useScrollToTop(
    useRef({
      scrollToTop() {
        if (isNearTop.current) void refreshAll()
        else list.current?.scrollToOffset({ offset: 0, animated: true })
      },
    }),
  )

  // On each return to the screen or to the network.
  useEffect(() => {
    if (!isWatched || isOffline) return
    refreshStoriesIfStale()
    // The query shows its own failure.
    if (isEmpty || (isNearTop.current && isFeedOutdated())) refreshFeed().catch(() => undefined)
  }, [isWatched, isOffline])

  useEffect(() => {
    if (hasExpired) void refreshAll().then(() => list.current?.scrollToOffset({ offset: 0 }))
  }, [hasExpired])

  useEffect(() => {
    if (sharedCount > 0) list.current?.scrollToOffset({ offset: 0 })
  }, [sharedCount])

  return (
    <TabPage tab='Feed' layout='list'>
      <PagedList
        ref={list}
        query={query}
        items={posts}
        extraData={`${videoInView} ${lastNearIndex}`}
        keyExtractor={({ id }) => id}
        getItemType={({ media }) => media[0]?.type ?? 'text'}
        renderItem={({ item, index }) => (
          <PostCard
            post={item}
            place='feed'
            isInView={item.id === videoInView}
            isFar={index > lastNearIndex}
          />
        )}
        ListHeaderComponent={FeedHeader}
        {...(isEmpty && ownPosts.length > 0 && { ListFooterComponent: EmptyFeed })}
        skeleton={<PostSkeleton />}
        empty={<EmptyFeed />}
        onRefresh={refreshAll}
        onScroll={({ nativeEvent }) => {
          isNearTop.current = nativeEvent.contentOffset.y < nearTopPoints
          if (nativeEvent.contentOffset.y > 0) setLastNearIndex(Number.POSITIVE_INFINITY)
        }}
        viewabilityConfig={viewability}
        onViewableItemsChanged={({ viewableItems, changed }) => {
          const isVideo = ({ item }: { item?: Post }): boolean => item?.media[0]?.type === 'video'
          setLastNearIndex((last) =>
            Math.max(last, ...viewableItems.map(({ index }) => (index ?? 0) + 1)),
          )
          setVideoInView(viewableItems.find(isVideo)?.item.id)
          if (changed.some((token) => isVideo(token) && !token.isViewable)) stopTappedVideo()
        }}
      />
    </TabPage>
  )
}
