import { sendRoutes } from '@snp/contract'
import type { Api } from '../../platform/domain'
import { pinTryOf } from '../ledger/pin'
import { sendBack } from './send-back'

export function registerRefunds({ deps, route }: Api): void {
  route(sendRoutes.sendBack, ({ caller, key, params, body }) =>
    sendBack(deps, { ...body, ...pinTryOf(caller, body.pin), key, receiptId: params.id }),
  )
}
