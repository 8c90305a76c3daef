import { requestRate, requestRoutes } from '@snp/contract'
import { moneyRequests } from '@snp/db'
import { eq } from 'drizzle-orm'
import type { Api } from '../../platform/domain'
import { onlyPage } from '../../platform/paging'
import { spendQuota } from '../../platform/quota'
import { pinTryOf } from '../ledger/pin'
import { closeRequest, payRequest } from './answer'
import { expireRequests } from './changes'
import { createRequest } from './create'
import { mayAsk, readRecentPayers } from './payers'
import { listRequests, readRequest } from './read'
import { remindPayers } from './remind'

export function registerRequests({ deps, route, scheduler }: Api): void {
  scheduler.add({ name: 'expire-requests', everySeconds: 5, run: () => expireRequests(deps) })

  route(requestRoutes.create, async ({ caller, key, body }) => {
    await spendQuota(deps, `request ${caller.id}`, requestRate)
    const ask = { ...body, requesterId: caller.id, attemptKey: key, note: body.note || null }
    return readRequest(deps, caller.id, await createRequest(deps, ask))
  })

  route(requestRoutes.list, ({ caller, query }) => listRequests(deps, caller.id, query))

  route(requestRoutes.read, ({ caller, params }) => readRequest(deps, caller.id, params.id))

  route(requestRoutes.pay, ({ caller, key, params, body }) =>
    payRequest(deps, { ...pinTryOf(caller, body.pin), key, requestId: params.id }),
  )

  route(requestRoutes.remind, async ({ caller, params }) => {
    await remindPayers(deps, caller.id, eq(moneyRequests.id, params.id))
    return readRequest(deps, caller.id, params.id)
  })

  route(requestRoutes.recentPayers, async ({ caller }) =>
    onlyPage(await readRecentPayers(deps.db, caller.id)),
  )

  route(requestRoutes.payer, async ({ caller, params }) => ({
    mayBeAsked: await mayAsk(deps.db, caller.id, params.id),
  }))

  for (const [close, status] of [
    [requestRoutes.decline, 'declined'],
    [requestRoutes.cancel, 'cancelled'],
  ] as const) {
    route(close, async ({ caller, params }) => {
      await closeRequest(deps, caller.id, params.id, status)
      return readRequest(deps, caller.id, params.id)
    })
  }
}
