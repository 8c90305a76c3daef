import {
  dismissRate,
  followRate,
  interestIds,
  muteRate,
  peopleRoutes,
  toInterestMask,
} from '@snp/contract'
import { users } from '@snp/db'
import { eq } from 'drizzle-orm'
import { isHandleFree } from '../members/handles'
import { readMe } from '../members/profile'
import { hour } from '../platform/clock'
import type { Api } from '../platform/domain'
import { onlyPage } from '../platform/paging'
import { spendQuota } from '../platform/quota'
import { sweepRankedLists } from '../platform/ranked-lists'
import { workOffBacklog } from '../platform/search-backlog'
import { block, type RemoveBetween, readBlocked, unblock } from './blocks'
import { matchAddressBook } from './by-number'
import { acceptDueRequests, acceptFollower, follow } from './follows'
import { suggestHandle } from './handle-suggestion'
import { readFollowRequests, readPeopleList } from './lists'
import { readMuted, setMuting } from './mutes'
import { changePair, setRelation } from './pair'
import { savePrivacy } from './privacy'
import { readProfile } from './profile'
import { searchPeople } from './search'
import { readNameQuery, refoldNames } from './search-terms'
import { dismiss, type ReadPictures, readSuggestions, undoDismissal } from './suggestions'

export async function registerPeople(
  api: Api,
  readPictures: ReadPictures,
  removals: RemoveBetween[],
): Promise<void> {
  const { deps, route, scheduler } = api
  const { db } = deps
  await workOffBacklog(api, 'member', refoldNames)
  scheduler.add({
    name: 'sweep-suggestions',
    everySeconds: hour,
    run: () => sweepRankedLists(deps),
  })
  scheduler.add({ name: 'accept-due-follows', everySeconds: 5, run: () => acceptDueRequests(deps) })

  route(peopleRoutes.discover, ({ caller, query: { q, interest, ...page } }) => {
    const wanted = { ...page, interestMask: toInterestMask(interest ? [interest] : interestIds) }
    return q
      ? searchPeople(deps, caller.id, { ...wanted, name: readNameQuery(q) })
      : readSuggestions(deps, caller.id, wanted, readPictures)
  })

  route(peopleRoutes.matchNumbers, async ({ caller, body }) =>
    onlyPage(await matchAddressBook(deps, caller.id, body.phones)),
  )

  route(peopleRoutes.dismiss, async ({ caller, params }) => {
    await spendQuota(deps, `dismiss ${caller.id}`, dismissRate)
    await dismiss(db, caller.id, params.id)
  })

  route(peopleRoutes.undoDismissal, ({ caller, params }) => undoDismissal(db, caller.id, params.id))

  route(peopleRoutes.profile, ({ caller, params }) =>
    readProfile(db, caller.id, eq(users.id, params.id)),
  )

  route(peopleRoutes.profileByHandle, ({ caller, params }) =>
    readProfile(db, caller.id, eq(users.handle, params.handle)),
  )

  route(peopleRoutes.list, ({ caller, params: { id, list }, query: { q, ...page } }) =>
    readPeopleList(db, caller.id, {
      ...page,
      ownerId: id,
      list,
      name: q ? readNameQuery(q) : undefined,
    }),
  )

  route(peopleRoutes.checkHandle, async ({ caller, params }) => ({
    isAvailable: await isHandleFree(deps, caller.id, params.handle),
  }))

  route(peopleRoutes.suggestHandle, async ({ caller, query }) => ({
    handle: await suggestHandle(deps, caller.id, query.name),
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

  route(peopleRoutes.followRequests, ({ caller, query }) =>
    readFollowRequests(db, caller.id, query),
  )

  route(peopleRoutes.acceptFollower, ({ caller, params }) =>
    acceptFollower(deps, caller.id, params.id),
  )

  route(peopleRoutes.declineFollower, ({ caller, params }) =>
    changePair(deps, caller.id, params.id, (pair) => setRelation(pair, { asksYou: false })),
  )

  route(peopleRoutes.mute, async ({ caller, params, body }) => {
    await spendQuota(deps, `mute ${caller.id}`, muteRate)
    return setMuting(deps, caller.id, params.id, body)
  })

  route(peopleRoutes.muted, ({ caller, query }) => readMuted(db, caller.id, query))

  route(peopleRoutes.block, ({ caller, params }) => block(deps, caller.id, params.id, removals))

  route(peopleRoutes.unblock, ({ caller, params }) => unblock(deps, caller.id, params.id))

  route(peopleRoutes.savePrivacy, async ({ caller, body }) => {
    await savePrivacy(deps, caller.id, body)
    if (body.isPrivate === false) await acceptDueRequests(deps)
    return readMe(db, caller.id)
  })

  route(peopleRoutes.blocked, ({ caller, query }) => readBlocked(db, caller.id, query))
}
