import type { Direction, FailureReason } from '@snp/contract'
import type { Balance, Failure, Holder, Order, Provider, Silence } from '../provider'
import { causeOf, isUnsent } from './fault'

/** A call that moves no money. It rejects unless the credential that it tries works. */
export interface Probe {
  subject: string
  /** The direction that needs the credential, if only one does. */
  direction?: Direction
  run(): Promise<unknown>
}

export interface RealProvider extends Provider {
  probes: Probe[]
  /** The settings without which it cannot pay out. */
  payoutNeeds?: string
}

/** A provider whose calls may throw. */
export interface Adapter extends Omit<RealProvider, 'probe' | 'balances'> {
  balances?: Partial<Record<Direction, () => Promise<number>>>
}

const maxCauseLength = 160

export function unknown(cause: string): Silence {
  return { state: 'unknown', cause }
}

/** Failures that the member could fix in a top-up. In a payout the payer is the service, not her. */
const payerReasons: FailureReason[] = ['low_funds', 'expired', 'wrong_code']

/** A definite failure, with a reason that suits its direction. `said` is the operator's own. */
export function failed(
  { direction }: Order,
  reason: FailureReason,
  ...said: (string | null | undefined)[]
): Failure {
  // An operator's words may quote the member's number.
  const words = said
    .filter(Boolean)
    .join(' ')
    .replace(/\d{8,}/g, '…')
    .replace(/\p{C}/gu, ' ')
  const cause = words.slice(0, maxCauseLength)
  if (direction === 'collect' || !payerReasons.includes(reason)) {
    return { state: 'failed', reason, cause }
  }
  const ourFault = reason === 'low_funds' ? 'float' : undefined
  return { state: 'failed', reason: 'provider_error', cause, ourFault }
}

/** Entries for a table of an operator's codes. */
export function meaning(reason: FailureReason, codes: number[]): [string, FailureReason][] {
  return codes.map((code) => [String(code), reason])
}

export function holderNamed(...parts: (string | null | undefined)[]): Holder {
  const name = parts.join(' ').replace(/\s+/g, ' ').trim()
  return name ? { state: 'found', name } : unknown('look-up: the reply has no name')
}

function toUnknown(error: unknown): Silence {
  return unknown(causeOf(error))
}

function reportBalance(read?: () => Promise<number>): (() => Promise<Balance>) | undefined {
  const toBalance = (amount: number): Balance => ({ state: 'known', amount: Math.floor(amount) })
  return read && (() => read().then(toBalance, toUnknown))
}

/** Makes a provider of an adapter: every fault becomes a report. */
export function defineProvider(adapter: Adapter): RealProvider {
  const { submit, check, lookUpHolder, probes, balances } = adapter
  return {
    ...adapter,
    submit: (order) =>
      submit(order).catch((error: unknown) =>
        isUnsent(error) ? failed(order, 'provider_error', causeOf(error)) : toUnknown(error),
      ),
    check: (order) => check(order).catch(toUnknown),
    lookUpHolder: lookUpHolder && ((msisdn) => lookUpHolder(msisdn).catch(toUnknown)),
    probe(wanted) {
      const needed = probes.filter(({ direction = wanted }) => direction === wanted)
      const runs = Promise.all(needed.map(({ run }) => run()))
      return runs.then(() => ({ state: 'answered' }), toUnknown)
    },
    balances: {
      collect: reportBalance(balances?.collect),
      payout: reportBalance(balances?.payout),
    },
  }
}
