import {
  type OperatorStatement,
  type Reconciliation,
  type ReconciliationSummary,
  type StatementColumns,
  statementLimits,
} from '@snp/contract/support'
import type { Db } from '@snp/db'
import { sql } from 'drizzle-orm'
import { day, secondsAfter } from '../../platform/clock'
import { refuse } from '../../platform/refusal'
import { readStamp, writeStamp } from '../../platform/stamps'
import { matchKeyOf } from '../ledger/reference'
import { noteReconciled } from './freeze'
import { type Matching, match, withFeeLines } from './match'
import { readMovements } from './movements'

export interface LastStatement {
  columns: StatementColumns | null
  reconciliation: ReconciliationSummary | null
}

const stampOf = (providerId: string): string => `statement:${providerId}`

export async function readLastStatement(db: Db, providerId: string): Promise<LastStatement> {
  const stamp = await readStamp(db, stampOf(providerId))
  return stamp ? JSON.parse(stamp) : { columns: null, reconciliation: null }
}

/** Saves the statement's day for each matched transfer, since near midnight it can differ from ours. */
async function keepStatementDays(db: Db, { matched }: Matching): Promise<void> {
  const days = matched.flatMap(({ lines: [line], movements }) =>
    movements
      .filter(({ amount }) => Math.abs(amount) === Math.abs(line?.amount ?? 0))
      .filter((movement) => movement.transactionId && movement.day !== line?.day)
      .map(({ transactionId: id }) => ({ id, day: line?.day })),
  )
  await db.rows(sql`
    update transfers set statement_day = stated.day
    from json_to_recordset(${JSON.stringify(days)}::text::json) as stated(id uuid, day date)
    where transaction_id = stated.id`)
}

/** Lists what is only on the statement, only in the ledger, or different. It moves no money. */
export async function reconcile(
  db: Db,
  now: Date,
  providerId: string,
  { from, to, columns, ...statement }: OperatorStatement,
): Promise<Reconciliation> {
  const max = statementLimits.days
  if (to < from || new Date(to) >= secondsAfter(new Date(from), max * day))
    throw refuse('wrong_period', { max })
  const lines = withFeeLines(statement.lines)
  const keys = lines.map(({ reference }) => matchKeyOf(reference))
  const period = { from, to }
  const matching = match(lines, await readMovements(db, providerId, keys, period), period)
  await keepStatementDays(db, matching)
  const { matched, differences } = matching
  const counts = { matchedCount: matched.length, differenceCount: differences.length }
  const reconciliation = { ...period, ...counts, at: now.toISOString() }
  await writeStamp(db, stampOf(providerId), JSON.stringify({ columns, reconciliation }))
  await noteReconciled(db, providerId, period, differences.length === 0)
  return { ...reconciliation, differences: differences.slice(0, statementLimits.listedDifferences) }
}
