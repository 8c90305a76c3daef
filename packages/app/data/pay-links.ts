import { type PayLinkOwner, payLinkRoutes } from '@snp/contract'
import { call } from '../services/http'
import { useRead } from './core/reads'

/** For someone who is signed out. Once signed in, she reads the member as a payee. */
export function usePayLinkOwner(id = ''): PayLinkOwner | undefined {
  return useRead({
    key: ['pay-link', id],
    read: () => call(payLinkRoutes.owner, { params: { id } }),
    isEnabled: id !== '',
  }).data
}
