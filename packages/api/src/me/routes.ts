import { interestIds, interestLabels, memberRoutes } from '@snp/contract'
import { users } from '@snp/db'
import { eq } from 'drizzle-orm'
import type { Api } from '../core/domain'
import { onlyPage } from '../core/paging'
import { changePin, setFirstPin } from '../ledger/pin'
import { writeBooks } from '../ledger/write'
import { markActive } from '../people/members'
import { readMe, saveProfile } from './profile'

export function registerMe({ deps, route }: Api): void {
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

  route(memberRoutes.setPin, ({ caller, body }) =>
    writeBooks(deps, [caller.id], (books) => setFirstPin(books, caller.id, body.pin)),
  )

  route(memberRoutes.changePin, ({ caller, body }) =>
    writeBooks(deps, [caller.id], (books) => changePin(books, caller.id, body)),
  )
}
