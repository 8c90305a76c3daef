import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { useTapShield } from './tap-shield'
import { metrics } from './theme/config'

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
  /** Takes taps in quick succession, as a key or a like does. Anything else takes a double tap once. */
  isRepeatable?: boolean
}

const base: ViewStyle = {
  minHeight: metrics.touchTarget,
  minWidth: metrics.touchTarget,
  justifyContent: 'center',
}

/** Anything that can be tapped: a thumb-sized button that shows when it is pressed or disabled. */
export function Touch({ style, isRepeatable, onPress, ...props }: TouchProps): ReactNode {
  const shield = useTapShield(isRepeatable)
  const restingOpacity = props.disabled ? 0.4 : 1
  return (
    <Pressable
      role='button'
      {...props}
      onPress={(event) => {
        shield(event)
        onPress?.(event)
      }}
      style={({ pressed }) => [base, { opacity: pressed ? 0.6 : restingOpacity }, style]}
    />
  )
}
