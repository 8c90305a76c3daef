import { Button, Column, EmptyState, Spinner, Stage, useAppWidth } from '@snp/ui'
import { StatusBar } from 'expo-status-bar'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { LoadFailure } from '../../components/loaded'
import { useWatch } from '../../data/core/watch'
import { refreshStories, useStories } from '../../data/stories'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { preloadPicture } from '../../services/media/addresses'
import { FrameView } from './frame-view'
import { type Frame, firstFrameOf, framesOf } from './frames'
import { storyStrings } from './strings'

export function StoriesScreen({ route }: RouteProps<'Stories'>): ReactNode {
  const t = useStrings(storyStrings)
  const common = useStrings(commonStrings)
  const width = useAppWidth()
  const { groups, list } = useStories()
  const [place, setPlace] = useState<{ authorId: string; key?: string }>(route.params)
  const [isPaused, setIsPaused] = useState(false)

  // Watching reorders the row, so the authors keep the order in which they were first met.
  const order = useRef(new Set<string>()).current
  for (const { author } of groups) order.add(author.id)
  const queue = [...order].flatMap((id) => groups.find(({ author }) => author.id === id) ?? [])

  const groupIndex = queue.findIndex(({ author }) => author.id === place.authorId)
  const group = queue[groupIndex]
  const frames = group ? framesOf(group) : []
  const frame = frames.find(({ key }) => key === place.key) ?? firstFrameOf(group)
  // Held in place, since it would move on as soon as this story counts as seen.
  if (frame && frame.key !== place.key) setPlace({ ...place, key: frame.key })
  const index = frames.findIndex(({ key }) => key === frame?.key)
  useWatch(frame?.story.id, frame?.story.authorId)
  const neighbour = (by: number): Frame | undefined => firstFrameOf(queue[groupIndex + by])
  const upcoming = (frames[index + 1] ?? neighbour(1))?.media

  useEffect(() => {
    if (upcoming) preloadPicture(upcoming, width)
  }, [upcoming, width])

  const wantsMore =
    groupIndex >= queue.length - 2 && list.more === 'ready' && !list.isReading && !list.error
  useEffect(() => {
    if (wantsMore) list.readMore()
  }, [wantsMore])

  // One's own stories show how many saw them, which no event announces.
  const isOwn = frame?.story.relation === 'self'
  useEffect(() => {
    if (isOwn) void refreshStories()
  }, [isOwn])

  function moveTo(target: Frame | undefined, by: number): void {
    setIsPaused(false)
    if (target) setPlace({ authorId: target.story.authorId, key: target.key })
    else if (by > 0) goBack()
  }

  const absence = list.error ? (
    <LoadFailure of={list} />
  ) : (
    <EmptyState icon={Hourglass} title={t('ended')} />
  )
  return (
    <Stage>
      <StatusBar style='light' />
      {frame && (
        <FrameView
          key={frame.key}
          frame={frame}
          index={index}
          total={frames.length}
          isPaused={isPaused}
          onPause={setIsPaused}
          onStep={(by) => moveTo(frames[index + by] ?? neighbour(by), by)}
          onSkip={(by) => moveTo(neighbour(by), by)}
          onClose={goBack}
        />
      )}
      {!frame && (
        <Column alignItems='center' gap={16}>
          {list.isReading ? <Spinner /> : absence}
          <Button label={common('close')} kind='secondary' onPress={goBack} />
        </Column>
      )}
    </Stage>
  )
}
