import { interestIds, interestLabels, memberRoutes } from '@snp/contract'
import { users } from '@snp/db'
import { eq } from 'drizzle-orm'
import type { Api } from '../platform/domain'
import { onlyPage } from '../platform/paging'
import { markActive } from './lookups'
import { readMe, saveProfile } from './profile'

export function registerMembers({ deps, route }: Api): void {
  route(memberRoutes.interests, async ({ language }) =>
    onlyPage(interestIds.map((id) => ({ id, label: interestLabels[id][language] }))),
  )

  route(memberRoutes.me, async ({ caller }) => {
    await markActive(deps, caller.id)
    return readMe(deps.db, caller.id)
  })

  route(memberRoutes.saveProfile, async ({ caller, body }) => {
    await saveProfile(deps, caller.id, body)
    await markActive(deps, caller.id)
    return readMe(deps.db, caller.id)
  })

  route(memberRoutes.savePreferences, async ({ caller, body }) => {
    await deps.db.update(users).set(body).where(eq(users.id, caller.id))
  })
}
