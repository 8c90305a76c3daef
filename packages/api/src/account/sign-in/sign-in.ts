import type { authRoutes, Language, RouteReply, RouteRequest } from '@snp/contract'
import { sessions, users } from '@snp/db'
import { and, eq, gt } from 'drizzle-orm'
import { isBare, noteNumberProved, openAccount } from '../../members/accounts'
import { createToken, hashToken, startSession } from '../../members/sessions'
import { recordTerms } from '../../members/terms'
import { secondsAfter } from '../../platform/clock'
import { inCommit } from '../../platform/commit'
import type { Deps } from '../../platform/deps'
import { found, refuse } from '../../platform/refusal'
import { announceSignIn } from '../devices'
import { codeLifeSeconds, tryCode } from './codes'

type Verify = typeof authRoutes.verifyCode

/** The member who signed in with this token no longer ago than a code lasts. */
async function findJustSignedIn(
  { db, clock }: Deps,
  token: string,
): Promise<{ handle: string | null; isConfirmed: boolean } | undefined> {
  const isRecent = gt(sessions.createdAt, secondsAfter(clock.now(), -codeLifeSeconds))
  const [user] = await db
    .select({ handle: users.handle, isConfirmed: sessions.isConfirmed })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, hashToken(token)), isRecent))
  return user
}

/** With a `retrySecret`, the token is derived from the request, so a repeat finds the same session. */
export async function signIn(
  deps: Deps,
  { phone, code, device, retrySecret, termsVersion }: RouteRequest<Verify>['body'],
  language: Language,
): Promise<RouteReply<Verify>> {
  const { clock, vault } = deps
  const token = retrySecret
    ? vault.digest('session-token', `${phone} ${code} ${retrySecret}`)
    : createToken()

  // One commit: a code is never spent without its session, nor a session made without its alert.
  const outcome = await inCommit(deps, async (commit) => {
    const { tx, now } = commit
    const problem = await tryCode({ db: tx, vault, clock }, { purpose: 'signIn', phone }, code)
    if (problem) return { problem }
    const user = await openAccount(tx, now, phone, language)
    const hasNothing = (await tx.$count(users, and(eq(users.id, user.id), isBare))) > 0
    if (hasNothing) await noteNumberProved(tx, user.id, now)
    // Only a new account accepts the terms here. For an existing one, the code may be in a
    // stranger's hands.
    if (hasNothing && termsVersion === deps.service.termsVersion)
      await recordTerms(commit, user.id, termsVersion)
    const session = await startSession(commit, {
      userId: user.id,
      token,
      device,
      isConfirmed: hasNothing,
    })
    await announceSignIn(commit, session)
    return { user: { handle: user.handle, isConfirmed: session.isConfirmed } }
  })

  const user = outcome.user ?? (await findJustSignedIn(deps, token))
  if (!user) throw refuse(found(outcome.problem))
  return { token, isNew: user.handle === null, isConfirmed: user.isConfirmed }
}
