import { useEffect } from 'react'
import { BackHandler } from 'react-native'

/** Takes over Android's back button while the component is mounted and `onBack` is given. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  }, [onBack])
}
