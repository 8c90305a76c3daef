import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { metrics } from './theme/config'

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

const base: ViewStyle = {
  minHeight: metrics.touchTarget,
  minWidth: metrics.touchTarget,
  justifyContent: 'center',
}

/** Anything that can be tapped: a thumb-sized button that shows when it is pressed or disabled. */
export function Touch({ style, ...props }: TouchProps): ReactNode {
  const restingOpacity = props.disabled ? 0.4 : 1
  return (
    <Pressable
      role='button'
      {...props}
      style={({ pressed }) => [base, { opacity: pressed ? 0.6 : restingOpacity }, style]}
    />
  )
}
