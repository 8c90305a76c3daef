import type { Language, ThemeChoice } from '@snp/contract'

export interface Look {
  theme: ThemeChoice
  language: Language
}
