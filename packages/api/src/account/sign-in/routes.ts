import { authRoutes } from '@snp/contract'
import { sessions } from '@snp/db'
import { eq } from 'drizzle-orm'
import { endSessions } from '../../members/sessions'
import { hour } from '../../platform/clock'
import { inCommit } from '../../platform/commit'
import type { Api } from '../../platform/domain'
import { sendCode, sweepCodes } from './codes'
import { signIn } from './sign-in'

export function registerSignIn({ deps, route, scheduler }: Api): void {
  route(authRoutes.requestCode, ({ body: { phone }, language, request }) =>
    sendCode(deps, { purpose: 'signIn', phone }, { language, address: request.ip }),
  )

  route(authRoutes.verifyCode, ({ body, language }) => signIn(deps, body, language))

  route(authRoutes.signOut, ({ caller }) =>
    inCommit(deps, (commit) => endSessions(commit, eq(sessions.id, caller.sessionId))),
  )

  scheduler.add({ name: 'sweep-codes', everySeconds: hour, run: () => sweepCodes(deps) })
}
