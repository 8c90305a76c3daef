import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { create } from 'zustand'
import { GlideDown } from '../glide'

/** The height that the app gives up to the toast. */
export const useToastRoom = create<number>(() => 0)

/** How long a tap lasts, and how long a thumb takes to follow a target that has moved. */
const tapMs = 300

const useHasJustMoved = create<boolean>(() => false)
let wantedRoom = 0
let pressing: ReturnType<typeof setTimeout> | undefined
let settling: ReturnType<typeof setTimeout> | undefined

export function setToastRoom(height: number): void {
  wantedRoom = height
  if (pressing || height === useToastRoom.getState()) return
  useToastRoom.setState(height)
  useHasJustMoved.setState(true)
  clearTimeout(settling)
  settling = setTimeout(() => useHasJustMoved.setState(false), tapMs)
}

/** No toast moves the page for this long. */
export function holdStill(ms: number): void {
  clearTimeout(pressing)
  pressing = setTimeout(() => {
    pressing = undefined
    setToastRoom(wantedRoom)
  }, ms)
}

/** Keeps the page still under a finger that has just come down, and leaves the touch to its target. */
function holdForTap(): boolean {
  holdStill(tapMs)
  return false
}

/** Lies over content that a toast has just moved, where a tap meant for one row would hit the next. */
export function MoveShield(): ReactNode {
  if (!useHasJustMoved()) return null
  return <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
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
  return (
    <GlideDown
      top={useToastRoom()}
      collapsable={false}
      style={styles.layer}
      onStartShouldSetResponderCapture={holdForTap}
    >
      {children}
    </GlideDown>
  )
}

/** Takes that room back, so that a sheet's keys hold still when a toast comes or goes. */
export function BehindToast({ children }: { children: ReactNode }): ReactNode {
  return (
    <GlideDown top={-useToastRoom()} style={styles.layer}>
      {children}
    </GlideDown>
  )
}
