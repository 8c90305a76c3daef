import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { haptic } from './haptics'
import { type Glyph, Icon, IconDisc } from './icon'
import { Column, Row } from './layout'
import { Gradient } from './surfaces'
import { Text } from './text'
import { usePalette } from './theme/config'
import { groundOf, type Tone } from './theme/palettes'
import { Touch } from './touch'

const tones = {
  primary: 'onAccent',
  soft: 'accent',
  secondary: 'color',
  danger: 'danger',
  link: 'accent',
} satisfies Record<string, Tone>

interface ButtonProps {
  label: string
  onPress(): unknown
  /** `primary` is the gradient, which a screen has once. The action of a row is `soft`. */
  kind?: keyof typeof tones
  icon?: Glyph
  isSmall?: boolean
  /** Shares a row's width with its neighbours. */
  isWide?: boolean
  isLoading?: boolean
  isDisabled?: boolean
  /** Read out in place of the label, where the label alone is unclear. */
  spokenLabel?: string
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  isSmall,
  isWide,
  isLoading,
  isDisabled,
  spokenLabel,
}: ButtonProps): ReactNode {
  // A dimmed gradient looks soiled, so a main button that is off is a plain grey one.
  const isLit = kind === 'primary' && !isDisabled
  const tone = tones[kind === 'primary' && isDisabled ? 'secondary' : kind]
  const color = usePalette()[tone]
  const isLink = kind === 'link'
  const ownPadding = isSmall ? 14 : 22
  const padding = isWide ? 8 : ownPadding
  return (
    <Touch
      aria-label={spokenLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[isWide && { flexGrow: 1, flexShrink: 1 }, isLoading && { opacity: 0.8 }]}
      onPress={() => {
        if (kind === 'primary') haptic('tap')
        onPress()
      }}
    >
      <Row
        minHeight={isSmall || isLink ? 36 : 52}
        paddingHorizontal={isLink ? 0 : padding}
        paddingVertical={6}
        gap={6}
        justifyContent='center'
        borderRadius={isLink ? 0 : 26}
        overflow='hidden'
        backgroundColor={isLink || isLit ? 'transparent' : groundOf(tone)}
      >
        {isLit && <Gradient style={StyleSheet.absoluteFill} />}
        {isLoading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <Icon of={icon} tone={tone} size={18} />
        )}
        <Text
          kind={isSmall ? 'captionStrong' : 'strong'}
          tone={tone}
          textAlign='center'
          flexShrink={1}
        >
          {label}
        </Text>
      </Row>
    </Touch>
  )
}

interface IconButtonProps {
  icon: Glyph
  label: string
  onPress(): unknown
  tone?: Tone
  /** On the round gradient, as for sending a comment. */
  isPrimary?: boolean
  /** On a tinted disc, for the action of a row. */
  isSoft?: boolean
  isDisabled?: boolean
  isRepeatable?: boolean
  badge?: number
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isPrimary,
  isSoft,
  isDisabled,
  isRepeatable,
  badge,
}: IconButtonProps): ReactNode {
  const isLit = isPrimary && !isDisabled
  return (
    <Touch
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={{ alignItems: 'center' }}
    >
      {isLit && <Gradient style={[StyleSheet.absoluteFill, { borderRadius: 22 }]} />}
      {isSoft ? (
        <IconDisc of={icon} size={40} tone='accent' />
      ) : (
        <Icon of={icon} size={22} tone={isLit ? 'onAccent' : tone} />
      )}
      <Column position='absolute' top={2} right={0}>
        <Badge count={badge} />
      </Column>
    </Touch>
  )
}

/** A count of unread things. Nothing shows at zero. */
export function Badge({ count = 0 }: { count?: number }): ReactNode {
  if (count === 0) return null
  return (
    <Row
      minWidth={18}
      paddingHorizontal={5}
      paddingVertical={1}
      borderRadius={10}
      justifyContent='center'
      backgroundColor='$accent'
    >
      <Text kind='small' fontFamily='$strong' color='$background' maxFontSizeMultiplier={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </Row>
  )
}
