import { type ReactNode, useRef } from 'react'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { haptic } from './haptics'
import { type Glyph, Icon } from './icon'
import { Column } from './layout'

interface SwipeRowProps {
  icon: Glyph
  onSwipe(): void
  /** They need a ground of their own, to hide the action behind them. */
  children: ReactNode
}

/** Swiping left runs an action. It is a shortcut: offer the same action by a tap too. */
export function SwipeRow({ icon, onSwipe, children }: SwipeRowProps): ReactNode {
  const row = useRef<SwipeableMethods>(null)
  return (
    <Swipeable
      ref={row}
      rightThreshold={64}
      overshootRight={false}
      onSwipeableOpen={() => {
        haptic('tap')
        row.current?.reset()
        onSwipe()
      }}
      renderRightActions={() => (
        <Column width={88} alignItems='center' justifyContent='center'>
          <Icon of={icon} tone='danger' size={24} />
        </Column>
      )}
    >
      {children}
    </Swipeable>
  )
}
