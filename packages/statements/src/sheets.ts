import { statementLimits } from '@snp/contract/support'
import { detect } from 'chardet'
import { unzipSync, zipSync } from 'fflate'
import Papa from 'papaparse'
import readWorkbook from 'read-excel-file/universal'
import { isUnreadable, unreadable } from './problems'

export interface StatementFile {
  name: string
  content: Blob
}

export type Sheet = string[][]

const separators = [',', ';', '\t', '|']
const maxTitleRows = 100

function requireSize(file: string, bytes: number, max: number): void {
  if (bytes > max) throw unreadable('tooLarge', { file }, { max: max / 1_000_000 })
}

async function readXlsx(file: string, bytes: ArrayBuffer): Promise<Sheet[]> {
  let unpacked = 0
  const parts = unzipSync(new Uint8Array(bytes), {
    filter({ originalSize }) {
      unpacked += originalSize
      requireSize(file, unpacked, statementLimits.unpackedBytes)
      return true
    },
  })
  // Repack uncompressed: the xlsx reader would unzip with no size limit, in workers that the
  // console forbids.
  const stored = new Uint8Array(zipSync(parts, { level: 0 })).buffer
  function toText(cell: unknown): string {
    if (cell instanceof Date) return cell.toISOString()
    // A spreadsheet keeps 15 digits of a number, so a longer one must show as rounded.
    return typeof cell === 'number' && cell >= 1e15 ? cell.toExponential(5) : String(cell ?? '')
  }
  return (await readWorkbook(stored)).map(({ data }) => data.map((row) => row.map(toText)))
}

/** A title above the header misleads a guess by counting, so the separator is the one that reveals the header. */
function readCsv(file: string, bytes: Uint8Array, scoreRow: (row: string[]) => number): Sheet {
  const text = new TextDecoder(detect(bytes) ?? undefined).decode(bytes).replace(/\r\n?/g, '\n')
  if (text.includes('\0')) throw unreadable('notATable', { file })
  const scoreOf = (delimiter: string): number =>
    Math.max(
      0,
      ...Papa.parse<string[]>(text, { delimiter, preview: maxTitleRows }).data.map(scoreRow),
    )
  const [delimiter] = [...separators].sort((one, other) => scoreOf(other) - scoreOf(one))
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' })
  if (errors[0]) throw unreadable('openQuote', { file, row: (errors[0].row ?? 0) + 1 })
  return data
}

/** Every cell as text. `scoreRow` says how much a row looks like the header. */
export async function readSheets(
  { name: file, content }: StatementFile,
  scoreRow: (row: string[]) => number,
): Promise<Sheet[]> {
  requireSize(file, content.size, statementLimits.fileBytes)
  const bytes = await content.arrayBuffer()
  try {
    const isZip = (await content.slice(0, 2).text()) === 'PK'
    return isZip ? await readXlsx(file, bytes) : [readCsv(file, new Uint8Array(bytes), scoreRow)]
  } catch (error) {
    throw isUnreadable(error) ? error : unreadable('notATable', { file })
  }
}
