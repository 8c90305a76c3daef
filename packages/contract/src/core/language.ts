import { z } from 'zod'

export const languageSchema = z.enum(['en', 'fr'])
export type Language = z.infer<typeof languageSchema>

/** One sentence in every language, with `{name}` placeholders. */
export type Wording = Record<Language, string>

/** French speakers know the currency by its everyday name, and few know its bank code. */
export const currencyLabels: Wording = { en: 'XOF', fr: 'F CFA' }

/** The first supported language among tags in order of preference, such as `fr-CI`. */
export function pickLanguage(tags: readonly string[]): Language {
  const codes = tags.map((tag) => tag.trim().slice(0, 2).toLowerCase())
  return codes.find((code): code is Language => code === 'en' || code === 'fr') ?? 'en'
}

export function say(
  wording: Wording,
  language: Language,
  values: Record<string, unknown> = {},
): string {
  return wording[language].replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = values[name]
    return typeof value === 'number' ? formatNumber(value, language) : String(value ?? '')
  })
}

/** Groups digits by hand so that phone and server print the same text whatever their ICU data. */
export function formatNumber(value: number, language: Language): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, language === 'fr' ? '\u00a0' : ',')
}
