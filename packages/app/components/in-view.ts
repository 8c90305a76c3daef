import { useNetInfo } from '@react-native-community/netinfo'
import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { usePreferences } from '../stores/preferences'

function followAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

/** This screen is on top, and the app is in the foreground. */
export function useIsInView(): boolean {
  const isAway = useSyncExternalStore(followAppState, () => AppState.currentState === 'background')
  return useIsFocused() && !isAway
}

/** False with the data saver on, and when the phone cannot tell whether its connection is metered. */
export function useIsDataFree(): boolean {
  const { type, details } = useNetInfo()
  const isSavingData = usePreferences((preferences) => preferences.isSavingData)
  return !isSavingData && (type === 'wifi' || type === 'ethernet') && !details.isConnectionExpensive
}
