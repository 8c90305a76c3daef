import { endOfDay } from 'date-fns/endOfDay'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'
import { serverNow, useHasPassed } from '../stores/server'

/** Each is a `YYYY-MM-DD` day, or open. Both are included. */
export interface Days {
  from?: string
  to?: string
}

export function phoneDayOf(time: string | number | Date): string {
  return formatISO(time, { representation: 'date' })
}

/** It draws again at midnight. */
export function usePhoneToday(): string {
  const now = serverNow()
  useHasPassed(endOfDay(now).getTime() + 1)
  return phoneDayOf(now)
}

/** The first and last moments of these days in the phone's zone. */
export function momentsOf({ from, to }: Days): { from?: string; to?: string } {
  return {
    from: from && parseISO(from).toISOString(),
    to: to && endOfDay(parseISO(to)).toISOString(),
  }
}
