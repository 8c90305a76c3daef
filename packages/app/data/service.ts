import { type Service, serviceRoutes } from '@snp/contract'
import { call } from '../services/http'
import { useRead } from './core/reads'

const freshMs = 3_600_000

/** Who runs this server. Undefined until it has been read once. */
export function useService(): Service | undefined {
  const read = (): Promise<Service> => call(serviceRoutes.read)
  return useRead({ key: ['service'], read, freshMs, isKeptOffline: true }).data
}
