import { requestRoutes } from '@snp/contract'
import { call } from '../services/http'
import { type List, useList } from './core/lists'
import type { Entry } from './core/overlays'
import { useRead } from './core/reads'
import { acceptMember } from './members'
import { useRelation } from './relations'

/** Kept under the `payees` key, so that every payment marks it as stale. */
const payersKey = ['payees', 'payers']

export function useRecentPayers(): List<Entry> {
  return useList({
    key: [...payersKey, 'recent'],
    read: () => call(requestRoutes.recentPayers),
    accept: acceptMember,
  })
}

/** Whether this member can be asked for money. Only the server knows if she has ever paid. */
export function useMayAsk(id: string): boolean {
  const { followsYou } = useRelation(id)
  const { data } = useRead({
    key: [...payersKey, id, followsYou],
    read: () => call(requestRoutes.payer, { params: { id } }),
    isEnabled: !followsYou,
    freshMs: 0,
  })
  return followsYou || data?.mayBeAsked === true
}
