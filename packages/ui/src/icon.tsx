import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Column } from './layout'
import { usePalette } from './theme/config'
import { groundOf, type Tone } from './theme/palettes'

export type Glyph = LucideIcon

interface IconProps {
  of: Glyph
  size?: number
  tone?: Tone
  isFilled?: boolean
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ of: Shape, size = 20, tone = 'color', isFilled }: IconProps): ReactNode {
  const color = usePalette()[tone]
  return (
    <Column aria-hidden flexShrink={0}>
      <Shape size={size} color={color} fill={isFilled ? color : 'none'} />
    </Column>
  )
}

interface IconDiscProps extends IconProps {
  /** In place of the ground that goes with its tone. */
  color?: `#${string}`
}

/** An icon on a disc, where a row about a person would have their avatar. */
export function IconDisc({ size = 44, color, ...icon }: IconDiscProps): ReactNode {
  return (
    <Column
      width={size}
      height={size}
      borderRadius={size}
      backgroundColor={color ?? groundOf(icon.tone)}
      alignItems='center'
      justifyContent='center'
    >
      <Icon size={Math.round(size * 0.45)} tone={color && 'onMedia'} {...icon} />
    </Column>
  )
}
