import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { type Glyph, Icon } from './icon'
import { Row } from './layout'
import { Text } from './text'
import { metrics } from './theme/config'
import { type Hue, paleOf } from './theme/hues'
import type { Palette, Tone } from './theme/palettes'
import { Touch } from './touch'

interface ChipProps {
  label: string
  icon?: Glyph
  /** Without it, the chip is a plain tag. */
  onPress?(): unknown
  isSelected?: boolean
  /** Colours it, as for an interest. */
  hue?: Hue
  isDisabled?: boolean
  /** `checkbox` for several of many, `radio` for one of many. */
  role?: 'button' | 'checkbox' | 'radio'
}

interface ChipColors {
  tone: Tone
  borderColor: `$${keyof Palette}` | 'transparent'
  backgroundColor: `$${keyof Palette}` | `#${string}`
}

function colorsOf({ hue, isSelected, onPress }: Partial<ChipProps>): ChipColors {
  if (hue && onPress) return { tone: 'onMedia', borderColor: 'transparent', backgroundColor: hue }
  if (hue) return { tone: 'color', borderColor: 'transparent', backgroundColor: paleOf(hue) }
  if (isSelected) return { tone: 'accent', borderColor: '$accent', backgroundColor: '$accentTint' }
  return { tone: 'color', borderColor: '$outline', backgroundColor: '$sheet' }
}

export function Chip({
  label,
  icon,
  onPress,
  isSelected,
  hue,
  isDisabled,
  role = 'button',
}: ChipProps): ReactNode {
  const { tone, ...colors } = colorsOf({ hue, isSelected, onPress })
  const face = (
    <Row
      minHeight={onPress ? 34 : 26}
      paddingHorizontal={onPress ? 10 : 8}
      gap={6}
      justifyContent='center'
      borderRadius={onPress ? 12 : 9}
      borderWidth={1}
      {...colors}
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
