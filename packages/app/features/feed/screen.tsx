import { useScrollToTop } from '@react-navigation/native'
import { Button, EmptyState, type ListRef } from '@snp/ui'
import Moon from 'lucide-react-native/icons/moon'
import Users from 'lucide-react-native/icons/users'
import { type ComponentType, memo, type ReactNode, useEffect, useRef, useState } from 'react'
import { useIsInView } from '../../components/in-view'
import { PagedList } from '../../components/paged-list'
import { PostCard } from '../../components/posts/post-card'
import { stopTappedVideo } from '../../components/posts/post-video'
import { PostSkeleton } from '../../components/posts/skeleton'
import { TabPage } from '../../components/tab-page'
import type { FeedEntry } from '../../data/feed'
import { isFeedOutdated, refreshFeed, useFeed } from '../../data/feed'
import { useProfile } from '../../data/people'
import { findPost, usePost } from '../../data/posts'
import { refreshStories, refreshStoriesIfStale } from '../../data/stories'
import { defineStrings, useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import { isRefusedWith } from '../../services/http'
import { showFailure } from '../../services/toasts'
import { useIsOffline } from '../../stores/connection'
import { useMemberId } from '../../stores/session'
import { useSteadyTop } from './steady-top'

const strings = defineStrings('feed', {
  empty: { en: 'Follow people to fill your feed', fr: 'Suivez des gens pour remplir votre fil' },
  emptyHelp: {
    en: 'Their posts of the last 7 days will show here.',
    fr: 'Leurs publications des 7 derniers jours s’afficheront ici.',
  },
  quiet: { en: 'Nothing new this week', fr: 'Rien de nouveau cette semaine' },
  quietHelp: {
    en: 'The people you follow have not posted in the last 7 days.',
    fr: 'Les personnes que vous suivez n’ont rien publié depuis 7 jours.',
  },
  discover: { en: 'Discover people', fr: 'Découvrir des gens' },
})

/** Further down than this, the member is reading, and the feed is left as it is. */
const nearTopPoints = 200
const viewability = { itemVisiblePercentThreshold: 55, minimumViewTime: 200 }

function EmptyFeed(): ReactNode {
  const t = useStrings(strings)
  const profile = useProfile(useMemberId())
  if (!profile.data && !profile.error) return null
  const isFollowing = (profile.data?.followingCount ?? 0) > 0
  return (
    <EmptyState
      icon={isFollowing ? Moon : Users}
      title={t(isFollowing ? 'quiet' : 'empty')}
      body={t(isFollowing ? 'quietHelp' : 'emptyHelp')}
    >
      <Button label={t('discover')} onPress={() => goToTab('Discover')} />
    </EmptyState>
  )
}

function refreshAll(): Promise<void> {
  void refreshStories()
  return refreshFeed().catch(showFailure)
}

const FeedRow = memo(function FeedRow({
  entry: { id, isSuggested },
  ...card
}: {
  entry: FeedEntry
  isInView: boolean
  isFar: boolean
}): ReactNode {
  const post = usePost(id)
  return post && <PostCard post={post} place='feed' isSuggested={isSuggested} {...card} />
})

function kindOf({ id }: FeedEntry): string {
  return findPost(id)?.media[0]?.type ?? 'text'
}

/** Runs at each return to the screen or the network. As a hook it would draw the whole list again. */
function OnReturn({ run }: { run(): void }): ReactNode {
  const isOnScreen = useIsInView()
  const isOffline = useIsOffline()
  useEffect(() => {
    if (isOnScreen && !isOffline) run()
  }, [isOnScreen, isOffline])
  return null
}

interface FeedScreenProps {
  /** Scrolls with the posts, above them. */
  header: ComponentType
  /** How many of the member's own posts are on their way. One more brings the top into view. */
  sharingCount: number
}

export function FeedScreen({ header: Header, sharingCount }: FeedScreenProps): ReactNode {
  const feed = useFeed()
  const top = useSteadyTop(feed.items, <Header />)
  const [videoInView, setVideoInView] = useState<string>()
  // The list mounts rows well past the screen. Until the first scroll, those fetch no pictures.
  const [lastNearIndex, setLastNearIndex] = useState(1)
  const list = useRef<ListRef<FeedEntry>>(null)
  const isNearTop = useRef(true)
  const isEmpty = feed.items.length === 0
  const hasOnlyOwn = !isEmpty && feed.items.every(({ isOwnNew }) => isOwnNew)
  const hasExpired = isRefusedWith(feed.error, 'feed_expired')

  // A browser has no pull to refresh, so the tab's own button refreshes too.
  useScrollToTop(
    useRef({
      scrollToTop() {
        if (isNearTop.current) void refreshAll()
        else list.current?.scrollToOffset({ offset: 0, animated: true })
      },
    }),
  )

  function catchUp(): void {
    refreshStoriesIfStale()
    // The list shows its own failure.
    if (isEmpty || (isNearTop.current && isFeedOutdated())) refreshFeed().catch(() => undefined)
  }

  useEffect(() => {
    if (hasExpired) void refreshAll().then(() => list.current?.scrollToOffset({ offset: 0 }))
  }, [hasExpired])

  const sharingBefore = useRef(0)
  useEffect(() => {
    if (sharingCount > sharingBefore.current) list.current?.scrollToOffset({ offset: 0 })
    sharingBefore.current = sharingCount
  }, [sharingCount])

  return (
    <TabPage tab='Feed' layout='list'>
      <OnReturn run={catchUp} />
      <PagedList
        ref={list}
        list={feed}
        items={top.entries}
        extraData={`${videoInView} ${lastNearIndex}`}
        getItemType={kindOf}
        renderItem={({ item, index }) => (
          <FeedRow entry={item} isInView={item.id === videoInView} isFar={index > lastNearIndex} />
        )}
        ListHeaderComponent={top.header}
        {...(hasOnlyOwn && { ListFooterComponent: EmptyFeed })}
        skeleton={<PostSkeleton />}
        empty={<EmptyFeed />}
        onRefresh={refreshAll}
        onScroll={({ nativeEvent }) => {
          top.onScroll(nativeEvent.contentOffset.y)
          isNearTop.current = nativeEvent.contentOffset.y < nearTopPoints
          if (nativeEvent.contentOffset.y > 0) setLastNearIndex(Number.POSITIVE_INFINITY)
        }}
        viewabilityConfig={viewability}
        onViewableItemsChanged={({ viewableItems, changed }) => {
          const isVideo = ({ item }: { item?: FeedEntry }): boolean =>
            item !== undefined && kindOf(item) === 'video'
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
