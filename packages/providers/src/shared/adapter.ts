import type { FailureReason } from '@snp/contract'
import type { Holder, Order, Provider, Report } from '../provider'
import { causeOf, isUnsent } from './fault'

/** Calls that move no money, by the credential that they try. Each rejects unless it works. */
export type Probes = Record<string, () => Promise<unknown>>

export interface RealProvider extends Provider {
  probes: Probes
}

export function unknown(cause: string): { state: 'unknown'; cause: string } {
  return { state: 'unknown', cause }
}

/** These tell a member to fund or approve, which in a payout is no part of theirs. */
const payerReasons: FailureReason[] = ['low_funds', 'expired', 'wrong_code']

/** A definite failure, with a reason that suits its direction. */
export function failed({ direction }: Order, reason: FailureReason): Report {
  const isOurs = direction === 'payout' && payerReasons.includes(reason)
  return { state: 'failed', reason: isOurs ? 'provider_error' : reason }
}

export function holderNamed(...parts: (string | null | undefined)[]): Holder {
  const name = parts.join(' ').replace(/\s+/g, ' ').trim()
  return name ? { state: 'found', name } : unknown('look-up: the reply has no name')
}

/** Makes a provider of an adapter whose calls may throw: every fault becomes a report. */
export function defineProvider(adapter: RealProvider): RealProvider {
  const { submit, check, lookUpHolder, refusesRepeats } = adapter
  const toUnknown = (error: unknown): ReturnType<typeof unknown> => unknown(causeOf(error))
  return {
    ...adapter,
    submit: (order) =>
      submit(order).catch((error: unknown) =>
        // Where an order may be sent again, an earlier try could have arrived.
        isUnsent(error) && !refusesRepeats ? failed(order, 'provider_error') : toUnknown(error),
      ),
    check: (order) => check(order).catch(toUnknown),
    lookUpHolder: lookUpHolder && ((msisdn) => lookUpHolder(msisdn).catch(toUnknown)),
  }
}
