import { Button, Column, EmptyState, Spinner, StageBar, Text } from '@snp/ui'
import ImageOff from 'lucide-react-native/icons/image-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type ReactNode, useEffect, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsInView } from '../../components/in-view'
import { MediaImage } from '../../components/media-image'
import { useDataGate } from '../../components/media-tap'
import { MediaVideo } from '../../components/media-video'
import { Stickers, Surface } from '../../components/posts/canvas'
import { canvasOf, type Size } from '../../components/posts/canvas-look'
import { Words } from '../../components/posts/words'
import { markSeen } from '../../data/stories'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { useScreenOn } from '../../services/av/screen'
import { useIsOffline } from '../../stores/connection'
import { footerHeight, StoryFooter } from './footer'
import type { Frame } from './frames'
import { StoryHeader } from './header'
import { glide, ProgressBars, useCountdown } from './progress'
import { ReplyBox } from './reply-box'
import { storyStrings } from './strings'
import { type Moves, TouchArea } from './touch-area'
import { useLoading } from './use-loading'

const showMs = { least: 5_000, most: 30_000, perCharacter: 60 }
const videoStepMs = 250

function Failure({ onRetry, onNext }: { onRetry(): void; onNext(): void }): ReactNode {
  const t = useStrings(storyStrings)
  const common = useStrings(commonStrings)
  const isOffline = useIsOffline()
  return (
    <Column
      style={StyleSheet.absoluteFill}
      justifyContent='center'
      backgroundColor='$glass'
      aria-live='polite'
    >
      <EmptyState
        icon={isOffline ? WifiOff : ImageOff}
        title={isOffline ? common('offline') : t('failed')}
        body={isOffline ? common('offlineHelp') : undefined}
      >
        <Button label={common('retry')} kind='secondary' isSmall onPress={onRetry} />
        <Button label={t('nextStory')} kind='secondary' isSmall onPress={onNext} />
      </EmptyState>
    </Column>
  )
}

interface FrameViewProps extends Moves {
  frame: Frame
  size: Size
  index: number
  total: number
}

/** Its time runs, and it counts as seen, only once it is really on the screen. */
export function FrameView({ frame, size, index, total, ...moves }: FrameViewProps): ReactNode {
  const { story, media } = frame
  const canvas = canvasOf(story)
  const safe = useSafeAreaInsets()
  const progress = useSharedValue(0)
  const [isPaused, setIsPaused] = useState(false)
  const [isHeld, setIsHeld] = useState(false)
  const [isReplying, setIsReplying] = useState(false)
  const isRunning = useIsInView() && !isPaused && !isHeld && !isReplying
  const gate = useDataGate(media)
  const isVideo = media?.type === 'video'
  const isWanted = !isVideo || (isRunning && gate.mayPlay)
  const { phase, attempt, retry, onLoad, onError } = useLoading(frame, isWanted)
  const isShown = phase === 'shown'
  const next = (): void => moves.onStep(1)
  const pause = (): void => setIsPaused(true)

  const readingMs = Math.min(story.caption.length * showMs.perCharacter, showMs.most)
  useCountdown(progress, Math.max(readingMs, showMs.least), isRunning && isShown && !isVideo, next)
  useScreenOn(isRunning && isShown)

  useEffect(() => {
    if (isShown && !story.isSeen) markSeen(story, media?.key)
  }, [isShown, story.isSeen])

  const shared = { ...size, fit: canvas.fit, onError }
  const picture =
    media &&
    (isVideo ? (
      <MediaVideo
        key={attempt}
        {...shared}
        media={media}
        isPlaying={isWanted}
        onEnd={next}
        onProgress={(fraction) => {
          onLoad()
          glide(progress, fraction, videoStepMs)
        }}
      />
    ) : (
      <MediaImage key={attempt} {...shared} media={media} isOpened={gate.mayPlay} onLoad={onLoad}>
        {phase === 'loading' && <Spinner tone='onMedia' />}
      </MediaImage>
    ))

  return (
    <>
      <Column
        flex={1}
        alignItems='center'
        justifyContent='flex-end'
        marginBottom={safe.bottom + footerHeight}
      >
        <TouchArea {...moves} onHold={setIsHeld}>
          <Surface width={size.width} ground={canvas.ground} picture={picture}>
            <Stickers story={story} canvas={canvas} onLeave={pause} />
          </Surface>
        </TouchArea>
        {gate.button}
        {canvas.texts.length === 0 && story.caption !== '' && (
          <ScrollView
            tabIndex={0}
            style={{
              flexGrow: 0,
              width: size.width,
              maxHeight: size.height * (media ? 0.25 : 0.7),
              backgroundColor: '#000000A6',
            }}
            onScrollBeginDrag={pause}
          >
            <Text textAlign='center' padding={12}>
              <Words text={story.caption} mentions={story.mentions} onLeave={pause} />
            </Text>
          </ScrollView>
        )}
        {phase === 'failed' && <Failure onRetry={retry} onNext={next} />}
      </Column>
      <StageBar edge='top'>
        <ProgressBars index={index} total={total} progress={progress} />
        <StoryHeader story={story} isPaused={isPaused} onPause={setIsPaused} />
      </StageBar>
      <StoryFooter story={story} onReply={() => setIsReplying(true)} />
      {isReplying && <ReplyBox story={story} onClose={() => setIsReplying(false)} />}
    </>
  )
}
