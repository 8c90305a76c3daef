import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { Icon } from './icon'
import { Column } from './layout'
import { Text } from './text'

interface TileProps {
  label: string
  isSelected?: boolean
  /** A coloured disc. */
  children: ReactNode
}

/** The face of one choice in a grid. The `Touch` around it gives its role. */
export function Tile({ label, isSelected, children }: TileProps): ReactNode {
  return (
    <Column
      flexGrow={1}
      paddingVertical={12}
      paddingHorizontal={2}
      gap={8}
      alignItems='center'
      borderRadius={18}
      borderWidth={1}
      borderColor={isSelected ? '$accent' : '$line'}
      backgroundColor={isSelected ? '$accentTint' : '$sheet'}
    >
      {children}
      <Text
        kind='small'
        fontFamily='$strong'
        textAlign='center'
        maxWidth='100%'
        maxFontSizeMultiplier={1.25}
      >
        {label}
      </Text>
      {isSelected && (
        <Column position='absolute' top={6} right={6}>
          <Icon of={CircleCheck} size={16} tone='accent' />
        </Column>
      )}
    </Column>
  )
}
