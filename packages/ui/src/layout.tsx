import { styled, View } from '@tamagui/core'

export const Column = styled(View, { name: 'Column', flexDirection: 'column', minWidth: 0 })

export const Row = styled(View, {
  name: 'Row',
  flexDirection: 'row',
  alignItems: 'center',
  minWidth: 0,
})
