import { countryOf, type Language, type MethodKind, providerReturnPath } from '@snp/contract'
import type { Provider } from '@snp/providers'
import pTimeout from 'p-timeout'
import type { Deps } from '../platform/deps'
import { maxCallSeconds } from '../platform/http/app'

export async function meetProvider(provider: Provider, memberId: string): Promise<Provider> {
  return (await provider.forMember?.(memberId)) ?? provider
}

export function providerNamed({ providers }: Deps, id: string | null): Provider | undefined {
  return providers.find((provider) => provider.id === id)
}

export function operatorOf(
  { providers }: Deps,
  kind: MethodKind,
  msisdn: string,
): Provider | undefined {
  const country = countryOf(msisdn)
  return providers.find((each) => each.kind === kind && country && each.countries.includes(country))
}

export function returnUrlOf({ publicUrl }: Deps, language: Language, reference: string): string {
  return `${publicUrl}${providerReturnPath}${language}/${reference}`
}

/** A call that throws or hangs proves nothing about the money, so it counts as silence. */
export async function askProvider<Answer>(
  { log }: Deps,
  call: () => Promise<Answer>,
): Promise<Answer | { state: 'unknown'; cause: string }> {
  try {
    return await pTimeout(call(), { milliseconds: maxCallSeconds * 1000 })
  } catch (error) {
    // Log only the error's name, since an HTTP client's error holds the request's keys and numbers.
    const cause = error instanceof Error ? error.name : 'Error'
    log.warn({ cause }, 'provider call failed')
    return { state: 'unknown', cause }
  }
}
