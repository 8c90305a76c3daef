import { dayOf, type Language } from '@snp/contract'
import { type DayReport, tablesOf } from '@snp/contract/support'
import type { Db } from '@snp/db'
import { sql } from 'drizzle-orm'
import { readMark, sumByDay } from '../audit/mark'
import { clearingAccountOf } from '../ledger/movements'
import { toCsv } from '../wallet/csv'
import { boundsOf } from './period'

interface Sum {
  account: string
  kind: string
  opening: number
  closing: number
}
type Span = Pick<Sum, 'opening' | 'closing'>

const clearing = clearingAccountOf('')
const alwaysShown = ['wallets', 'held', 'underWay', 'suspense', 'owner']

function add(sums: Span[]): Span {
  const total = (end: keyof Span): number => sums.reduce((sum, span) => sum + span[end], 0)
  return { opening: total('opening'), closing: total('closing') }
}

async function readBooked(tx: Db, day: string): Promise<Sum[]> {
  const unaudited = sumByDay(sql`e.id > ${await readMark(tx)}`)
  return tx.rows<Sum>(sql`
    select account, kind, coalesce(sum(total) filter (where day < ${day}), 0)::float8 as opening,
      sum(total)::float8 as closing
    from (select day, account, kind, total from audited_days union all ${unaudited}) sums
    where day <= ${day} group by 1, 2 order by 1`)
}

function readUnderWay(tx: Db, day: string): Promise<Sum[]> {
  const { start, end } = boundsOf({ from: day, to: day })
  return tx.rows<Sum>(sql`
    select ${clearing} || f.provider_id as account, t.type as kind,
      coalesce(sum(amount) filter (where created_at < ${start}), 0)::float8 as opening,
      coalesce(sum(amount) filter (where ended_at is null or ended_at >= ${end}), 0)::float8 as closing
    from transfers f join transactions t on t.id = f.transaction_id
    where (ended_at is null or ended_at >= ${start}) and created_at < ${end} group by 1, 2`)
}

/**
 * Our money at an operator: the clearing account with its sign reversed, plus withdrawals not yet
 * paid.
 */
function toOperator(
  account: string,
  booked: Sum[],
  leaving: Sum[],
): DayReport['operators'][number] {
  const opposite = booked.map((sum) => ({ ...sum, opening: -sum.opening, closing: -sum.closing }))
  const there = [...opposite, ...leaving].filter((sum) => sum.account === account)
  function flowOf(...kinds: string[]): number {
    const { opening, closing } = add(there.filter(({ kind }) => kinds.includes(kind)))
    return closing - opening
  }
  const flows = {
    topUps: flowOf('deposit', 'top_up'),
    withdrawals: flowOf('withdrawal'),
    fees: flowOf('fee'),
    funding: flowOf('funding'),
    sweeps: flowOf('sweep'),
  }
  return { id: account.slice(clearing.length), ...add(there), flows }
}

/** Money counts on the day it was booked, so a day that is over never changes. */
export function readDayReport(db: Db, day: string, now: Date): Promise<DayReport> {
  return db.atomically(async (tx) => {
    await tx.rows(sql`set transaction isolation level repeatable read, read only`)
    const booked = await readBooked(tx, day)
    const underWay = await readUnderWay(tx, day)
    const leaving = underWay.filter(({ kind }) => kind === 'withdrawal')
    const sums = [...booked, { ...add(leaving), account: 'underWay' }]
    const names = [...new Set([...alwaysShown, ...booked.map(({ account }) => account)])]
    return {
      day,
      isOver: day < dayOf(now),
      accounts: names
        .filter((name) => !name.startsWith(clearing))
        .map((id) => ({ id, ...add(sums.filter(({ account }) => account === id)) })),
      operators: names
        .filter((name) => name.startsWith(clearing))
        .map((name) => toOperator(name, booked, leaving)),
      pendingTopUps: {
        id: 'pendingTopUps',
        ...add(underWay.filter(({ kind }) => kind === 'deposit')),
      },
    }
  })
}

/** One row for each figure, so that days can be put end to end and summed in a spreadsheet. */
export function toReportCsv(report: DayReport, language: Language): string {
  const header = { en: ['Day', 'Line', 'Figure', 'XOF'], fr: ['Jour', 'Ligne', 'Poste', 'XOF'] }
  const figures = tablesOf(report, language).flatMap(({ headings, rows }) =>
    rows.flatMap(([label, ...amounts]) =>
      amounts.map((amount, index) => [report.day, label, headings[index + 1] ?? '', amount]),
    ),
  )
  return toCsv([header[language], ...figures], language, true)
}
