import { useContext, useEffect } from 'react'
import { IsCoveredContext } from './covered'

/** Escape does in a browser what the back button does on Android. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isCovered = useContext(IsCoveredContext)
  useEffect(() => {
    if (isCovered) return
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') onBack?.()
    }
    document.addEventListener('keyup', onKey)
    return () => document.removeEventListener('keyup', onKey)
  }, [onBack, isCovered])
}
