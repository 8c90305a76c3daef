import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

// The page's style sheet moves these, so a start loads no Reanimated and a frame runs no script.
const gliding = { dataSet: { glides: true } }

export function GlideDown({ top, style, ...view }: ViewProps & { top: number }): ReactNode {
  return <View {...view} {...gliding} style={[style, { top }]} />
}

export function GlideAcross({ place, style, ...view }: ViewProps & { place: number }): ReactNode {
  return (
    <View {...view} {...gliding} style={[style, { transform: `translateX(${place * 100}%)` }]} />
  )
}
