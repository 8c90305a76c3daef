import { authRoutes } from '@snp/contract'
import { sessions } from '@snp/db'
import { eq } from 'drizzle-orm'
import { endSessions, sweepEndedSessions } from '../../members/sessions'
import { hour } from '../../platform/clock'
import { inCommit } from '../../platform/commit'
import type { Api } from '../../platform/domain'
import { confirmSession } from '../confirmation'
import { sendCode, sweepCodes } from './codes'
import { signIn } from './sign-in'

export function registerSignIn({ deps, route, scheduler }: Api): void {
  route(authRoutes.requestCode, ({ body: { phone }, language, request }) =>
    sendCode(deps, { purpose: 'signIn', phone }, { language, address: request.ip }),
  )

  route(authRoutes.verifyCode, ({ body, language }) => signIn(deps, body, language))

  route(authRoutes.confirm, ({ caller, body }) => confirmSession(deps, caller, body.pin))

  route(authRoutes.signOut, ({ caller }) =>
    inCommit(deps, (commit) =>
      endSessions(commit, caller.id, 'signed_out', eq(sessions.id, caller.sessionId)),
    ),
  )

  scheduler.add({ name: 'sweep-codes', everySeconds: hour, run: () => sweepCodes(deps) })
  scheduler.add({ name: 'sweep-sessions', everySeconds: hour, run: () => sweepEndedSessions(deps) })
}
