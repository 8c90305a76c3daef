import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react'
import { type GestureResponderEvent, View } from 'react-native'
import { create } from 'zustand'
import { TopLayer } from './overlays/top-layer'

// A tap often replaces what was tapped: a step gives way to a keypad, or a row to the next row. The
// second half of a double tap would land on that. So for a moment, a patch under the finger takes
// every touch. Browser tests need no pause for it, since Playwright waits for a covered target.

const shieldMs = 400
const shieldSize = 56
/** A control that disappears this long after its tap needs no shield, since the finger has moved on. */
const waitingMs = 5_000

interface Tap {
  x: number
  y: number
  at: number
}

const useShield = create<{ tap: Tap | null }>(() => ({ tap: null }))
let lastTap: Tap | undefined

/**
 * Gives a function for a control to call when it is tapped. The spot is shielded at once, unless
 * the control is meant to be tapped again, and also when the control goes away.
 */
export function useTapShield(isRepeatable?: boolean): (event?: GestureResponderEvent) => void {
  const own = useRef<Tap>(undefined)
  useLayoutEffect(
    () => () => {
      const tap = own.current
      if (tap && tap === lastTap && Date.now() - tap.at < waitingMs) {
        useShield.setState({ tap: { ...tap } })
      }
    },
    [],
  )
  return (event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {}
    // A press from a keyboard or a screen reader has no position, so there is nothing to shield.
    lastTap = x && y ? { x, y, at: Date.now() } : undefined
    own.current = lastTap
    if (lastTap && !isRepeatable) useShield.setState({ tap: lastTap })
  }
}

/** Draw it last, in a view that fills the window. */
export function TapShield(): ReactNode {
  const { tap } = useShield()
  useEffect(() => {
    if (!tap) return
    // Started here, so that a slow phone's time to draw the new screen does not count.
    const timer = setTimeout(() => useShield.setState({ tap: null }), shieldMs)
    return () => clearTimeout(timer)
  }, [tap])

  return (
    <TopLayer contentKey={tap?.at}>
      {tap && (
        <View
          aria-hidden
          collapsable={false}
          onStartShouldSetResponder={() => true}
          style={{
            position: 'absolute',
            left: tap.x - shieldSize / 2,
            top: tap.y - shieldSize / 2,
            width: shieldSize,
            height: shieldSize,
            // In a browser, the double click would otherwise select all the text on the screen.
            userSelect: 'none',
          }}
        />
      )}
    </TopLayer>
  )
}
