import { IsCoveredContext } from '@snp/ui'
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture'
import { useContext, useEffect } from 'react'

/**
 * We count callers ourselves: if the library is asked twice on iOS, screenshots stay black for
 * good.
 */
let holders = 0

/** Keeps the screen out of recordings, shares and screenshots while this is in front. */
export function useUnrecorded(): void {
  const isCovered = useContext(IsCoveredContext)
  useEffect(() => {
    if (isCovered) return
    // Android refuses either call once the app's window has gone.
    if (++holders === 1) preventScreenCaptureAsync().catch(() => undefined)
    return () => {
      if (--holders === 0) allowScreenCaptureAsync().catch(() => undefined)
    }
  }, [isCovered])
}
