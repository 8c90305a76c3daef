import { Theme } from '@tamagui/core'
import { LinearGradient } from 'expo-linear-gradient'
import { type ReactNode, useContext } from 'react'
import { StatusBar, StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IsCoveredContext } from './covered'
import { type Glyph, Icon } from './icon'
import { Column, Row } from './layout'
import { maxAppWidth } from './provider'
import { Text } from './text'

/** Dark enough for white text over any picture. */
const shade = '#000000A6'

/** The width of the app's column, known before layout, so that pictures never jump. */
export function useAppWidth(): number {
  return Math.min(useWindowDimensions().width, maxAppWidth)
}

/** A few characters or an icon, readable over any picture. */
export function MediaTag({ icon, children }: { icon?: Glyph; children?: string }): ReactNode {
  return (
    <Row
      gap={4}
      minHeight={26}
      paddingHorizontal={children ? 9 : 6}
      borderRadius={13}
      backgroundColor={shade}
    >
      {icon && <Icon of={icon} size={14} tone='onMedia' />}
      {children && (
        <Text kind='small' tone='onMedia'>
          {children}
        </Text>
      )}
    </Row>
  )
}

/** A black screen for pictures, dark in either theme. */
export function Stage({
  isSheer,
  children,
}: {
  isSheer?: boolean
  children: ReactNode
}): ReactNode {
  const isCovered = useContext(IsCoveredContext)
  return (
    <Theme name='dark'>
      {!isCovered && <StatusBar barStyle='light-content' />}
      <Column flex={1} justifyContent='center' backgroundColor={isSheer ? shade : 'black'}>
        {children}
      </Column>
    </Theme>
  )
}

/** Controls along one edge of a `Stage`, clear of the system's bars, on a fading shade. */
export function StageBar({
  edge,
  children,
}: {
  edge: 'top' | 'bottom'
  children: ReactNode
}): ReactNode {
  const safe = useSafeAreaInsets()
  const isTop = edge === 'top'
  return (
    <Column
      position='absolute'
      left={0}
      right={0}
      {...{ [edge]: 0 }}
      paddingTop={isTop ? safe.top + 8 : 36}
      paddingBottom={isTop ? 28 : safe.bottom + 8}
      paddingHorizontal={8}
      pointerEvents='box-none'
    >
      <LinearGradient
        colors={[shade, shade, '#00000000']}
        locations={[0, 0.55, 1]}
        start={[0, isTop ? 0 : 1]}
        end={[0, isTop ? 1 : 0]}
        style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
      />
      {children}
    </Column>
  )
}
