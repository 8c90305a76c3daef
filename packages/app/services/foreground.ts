import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

/**
 * Whether the app is on screen. Its socket can stay open in the background, where nobody sees
 * alerts.
 */
export function isInFront(): boolean {
  return AppState.currentState !== 'background'
}

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

export function useIsInFront(): boolean {
  return useSyncExternalStore(subscribe, isInFront)
}
