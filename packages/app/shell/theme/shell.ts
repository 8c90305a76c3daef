import { Appearance } from 'react-native'
import type { Look } from './look'

/** The system's own parts, such as the navigation bar and the pickers, follow the chosen theme. */
export function dressShell({ theme }: Look): void {
  Appearance.setColorScheme(theme === 'system' ? null : theme)
}
