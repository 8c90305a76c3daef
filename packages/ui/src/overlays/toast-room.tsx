import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { create } from 'zustand'
import { GlideDown } from '../glide'

/** The height that the app gives up to the toast. */
export const useToastRoom = create<number>(() => 0)

export function setToastRoom(height: number): void {
  useToastRoom.setState(height)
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
    <GlideDown top={useToastRoom()} collapsable={false} style={styles.layer}>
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
