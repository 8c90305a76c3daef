import { handleSchema, peopleRoutes } from '@snp/contract'
import { useRead } from '../../data/core/reads'
import { call } from '../../services/http'
import { useSettledText } from '../people/search'

/** Whether the handle as now typed is free. Undefined until known; saving has the last word. */
export function useIsHandleFree(typed: string, current: string): boolean | undefined {
  const settled = useSettledText(typed)
  const handle = handleSchema.safeParse(settled).data ?? current
  const { data } = useRead({
    key: ['handle', handle],
    read: () => call(peopleRoutes.checkHandle, { params: { handle } }),
    isEnabled: handle !== current,
    freshMs: 0,
  })
  return settled === typed.trim() && handle !== current ? data?.isAvailable : undefined
}

/** A free handle made from the name as it was last typed. */
export function useSuggestedHandle(typedName: string, isEnabled: boolean): string | undefined {
  const name = useSettledText(typedName)
  const { data } = useRead({
    key: ['handle', 'for', name],
    read: () => call(peopleRoutes.suggestHandle, { query: { name } }),
    isEnabled: isEnabled && name !== '',
    skipsCatchUp: true,
  })
  return isEnabled ? (data?.handle ?? undefined) : undefined
}
