import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { makeMutable, useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { create } from 'zustand'

/** The height that the app gives up to the toast. */
export const useToastRoom = create<number>(() => 0)

/** The same height, on its way there. */
const movingRoom = makeMutable(0)

export function setToastRoom(height: number): void {
  useToastRoom.setState(height)
  movingRoom.set(withTiming(height, { duration: 160 }))
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    zIndex: 0,
    pointerEvents: 'box-none',
  },
})

/** Fills its parent from the toast down, so that the toast covers nothing in it. */
export function BelowToast({ children }: { children: ReactNode }): ReactNode {
  const style = useAnimatedStyle(() => ({ top: movingRoom.get() }))
  return (
    <Animated.View collapsable={false} style={[styles.layer, style]}>
      {children}
    </Animated.View>
  )
}

/** Takes that room back, so that a sheet's keys hold still when a toast comes or goes. */
export function BehindToast({ children }: { children: ReactNode }): ReactNode {
  const style = useAnimatedStyle(() => ({ top: -movingRoom.get() }))
  return <Animated.View style={[styles.layer, style]}>{children}</Animated.View>
}
