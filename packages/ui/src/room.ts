import { useWindowDimensions } from 'react-native'

/** A phone on which decoration must shrink, so that what matters stays in sight. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < 700
}

/** How many lines a text may take. Large type gets one more, or names would be cut to a stub. */
export function useLines(lines: number): number {
  return useWindowDimensions().fontScale > 1.2 ? lines + 1 : lines
}
