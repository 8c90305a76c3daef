import { hash, verify } from '@node-rs/argon2'
import type { RouteReply, RouteRequest } from '@snp/contract'
import type { operatorRoutes } from '@snp/contract/support'
import { type OperatorRow, operatorSessions, operators } from '@snp/db'
import { and, eq, gt, isNull, lt, lte } from 'drizzle-orm'
import { TOTP } from 'otpauth'
import { createToken, hashToken } from '../members/sessions'
import type { Operator } from '../platform/callers'
import { hour, minute, secondsAfter } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { spendQuota } from '../platform/quota'
import { refuse } from '../platform/refusal'
import { logAction, penOf } from './log'

type SignIn = typeof operatorRoutes.signIn

const sessionSeconds = 8 * hour
const signInRates = {
  address: { max: 60, perSeconds: 15 * minute },
  // Counted only past the password, so that a stranger cannot lock an operator out.
  codes: { max: 10, perSeconds: hour },
}

async function spendCode(deps: Deps, operator: OperatorRow, code: string): Promise<void> {
  if (deps.isSampleOperatorCode?.(operator.name, code)) return
  await spendQuota(deps, `operator-codes ${operator.id}`, signInRates.codes)
  const totp = new TOTP({ secret: deps.vault.open(operator.sealedTotpSecret) })
  const timestamp = deps.clock.now().getTime()
  const drift = totp.validate({ token: code, timestamp, window: 1 })
  if (drift === null) throw refuse('wrong_sign_in')

  const step = totp.counter({ timestamp }) + drift
  const spent = await deps.db
    .update(operators)
    .set({ lastTotpStep: step })
    .where(and(eq(operators.id, operator.id), lt(operators.lastTotpStep, step)))
    .returning({ id: operators.id })
  if (spent.length === 0) throw refuse('code_used')
}

export async function signInOperator(
  deps: Deps,
  { name, password, code }: RouteRequest<SignIn>['body'],
  address: string,
): Promise<RouteReply<SignIn>> {
  const { db, clock } = deps
  await spendQuota(deps, `operator-sign-ins ${address}`, signInRates.address)
  const [operator] = await db
    .select()
    .from(operators)
    .where(and(eq(operators.name, name), isNull(operators.disabledAt)))
  // Hash a password for an unknown name too, so that timing does not reveal which names exist.
  const isRight = operator ? await verify(operator.passwordHash, password) : !(await hash(password))
  if (!operator || !isRight) throw refuse('wrong_sign_in')
  await spendCode(deps, operator, code)

  const token = createToken()
  const expiresAt = secondsAfter(clock.now(), sessionSeconds)
  await db.atomically(async (tx) => {
    // Check the password hash again: an `operator reset` a moment ago could not end this new
    // session.
    const [current] = await tx
      .select()
      .from(operators)
      .where(eq(operators.id, operator.id))
      .for('share')
    if (current?.passwordHash !== operator.passwordHash) throw refuse('wrong_sign_in')
    await tx.delete(operatorSessions).where(lte(operatorSessions.expiresAt, clock.now()))
    await tx
      .insert(operatorSessions)
      .values({ tokenHash: hashToken(token), operatorId: operator.id, expiresAt })
    await logAction(penOf(deps, tx), operator.id, 'signed_in')
  })
  return { token, expiresAt: expiresAt.toISOString() }
}

export async function findOperator(
  { db, clock }: Deps,
  token: string | undefined,
): Promise<Operator | null> {
  const [operator] = await db
    .select({ id: operators.id, name: operators.name, tokenHash: operatorSessions.tokenHash })
    .from(operatorSessions)
    .innerJoin(operators, eq(operators.id, operatorSessions.operatorId))
    .where(
      and(
        eq(operatorSessions.tokenHash, hashToken(token ?? '')),
        gt(operatorSessions.expiresAt, clock.now()),
        isNull(operators.disabledAt),
      ),
    )
  return operator ?? null
}

export function signOutOperator(deps: Deps, { id, tokenHash }: Operator): Promise<void> {
  return deps.db.atomically(async (tx) => {
    await tx.delete(operatorSessions).where(eq(operatorSessions.tokenHash, tokenHash))
    await logAction(penOf(deps, tx), id, 'signed_out')
  })
}
