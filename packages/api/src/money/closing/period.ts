import type { Period } from '@snp/contract/support'
import { day, secondsAfter } from '../../platform/clock'

/** The first moment of some UTC days, and the first after them. */
export function boundsOf({ from, to }: Period): { start: string; end: string } {
  return { start: new Date(from).toISOString(), end: secondsAfter(new Date(to), day).toISOString() }
}
