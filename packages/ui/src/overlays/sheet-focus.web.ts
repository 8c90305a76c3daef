import { type RefObject, useEffect } from 'react'

/** Sheets further down the stack stay in the page, hidden. */
function topSheet(): HTMLElement | undefined {
  const sheets = [...document.querySelectorAll<HTMLElement>('[aria-modal=true]')]
  return sheets.filter((sheet) => !sheet.closest('[aria-hidden=true]')).at(-1)
}

/** Keeps the keyboard's focus inside a sheet while it is on top, and hands it back afterwards. */
export function useSheetFocus(ref: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    const sheet = ref.current
    const opener = document.activeElement
    const keepInside = (): void => {
      if (sheet === topSheet() && !sheet?.contains(document.activeElement))
        sheet?.focus({ preventScroll: true })
    }
    keepInside()
    document.addEventListener('focusin', keepInside)
    return () => {
      document.removeEventListener('focusin', keepInside)
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true })
    }
  }, [ref])
}
