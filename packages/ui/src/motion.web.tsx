import type { ReactNode } from 'react'
import { View } from 'react-native'

// The page's style sheet moves these. In a browser, Reanimated would run a script at every frame.

export function Pop({ children }: { children: ReactNode }): ReactNode {
  return <View {...{ dataSet: { pops: true } }}>{children}</View>
}

export function Pulse({ children }: { children: ReactNode }): ReactNode {
  return <View {...{ dataSet: { pulses: true } }}>{children}</View>
}
