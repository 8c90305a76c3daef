import { type Service, serviceRoutes } from '@snp/contract'
import { call } from '../services/http'
import { useRead } from './core/reads'
import { markStale } from './core/stale'
import { meKey } from './me'

const key = ['service']
const freshMs = 3_600_000

/** Who runs this server. Undefined until it has been read once. */
export function useService(): Service | undefined {
  const read = (): Promise<Service> => call(serviceRoutes.read)
  return useRead({ key, read, freshMs, isKeptOffline: true }).data
}

/** A refusal means that the terms have changed again, so both are read anew either way. */
export async function acceptTerms(termsVersion: string): Promise<void> {
  await call(serviceRoutes.acceptTerms, { body: { termsVersion } }).finally(() =>
    Promise.all([markStale(meKey), markStale(key)]),
  )
}
