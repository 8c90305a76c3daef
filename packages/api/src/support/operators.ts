import { randomBytes } from 'node:crypto'
import { hash } from '@node-rs/argon2'
import { type Db, type OperatorRow, operatorSessions, operators, proposals } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import { Secret, TOTP } from 'otpauth'
import { v7 as uuid } from 'uuid'
import type { Deps } from '../platform/deps'
import { logAction, penOf } from './log'

/** The command line has these without a whole server. */
export type OperatorDeps = Pick<Deps, 'clock' | 'vault'> & { db: Db }

/** Shown once, and never readable again. */
export interface Credentials {
  password: string
  totp: TOTP
}

/** The password is never chosen by a person, so it is never weak or used elsewhere. */
export function makeCredentials(name: string): Credentials {
  return {
    password: randomBytes(18).toString('base64url'),
    totp: new TOTP({ issuer: 'SNP support', label: name, secret: new Secret({ size: 20 }) }),
  }
}

async function toStored(
  { vault }: OperatorDeps,
  { password, totp }: Credentials,
): Promise<Pick<OperatorRow, 'passwordHash' | 'sealedTotpSecret'>> {
  // The library's default is Argon2id.
  return { passwordHash: await hash(password), sealedTotpSecret: vault.seal(totp.secret.base32) }
}

/** False when the name is taken. */
export async function addOperator(
  deps: OperatorDeps,
  name: string,
  credentials: Credentials,
): Promise<boolean> {
  const stored = await toStored(deps, credentials)
  return deps.db.atomically(async (tx) => {
    const [added] = await tx
      .insert(operators)
      .values({ id: uuid(), name, ...stored, createdAt: deps.clock.now() })
      .onConflictDoNothing()
      .returning()
    if (added) await logAction(penOf(deps, tx), added.id, 'operator.added')
    return added !== undefined
  })
}

/** The account may have been in other hands, so its sessions end and its proposals are dropped. */
function retireCredentials(
  deps: OperatorDeps,
  name: string,
  change: Partial<OperatorRow>,
  action: 'operator.reset' | 'operator.disabled',
): Promise<boolean> {
  return deps.db.atomically(async (tx) => {
    const [row] = await tx.update(operators).set(change).where(eq(operators.name, name)).returning()
    if (!row) return false
    await tx.delete(operatorSessions).where(eq(operatorSessions.operatorId, row.id))
    await tx
      .update(proposals)
      .set({ state: 'rejected', sealedPhone: null })
      .where(and(eq(proposals.proposerId, row.id), eq(proposals.state, 'pending')))
    await logAction(penOf(deps, tx), row.id, action)
    return true
  })
}

/** Also enables a disabled operator. False when there is no such name. */
export async function resetOperator(
  deps: OperatorDeps,
  name: string,
  credentials: Credentials,
): Promise<boolean> {
  const change = { ...(await toStored(deps, credentials)), lastTotpStep: 0, disabledAt: null }
  return retireCredentials(deps, name, change, 'operator.reset')
}

export function disableOperator(deps: OperatorDeps, name: string): Promise<boolean> {
  return retireCredentials(deps, name, { disabledAt: deps.clock.now() }, 'operator.disabled')
}

export function listOperators({
  db,
}: OperatorDeps): Promise<Pick<OperatorRow, 'name' | 'disabledAt'>[]> {
  return db
    .select({ name: operators.name, disabledAt: operators.disabledAt })
    .from(operators)
    .orderBy(operators.name)
}
