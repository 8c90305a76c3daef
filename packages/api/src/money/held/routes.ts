import { heldRoutes } from '@snp/contract'
import type { Api } from '../../platform/domain'
import { acceptClaim, declineClaim, listClaims } from './claims'
import { cancelHeld } from './end'
import { serveLinkPage } from './link-page'
import { stepDueHeld } from './worker'

export function registerHeld({ app, deps, route, scheduler }: Api): void {
  scheduler.add({ name: 'held-payments', run: () => stepDueHeld(deps) })

  route(heldRoutes.claims, ({ caller, query }) => listClaims(deps, caller.id, query))

  route(heldRoutes.accept, ({ caller, params }) => acceptClaim(deps, caller.id, params.id))

  route(heldRoutes.decline, ({ caller, params }) => declineClaim(deps, caller.id, params.id))

  route(heldRoutes.cancel, ({ caller, params }) => cancelHeld(deps, caller.id, params.id))

  serveLinkPage(app, deps)
}
