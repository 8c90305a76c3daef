import { LinearGradient } from 'expo-linear-gradient'
import { createContext, type ReactNode, useContext, useMemo, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { KeyboardSpace } from './keyboard-space'
import { Column, Row } from './layout'
import { MoveShield } from './overlays/toast-room'
import { Glass } from './surfaces'
import { Text } from './text'
import { metrics, usePalette } from './theme/config'

/** How much of the content's top and bottom lies under the header and the bars. */
export const ScreenInsetsContext = createContext({ top: 0, bottom: 0 })

/** The height that floats over the bottom of each screen inside it, such as the tab bar's. */
export const FloatingBarContext = createContext(0)

const washHeight = 180

export interface ScreenProps {
  title: string
  subtitle?: string
  left?: ReactNode
  right?: ReactNode
  /** How many buttons `right` holds, so that a long title leaves them room. */
  rightCount?: number
  /** Stays under the header while the content scrolls: a notice, a search field. */
  pinned?: ReactNode
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode
  /** `scroll` pads and scrolls the children; `list` is for one `List`; `fill` only clears the bars. */
  layout?: 'scroll' | 'list' | 'fill'
  children: ReactNode
}

export function Screen({
  title,
  subtitle,
  left,
  right,
  rightCount = 1,
  pinned,
  footer,
  layout = 'scroll',
  children,
}: ScreenProps): ReactNode {
  const { wash, background } = usePalette()
  const safe = useSafeAreaInsets()
  const [top, setTop] = useState(safe.top + metrics.headerHeight)
  const barsHeight = safe.bottom + useContext(FloatingBarContext)
  const bottom = footer ? 0 : barsHeight
  const insets = useMemo(() => ({ top, bottom }), [top, bottom])

  return (
    <Column flex={1} backgroundColor='$background'>
      {wash !== background && (
        <LinearGradient
          colors={[wash, background]}
          locations={[top / (top + washHeight), 1]}
          style={{ position: 'absolute', top: 0, left: 0, right: 0, height: top + washHeight }}
        />
      )}
      {/* Not a Column: on the web, its onLayout polls at every frame. Hidden, it measures 0. */}
      <View
        style={{ position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, paddingTop: safe.top }}
        onLayout={({ nativeEvent }) => setTop((last) => nativeEvent.layout.height || last)}
      >
        <Glass tint='glass' />
        <Row minHeight={metrics.headerHeight} paddingHorizontal={8}>
          <Row flexGrow={1} flexBasis={0} minWidth={metrics.touchTarget}>
            {left}
          </Row>
          <Column alignItems='center' maxWidth='62%' flexShrink={1}>
            <Text
              role='heading'
              aria-level={1}
              kind='strong'
              fontSize={17}
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
            >
              {title}
            </Text>
            {subtitle && (
              <Text kind='small' tone='muted' numberOfLines={1} maxFontSizeMultiplier={1.25}>
                {subtitle}
              </Text>
            )}
          </Column>
          <Row
            flexGrow={1}
            flexBasis={0}
            minWidth={rightCount * metrics.touchTarget}
            justifyContent='flex-end'
          >
            {right}
          </Row>
        </Row>
        {pinned && (
          <Column paddingHorizontal={metrics.gutter} paddingBottom={6} gap={6}>
            {pinned}
          </Column>
        )}
      </View>
      <KeyboardSpace>
        {layout === 'scroll' && (
          <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={{
              flexGrow: 1,
              gap: 16,
              paddingTop: top + 8,
              paddingBottom: bottom + metrics.gutter,
              paddingHorizontal: metrics.gutter,
            }}
          >
            {children}
          </ScrollView>
        )}
        {layout === 'list' && <ScreenInsetsContext value={insets}>{children}</ScreenInsetsContext>}
        {layout === 'fill' && (
          <Column flex={1} paddingTop={top} paddingBottom={bottom}>
            {children}
          </Column>
        )}
        <MoveShield />
        {footer && (
          <Column
            gap={8}
            paddingHorizontal={metrics.gutter}
            paddingTop={8}
            paddingBottom={barsHeight + 12}
          >
            {footer}
          </Column>
        )}
      </KeyboardSpace>
    </Column>
  )
}
