import { FontDisplay, type FontResource } from 'expo-font'

function swappedIn(uri: string): FontResource {
  return { uri, display: FontDisplay.SWAP }
}

// The Latin subsets are a fifteenth of the full files; other letters come from the system's font.
export const fontFiles = {
  Inter400: swappedIn(require('@fontsource/inter/files/inter-latin-400-normal.woff2')),
  Inter600: swappedIn(require('@fontsource/inter/files/inter-latin-600-normal.woff2')),
  Inter700: swappedIn(require('@fontsource/inter/files/inter-latin-700-normal.woff2')),
}

export const mustWaitForFonts = false

export function fontStack(family: keyof typeof fontFiles): string {
  return `${family}, system-ui, sans-serif`
}
