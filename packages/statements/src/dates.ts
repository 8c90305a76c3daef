import { dayOf, foldText } from '@snp/contract'
import { daySchema, type Period } from '@snp/contract/support'
import { unreadable } from './problems'
import type { Row } from './rows'

const orders = ['dmy', 'mdy', 'ymd'] as const
type Order = (typeof orders)[number]

/** How each month starts, in English or French. */
const months = [
  'jan',
  'fe[bv]',
  'mar',
  'a[pv]r',
  'ma[iy]',
  'jui?n',
  'jui?l',
  'aug|aou',
  'sep',
  'oct',
  'nov',
  'dec',
].map((start) => new RegExp(`^(?:${start})`))
const weekday =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mer|jeu|ven|sam|dim)[a-z]*|mardi|mar(?=\.? \d+ [a-z]))[., ]+/
/** A day counts as it is printed, whatever its time and zone. */
const clock = /(?:t|,? (?:[aà] |at |- )?)\d{1,2} ?[:h] ?\d\d.*$/
const dayMs = 86_400_000
const spreadsheetEpoch = Date.UTC(1899, 11, 30)

/** `order` matters only where the text leaves it open. */
function readDay(cell: string, order: Order): string | undefined {
  const text = foldText(cell).replace(weekday, '')
  if (/^[3-6]\d{4}(?:[.,]\d+)?$/.test(text))
    return dayOf(new Date(spreadsheetEpoch + Number.parseInt(text, 10) * dayMs))
  const parts =
    /^(20\d\d)(\d\d)(\d\d)(?:t?\d{4,6}z?)?$/.exec(text)?.slice(1) ??
    text.replace(/(?<=\d)(?:er|st|nd|rd|th)\b/, '').match(/\d+|[a-z]+/g)
  if (parts?.length !== 3) return undefined
  const [first = '', second = ''] = parts
  const fixed = /^\d{4}$/.test(first)
    ? 'ymd'
    : /\D/.test(first)
      ? 'mdy'
      : /\D/.test(second) && 'dmy'
  // A two-digit year comes first only in a date written with dashes.
  if (!fixed && order === 'ymd' && !text.includes('-')) return undefined
  const [year = '', month = '', day = ''] = [...'ymd'].map(
    (part) => parts[(fixed || order).indexOf(part)],
  )
  const monthNumber = /\D/.test(month) ? months.findIndex((name) => name.test(month)) + 1 : month
  const fields = [year.length === 2 ? `20${year}` : year, monthNumber, day]
  const iso = fields.map((field) => String(field).padStart(2, '0')).join('-')
  return daySchema.safeParse(iso).data
}

/**
 * The day of each row of one file, in the one order that fits them all. Where two orders fit, the
 * period decides, or else that one of them lies in the future.
 */
export function readDays(
  rows: Row[],
  { from = '', to = '9' }: Partial<Period>,
  now: Date,
): string[] {
  const problemAt = (
    index: number,
    problem: Parameters<typeof unreadable>[0],
    values = {},
  ): Error => unreadable(problem, rows[index], { value: rows[index]?.date ?? '', ...values })
  function keep(
    readings: string[][],
    fits: (day: string) => boolean,
    problem: 'badDate' | 'outsidePeriod',
  ): string[][] {
    const kept = readings.filter((days) => days.every(fits))
    if (kept.length > 0) return kept
    throw problemAt(
      Math.max(...readings.map((days) => days.findIndex((day) => !fits(day)))),
      problem,
    )
  }

  const texts = rows.map(({ date = '' }) => date.toLowerCase().replace(clock, ''))
  const all = orders.map((order) => {
    const days = new Map([...new Set(texts)].map((text) => [text, readDay(text, order)]))
    return texts.map((text) => days.get(text) ?? '')
  })
  const possible = keep(
    keep(all, Boolean, 'badDate'),
    (day) => day >= from && day <= to,
    'outsidePeriod',
  )
  const tomorrow = dayOf(new Date(now.getTime() + dayMs))
  const past = possible.filter((days) => days.every((day) => day <= tomorrow))
  const [chosen = [], ...rivals] = past.length > 0 ? past : possible
  for (const rival of rivals) {
    const index = rival.findIndex((day, at) => day !== chosen[at])
    if (index >= 0)
      throw problemAt(index, 'ambiguousDate', { one: chosen[index], other: rival[index] })
  }
  return chosen
}
