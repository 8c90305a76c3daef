import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

/** A socket can outlive a switch to another app, and what it brings then is seen by nobody. */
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
