import { type LinkedMethod, methodRoutes } from '@snp/contract'
import { queryOptions } from '@tanstack/react-query'
import { showDone } from '../../components/toasts'
import { translate } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import { changeCached } from '../../provider/query/change'
import { keptOffline, queryClient } from '../../provider/query/client'
import { refresh } from '../../provider/query/refresh'
import { call } from '../../services/http'
import { labelOfLinked } from './method-row'
import { methodStrings } from './strings'

export const methodsQuery = queryOptions({
  queryKey: ['methods'],
  queryFn: async () => (await call(methodRoutes.list)).items,
  ...keptOffline,
})

export const methodOptionsQuery = queryOptions({
  queryKey: ['method-options'],
  queryFn: async () => (await call(methodRoutes.options)).items,
})

function withoutMethod(id: string): LinkedMethod[] {
  return queryClient.getQueryData(methodsQuery.queryKey)?.filter((method) => method.id !== id) ?? []
}

/** Shows a new method in the list, and returns to the screen that wanted it. */
export function finishLinking(method: LinkedMethod): void {
  queryClient.setQueryData(methodsQuery.queryKey, [method, ...withoutMethod(method.id)])
  void refresh(methodsQuery.queryKey)
  showDone(translate(methodStrings, 'done', { name: labelOfLinked(method) }))
  goBack()
}

export async function removeMethod(id: string): Promise<void> {
  await call(methodRoutes.remove, { params: { id } })
  changeCached(methodsQuery.queryKey, () => withoutMethod(id))
}
