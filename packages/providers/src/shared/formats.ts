import { type Country, countries, say, type Wording } from '@snp/contract'
import type { Order } from '../provider'
import type { NumberForm } from './settings'

/** ASCII letters only: operators answer punctuation and accents with errors. */
const labels = {
  collect: { en: '{service} top up', fr: 'Recharge {service}' },
  payout: { en: '{service} withdrawal', fr: 'Retrait {service}' },
} satisfies Record<Order['direction'], Wording>

const maxLabelLength = 30

/** What the member reads in the operator's prompt and statement. */
export function labelOf({ direction, language, serviceName }: Order): string {
  const words =
    serviceName
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .match(/[a-z0-9]+/gi) ?? []
  return say(labels[direction], language, { service: words.join(' ') })
    .slice(0, maxLabelLength)
    .trim()
}

export function withoutPlus(e164: string): string {
  return e164.slice(1)
}

export function nationalNumber(country: Country, e164: string): string {
  return e164.slice(`+${countries[country].dialCode}`.length)
}

/** For an operator whose form of numbers is a setting, because the sources leave it open. */
export function numberIn(form: NumberForm, country: Country, e164: string): string {
  return form === 'national' ? nationalNumber(country, e164) : withoutPlus(e164)
}

/** A UUID, one-to-one, in 25 letters and digits, for fields that take 30 characters at most. */
export function shorten(uuid: string): string {
  return BigInt(`0x${uuid.replaceAll('-', '')}`)
    .toString(36)
    .padStart(25, '0')
}

/** The UUID that `shorten` made this from, if it could have. */
export function lengthen(short: string): string | null {
  if (!/^[0-9a-z]{25}$/.test(short)) return null
  const value = [...short].reduce(
    (sum, digit) => sum * 36n + BigInt(Number.parseInt(digit, 36)),
    0n,
  )
  const hex = value.toString(16).padStart(32, '0')
  return hex.length > 32 ? null : hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
}

/** Our reference if the reply names what we asked about, and otherwise what it does name. */
export function echoOf(order: Order, asked: string, named?: string): string | undefined {
  return named === asked ? order.reference : named
}
