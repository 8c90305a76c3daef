import type { ReactNode } from 'react'
import { View } from 'react-native'

// A browser makes room for its keyboard by itself.

export function KeyboardWatcher({ children }: { children: ReactNode }): ReactNode {
  return children
}

export function KeyboardSpace({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ flex: 1 }}>{children}</View>
}
