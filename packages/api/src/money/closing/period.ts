import { dayOf } from '@snp/contract'
import type { Period } from '@snp/contract/support'
import { day, secondsAfter } from '../../platform/clock'

/** The first moment of some UTC days, and the first after them. */
export function boundsOf({ from, to }: Period): { start: string; end: string } {
  return { start: new Date(from).toISOString(), end: secondsAfter(new Date(to), day).toISOString() }
}

export function daysOf({ from, to }: Period): string[] {
  const length = (Date.parse(to) - Date.parse(from)) / (day * 1000) + 1
  return Array.from({ length }, (_, index) => dayOf(secondsAfter(new Date(from), index * day)))
}
