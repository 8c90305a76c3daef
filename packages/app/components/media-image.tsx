import type { Media } from '@snp/contract'
import { Column, IconDisc } from '@snp/ui'
import { Image } from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import { type ReactNode, useEffect, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { pictureSource } from '../services/media/addresses'
import { useIsOffline } from '../stores/connection'
import { Motion } from './media-motion'

export interface MediaFrameProps {
  media: Media
  /** In points. It decides which stored size is fetched. */
  width: number
  /** Left out, the frame takes the media's own shape. */
  height?: number
  fit?: 'cover' | 'contain'
  radius?: number
}

interface MediaImageProps extends MediaFrameProps {
  /** Spoken when the author wrote no description. */
  label?: string
  /** The member tapped to see it, so a moving picture moves whatever it weighs. */
  isOpened?: boolean
  onLoad?(): void
  /** When this is given, the caller shows the failure itself. */
  onError?(): void
  children?: ReactNode
}

const retryMs = 2_000
const maxRetries = 5

/** A photo, or a video's poster, over its blur. Its frame has its final size from the start. */
export function MediaImage({
  media,
  width,
  height = (width * media.height) / media.width,
  fit = 'cover',
  radius = 0,
  label = '',
  isOpened = false,
  onLoad,
  onError,
  children,
}: MediaImageProps): ReactNode {
  const { key, url, placeholder } = media
  const source = useMemo(() => pictureSource(url, width), [url, width])
  const isOffline = useIsOffline()
  // Lists reuse this component for other media, so a failure records which media key it belongs to.
  const [failure, setFailure] = useState({ key, count: 0, isWaiting: false })
  const failures = failure.key === key ? failure.count : 0
  const isWaiting = failure.key === key && failure.isWaiting

  useEffect(() => {
    if (!isWaiting || isOffline || failures > maxRetries) return
    const timer = setTimeout(
      () => setFailure((last) => ({ ...last, isWaiting: false })),
      retryMs * 2 ** (failures - 1),
    )
    return () => clearTimeout(timer)
  }, [isWaiting, isOffline, failures])

  const picture = { style: StyleSheet.absoluteFill, contentFit: fit, recyclingKey: key }
  return (
    <Column
      width={width}
      height={height}
      borderRadius={radius}
      overflow='hidden'
      alignItems='center'
      justifyContent='center'
      backgroundColor={fit === 'cover' ? '$control' : 'transparent'}
    >
      {placeholder && <Image {...picture} source={placeholder} accessibilityLabel='' />}
      {placeholder && !isWaiting && (
        <Image
          {...picture}
          source={source}
          accessible={Boolean(media.altText || label)}
          accessibilityLabel={media.altText || label}
          onLoad={onLoad}
          onError={() => {
            setFailure({ key, count: failures + 1, isWaiting: true })
            onError?.()
          }}
        />
      )}
      {media.isMoving && !isWaiting && <Motion {...{ media, width, fit, isOpened }} />}
      {isWaiting && !onError && <IconDisc of={ImageOff} tone='muted' />}
      {children}
    </Column>
  )
}
