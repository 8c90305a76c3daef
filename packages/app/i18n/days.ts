import { endOfDay } from 'date-fns/endOfDay'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'
import { useEffect } from 'react'
import { create } from 'zustand'
import { serverNow, useServer } from '../stores/server'

/** A phone's timers stand still while it sleeps, so one long wait for midnight would end late. */
const dayCheckMs = 5_000

/** Each is a `YYYY-MM-DD` day, or open. Both are included. */
export interface Days {
  from?: string
  to?: string
}

export function phoneDayOf(time: string | number | Date): string {
  return formatISO(time, { representation: 'date' })
}

const useDay = create(() => ({ today: phoneDayOf(serverNow()) }))

/** The component is drawn again at midnight. */
export function usePhoneToday(): string {
  return useDay(({ today }) => today)
}

/** The one timer that moves `usePhoneToday` on, so that the rows of a list need none. */
export function useMidnights(): void {
  useEffect(() => {
    const check = (): void => useDay.setState({ today: phoneDayOf(serverNow()) })
    check()
    const timer = setInterval(check, dayCheckMs)
    const stopFollowing = useServer.subscribe(check)
    return () => {
      clearInterval(timer)
      stopFollowing()
    }
  }, [])
}

/** The first and last moments of these days in the phone's zone. */
export function momentsOf({ from, to }: Days): { from?: string; to?: string } {
  return {
    from: from && parseISO(from).toISOString(),
    to: to && endOfDay(parseISO(to)).toISOString(),
  }
}
