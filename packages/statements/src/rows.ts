import { wordsOf } from '@snp/contract'
import type { StatementColumns } from '@snp/contract/support'
import { type Place, unreadable } from './problems'
import { readSheets, type Sheet, type StatementFile } from './sheets'

type Column = keyof StatementColumns

/** The cells of the named columns, and the text of the whole row. */
export type Row = Place & Partial<Record<Column, string>> & { text: string }

const maxQuotedLength = 300

/** Case, accents, spaces and punctuation change from one export to the next. */
const headingKeyOf = (heading: string): string => wordsOf(heading).join('')

/** Also takes off the `="…"` and the apostrophe with which exports protect a number. */
function cleanCell(cell = ''): string {
  return cell
    .slice(0, maxQuotedLength)
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^=?"(.*)"$|^'/, '$1')
}

function readBelow(file: string, sheet: Sheet, headerAt: number, named: [string, string][]): Row[] {
  const header = sheet[headerAt] ?? []
  const keys = header.map(headingKeyOf)
  const places = named.map(([column, heading]) => {
    const key = headingKeyOf(heading)
    if (keys.indexOf(key) !== keys.lastIndexOf(key))
      throw unreadable('twoHeadings', { file }, { heading })
    return [column, keys.indexOf(key)] as const
  })
  return sheet.slice(headerAt + 1).flatMap((raw, index) => {
    const place = { file, row: headerAt + index + 2 }
    const cells = raw.map(cleanCell)
    const text = cells.join(' ').trim()
    const isHeaderAgain = places.every(([, at]) => cells[at] === cleanCell(header[at]))
    if (!text || isHeaderAgain) return []
    if (cells.slice(header.length).some(Boolean)) throw unreadable('tooManyCells', place)
    return {
      ...place,
      text,
      ...Object.fromEntries(places.map(([column, at]) => [column, cells[at] ?? ''])),
    }
  })
}

/** The rows under the header, in every sheet that has one. */
export async function readRows(source: StatementFile, columns: StatementColumns): Promise<Row[]> {
  const { name: file } = source
  const named = Object.entries(columns).filter(([, heading]) => heading)
  const wanted = named.map(([, heading]) => ({ heading, key: headingKeyOf(heading) }))
  function missingFrom(row: string[]): string[] {
    const keys = row.map(headingKeyOf)
    return wanted.filter(({ key }) => !keys.includes(key)).map(({ heading }) => heading)
  }
  // Of two rows with as many headings, the fuller is the likelier header.
  const scoreRow = (row: string[]): number =>
    named.length - missingFrom(row).length + 1 - 1 / (row.filter(Boolean).length + 1)

  const sheets = await readSheets(source, scoreRow)
  const tables = sheets
    .map((sheet) => ({ sheet, headerAt: sheet.findIndex((row) => missingFrom(row).length === 0) }))
    .filter(({ headerAt }) => headerAt >= 0)
  if (tables.length > 0)
    return tables.flatMap(({ sheet, headerAt }) => readBelow(file, sheet, headerAt, named))

  const scored = sheets.flat().map((row) => ({ row, score: scoreRow(row) }))
  const likeliest = scored.sort((one, other) => other.score - one.score)[0]?.row ?? []
  const found = cleanCell(likeliest.filter(Boolean).join(', ')) || '–'
  throw unreadable('noHeading', { file }, { heading: missingFrom(likeliest)[0] ?? '', found })
}
