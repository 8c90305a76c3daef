import { sendRoutes } from '@snp/contract'
import { findByNumbers } from '../../people/by-number'
import type { Api } from '../../platform/domain'
import { onlyPage } from '../../platform/paging'
import { found, refuse } from '../../platform/refusal'
import { holdForNumber } from '../held/open'
import { pinTryOf } from '../ledger/pin'
import { namedPayoutKindOf } from '../methods/mobile-money'
import { readCautions } from './cautions'
import type { ReadOffers } from './for-post'
import { readContacts, readPayee } from './payees'
import { createSender } from './sender'

export function registerSends({ deps, route }: Api, readOffers: ReadOffers): void {
  const send = createSender(deps, readOffers)

  route(sendRoutes.send, async ({ caller, key, body }) => {
    const { phone, recipientId, postId, amount, note, pin } = body
    const order = { key, amount, postId, note: note || null, ...pinTryOf(caller, pin) }
    if (phone && postId) throw refuse('invalid_request', { field: 'postId' })
    if (phone) return holdForNumber(deps, { phone, ...order })
    return send({ recipientId: found(recipientId), ...order })
  })

  route(sendRoutes.lookUpNumber, async ({ caller, body: { phone } }) => {
    const [member] = await findByNumbers(deps, caller.id, [phone])
    return {
      payee: member ? await readPayee(deps, caller.id, member.id) : null,
      payoutKind: await namedPayoutKindOf(deps, caller.id, phone),
    }
  })

  route(sendRoutes.contacts, async ({ caller }) => onlyPage(await readContacts(deps, caller.id)))

  route(sendRoutes.payee, async ({ caller, params }) => {
    const payee = await readPayee(deps, caller.id, params.id)
    return { ...payee, cautions: await readCautions(deps, caller.id, payee) }
  })
}
