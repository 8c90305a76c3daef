import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useEffect } from 'react'
import { v4 as uuid } from 'uuid'

/** Until the returned function is called. Android's players do not do this by themselves. */
export function keepScreenOn(): () => void {
  const tag = uuid()
  // A browser may refuse, and so does Android once the app's window has gone.
  const held = activateKeepAwakeAsync(tag).catch(() => undefined)
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined)
}

export function useScreenOn(isWanted: boolean): void {
  useEffect(() => (isWanted ? keepScreenOn() : undefined), [isWanted])
}
