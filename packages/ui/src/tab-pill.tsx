import type { ReactNode } from 'react'
import { Badge } from './button'
import { haptic } from './haptics'
import { type Glyph, Icon } from './icon'
import { Column, Row } from './layout'
import { Glass } from './surfaces'
import { metrics } from './theme/config'
import { Touch } from './touch'

export function TabPill({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row
      role='navigation'
      height={metrics.tabBarHeight}
      borderRadius={metrics.tabBarHeight}
      overflow='hidden'
    >
      <Glass tint='pill' />
      {children}
    </Row>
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
      {isActive && (
        <Column
          position='absolute'
          bottom={9}
          width={4}
          height={4}
          borderRadius={2}
          backgroundColor='$accent'
        />
      )}
    </Touch>
  )
}
