import type { Story } from '@snp/contract'
import { Button, Column, EmptyState, Spinner } from '@snp/ui'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { type ReactNode, useEffect, useState } from 'react'
import { LoadFailure } from '../../components/loaded'
import { useCanvasSize } from '../../components/posts/canvas'
import { postStrings } from '../../components/posts/strings'
import { useWatch } from '../../data/core/watch'
import { refreshStories, useStoriesOf } from '../../data/stories'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import { preloadPicture } from '../../services/media/addresses'
import { footerHeight } from './footer'
import { FrameView } from './frame-view'
import { type Frame, firstOf, framesOf } from './frames'
import { storyStrings } from './strings'
import type { Moves } from './touch-area'

interface ReelProps extends Pick<Moves, 'onSkip'> {
  authorId: string
  storyId?: string
  /** Where the next author starts. */
  following?: Frame
}

type Place = Pick<Frame, 'key'> & Pick<Story, 'createdAt'>

/** One author's stories, frame after frame. */
export function Reel({ authorId, storyId, following, onSkip }: ReelProps): ReactNode {
  const t = useStrings(storyStrings)
  const posts = useStrings(postStrings)
  const common = useStrings(commonStrings)
  const size = useCanvasSize(footerHeight)
  const { stories, list } = useStoriesOf(authorId)
  const [place, setPlace] = useState<Place>()
  const moveTo = ({ key, story }: Frame): void => setPlace({ key, createdAt: story.createdAt })

  const frames = framesOf(stories)
  const start = storyId ? frames.find(({ story }) => story.id === storyId) : firstOf(frames)
  // Save the starting frame, since `start` moves on as soon as this story counts as seen.
  if (!place && start) moveTo(start)
  const index = frames.findIndex(({ key }) => key === place?.key)
  const frame = frames[index]
  useWatch(frame?.story.id, authorId)

  const next = frame
    ? frames[index + 1]
    : frames.find(({ story }) => place && story.createdAt > place.createdAt)
  const upcoming = (next ?? following)?.media
  useEffect(() => {
    if (upcoming) preloadPicture(upcoming, size.width)
  }, [upcoming, size.width])

  // One's own stories show how many saw them, which no event announces.
  const isOwn = stories[0]?.relation === 'self'
  useEffect(() => {
    if (isOwn) void refreshStories()
  }, [isOwn])

  function step(by: -1 | 1): void {
    const target = by > 0 ? next : frames[index - 1]
    if (target) moveTo(target)
    else onSkip(by)
  }

  if (frame) {
    return (
      <FrameView
        key={frame.key}
        frame={frame}
        size={size}
        index={index}
        total={frames.length}
        onStep={step}
        onSkip={onSkip}
        onClose={goBack}
      />
    )
  }
  const isAwaited = !place && (list.isReading || list.more === 'ready')
  const absence =
    !place && list.error ? (
      <LoadFailure of={list} />
    ) : (
      <EmptyState icon={Hourglass} title={posts('storyEnded')} body={t('endedHelp')}>
        {(next ?? following) && (
          <Button label={t('nextStory')} kind='soft' isSmall onPress={() => step(1)} />
        )}
      </EmptyState>
    )
  return (
    <Column alignItems='center' gap={16} aria-live='polite'>
      {isAwaited ? <Spinner /> : absence}
      <Button label={common('close')} kind='secondary' isSmall onPress={goBack} />
    </Column>
  )
}
