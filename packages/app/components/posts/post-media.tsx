import type { Media, Post } from '@snp/contract'
import { Bone, Column, Icon, metrics, useAppWidth } from '@snp/ui'
import Heart from 'lucide-react-native/icons/heart'
import { type ReactNode, useEffect, useRef } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { MediaImage } from '../media-image'
import { Pager } from './pager'
import { PostVideo } from './post-video'
import { postStrings } from './strings'

const doubleTapMs = 280
const radius = 18
/** Anything taller or wider is cropped here, and shown whole in the viewer. */
const heightPerWidth = { min: 0.52, max: 1.25 }

function heightFor({ width, height }: Media, frameWidth: number): number {
  const shape = Math.min(Math.max(height / width, heightPerWidth.min), heightPerWidth.max)
  return Math.round(frameWidth * shape)
}

/** Holds a tap back for a moment, in case a second one follows. */
function useTaps(onDouble: () => void): (onSingle: () => void) => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(timer.current), [])
  return (onSingle) => {
    const isSecond = timer.current !== undefined
    clearTimeout(timer.current)
    timer.current = undefined
    if (isSecond) return onDouble()
    timer.current = setTimeout(() => {
      timer.current = undefined
      onSingle()
    }, doubleTapMs)
  }
}

interface PostMediaProps {
  post: Post
  isInView: boolean
  isFar?: boolean
  onLike(): void
}

export function PostMedia({ post, isInView, isFar, onLike }: PostMediaProps): ReactNode {
  const t = useStrings(postStrings)
  const width = useAppWidth() - 2 * metrics.gutter
  const heartSize = useSharedValue(0)
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartSize.get() }] }))
  const tap = useTaps(() => {
    onLike()
    heartSize.set(withSequence(withSpring(1, { duration: 250 }), withDelay(250, withTiming(0))))
  })
  const [first] = post.media
  if (!first) return null
  const height = heightFor(first, width)
  if (isFar) return <Bone height={height} radius={radius} />
  const open = (index: number): void => go('PostMedia', { id: post.id, index: String(index) })

  return (
    <Column borderRadius={radius} overflow='hidden' backgroundColor='$control'>
      {first.type === 'video' ? (
        <PostVideo
          video={first}
          width={width}
          height={height}
          isInView={isInView}
          onTap={tap}
          onOpen={() => open(0)}
        />
      ) : (
        <Pager photos={post.media} width={width} height={height}>
          {(photo, index) => (
            <Pressable
              role='button'
              aria-label={
                photo.altText || t('photo', { position: index + 1, total: post.media.length })
              }
              onPress={() => tap(() => open(index))}
            >
              <MediaImage media={photo} width={width} height={height} />
            </Pressable>
          )}
        </Pager>
      )}
      <Column
        style={StyleSheet.absoluteFill}
        alignItems='center'
        justifyContent='center'
        pointerEvents='none'
      >
        <Animated.View style={heartStyle}>
          <Icon of={Heart} size={88} tone='onMedia' isFilled />
        </Animated.View>
      </Column>
    </Column>
  )
}
