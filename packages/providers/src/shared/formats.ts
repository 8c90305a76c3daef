import { say, type Wording } from '@snp/contract'
import type { Order } from '../provider'

/** ASCII letters only: operators answer punctuation and accents with errors. */
const labels = {
  collect: { en: 'SNP top up', fr: 'Recharge SNP' },
  payout: { en: 'SNP withdrawal', fr: 'Retrait SNP' },
} satisfies Record<Order['direction'], Wording>

/** What the member reads in the operator's prompt and statement. */
export function labelOf({ direction, language }: Order): string {
  return say(labels[direction], language)
}

export function withoutPlus(e164: string): string {
  return e164.slice(1)
}

/** A UUID, one-to-one, in 25 letters and digits, for fields that take 30 characters at most. */
export function shorten(uuid: string): string {
  return BigInt(`0x${uuid.replaceAll('-', '')}`)
    .toString(36)
    .padStart(25, '0')
}

/** Our reference if the reply names what we asked about, and otherwise what it does name. */
export function echoOf(order: Order, asked: string, named?: string): string | undefined {
  return named === asked ? order.reference : named
}
