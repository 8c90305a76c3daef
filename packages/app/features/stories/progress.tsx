import { Column, Row, usePalette } from '@snp/ui'
import { type ReactNode, useEffect, useRef } from 'react'
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated'
import { useStrings } from '../../i18n/strings'
import { storyStrings } from './strings'

/** The bar tells the time that is left, so it moves with reduced motion too. */
export function glide(progress: SharedValue<number>, to: number, duration: number): void {
  progress.set(
    withTiming(to, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
  )
}

/** Fills `progress` over `totalMs` of running time, then calls `onEnd`. */
export function useCountdown(
  progress: SharedValue<number>,
  totalMs: number,
  isRunning: boolean,
  onEnd: () => void,
): void {
  const leftMs = useRef(totalMs)
  const latestOnEnd = useRef(onEnd)
  latestOnEnd.current = onEnd
  useEffect(() => {
    if (!isRunning) return
    const startedAt = Date.now()
    glide(progress, 1, leftMs.current)
    const timer = setTimeout(() => latestOnEnd.current(), leftMs.current)
    return () => {
      clearTimeout(timer)
      cancelAnimation(progress)
      leftMs.current = Math.max(0, leftMs.current - (Date.now() - startedAt))
    }
  }, [isRunning, progress])
}

interface ProgressBarsProps {
  index: number
  total: number
  progress: SharedValue<number>
}

export function ProgressBars({ index, total, progress }: ProgressBarsProps): ReactNode {
  const t = useStrings(storyStrings)
  const fill = { height: 3, backgroundColor: usePalette().onMedia }
  const running = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }))
  return (
    <Row
      role='progressbar'
      aria-label={t('position', { position: index + 1, total })}
      gap={total > 30 ? 0 : 4}
      paddingHorizontal={8}
    >
      {[...Array(total).keys()].map((position) => (
        <Column
          key={position}
          flex={1}
          height={3}
          borderRadius={2}
          overflow='hidden'
          backgroundColor={position < index ? '$onMedia' : '$outline'}
        >
          {position === index && <Animated.View style={[fill, running]} />}
        </Column>
      ))}
    </Row>
  )
}
