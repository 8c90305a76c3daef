import {
  type HolderLookup,
  type LinkedMethod,
  type MethodOption,
  methodRoutes,
} from '@snp/contract'
import { call } from '../services/http'
import { type List, type ListSource, useList } from './core/lists'
import { type Entry, showInList } from './core/overlays'
import { markGone } from './core/presence'
import { type Loading, useRead } from './core/reads'
import { markStale } from './core/stale'

export const methodsList: ListSource<LinkedMethod, LinkedMethod & Entry> = {
  key: ['methods', 'linked'],
  read: () => call(methodRoutes.list),
  accept: (method) => ({ ...method, needs: [method.id] }),
  isKeptOffline: true,
}

export function useMethods(): List<LinkedMethod> {
  return useList(methodsList)
}

export function useMethodOptions(): Loading<MethodOption[]> {
  return useRead({
    key: ['methods', 'options'],
    read: async () => (await call(methodRoutes.options)).items,
  })
}

/**
 * Asks the operator who holds this number. Look-ups are rate limited, so a reconnect does not
 * repeat it.
 */
export function useLookup(msisdn: string): Loading<HolderLookup> {
  return useRead({
    key: ['holder', msisdn],
    read: () => call(methodRoutes.lookUp, { body: { msisdn } }),
    skipsCatchUp: true,
  })
}

export function showLinked(method: LinkedMethod): void {
  showInList(methodsList.key, methodsList.accept(method))
  void markStale(methodsList.key)
}

export async function removeMethod(id: string): Promise<void> {
  await call(methodRoutes.remove, { params: { id } })
  markGone(id)
}
