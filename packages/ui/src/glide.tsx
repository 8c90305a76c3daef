import { type ReactNode, useEffect } from 'react'
import type { ViewProps } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated'

const spring = { damping: 26, stiffness: 320, mass: 0.8 }

/** A view whose top edge moves smoothly. */
export function GlideDown({ top, style, ...view }: ViewProps & { top: number }): ReactNode {
  const moved = useAnimatedStyle(() => ({ top: withTiming(top, { duration: 160 }) }))
  return <Animated.View {...view} style={[style, moved]} />
}

/** A view that moves sideways by `place` times its own width. */
export function GlideAcross({ place, style, ...view }: ViewProps & { place: number }): ReactNode {
  const moving = useSharedValue(place)
  useEffect(() => moving.set(withSpring(place, spring)), [moving, place])
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: `${moving.get() * 100}%` }] }))
  return <Animated.View {...view} style={[style, moved]} />
}
