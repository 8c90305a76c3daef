import { type RefObject, useEffect } from 'react'
import { AccessibilityInfo, type View } from 'react-native'

/** Moves the screen reader into a sheet as it opens. */
export function useSheetFocus(sheet: RefObject<View | null>): void {
  useEffect(() => {
    if (sheet.current) AccessibilityInfo.sendAccessibilityEvent(sheet.current, 'focus')
  }, [sheet])
}
