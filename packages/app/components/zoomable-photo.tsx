import type { Media } from '@snp/contract'
import { Column } from '@snp/ui'
import type { ReactNode } from 'react'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { MediaImage } from './media-image'

const maxScale = 5
const doubleTapScale = 2.5
/** A zoomed photo is laid out this much larger and scaled back, so that a sharper copy is fetched. */
const detail = 2

interface ZoomablePhotoProps {
  photo: Media
  label?: string
  width: number
  height: number
  isZoomed: boolean
  onZoom(isZoomed: boolean): void
}

/** Pinch or tap twice to zoom, then drag. Unzoomed, it leaves drags to the pager around it. */
export function ZoomablePhoto({
  photo,
  label,
  width,
  height,
  isZoomed,
  onZoom,
}: ZoomablePhotoProps): ReactNode {
  const size = isZoomed ? detail : 1
  const scale = useSharedValue(1)
  const x = useSharedValue(0)
  const y = useSharedValue(0)

  function moveBy(dx: number, dy: number): void {
    const spare = (scale.get() - 1) / 2
    x.set(clamp(x.get() + dx, -spare * width, spare * width))
    y.set(clamp(y.get() + dy, -spare * height, spare * height))
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, maxScale))
      moveBy(0, 0)
    })
    .onEnd(() => onZoom(scale.get() > 1))
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => moveBy(changeX, changeY))
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd((tap) => {
      const next = isZoomed ? 1 : doubleTapScale
      scale.set(withTiming(next))
      x.set(withTiming((width / 2 - tap.x) * (next - 1)))
      y.set(withTiming((height / 2 - tap.y) * (next - 1)))
      onZoom(!isZoomed)
    })

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }))
  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <Animated.View style={{ width, height }}>
        <Animated.View style={style}>
          <Column
            width={width}
            height={height}
            alignItems='center'
            justifyContent='center'
            scale={1 / size}
          >
            <MediaImage
              media={photo}
              label={label}
              width={width * size}
              height={height * size}
              fit='contain'
              isOpened
            />
          </Column>
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  )
}
