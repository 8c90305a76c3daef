import { accountSupportRoutes } from '@snp/contract/support'
import { writeBooks } from '../../money/ledger/write'
import { readHistory } from '../../money/wallet/history'
import { sendStatement } from '../../money/wallet/statement'
import type { Api } from '../../platform/domain'
import { found } from '../../platform/refusal'
import { logAction, logView, penOf } from '../log'
import { listMembers, readMemberFile } from '../members'
import { proposeOnAccount } from '../proposals'
import { isAccountWaiting } from '../queues'
import { safeguards } from './actions'
import { readAccountFile } from './file'
import { search } from './search'

export function registerAccountSupport({ deps, route }: Api): void {
  route(accountSupportRoutes.find, ({ operator, body }) => search(deps, operator.id, body.text))

  route(accountSupportRoutes.waiting, ({ query }) => listMembers(deps.db, isAccountWaiting, query))

  route(accountSupportRoutes.read, ({ operator, params }) =>
    readAccountFile(deps, operator.id, params.id),
  )

  route(accountSupportRoutes.history, async ({ operator, params: { id }, query }) => {
    const owner = await readMemberFile(deps.db, id)
    await logView(deps, operator.id, 'member.viewed', id)
    const { items, nextCursor } = await readHistory(deps, id, query)
    return { items: items.map((transaction) => ({ ...transaction, owner })), nextCursor }
  })

  route(accountSupportRoutes.statement, async ({ operator, params, body: { reason }, ...call }) => {
    const { id: targetId } = await readMemberFile(deps.db, params.id)
    await logAction(penOf(deps, deps.db), operator.id, 'member.exported', { targetId, reason })
    return sendStatement(deps, targetId, call)
  })

  route(
    accountSupportRoutes.safeguard,
    ({ operator, params: { id }, body: { safeguard, reason } }) =>
      writeBooks(deps, [id], async (books) => {
        found(books.owners.get(id))
        await safeguards[safeguard](books, id)
        await logAction(books, operator.id, `member.${safeguard}`, { targetId: id, reason })
      }),
  )

  route(accountSupportRoutes.propose, async ({ operator, params, body }) => ({
    id: await proposeOnAccount(deps, operator.id, params.id, body),
  }))
}
