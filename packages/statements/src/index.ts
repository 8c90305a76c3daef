import {
  type OperatorStatement,
  type Period,
  type StatementColumns,
  type StatementLine,
  statementColumnsSchema,
  statementLimits,
} from '@snp/contract/support'
import { hasMoved, isSummary, readAmount, readFee, readNumber, readReference } from './cells'
import { readDays } from './dates'
import { unreadable } from './problems'
import { type Row, readRows } from './rows'
import type { StatementFile } from './sheets'

export { isUnreadable } from './problems'

interface Request extends Partial<Period> {
  /** One for each account at the operator, such as MTN's collections and disbursements. */
  files: StatementFile[]
  /** A heading that is empty names no column. */
  columns: Partial<StatementColumns>
  now: Date
}

function requireColumns(typed: Request['columns']): StatementColumns {
  const named = Object.entries(typed).filter(([, heading]) => heading?.trim())
  const columns = statementColumnsSchema.safeParse(Object.fromEntries(named)).data
  const { amount, credit, debit } = columns ?? {}
  if (!columns || (amount ? credit || debit : !credit || !debit)) throw unreadable('unnamed')
  return columns
}

function toLines(rows: Row[], days: string[], hasTwoSides: boolean): StatementLine[] {
  const lines = rows.flatMap((row, index) =>
    hasMoved(row)
      ? {
          row: row.row,
          day: days[index] ?? '',
          reference: readReference(row),
          amount: readAmount(row),
          fee: readFee(row),
          number: readNumber(row),
        }
      : [],
  )
  const isSigned = hasTwoSides || lines.some(({ amount }) => amount < 0)
  return lines.map((line) => ({ ...line, isSigned }))
}

/** Reads CSV or xlsx as people save it. What would take a guess throws, with the row and the cause. */
export async function readStatement({
  files,
  now,
  ...request
}: Request): Promise<OperatorStatement> {
  const columns = requireColumns(request.columns)
  const days = new Set<string>()
  let lines: StatementLine[] = []
  for (const file of files) {
    const rows = (await readRows(file, columns)).filter((row) => !isSummary(row))
    const max = statementLimits.lines
    if (lines.length + rows.length > max)
      throw unreadable('tooManyLines', { file: file.name }, { max })
    const ownDays = readDays(rows, request, now)
    for (const day of ownDays) days.add(day)
    lines = lines.concat(toLines(rows, ownDays, !columns.amount))
  }
  const sorted = [...days].sort()
  const { from = sorted[0], to = sorted.at(-1) } = request
  if (!from || !to) throw unreadable('noPeriod')
  return { from, to, columns, lines }
}
