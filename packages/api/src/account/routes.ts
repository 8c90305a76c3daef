import { accountRoutes, memberRoutes } from '@snp/contract'
import { raiseVersions } from '../members/lookups'
import { readMe } from '../members/profile'
import { changePin, pinTryOf, setFirstPin } from '../money/ledger/pin'
import { writeBooks } from '../money/ledger/write'
import { minute } from '../platform/clock'
import type { Api } from '../platform/domain'
import { onlyPage } from '../platform/paging'
import { refuse } from '../platform/refusal'
import { deleteAccount } from './deletion'
import { listSessions, revokeSession } from './devices'
import { eraseDeletedMembers } from './erasure'
import { cancelPinReset, readPinReset, resetPin } from './pin-reset'
import { sendResetNotices, sweepResets } from './reset-notices'
import { type CodeSubject, redeemCode, sendCode } from './sign-in/codes'

export function registerAccount({ deps, route, scheduler }: Api): void {
  async function resetSubjectOf(userId: string): Promise<CodeSubject> {
    const { phone, hasPin } = await readMe(deps.db, userId)
    if (!hasPin) throw refuse('pin_required')
    return { purpose: 'resetPin', phone }
  }

  route(memberRoutes.setPin, ({ caller, body }) =>
    writeBooks(deps, [caller.id], async (books) => {
      setFirstPin(books, caller.id, body.pin)
      await raiseVersions(books.tx, [caller.id])
    }),
  )

  route(memberRoutes.changePin, ({ caller, body }) =>
    writeBooks(deps, [caller.id], (books) =>
      changePin(books, pinTryOf(caller, body.currentPin), body.pin),
    ),
  )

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

  route(accountRoutes.deleteAccount, ({ caller, body }) =>
    deleteAccount(deps, pinTryOf(caller, body.pin)),
  )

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
