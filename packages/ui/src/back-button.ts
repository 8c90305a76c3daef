import { useContext, useEffect, useRef } from 'react'
import { takeBackPress } from './back-press'
import { IsCoveredContext } from './covered'

/** Takes over Android's back button while the component is in front and `onBack` is given. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isActive = !useContext(IsCoveredContext) && onBack !== undefined
  // Kept in a ref: subscribing at each render would take the back button from a newer dialog.
  const latest = useRef(onBack)
  latest.current = onBack
  useEffect(() => (isActive ? takeBackPress(() => latest.current?.()) : undefined), [isActive])
}
