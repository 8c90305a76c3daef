import { handleSchema, peopleRoutes } from '@snp/contract'
import { useQuery } from '@tanstack/react-query'
import { call } from '../../services/http'
import { useSettledText } from '../people/search'

/** Whether the handle as now typed is free. Undefined until known; saving has the last word. */
export function useIsHandleFree(typed: string, current: string): boolean | undefined {
  const settled = useSettledText(typed)
  const handle = handleSchema.safeParse(settled).data ?? current
  const { data } = useQuery({
    queryKey: ['handle', handle],
    queryFn: ({ signal }) => call(peopleRoutes.checkHandle, { params: { handle } }, { signal }),
    enabled: handle !== current,
    staleTime: 0,
  })
  return settled === typed.trim() && handle !== current ? data?.isAvailable : undefined
}
