import { IsCoveredContext } from '@snp/ui'
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture'
import { useContext, useEffect } from 'react'

/** Counted here, not with the library's keys: asked twice, iOS never shows in a screenshot again. */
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
