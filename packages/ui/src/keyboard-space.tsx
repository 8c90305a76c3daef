import { type ReactNode, useEffect } from 'react'
import { DeviceEventEmitter, Dimensions, type KeyboardEvent, Platform } from 'react-native'
import {
  KeyboardAvoidingView,
  type KeyboardEventData,
  KeyboardEvents,
  KeyboardProvider,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** A sheet listens only to React Native's event, which Android does not send for an emoji panel. */
function tellSheets({ height }: KeyboardEventData): void {
  const screen = Dimensions.get('screen')
  const event: KeyboardEvent = {
    duration: 0,
    easing: 'keyboard',
    endCoordinates: { screenX: 0, screenY: screen.height - height, width: screen.width, height },
  }
  DeviceEventEmitter.emit('keyboardDidShow', event)
}

/** Goes around the whole app. React Native alone hears of no change in Android's keyboard's height. */
export function KeyboardWatcher({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const listening = KeyboardEvents.addListener('keyboardDidShow', tellSheets)
    return () => listening.remove()
  }, [])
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
