import { type ReactNode, useEffect } from 'react'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

/** Springs its content to full size when it first appears. */
export function Pop({ children }: { children: ReactNode }): ReactNode {
  const scale = useSharedValue(0.5)
  useEffect(() => scale.set(withSpring(1, { damping: 14, stiffness: 380, mass: 0.8 })), [scale])
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  return <Animated.View style={style}>{children}</Animated.View>
}
