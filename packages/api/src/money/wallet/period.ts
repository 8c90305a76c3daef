import type { HistoryFilter } from '@snp/contract'
import { and, type Column, gte, lte, type SQL } from 'drizzle-orm'
import { minute, secondsAfter } from '../../platform/clock'

/** A condition on a time, from a filter's `from` and `to`. */
export function isInPeriod(
  time: Column,
  { from, to, utcOffsetMinutes = 0 }: HistoryFilter,
): SQL | undefined {
  const momentOf = (dayOrTime: string, clock: string): Date =>
    dayOrTime.includes('T')
      ? new Date(dayOrTime)
      : secondsAfter(new Date(`${dayOrTime}T${clock}Z`), -utcOffsetMinutes * minute)
  return and(
    from ? gte(time, momentOf(from, '00:00:00.000')) : undefined,
    to ? lte(time, momentOf(to, '23:59:59.999')) : undefined,
  )
}
