import type { Difference, Period, StatementLine } from '@snp/contract/support'
import { matchKeyOf } from '../ledger/reference'
import type { Movement } from './movements'

/** All that the two sides have under one reference, such as a payment and its fee. */
interface Group {
  lines: StatementLine[]
  movements: Movement[]
}

export interface Matching {
  matched: Group[]
  differences: Difference[]
}

function sumOf(items: { amount: number }[], measure = (amount: number) => amount): number {
  return items.reduce((sum, { amount }) => sum + measure(amount), 0)
}

/** A column of fees becomes one line a day, so that one booking covers it. */
export function withFeeLines(lines: StatementLine[]): StatementLine[] {
  const fees = new Map<string, StatementLine>()
  for (const { row, day, fee } of lines) {
    if (fee === 0) continue
    const amount = (fees.get(day)?.amount ?? 0) - fee
    fees.set(day, {
      row,
      day,
      reference: `FEES-${day}`,
      amount,
      isSigned: true,
      fee: 0,
      number: '',
    })
  }
  return [...lines, ...fees.values()]
}

function groupByReference(lines: StatementLine[], movements: Movement[]): Set<Group> {
  const groups = new Map<string, Group>()
  function groupOf(keys: string[]): Group {
    const group = keys.map((key) => groups.get(key)).find(Boolean) ?? { lines: [], movements: [] }
    for (const key of keys) groups.set(key, group)
    return group
  }
  for (const movement of movements) groupOf(movement.keys).movements.push(movement)
  for (const line of lines) groupOf([matchKeyOf(line.reference)]).lines.push(line)
  return new Set(groups.values())
}

export function match(lines: StatementLine[], movements: Movement[], period: Period): Matching {
  const matching: Matching = { matched: [], differences: [] }
  const isInPeriod = ({ day }: Movement): boolean => day >= period.from && day <= period.to
  for (const group of groupByReference(lines, movements)) {
    const [line] = group.lines
    const ofPeriod = group.movements.filter(isInPeriod)
    const ours = line ? group.movements : ofPeriod
    const [movement] = ours
    const isSigned = line?.isSigned ?? true
    const measure = isSigned ? undefined : Math.abs
    const there = sumOf(group.lines)
    const here = sumOf(ours, measure)
    const first = line ?? movement
    // A fee or a reversal can carry the reference of a payment on an earlier statement.
    const isLaterPart = ofPeriod.length > 0 && there === sumOf(ofPeriod, measure)
    if (!first || there === here || isLaterPart) {
      if (line) matching.matched.push(group)
      continue
    }
    matching.differences.push({
      kind: line ? (movement ? 'different' : 'only_there') : 'only_here',
      day: first.day,
      reference: first.reference,
      there,
      here,
      isSigned,
      rows: group.lines.map(({ row }) => row),
      number: line?.number ?? '',
      transactionId: movement?.transactionId ?? null,
      status: movement?.status ?? null,
    })
  }
  matching.differences.sort(
    (one, other) =>
      one.day.localeCompare(other.day) || one.reference.localeCompare(other.reference),
  )
  return matching
}
