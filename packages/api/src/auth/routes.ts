import { authRoutes } from '@snp/contract'
import { sessions } from '@snp/db'
import { eq } from 'drizzle-orm'
import { hour } from '../core/clock'
import type { Api } from '../core/domain'
import { sendCode, sweepCodes } from './codes'
import { endSessions } from './sessions'
import { signIn } from './sign-in'

export function registerAuth({ deps, route, scheduler }: Api): void {
  route(authRoutes.requestCode, ({ body: { phone }, language, request }) =>
    sendCode(deps, { purpose: 'signIn', phone }, { language, address: request.ip }),
  )

  route(authRoutes.verifyCode, ({ body, language }) => signIn(deps, body, language))

  route(authRoutes.signOut, async ({ caller }) => {
    await endSessions(deps, eq(sessions.id, caller.sessionId))
  })

  scheduler.add({ name: 'sweep-codes', everySeconds: hour, run: () => sweepCodes(deps) })
}
