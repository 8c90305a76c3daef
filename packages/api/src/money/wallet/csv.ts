import type { Language } from '@snp/contract'
import { stringify } from 'csv-stringify/sync'

/** A spreadsheet would turn a note such as 0707 or 12/03 into a number or a date. */
export function asText(note: string): string {
  return /^\d[\d\s.,:/%e-]*$/i.test(note) ? `'${note}` : note
}

/** A spreadsheet set to the other language starts a cell at the other separator, even in quotes. */
function defuseInnerFormulas(text: string): string {
  return text.replace(/(?<=[,;\t\n][ "]*)(?=[=+@-])/g, "'")
}

export function toCsv(rows: (string | number)[][], language: Language, hasBom = false): string {
  return stringify(rows, {
    // Excel reads UTF-8 only after a byte order mark, and in French it splits on semicolons.
    bom: hasBom,
    delimiter: language === 'fr' ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[,;\t\n]/,
    escape_formulas: true,
    cast: { string: defuseInnerFormulas },
  })
}
