import { authRoutes } from '@snp/contract'
import { sessions } from '@snp/db'
import { eq } from 'drizzle-orm'
import { announceSignIn } from '../account/devices'
import { hour } from '../core/clock'
import type { Api } from '../core/domain'
import { openAccount } from './accounts'
import { redeemCode, sendCode, sweepCodes } from './codes'
import { endSessions, startSession } from './sessions'

export function registerAuth({ deps, route, scheduler }: Api): void {
  route(authRoutes.requestCode, ({ body: { phone }, language, request }) =>
    sendCode(deps, { purpose: 'signIn', phone }, { language, address: request.ip }),
  )

  route(authRoutes.verifyCode, async ({ body: { phone, code, device }, language }) => {
    await redeemCode(deps, { purpose: 'signIn', phone }, code)
    const user = await openAccount(deps, phone, language)
    const { id, token } = await startSession(deps, user.id, device)
    await announceSignIn(deps, user.id, id)
    return { token, isNew: user.handle === null }
  })

  route(authRoutes.signOut, async ({ caller }) => {
    await endSessions(deps, eq(sessions.id, caller.sessionId))
  })

  scheduler.add({ name: 'sweep-codes', everySeconds: hour, run: () => sweepCodes(deps) })
}
