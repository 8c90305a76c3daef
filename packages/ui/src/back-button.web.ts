import { useEffect } from 'react'

/** Escape does in a browser what the back button does on Android. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') onBack?.()
    }
    document.addEventListener('keyup', onKey)
    return () => document.removeEventListener('keyup', onKey)
  }, [onBack])
}
