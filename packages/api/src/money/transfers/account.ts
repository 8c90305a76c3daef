import { endingOf, type MethodKind, type PaidNumber } from '@snp/contract'
import type { Provider } from '@snp/providers'
import type { Deps } from '../../platform/deps'
import { findLookup } from '../methods/mobile-money'
import { findMethod, lastDigitsOf, providerOfMethod } from '../methods/store'
import { meetProvider, operatorOf } from '../providers'

/** The number or card on the provider's side of a transfer. */
export interface OutsideAccount {
  userId: string
  kind: MethodKind
  lastDigits: string
  sealedAccount: string
  accountDigest: string
  provider: Provider | undefined
  /** Set when it is not linked, and is paid by the name that its operator gave. */
  named?: PaidNumber
}

export async function findLinkedAccount(
  deps: Deps,
  userId: string,
  methodId: string,
): Promise<OutsideAccount | undefined> {
  const method = await findMethod(deps.db, userId, methodId)
  if (!method) return undefined
  return {
    ...method,
    lastDigits: lastDigitsOf(deps.vault, method),
    provider: await providerOfMethod(deps, method),
  }
}

export async function findNamedAccount(
  deps: Deps,
  userId: string,
  lookupId: string,
): Promise<OutsideAccount | undefined> {
  const lookup = await findLookup(deps, { id: lookupId, userId })
  if (!lookup) return undefined
  const { kind, msisdn, holderName } = lookup
  // Only pay a number whose holder is named, since a payout to a mistyped number cannot be undone.
  const operator = holderName ? operatorOf(deps, kind, msisdn) : undefined
  return {
    userId,
    kind,
    lastDigits: endingOf(msisdn),
    sealedAccount: deps.vault.seal(msisdn),
    accountDigest: deps.vault.digest('account', msisdn),
    provider: operator && (await meetProvider(operator, userId)),
    named: { phone: msisdn, holderName, linkPath: null },
  }
}
