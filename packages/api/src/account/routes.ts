import { accountRoutes, dayOf, memberRoutes, type Rate } from '@snp/contract'
import { noteNumberProved } from '../members/accounts'
import { readMe } from '../members/profile'
import { readOwnSession } from '../members/sessions'
import { pinTryOf } from '../money/ledger/pin'
import { writeBooks } from '../money/ledger/write'
import type { Caller } from '../platform/callers'
import { day } from '../platform/clock'
import { onPool } from '../platform/deps'
import type { Api } from '../platform/domain'
import { asDownload } from '../platform/http/download'
import { onlyPage } from '../platform/paging'
import { spendQuota } from '../platform/quota'
import { refuse } from '../platform/refusal'
import { streamDataCopy } from './data-copy'
import { deleteAccount } from './deletion'
import { listSessions, revokeSession } from './devices'
import { eraseDeletedMembers } from './erasure'
import { askForHelp } from './help'
import { askForNumberChange, cancelNumberChange, finishDueNumberChanges } from './number'
import { changePin, requireUncommon, setFirstPin } from './pin-choice'
import { cancelPinReset, finishDueResets, requireResettable, startReset } from './pin-reset'
import type { CodeSubject } from './sign-in/code-limits'
import { redeemCode, sendCode } from './sign-in/codes'
import { readStanding, readWalletRow } from './standing'

/** These codes go to any number that a member types. */
const numberCodeRate: Rate = { max: 5, perSeconds: day }
const dataCopyRate: Rate = { max: 5, perSeconds: day }

function registerPins({ deps, route, scheduler }: Api): void {
  /** Refuses first, so that no code is sent or spent for a reset that cannot be made. */
  async function resetSubjectOf({ id, sessionId, isConfirmed }: Caller): Promise<CodeSubject> {
    const { db, clock } = deps
    const [{ phone }, wallet] = await Promise.all([readMe(db, id), readWalletRow(db, id)])
    if (!wallet.pinHash && !wallet.pinReset) throw refuse('pin_required')
    if (!phone) throw refuse('reset_needs_support')
    await requireResettable(db, clock.now(), wallet, { id: sessionId, isConfirmed })
    return { purpose: 'resetPin', phone }
  }

  route(memberRoutes.setPin, ({ caller, body }) => {
    requireUncommon(deps, body.pin)
    return setFirstPin(deps, caller, body.pin)
  })

  route(memberRoutes.changePin, ({ caller, body }) => {
    requireUncommon(deps, body.pin)
    return changePin(deps, pinTryOf(caller, body.currentPin), body.pin)
  })

  route(accountRoutes.requestResetCode, async ({ caller, language, request }) =>
    sendCode(deps, await resetSubjectOf(caller), { language, address: request.ip }),
  )

  route(accountRoutes.resetPin, async ({ caller, body }) => {
    requireUncommon(deps, body.pin)
    await redeemCode(deps, await resetSubjectOf(caller), body.code)
    return writeBooks(deps, [caller.id], async (books) => {
      const session = await readOwnSession(books.tx, caller)
      if (session.isConfirmed) await noteNumberProved(books.tx, caller.id, books.now)
      return startReset(books, session, body.pin)
    })
  })

  route(accountRoutes.pinReset, ({ caller }) => readStanding(deps, caller))

  route(accountRoutes.cancelPinReset, ({ caller }) => cancelPinReset(deps, caller))

  scheduler.add({ name: 'pin-resets', run: () => finishDueResets(deps) })
}

function registerNumbers({ deps, route, scheduler }: Api): void {
  route(accountRoutes.requestNumberCode, async ({ caller, body: { phone }, language, request }) => {
    if ((await readMe(deps.db, caller.id)).phone === phone) throw refuse('number_unchanged')
    await spendQuota(deps, `number-codes ${caller.id}`, numberCodeRate)
    await sendCode(deps, { purpose: 'changeNumber', phone }, { language, address: request.ip })
  })

  route(accountRoutes.proveNumber, async ({ caller, body: { code } }) => {
    const { phone } = await readMe(deps.db, caller.id)
    await redeemCode(deps, { purpose: 'signIn', phone: phone ?? '' }, code)
    await noteNumberProved(deps.db, caller.id, deps.clock.now())
  })

  route(accountRoutes.changeNumber, ({ caller, body }) => askForNumberChange(deps, caller, body))

  route(accountRoutes.cancelNumberChange, ({ caller }) => cancelNumberChange(deps, caller))

  scheduler.add({ name: 'number-changes', run: () => finishDueNumberChanges(deps) })
}

export function registerAccount(api: Api): void {
  const { deps, route, scheduler } = api
  registerPins(api)
  registerNumbers(api)

  route(accountRoutes.standing, ({ caller }) => readStanding(deps, caller))

  route(accountRoutes.askForHelp, ({ caller, body }) => askForHelp(deps, caller, body))

  route(accountRoutes.sessions, async ({ caller }) =>
    onlyPage(await listSessions(deps.db, caller.id, caller.sessionId)),
  )

  route(accountRoutes.revokeSession, ({ caller, params, body }) =>
    revokeSession(deps, caller, params.id, body?.pin),
  )

  route(accountRoutes.copyOfData, async ({ caller, reply }) => {
    await spendQuota(deps, `data-copy ${caller.id}`, dataCopyRate)
    const name = `snp-data-${dayOf(deps.clock.now())}.json`
    return asDownload(reply, name, 'application/json', streamDataCopy(deps, caller.id))
  })

  route(accountRoutes.deleteAccount, ({ caller, body }) =>
    deleteAccount(deps, pinTryOf(caller, body.pin)),
  )

  scheduler.add({
    name: 'erase-members',
    everySeconds: 10,
    run: () => eraseDeletedMembers(onPool(deps, 'background')),
  })
}
