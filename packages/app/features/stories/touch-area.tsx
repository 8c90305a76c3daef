import { useAppWidth } from '@snp/ui'
import { type ReactNode, useRef } from 'react'
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native'

export interface Moves {
  /** To the frame before (-1) or after (1). */
  onStep(by: -1 | 1): void
  /** To the author before or after. */
  onSkip(by: -1 | 1): void
  onClose(): void
}

const swipePoints = 60
const holdMs = 400

/** Tap the left third to go back and the rest to go on, hold to pause, swipe sideways or down. */
export function TouchArea({
  onStep,
  onSkip,
  onClose,
  onHold,
}: Moves & { onHold(isHeld: boolean): void }): ReactNode {
  const leftThirdEnd = useWindowDimensions().width / 2 - useAppWidth() / 6
  const start = useRef({ pageX: 0, pageY: 0, timestamp: 0 })

  function release({ nativeEvent: end }: GestureResponderEvent): void {
    onHold(false)
    const dx = end.pageX - start.current.pageX
    const dy = end.pageY - start.current.pageY
    if (Math.abs(dx) > Math.max(swipePoints, Math.abs(dy))) onSkip(dx < 0 ? 1 : -1)
    else if (dy > swipePoints) onClose()
    else if (end.timestamp - start.current.timestamp < holdMs)
      onStep(end.pageX < leftThirdEnd ? -1 : 1)
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, { touchAction: 'none', userSelect: 'none' } as object]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, pageY, timestamp } }) => {
        start.current = { pageX, pageY, timestamp }
        onHold(true)
      }}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => onHold(false)}
      onResponderRelease={release}
    />
  )
}
