import { formatNumber, pickLanguage, say } from '@snp/contract'
import { sentences } from './sentences'

export const language = pickLanguage(navigator.languages)

export function t(key: keyof typeof sentences, values?: Record<string, unknown>): string {
  return say(sentences[key], language, values)
}

export function formatAmount(amount: number): string {
  return `${formatNumber(amount, language)}\u00a0XOF`
}

/** In UTC, like the ledger, wherever the operator sits. */
const moments = new Intl.DateTimeFormat(language === 'fr' ? 'fr-FR' : 'en-GB', {
  dateStyle: 'medium',
  timeStyle: 'long',
  timeZone: 'UTC',
})

export function formatMoment(time: string): string {
  return moments.format(new Date(time))
}
