import { Column, Gradient, StageBar, Text, useAppWidth } from '@snp/ui'
import { type ReactNode, useEffect, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useIsInView } from '../../components/in-view'
import { MediaImage } from '../../components/media-image'
import { useDataGate } from '../../components/media-tap'
import { MediaVideo } from '../../components/media-video'
import { markSeen } from '../../data/stories'
import { useScreenOn } from '../../services/av/screen'
import { StoryFooter, StoryHeader } from './controls'
import type { Frame } from './frames'
import { glide, ProgressBars, useCountdown } from './progress'
import { type Moves, TouchArea } from './touch-area'

const showMs = { least: 5_000, most: 30_000, perCharacter: 60 }
const videoStepMs = 250
/** Longer words than this go in the caption's scrolling box. */
const maxPosterCharacters = 280

interface FrameViewProps extends Moves {
  frame: Frame
  index: number
  total: number
  isPaused: boolean
  onPause(isPaused: boolean): void
}

/** Its time runs, and it counts as seen, only once it is really on the screen. */
export function FrameView({
  frame: { story, media },
  index,
  total,
  isPaused,
  onPause,
  ...moves
}: FrameViewProps): ReactNode {
  const size = { width: useAppWidth(), height: useWindowDimensions().height }
  const progress = useSharedValue(0)
  const [isShown, setIsShown] = useState(!media)
  const [isHeld, setIsHeld] = useState(false)
  const isRunning = useIsInView() && !isPaused && !isHeld
  const gate = useDataGate(media)
  useScreenOn(isRunning && isShown)
  const isVideo = media?.type === 'video'
  const isPoster = !media && story.caption.length <= maxPosterCharacters
  const next = (): void => moves.onStep(1)

  const readingMs = Math.min(story.caption.length * showMs.perCharacter, showMs.most)
  useCountdown(progress, Math.max(readingMs, showMs.least), isRunning && isShown && !isVideo, next)

  useEffect(() => {
    if (isShown && !story.isSeen) markSeen(story)
  }, [isShown, story.isSeen, story.id])

  return (
    <>
      {media && !isVideo && (
        <MediaImage
          media={media}
          {...size}
          fit='contain'
          isOpened={gate.mayPlay}
          onLoad={() => setIsShown(true)}
        />
      )}
      {isVideo && (
        <MediaVideo
          media={media}
          {...size}
          fit='contain'
          isPlaying={isRunning && gate.mayPlay}
          onEnd={next}
          onProgress={(fraction) => {
            setIsShown(true)
            glide(progress, fraction, videoStepMs)
          }}
        />
      )}
      {isPoster && (
        <Column
          margin={16}
          padding={24}
          minHeight='45%'
          maxHeight='65%'
          borderRadius={24}
          overflow='hidden'
          justifyContent='center'
        >
          <Gradient style={StyleSheet.absoluteFill} />
          <Text kind='heading' tone='onAccent' textAlign='center' position='relative'>
            {story.caption}
          </Text>
        </Column>
      )}
      <TouchArea {...moves} onHold={setIsHeld} />
      {gate.button}
      <StageBar edge='top'>
        <ProgressBars index={index} total={total} progress={progress} />
        <StoryHeader story={story} isPaused={isPaused} onPause={onPause} />
      </StageBar>
      <StageBar edge='bottom'>
        {!isPoster && story.caption !== '' && (
          <ScrollView
            tabIndex={0}
            style={{ maxHeight: size.height * (media ? 0.2 : 0.65) }}
            onScrollBeginDrag={() => onPause(true)}
          >
            <Text textAlign='center' paddingHorizontal={8} paddingBottom={8}>
              {story.caption}
            </Text>
          </ScrollView>
        )}
        <StoryFooter story={story} onStep={moves.onStep} />
      </StageBar>
    </>
  )
}
