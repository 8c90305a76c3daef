// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules'
import { formatNumber, type Language, languageSchema, type Wording } from '@snp/contract'
import i18next from 'i18next'
import { create } from 'zustand'

/** A feature's sentences. A key ending in `_one` and `_other` is chosen by `count`. */
export interface Strings<Key extends string> {
  namespace: string
  table: Record<Key, Wording>
}

type BaseKey<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key
type Values = Record<string, string | number>

export type Translate<Key extends string> = (key: BaseKey<Key>, values?: Values) => string

void i18next.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  interpolation: { escapeValue: false, prefix: '{', suffix: '}' },
})

/** In French no line may start with punctuation, or part an amount from its currency. */
export function keepTogether(sentence: string, language: Language): string {
  if (language !== 'fr') return sentence
  return sentence.replace(/ (?=[?!:;»]|F\sCFA|CFA)/g, '\u00a0').replace(/« /g, '«\u00a0')
}

export function defineStrings<Key extends string>(
  namespace: string,
  table: Record<Key, Wording>,
): Strings<Key> {
  for (const language of languageSchema.options) {
    const sentences = Object.entries<Wording>(table).map(([key, wording]) => [
      key,
      keepTogether(wording[language], language),
    ])
    i18next.addResourceBundle(language, namespace, Object.fromEntries(sentences))
  }
  return { namespace, table }
}

const useChosen = create<{ language: Language }>(() => ({ language: 'en' }))

export function currentLanguage(): Language {
  return useChosen.getState().language
}

export function setLanguage(language: Language): void {
  void i18next.changeLanguage(language)
  useChosen.setState({ language })
}

export function useLanguage(): Language {
  return useChosen(({ language }) => language)
}

/** Outside components. Numbers in `values` are grouped as the language does it. */
export function translate<Key extends string>(
  { namespace }: Strings<Key>,
  key: BaseKey<Key>,
  values: Values = {},
): string {
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatNumber(value, currentLanguage()) : value,
    ]),
  )
  const count = typeof values.count === 'number' ? values.count : undefined
  return i18next.t(key, { ns: namespace, count, replace })
}

export function useStrings<Key extends string>(strings: Strings<Key>): Translate<Key> {
  useLanguage()
  return (key, values) => translate(strings, key, values)
}
