import type { authRoutes, Language, RouteReply, RouteRequest } from '@snp/contract'
import { sessions, users } from '@snp/db'
import { and, eq, gt } from 'drizzle-orm'
import { announceSignIn } from '../account/devices'
import { secondsAfter } from '../core/clock'
import type { Deps } from '../core/deps'
import { openAccount } from './accounts'
import { codeLifeSeconds, redeemCode } from './codes'
import { createToken, hashToken, startSession } from './sessions'

type Verify = typeof authRoutes.verifyCode

/** The member who signed in with this token no longer ago than a code lasts. */
async function findJustSignedIn(
  { db, clock }: Deps,
  token: string,
): Promise<{ handle: string | null } | undefined> {
  const isRecent = gt(sessions.createdAt, secondsAfter(clock.now(), -codeLifeSeconds))
  const [user] = await db
    .select({ handle: users.handle })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, hashToken(token)), isRecent))
  return user
}

/** With a `clientId` the token follows from the request, so a repeat finds the session it made. */
export async function signIn(
  deps: Deps,
  { phone, code, device, clientId }: RouteRequest<Verify>['body'],
  language: Language,
): Promise<RouteReply<Verify>> {
  const token = clientId
    ? deps.vault.digest('session-token', `${phone} ${code} ${clientId}`)
    : createToken()

  const signedIn = await findJustSignedIn(deps, token)
  if (signedIn) return { token, isNew: signedIn.handle === null }

  await redeemCode(deps, { purpose: 'signIn', phone }, code)
  const user = await openAccount(deps, phone, language)
  await announceSignIn(deps, user.id, await startSession(deps, user.id, token, device))
  return { token, isNew: user.handle === null }
}
