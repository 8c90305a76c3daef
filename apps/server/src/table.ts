import { formatNumber, type Language } from '@snp/contract'

/** Prints an empty line and then the table, with amounts aligned to the right. */
export function printTable(
  headings: string[],
  rows: (string | number)[][],
  language: Language = 'en',
): void {
  const lines = [headings, ...rows].map((row) =>
    row.map((cell) => (typeof cell === 'number' ? formatNumber(cell, language) : cell)),
  )
  const widths = headings.map((_, at) => Math.max(...lines.map((line) => line[at]?.length ?? 0)))
  const pad = (cell: string, at: number): string =>
    cell[typeof rows[0]?.[at] === 'number' ? 'padStart' : 'padEnd'](widths[at] ?? 0)
  console.log(`\n${lines.map((line) => line.map(pad).join('  ').trimEnd()).join('\n')}`)
}
