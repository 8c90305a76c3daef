import type { Language } from '@snp/contract'

/** Lets a screen reader choose the right voice. */
export function markPageLanguage(language: Language): void {
  document.documentElement.lang = language
}
