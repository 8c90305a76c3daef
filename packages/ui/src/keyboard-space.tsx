import type { ReactNode } from 'react'
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Goes around the whole app. React Native alone hears of no change in Android's keyboard's height. */
export function KeyboardWatcher({ children }: { children: ReactNode }): ReactNode {
  // Preloading focuses a hidden field, which can flash the keyboard at the start.
  return <KeyboardProvider preload={false}>{children}</KeyboardProvider>
}

/** Fills the screen down to the keyboard. Android draws edge to edge, so it does not resize. */
export function KeyboardSpace({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior='padding'
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  )
}
