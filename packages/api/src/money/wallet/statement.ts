import { Readable } from 'node:stream'
import {
  type HistoryFilter,
  isOutgoing,
  type Language,
  methodNames,
  type Transaction,
  type TransactionStatus,
  type TransactionType,
  type Wording,
} from '@snp/contract'
import { stringify } from 'csv-stringify/sync'
import type { Deps } from '../../platform/deps'
import { readHistory } from './history'

const rowsPerRead = 500

const typeNames: Record<TransactionType, Wording> = {
  deposit: { en: 'Top-up', fr: 'Recharge' },
  send: { en: 'Sent', fr: 'Envoi' },
  receipt: { en: 'Received', fr: 'Réception' },
  withdrawal: { en: 'Withdrawal', fr: 'Retrait' },
}

const statusNames: Record<TransactionStatus, Wording> = {
  pending: { en: 'Pending', fr: 'En attente' },
  processing: { en: 'Processing', fr: 'En cours' },
  completed: { en: 'Completed', fr: 'Terminé' },
  failed: { en: 'Failed', fr: 'Échoué' },
  reversed: { en: 'Reversed', fr: 'Annulé' },
}

/** What it does to the balance today, so that the column of a whole statement sums to the balance. */
function effectOf(row: Transaction): number {
  if (row.status !== 'completed' && row.status !== 'processing') return 0
  return isOutgoing(row) ? -row.amount : row.amount
}

function partyOf({ counterparty, method }: Transaction, language: Language): string {
  if (method) return `${methodNames[method.kind][language]} ••${method.lastDigits}`
  return counterparty?.handle ? `${counterparty.displayName} (@${counterparty.handle})` : ''
}

/** A spreadsheet would turn a note such as 0707 or 12/03 into a number or a date. */
function noteOf({ note }: Transaction): string {
  return note && /^\d[\d\s.,:/%e-]*$/i.test(note) ? `'${note}` : (note ?? '')
}

const columns: (Wording & { cell(row: Transaction, language: Language): string | number })[] = [
  {
    en: 'Date (UTC)',
    fr: 'Date (UTC)',
    cell: (row) => row.createdAt.slice(0, 19).replace('T', ' '),
  },
  { en: 'Reference', fr: 'Référence', cell: (row) => row.reference },
  { en: 'Type', fr: 'Type', cell: (row, language) => typeNames[row.type][language] },
  { en: 'Status', fr: 'Statut', cell: (row, language) => statusNames[row.status][language] },
  { en: 'To or from', fr: 'Contrepartie', cell: partyOf },
  { en: 'Amount (XOF)', fr: 'Montant (XOF)', cell: (row) => row.amount },
  { en: 'Fee (XOF)', fr: 'Frais (XOF)', cell: (row) => row.fee },
  { en: 'Balance change (XOF)', fr: 'Effet sur le solde (XOF)', cell: effectOf },
  { en: 'Note', fr: 'Note', cell: noteOf },
]

/** A spreadsheet set to the other language starts a cell at the other separator, even in quotes. */
function defuseInnerFormulas(text: string): string {
  return text.replace(/(?<=[,;\t\n][ "]*)(?=[=+@-])/g, "'")
}

function toCsv(rows: (string | number)[][], language: Language, hasBom = false): string {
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

/** Reads a page at a time, so that a long history costs no more memory than a short one. */
export function streamStatement(
  deps: Deps,
  userId: string,
  filter: HistoryFilter,
  language: Language,
): Readable {
  async function* chunks(): AsyncGenerator<string> {
    yield toCsv([columns.map((column) => column[language])], language, true)
    let cursor: string | undefined
    do {
      const page = await readHistory(deps, userId, { ...filter, cursor, limit: rowsPerRead })
      yield toCsv(
        page.items.map((row) => columns.map(({ cell }) => cell(row, language))),
        language,
      )
      cursor = page.nextCursor ?? undefined
    } while (cursor)
  }
  return Readable.from(chunks(), { objectMode: false })
}
