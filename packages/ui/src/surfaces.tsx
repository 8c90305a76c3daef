import { Theme } from '@tamagui/core'
import { BlurView } from 'expo-blur'
import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { usePalette, useScheme } from './theme/config'
import { brand } from './theme/palettes'

interface GradientProps {
  /** In place of the brand's. These run from top to bottom. */
  colors?: readonly [string, string]
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The lime-to-cyan fill. Text on it takes the `onAccent` tone. */
export function Gradient({ colors, ...view }: GradientProps): ReactNode {
  if (colors) return <LinearGradient colors={colors} start={[0.2, 0]} end={[0.8, 1]} {...view} />
  return (
    <LinearGradient colors={[brand.lime, brand.cyan]} start={[0, 0.3]} end={[1, 0.7]} {...view} />
  )
}

/** What is inside takes the colours of a deep teal panel, whose ground is `$background`. */
export function OnInk({ children }: { children: ReactNode }): ReactNode {
  return <Theme name='ink'>{children}</Theme>
}

/** Fills its parent with a translucent ground. Android skips the blur, which slows cheap phones. */
export function Glass({ tint }: { tint: 'glass' | 'pill' }): ReactNode {
  const scheme = useScheme()
  return (
    <>
      {Platform.OS !== 'android' && (
        <BlurView
          intensity={50}
          tint={scheme === 'dark' ? 'systemUltraThinMaterialDark' : 'light'}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: usePalette()[tint] }]} />
    </>
  )
}
