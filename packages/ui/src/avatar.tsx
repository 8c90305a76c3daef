import { Image, type ImageSource } from 'expo-image'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from './icon'
import { Column } from './layout'
import { Text } from './text'
import { hueOf } from './theme/hues'

interface AvatarProps {
  name: string
  /** Picks the colour, so that it stays the same when the name changes. */
  seed: string
  source?: ImageSource | null
  size?: number
}

function initialsOf(name: string): string {
  const firstLetters = name.split(' ').map((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? '')
  return firstLetters.filter(Boolean).slice(0, 2).join('').toUpperCase()
}

/** A photo over initials, so that a slow or failed download still shows who it is. */
export function Avatar({ name, seed, source, size = 44 }: AvatarProps): ReactNode {
  const initials = initialsOf(name)
  return (
    <Column
      aria-hidden
      width={size}
      height={size}
      borderRadius={size}
      overflow='hidden'
      alignItems='center'
      justifyContent='center'
      backgroundColor={hueOf(seed)}
    >
      {initials ? (
        <Text
          kind='strong'
          tone='onMedia'
          fontSize={Math.round(size * 0.36)}
          lineHeight={size}
          maxFontSizeMultiplier={1}
        >
          {initials}
        </Text>
      ) : (
        <Icon of={UserRound} size={size / 2} tone='onMedia' />
      )}
      {source && (
        <Image
          source={source}
          recyclingKey={seed}
          accessibilityLabel=''
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  )
}
