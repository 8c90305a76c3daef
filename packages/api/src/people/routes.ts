import { dismissRate, followRate, interestIds, peopleRoutes, toInterestMask } from '@snp/contract'
import { users } from '@snp/db'
import { eq } from 'drizzle-orm'
import { isHandleFree } from '../members/lookups'
import { readMe } from '../members/profile'
import { hour } from '../platform/clock'
import type { Api } from '../platform/domain'
import { spendQuota } from '../platform/quota'
import { block, readBlocked, unblock } from './blocks'
import { changePair, follow, setRelation } from './follows'
import { readPeopleList } from './lists'
import { savePrivacy } from './privacy'
import { readProfile } from './profile'
import { searchPeople } from './search'
import { toSearchText } from './search-terms'
import { dismiss, readSuggestions, sweepSuggestionLists } from './suggestions'

export function registerPeople({ deps, route, scheduler }: Api): void {
  const { db } = deps
  scheduler.add({
    name: 'sweep-suggestions',
    everySeconds: hour,
    run: () => sweepSuggestionLists(deps),
  })

  route(peopleRoutes.discover, ({ caller, query: { q = '', interest, ...page } }) => {
    const text = toSearchText(q)
    const interestMask = toInterestMask(interest ? [interest] : interestIds)
    return text
      ? searchPeople(db, caller.id, { ...page, interestMask, text })
      : readSuggestions(deps, caller.id, { ...page, interestMask })
  })

  route(peopleRoutes.dismiss, async ({ caller, params }) => {
    await spendQuota(deps, `dismiss ${caller.id}`, dismissRate)
    await dismiss(db, caller.id, params.id)
  })

  route(peopleRoutes.profile, ({ caller, params }) =>
    readProfile(db, caller.id, eq(users.id, params.id)),
  )

  route(peopleRoutes.profileByHandle, ({ caller, params }) =>
    readProfile(db, caller.id, eq(users.handle, params.handle)),
  )

  route(peopleRoutes.list, ({ caller, params: { id, list }, query: { q = '', ...page } }) =>
    readPeopleList(db, caller.id, { ...page, ownerId: id, list, text: toSearchText(q) }),
  )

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

  route(peopleRoutes.savePrivacy, async ({ caller, body }) => {
    await savePrivacy(deps, caller.id, body)
    return readMe(db, caller.id)
  })

  route(peopleRoutes.blocked, ({ caller, query }) => readBlocked(db, caller.id, query))
}
