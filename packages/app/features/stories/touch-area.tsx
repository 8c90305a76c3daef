import { useAppWidth } from '@snp/ui'
import { type ReactNode, useRef } from 'react'
import {
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { useStrings } from '../../i18n/strings'
import { storyStrings } from './strings'

export interface Moves {
  /** To the frame before (-1) or after (1). */
  onStep(by: -1 | 1): void
  /** To the author before or after. */
  onSkip(by: -1 | 1): void
  onClose(): void
}

const swipePoints = 60
const holdMs = 400

/** What a tap does, for a screen reader or a keyboard. Fingers go through it. */
function StepButton({
  label,
  flex,
  onPress,
}: {
  label: string
  flex: number
  onPress(): void
}): ReactNode {
  return (
    <Pressable
      role='button'
      aria-label={label}
      pointerEvents='none'
      style={{ flex }}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onPress}
      onPress={onPress}
    />
  )
}

interface TouchAreaProps extends Moves {
  onHold(isHeld: boolean): void
  /** They may take taps of their own, as a mention does. */
  children: ReactNode
}

/** Tap the left third to go back and the rest to go on, hold to pause, swipe sideways or down. */
export function TouchArea({
  onStep,
  onSkip,
  onClose,
  onHold,
  children,
}: TouchAreaProps): ReactNode {
  const t = useStrings(storyStrings)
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
      style={[
        StyleSheet.absoluteFill,
        { alignItems: 'center', justifyContent: 'flex-end' },
        { touchAction: 'none', userSelect: 'none' } as object,
      ]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, pageY, timestamp } }) => {
        start.current = { pageX, pageY, timestamp }
        onHold(true)
      }}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => onHold(false)}
      onResponderRelease={release}
    >
      <View style={[StyleSheet.absoluteFill, { flexDirection: 'row' }]}>
        <StepButton label={t('previous')} flex={1} onPress={() => onStep(-1)} />
        <StepButton label={t('next')} flex={2} onPress={() => onStep(1)} />
      </View>
      {children}
    </View>
  )
}
