import type { Language } from '@snp/contract'

/** A phone's screen reader takes its voice from the phone's settings. */
export function markPageLanguage(_language: Language): void {}
