import { IsCoveredContext } from '@snp/ui'
import { useContext, useEffect } from 'react'

/** Lets a real keyboard work a keypad, unless a text field has the focus. */
export function useTypedDigits(onDigit: (digit: string) => void, onErase: () => void): void {
  const isCovered = useContext(IsCoveredContext)
  useEffect(() => {
    if (isCovered) return
    const onKey = ({ key, target }: KeyboardEvent): void => {
      if (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) return
      if (/^\d$/.test(key)) onDigit(key)
      if (key === 'Backspace') onErase()
    }
    document.addEventListener('keydown', onKey)
    return () => document.removeEventListener('keydown', onKey)
  }, [onDigit, onErase, isCovered])
}
