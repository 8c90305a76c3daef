import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { type Glyph, Icon } from './icon'
import { Row } from './layout'
import { Text } from './text'
import { metrics } from './theme/config'
import { Touch } from './touch'

interface ChipProps {
  label: string
  icon?: Glyph
  /** Without it, the chip is a plain tag. */
  onPress?(): unknown
  isSelected?: boolean
  isDisabled?: boolean
  /** `checkbox` for several of many, `radio` for one of many. */
  role?: 'button' | 'checkbox' | 'radio'
}

export function Chip({
  label,
  icon,
  onPress,
  isSelected,
  isDisabled,
  role = 'button',
}: ChipProps): ReactNode {
  const tone = isSelected ? 'accent' : 'color'
  const face = (
    <Row
      minHeight={onPress ? 34 : 26}
      paddingHorizontal={onPress ? 10 : 8}
      gap={6}
      justifyContent='center'
      borderRadius={9}
      borderWidth={1}
      borderColor={isSelected ? '$accent' : '$outline'}
      backgroundColor={isSelected ? '$halo' : 'transparent'}
    >
      {icon && <Icon of={icon} size={14} tone={tone} />}
      <Text kind={onPress ? 'caption' : 'small'} tone={tone} flexShrink={1}>
        {label}
      </Text>
    </Row>
  )
  if (!onPress) return face
  return (
    <Touch
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {face}
    </Touch>
  )
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -metrics.gutter }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: metrics.gutter, alignItems: 'center' }}
    >
      {children}
    </ScrollView>
  )
}

export interface ChipChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string
  options: { value: Value; label: string; icon?: Glyph }[]
  chosen: Value | undefined
  onChoose(value: Value): unknown
}

/** One of several. The chips wrap, except in a `ChipStrip`. */
export function ChipChoice<Value extends string | undefined>({
  label,
  options,
  chosen,
  onChoose,
}: ChipChoiceProps<Value>): ReactNode {
  return (
    <Row role='radiogroup' aria-label={label} flexWrap='wrap' columnGap={8}>
      {options.map(({ value, ...face }) => (
        <Chip
          key={value ?? ''}
          {...face}
          role='radio'
          isSelected={value === chosen}
          onPress={() => onChoose(value)}
        />
      ))}
    </Row>
  )
}
