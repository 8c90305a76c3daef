import { disputeRoutes } from '@snp/contract'
import type { Api } from '../../platform/domain'
import { openDispute } from './disputes'

export function registerDisputes({ deps, route }: Api): void {
  route(disputeRoutes.open, ({ caller, params, body }) =>
    openDispute(deps, caller.id, params.id, body),
  )
}
