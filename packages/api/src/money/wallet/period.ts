import type { HistoryFilter } from '@snp/contract'
import { and, type Column, gte, lte, type SQL } from 'drizzle-orm'
import { minute, secondsAfter } from '../../platform/clock'

/** The first and last moments of a filter's `from` and `to`. */
export function periodOf({ from, to, utcOffsetMinutes = 0 }: HistoryFilter): {
  first?: Date
  last?: Date
} {
  const momentOf = (dayOrTime: string, clock: string): Date =>
    dayOrTime.includes('T')
      ? new Date(dayOrTime)
      : secondsAfter(new Date(`${dayOrTime}T${clock}Z`), -utcOffsetMinutes * minute)
  return {
    first: from ? momentOf(from, '00:00:00.000') : undefined,
    last: to ? momentOf(to, '23:59:59.999') : undefined,
  }
}

export function isInPeriod(time: Column, filter: HistoryFilter): SQL | undefined {
  const { first, last } = periodOf(filter)
  return and(first && gte(time, first), last && lte(time, last))
}
