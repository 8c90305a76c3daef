import { styled, View } from '@tamagui/core'

// "relative" is React Native's default but not the web's, where overlays would escape their parent.
export const Column = styled(View, { name: 'Column', position: 'relative', minWidth: 0 })

export const Row = styled(Column, { name: 'Row', flexDirection: 'row', alignItems: 'center' })
