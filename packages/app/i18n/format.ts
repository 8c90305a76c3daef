import { currencyLabels, formatNumber } from '@snp/contract'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { parseISO } from 'date-fns/parseISO'
import { serverNow } from '../stores/server'
import { commonStrings } from './common'
import { phoneDayOf } from './days'
import { currentLanguage, keepTogether, translate } from './strings'

// These read the current language, so call them from components that use `useStrings`.

type Time = string | number | Date

const layouts = {
  clock: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  seconds: { hour: '2-digit', minute: '2-digit', second: '2-digit', hourCycle: 'h23' },
  deadline: { day: 'numeric', month: 'long', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'long', year: 'numeric' },
  day: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  fullDate: { weekday: 'long', day: 'numeric', month: 'short', year: 'numeric' },
  /** For a `YYYY-MM-DD` day of the ledger, which must not shift with the phone's zone. */
  ledgerDay: { day: 'numeric', month: 'short', timeZone: 'UTC' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

/** Making a formatter is slow on Hermes, so each is made once. */
const formatters = new Map<string, Intl.DateTimeFormat>()

export function formatTime(time: Time, layout: keyof typeof layouts): string {
  const locale = currentLanguage() === 'fr' ? 'fr-FR' : 'en-GB'
  const formatter =
    formatters.get(locale + layout) ?? new Intl.DateTimeFormat(locale, layouts[layout])
  formatters.set(locale + layout, formatter)
  return formatter.format(new Date(time))
}

export function formatCount(value: number): string {
  return formatNumber(value, currentLanguage())
}

export function currencyLabel(): string {
  return keepTogether(currencyLabels[currentLanguage()], currentLanguage())
}

/** "2,500 XOF" or "2 500 F CFA" */
export function formatMoney(amount: number): string {
  return keepTogether(`${formatCount(amount)} ${currencyLabel()}`, currentLanguage())
}

/** The phone's distance from UTC, in minutes: 60 in Benin. */
export function utcOffsetMinutes(): number {
  return 0 - new Date().getTimezoneOffset()
}

/** Limits and spending count in days of UTC+0, which a phone in another zone is told. */
export function inLedgerDays(text: string): string {
  return utcOffsetMinutes() === 0 ? text : `${text} (UTC+0)`
}

/** "6 Jan 2027, 14:02:07" */
export function formatMoment(time: Time): string {
  return `${formatTime(time, 'date')}, ${formatTime(time, 'seconds')}`
}

/** "7 Jan, 14:02" */
export function formatDayAndClock(time: string): string {
  return `${formatTime(time, 'day')}, ${formatTime(time, 'clock')}`.replaceAll(' ', '\u00a0')
}

/** "14:02", "Yesterday", "Monday", "2 Jan": for rows in a list. `today` is from `usePhoneToday`. */
export function formatWhen(time: Time, today: string): string {
  const daysAgo = differenceInCalendarDays(parseISO(today), time)
  if (daysAgo <= 0) return formatTime(time, 'clock')
  if (daysAgo === 1) return translate(commonStrings, 'yesterday')
  if (daysAgo < 7) return formatTime(time, 'weekday')
  return formatTime(time, daysAgo < 300 ? 'day' : 'date')
}

/** "Today", "Yesterday", "Monday 4 Jan 2027": over the rows of one day. */
export function formatDayHeading(time: Time, today: string): string {
  const daysAgo = differenceInCalendarDays(parseISO(today), time)
  if (daysAgo > 1) return formatTime(time, 'fullDate')
  return translate(commonStrings, daysAgo === 1 ? 'yesterday' : 'today')
}

/** "now", "5 min", "2 h", "3 d", then the date. */
export function formatAge(time: Time): string {
  const minutes = Math.floor((serverNow() - new Date(time).getTime()) / 60_000)
  const hours = Math.floor(minutes / 60)
  if (minutes < 1) return translate(commonStrings, 'justNow')
  if (hours < 1) return translate(commonStrings, 'minutes', { count: minutes })
  if (hours < 24) return translate(commonStrings, 'hours', { count: hours })
  if (hours < 7 * 24) return translate(commonStrings, 'days', { count: Math.floor(hours / 24) })
  return formatWhen(time, phoneDayOf(serverNow()))
}

/** "29:59" */
export function formatDuration(seconds: number): string {
  const whole = Math.max(0, Math.ceil(seconds))
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`
}
