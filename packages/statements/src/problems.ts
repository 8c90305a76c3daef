import { type Language, say, type Wording } from '@snp/contract'

const problems = {
  tooLarge: {
    en: 'This is more than {max} MB. Export fewer days.',
    fr: 'Cela dépasse {max} Mo. Exportez moins de jours.',
  },
  tooManyLines: {
    en: 'There are more than {max} lines. Export fewer days.',
    fr: 'Il y a plus de {max} lignes. Exportez moins de jours.',
  },
  notATable: {
    en: 'This is neither CSV nor a readable xlsx. Save it as one of them, with no password.',
    fr: 'Ce n’est ni un CSV ni un xlsx lisible. Enregistrez-le dans l’un de ces formats, sans mot de passe.',
  },
  unnamed: {
    en: 'Name the columns of the date, the reference, and either the amount or both credit and debit.',
    fr: 'Nommez les colonnes de la date, de la référence, et soit du montant, soit du crédit et du débit.',
  },
  noHeading: {
    en: 'No column is headed “{heading}”. The likeliest header row has: {found}.',
    fr: 'Aucune colonne ne s’intitule « {heading} ». L’en-tête le plus probable contient : {found}.',
  },
  twoHeadings: {
    en: 'Two columns are headed “{heading}”. Rename one.',
    fr: 'Deux colonnes s’intitulent « {heading} ». Renommez-en une.',
  },
  openQuote: {
    en: 'Row {row} has a quotation mark that is not closed properly.',
    fr: 'La ligne {row} contient un guillemet mal fermé.',
  },
  tooManyCells: {
    en: 'Row {row} has more cells than the header. A value that holds the separator needs quotation marks.',
    fr: 'La ligne {row} a plus de cellules que l’en-tête. Une valeur qui contient le séparateur doit être entre guillemets.',
  },
  noReference: { en: 'Row {row} has no reference.', fr: 'La ligne {row} n’a pas de référence.' },
  longReference: {
    en: 'Row {row} has a reference of more than {max} characters.',
    fr: 'La ligne {row} a une référence de plus de {max} caractères.',
  },
  roundedReference: {
    en: 'Row {row}: a spreadsheet has rounded the reference to “{value}”. Use the file as the operator gave it.',
    fr: 'Ligne {row} : un tableur a arrondi la référence en « {value} ». Utilisez le fichier tel que l’opérateur l’a fourni.',
  },
  badAmount: {
    en: 'Row {row}: “{value}” is not a whole amount of XOF up to {max}.',
    fr: 'Ligne {row} : « {value} » n’est pas un montant entier en XOF d’au plus {max}.',
  },
  twoAmounts: {
    en: 'Row {row} has both a credit and a debit.',
    fr: 'La ligne {row} a à la fois un crédit et un débit.',
  },
  badStatus: {
    en: 'Row {row}: the status “{value}” does not say whether money moved. Replace it with Successful or Failed.',
    fr: 'Ligne {row} : le statut « {value} » ne dit pas si l’argent a bougé. Remplacez-le par Réussi ou Échec.',
  },
  badDate: {
    en: 'Row {row}: “{value}” is not a date, or not in the same order as the others.',
    fr: 'Ligne {row} : « {value} » n’est pas une date, ou pas dans le même ordre que les autres.',
  },
  ambiguousDate: {
    en: 'Row {row}: “{value}” could be {one} or {other}. Give the statement’s first and last day.',
    fr: 'Ligne {row} : « {value} » peut être le {one} ou le {other}. Indiquez le premier et le dernier jour du relevé.',
  },
  outsidePeriod: {
    en: 'Row {row}: “{value}” is outside the days that you gave.',
    fr: 'Ligne {row} : « {value} » est hors de la période indiquée.',
  },
  noPeriod: {
    en: 'There is no line to date this statement by. Give its first and last day.',
    fr: 'Aucune ligne ne permet de dater ce relevé. Indiquez son premier et son dernier jour.',
  },
} satisfies Record<string, Wording>

/** Why a statement cannot be read without a guess. */
interface Unreadable extends Error {
  explain(language: Language): string
}

export interface Place {
  file: string
  row: number
}

export function unreadable(
  problem: keyof typeof problems,
  { file, row }: Partial<Place> = {},
  values: Record<string, string | number> = {},
): Unreadable {
  const explain = (language: Language): string =>
    (file ? `${file}: ` : '') + say(problems[problem], language, { ...values, row: String(row) })
  return Object.assign(new Error(explain('en')), { explain })
}

export function isUnreadable(error: unknown): error is Unreadable {
  return error instanceof Error && 'explain' in error
}
