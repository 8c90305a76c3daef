import { type AVPlaybackStatus, ResizeMode, Video } from 'expo-av'
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { setAudioMode } from './recorder'
import { useScreenOn } from './screen'

export interface PlaybackProps {
  isPlaying: boolean
  isMuted?: boolean
  isLooping?: boolean
  /** The system's own buttons and seek bar. */
  hasControls?: boolean
  fit?: 'cover' | 'contain'
  /** From 0 to 1. */
  onProgress?(fraction: number): void
  onEnd?(): void
}

interface VideoViewProps extends PlaybackProps {
  uri: string
  onReady?(): void
  onError?(): void
}

const fullSize = { width: '100%', height: '100%' } as const

/** Fills its parent with a video from an address that needs no token, or from this phone. */
export function VideoView({
  uri,
  isPlaying,
  isMuted = false,
  isLooping = false,
  hasControls,
  fit = 'cover',
  onProgress,
  onEnd,
  onReady,
  onError,
}: VideoViewProps): ReactNode {
  const video = useRef<Video>(null)
  const hasEnded = useRef(false)
  const [isLoaded, setIsLoaded] = useState(false)
  const [isMoving, setIsMoving] = useState(false)
  const source = useMemo(() => ({ uri }), [uri])
  // A silent loop in a feed that was put down must not drain the battery.
  useScreenOn(isMoving && !(isMuted && isLooping))

  // Until it is told otherwise, iOS mutes the app whenever the silent switch is on.
  useEffect(() => {
    if (isPlaying && !isMuted) setAudioMode(false).catch(() => undefined)
  }, [isPlaying, isMuted])

  // The web build reads `shouldPlay` only once. A play cut short by a pause is no failure.
  useEffect(() => {
    if (!isLoaded) return
    const rewind = isPlaying && hasEnded.current ? { positionMillis: 0 } : {}
    video.current?.setStatusAsync({ shouldPlay: isPlaying, ...rewind }).catch(() => undefined)
  }, [isPlaying, isLoaded])

  function follow(status: AVPlaybackStatus): void {
    setIsMoving(status.isLoaded && status.isPlaying)
    if (!status.isLoaded || !status.durationMillis) return
    onProgress?.(status.positionMillis / status.durationMillis)
    const isAtEnd =
      !isLooping && (status.didJustFinish || status.positionMillis >= status.durationMillis)
    if (isAtEnd && !hasEnded.current) onEnd?.()
    hasEnded.current = isAtEnd
  }

  return (
    <Video
      ref={video}
      source={source}
      style={StyleSheet.absoluteFill}
      videoStyle={fullSize}
      resizeMode={fit === 'cover' ? ResizeMode.COVER : ResizeMode.CONTAIN}
      shouldPlay={isPlaying}
      isMuted={isMuted}
      isLooping={isLooping}
      useNativeControls={hasControls}
      progressUpdateIntervalMillis={250}
      onLoad={() => {
        setIsLoaded(true)
        onReady?.()
      }}
      onError={() => onError?.()}
      onPlaybackStatusUpdate={follow}
    />
  )
}
