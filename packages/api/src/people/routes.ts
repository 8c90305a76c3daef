import { followRate, peopleRoutes } from '@snp/contract'
import type { Api } from '../core/domain'
import { spendQuota } from '../core/quota'
import { block, readBlocked, unblock } from './blocks'
import { changePair, follow, setRelation } from './follows'
import { isHandleFree } from './members'

export function registerPeople({ deps, route }: Api): void {
  const { db } = deps

  route(peopleRoutes.checkHandle, async ({ caller, params }) => ({
    isAvailable: await isHandleFree(db, caller.id, params.handle),
  }))

  route(peopleRoutes.follow, async ({ caller, params }) => {
    await spendQuota(deps, `follow ${caller.id}`, followRate)
    return follow(deps, caller.id, params.id)
  })

  route(peopleRoutes.unfollow, ({ caller, params }) =>
    changePair(deps, caller.id, params.id, (pair) => setRelation(pair, { isFollowing: false })),
  )

  route(peopleRoutes.removeFollower, ({ caller, params }) =>
    changePair(deps, caller.id, params.id, (pair) => setRelation(pair, { followsYou: false })),
  )

  route(peopleRoutes.block, ({ caller, params }) => block(deps, caller.id, params.id))

  route(peopleRoutes.unblock, ({ caller, params }) => unblock(deps, caller.id, params.id))

  route(peopleRoutes.blocked, ({ caller, query }) => readBlocked(db, caller.id, query))
}
