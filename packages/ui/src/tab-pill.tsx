import { Theme } from '@tamagui/core'
import { Children, type ReactNode } from 'react'
import { Badge } from './button'
import { GlideAcross } from './glide'
import { haptic } from './haptics'
import { type Glyph, Icon } from './icon'
import { Column, Row } from './layout'
import { Glass } from './surfaces'
import { metrics, useScheme } from './theme/config'
import { Touch } from './touch'

interface TabPillProps {
  /** The place among the buttons of the one that is open. */
  activePlace: number
  children: ReactNode
}

export function TabPill({ activePlace, children }: TabPillProps): ReactNode {
  const width = `${100 / Children.count(children)}%` as const
  return (
    <Theme name={useScheme() === 'dark' ? 'dark' : 'ink'}>
      <Row
        role='navigation'
        height={metrics.tabBarHeight}
        borderRadius={metrics.tabBarHeight}
        overflow='hidden'
      >
        <Glass tint='pill' />
        <GlideAcross
          place={activePlace}
          style={{ position: 'absolute', top: 0, bottom: 0, left: 0, width }}
        >
          <Column flex={1} margin={6} borderRadius={metrics.tabBarHeight} backgroundColor='$halo' />
        </GlideAcross>
        {children}
      </Row>
    </Theme>
  )
}

interface TabButtonProps {
  icon: Glyph
  label: string
  isActive?: boolean
  badge?: number
  /** Draws a dot, and is what a screen reader says of it. */
  mark?: string
  onPress(): void
}

export function TabButton({
  icon,
  label,
  isActive,
  badge,
  mark,
  onPress,
}: TabButtonProps): ReactNode {
  return (
    <Touch
      aria-label={label}
      accessibilityHint={mark}
      aria-current={isActive ? 'page' : undefined}
      accessibilityState={{ selected: isActive }}
      style={{ flex: 1, alignItems: 'center', alignSelf: 'stretch' }}
      onPress={() => {
        haptic('tap')
        onPress()
      }}
    >
      <Column>
        <Icon of={icon} size={24} tone={isActive ? 'accent' : 'color'} />
        <Column position='absolute' top={-7} left={14}>
          <Badge count={badge} />
        </Column>
        {mark && (
          <Column
            role='img'
            aria-label={mark}
            position='absolute'
            top={-4}
            right={-6}
            width={10}
            height={10}
            borderRadius={5}
            backgroundColor='$positive'
          />
        )}
      </Column>
    </Touch>
  )
}
