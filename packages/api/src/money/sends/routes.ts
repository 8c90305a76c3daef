import { sendRoutes } from '@snp/contract'
import type { Api } from '../../platform/domain'
import { onlyPage } from '../../platform/paging'
import { pinTryOf } from '../ledger/pin'
import { readCautions } from './cautions'
import { readContacts, readPayee } from './payees'
import { createSender } from './sender'

export function registerSends({ deps, route }: Api): void {
  const send = createSender(deps)

  route(sendRoutes.send, ({ caller, key, body }) =>
    send({ ...body, ...pinTryOf(caller, body.pin), key, note: body.note || null }),
  )

  route(sendRoutes.contacts, async ({ caller }) => onlyPage(await readContacts(deps, caller.id)))

  route(sendRoutes.payee, async ({ caller, params }) => {
    const payee = await readPayee(deps, caller.id, params.id)
    return { ...payee, cautions: await readCautions(deps, caller.id, payee) }
  })
}
