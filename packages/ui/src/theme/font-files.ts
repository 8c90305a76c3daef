import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'

export const fontFiles = {
  Inter400: Inter_400Regular,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
}

/** A phone does not draw a text again when its font arrives. */
export const mustWaitForFonts = true

export function fontStack(family: keyof typeof fontFiles): string {
  return family
}
