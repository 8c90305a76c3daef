import {
  interestIds,
  interestLabels,
  type Me,
  memberRoutes,
  type ProfileEdit,
  payLinkRoutes,
  serviceRoutes,
} from '@snp/contract'
import { day } from '../platform/clock'
import { inCommit } from '../platform/commit'
import type { Api } from '../platform/domain'
import { onlyPage } from '../platform/paging'
import { refuse } from '../platform/refusal'
import { sweepHandles } from './handles'
import { markActive } from './lookups'
import { readPayLinkOwner } from './pay-links'
import { readMe, saveProfile, saveSettings } from './profile'
import { recordTerms } from './terms'

export function registerMembers({ deps, route, scheduler }: Api): void {
  route(memberRoutes.interests, async ({ language }) =>
    onlyPage(interestIds.map((id) => ({ id, label: interestLabels[id][language] }))),
  )

  route(serviceRoutes.read, async () => deps.service)

  route(payLinkRoutes.owner, ({ params }) => readPayLinkOwner(deps.db, params.id))

  route(serviceRoutes.acceptTerms, async ({ caller, body: { termsVersion } }) => {
    if (termsVersion !== deps.service.termsVersion) throw refuse('terms_changed')
    await inCommit(deps, (commit) => recordTerms(commit, caller.id, termsVersion))
  })

  route(memberRoutes.me, async ({ caller }) => {
    if (caller.isConfirmed) await markActive(deps, caller.id)
    return readMe(deps.db, caller.id)
  })

  async function save(id: string, edit: ProfileEdit): Promise<Me> {
    await saveProfile(deps, id, edit)
    await markActive(deps, id)
    return readMe(deps.db, id)
  }

  route(memberRoutes.saveProfile, ({ caller, body }) => save(caller.id, body))

  route(memberRoutes.editProfile, ({ caller, body }) => save(caller.id, body))

  route(memberRoutes.savePreferences, ({ caller, body }) => saveSettings(deps, caller.id, body))

  scheduler.add({ name: 'sweep-handles', everySeconds: day, run: () => sweepHandles(deps) })
}
