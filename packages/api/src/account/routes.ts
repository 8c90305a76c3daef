import { accountRoutes } from '@snp/contract'
import { type CodeSubject, redeemCode, sendCode } from '../auth/codes'
import { minute } from '../core/clock'
import type { Api } from '../core/domain'
import { onlyPage } from '../core/paging'
import { refuse } from '../core/refusal'
import { readMe } from '../me/profile'
import { deleteAccount } from './deletion'
import { listSessions, revokeSession } from './devices'
import { eraseDeletedMembers } from './erasure'
import { cancelPinReset, readPinReset, resetPin } from './pin-reset'
import { sendResetNotices, sweepResets } from './reset-notices'

export function registerAccount({ deps, route, scheduler }: Api): void {
  async function resetSubjectOf(userId: string): Promise<CodeSubject> {
    const { phone, hasPin } = await readMe(deps.db, userId)
    if (!hasPin) throw refuse('pin_required')
    return { purpose: 'resetPin', phone }
  }

  route(accountRoutes.sessions, async ({ caller }) => onlyPage(await listSessions(deps.db, caller)))

  route(accountRoutes.revokeSession, ({ caller, params, body }) =>
    revokeSession(deps, caller, params.id, body.pin),
  )

  route(accountRoutes.requestResetCode, async ({ caller, language, request }) =>
    sendCode(deps, await resetSubjectOf(caller.id), { language, address: request.ip }),
  )

  route(accountRoutes.resetPin, async ({ caller, body }) => {
    await redeemCode(deps, await resetSubjectOf(caller.id), body.code)
    const reset = await resetPin(deps, caller, body.pin)
    await sendResetNotices(deps, caller.id)
    return reset
  })

  route(accountRoutes.pinReset, async ({ caller }) => ({ reset: await readPinReset(deps, caller) }))

  route(accountRoutes.cancelPinReset, ({ caller }) => cancelPinReset(deps, caller))

  route(accountRoutes.deleteAccount, ({ caller, body }) => deleteAccount(deps, caller.id, body.pin))

  scheduler.add({ name: 'erase-members', everySeconds: 10, run: () => eraseDeletedMembers(deps) })
  scheduler.add({
    name: 'pin-resets',
    everySeconds: minute,
    async run() {
      await sweepResets(deps)
      await sendResetNotices(deps)
    },
  })
}
