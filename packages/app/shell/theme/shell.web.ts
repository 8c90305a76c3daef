import type { Look } from './look'

/** The page's language picks a screen reader's voice, and its scheme colours the browser's parts. */
export function dressShell({ theme, language }: Look): void {
  document.documentElement.lang = language
  document.documentElement.style.colorScheme = theme === 'system' ? '' : theme
}
