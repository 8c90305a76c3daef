import type { Media } from '@snp/contract'
import { Column, IconDisc, MediaTag, Touch } from '@snp/ui'
import Play from 'lucide-react-native/icons/play'
import Volume from 'lucide-react-native/icons/volume-2'
import VolumeOff from 'lucide-react-native/icons/volume-x'
import { type ReactNode, useEffect, useState } from 'react'
import { Pressable } from 'react-native'
import { formatDuration } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { createMemberStore } from '../../stores/member-store'
import { useIsDataFree, useIsInView } from '../in-view'
import { MediaVideo } from '../media-video'
import { postStrings } from './strings'

/** The one video that was started by a tap, so that two never play together. */
const useTappedVideo = createMemberStore<{ key: string | null }>({ key: null })

/** Call it when a video scrolls out of view. */
export function stopTappedVideo(): void {
  useTappedVideo.setState({ key: null })
}

interface PostVideoProps {
  video: Media
  width: number
  height: number
  isInView: boolean
  onTap(onSingle: () => void): void
  onOpen(): void
}

/** Plays by itself, muted, on Wi-Fi. On mobile data it waits for a tap. */
export function PostVideo({
  video,
  width,
  height,
  isInView,
  onTap,
  onOpen,
}: PostVideoProps): ReactNode {
  const t = useStrings(postStrings)
  const [isMuted, setIsMuted] = useState(true)
  const tappedKey = useTappedVideo(({ key }) => key)
  const isDataFree = useIsDataFree()
  const isWanted = tappedKey ? tappedKey === video.key : isInView && isDataFree
  const isPlaying = useIsInView() && isWanted

  // Forget the tap when the video leaves the screen, so that it does not restart by itself.
  useEffect(() => {
    if (!isPlaying) return
    return () => {
      if (useTappedVideo.getState().key === video.key) stopTappedVideo()
    }
  }, [isPlaying, video.key])

  return (
    <Column>
      <Pressable
        role='button'
        aria-label={[t(isPlaying ? 'openVideo' : 'playVideo'), video.altText].join(' ').trim()}
        onPress={() =>
          onTap(isPlaying ? onOpen : () => useTappedVideo.setState({ key: video.key }))
        }
      >
        <MediaVideo
          media={video}
          width={width}
          height={height}
          isPlaying={isPlaying}
          isMuted={isMuted}
          isLooping
        />
        {!isPlaying && (
          <Column
            position='absolute'
            top={0}
            bottom={0}
            left={0}
            right={0}
            alignItems='center'
            justifyContent='center'
          >
            <IconDisc of={Play} size={56} isFilled />
            <Column position='absolute' top={12} right={12}>
              <MediaTag>{formatDuration(video.durationSec ?? 0)}</MediaTag>
            </Column>
          </Column>
        )}
      </Pressable>
      {isPlaying && (
        <Touch
          aria-label={t(isMuted ? 'soundOn' : 'soundOff')}
          style={{ position: 'absolute', right: 4, bottom: 4, alignItems: 'center' }}
          onPress={() => setIsMuted(!isMuted)}
        >
          <MediaTag icon={isMuted ? VolumeOff : Volume} />
        </Touch>
      )}
    </Column>
  )
}
