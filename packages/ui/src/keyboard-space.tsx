import { type ReactNode, useSyncExternalStore } from 'react'
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

function followKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ]
  return () => {
    for (const subscription of subscriptions) subscription.remove()
  }
}

/** Fills the screen down to the keyboard. Android draws edge to edge, so it does not resize. */
export function KeyboardSpace({ children }: { children: ReactNode }): ReactNode {
  // Android reports a closed keyboard as tall as the system's bars, which would leave a gap.
  const isEnabled = useSyncExternalStore(
    followKeyboard,
    () => Platform.OS !== 'android' || Keyboard.isVisible(),
  )
  return (
    <KeyboardAvoidingView
      behavior='padding'
      enabled={isEnabled}
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  )
}
