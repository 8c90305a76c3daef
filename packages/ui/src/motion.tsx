import { type ReactNode, useEffect } from 'react'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated'

/** Springs its content to full size when it first appears. */
export function Pop({ children }: { children: ReactNode }): ReactNode {
  const scale = useSharedValue(0.5)
  useEffect(() => scale.set(withSpring(1, { damping: 14, stiffness: 380, mass: 0.8 })), [scale])
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  return <Animated.View style={style}>{children}</Animated.View>
}

/** Fades its content in and out. Reanimated holds it still when motion is reduced. */
export function Pulse({ children }: { children: ReactNode }): ReactNode {
  const opacity = useSharedValue(1)
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity])
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return <Animated.View style={style}>{children}</Animated.View>
}
