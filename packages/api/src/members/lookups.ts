import { type Db, users } from '@snp/db'
import { and, eq, inArray, isNotNull, lt, type SQL, sql } from 'drizzle-orm'
import { hour, secondsAfter } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { refuse } from '../platform/refusal'

export function requireOther(callerId: string, memberId: string): void {
  if (callerId === memberId) throw refuse('not_yourself')
}

/** The id, if it is that of a member with a profile, whoever they have blocked. */
export async function findMemberId(db: Db, id: string): Promise<string | undefined> {
  const [member] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), isNotNull(users.handle)))
  return member?.id
}

/** Every change to follows, blocks and counts holds this lock. Sorted, so that none deadlocks. */
export async function lockMembers(tx: Db, ids: string[]): Promise<void> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ids))
    .orderBy(users.id)
    .for('no key update')
}

/**
 * Makes a block or suspension wait for this commit, so that it also removes what the member is
 * adding.
 */
export async function holdMember(tx: Db, id: string): Promise<void> {
  const [member] = await tx
    .select({ status: users.status })
    .from(users)
    .where(eq(users.id, id))
    .for('share')
  if (member?.status !== 'active') throw refuse('account_suspended')
}

/** For a change that members' replies show but that is stored outside their rows, such as a block. */
export async function raiseVersions(tx: Db, ids: string[]): Promise<void> {
  await tx
    .update(users)
    .set({ version: sql`${users.version} + 1` })
    .where(inArray(users.id, ids))
}

/** Notes activity for the ranking of suggestions, with at most one write an hour. */
export async function markActive({ db, clock }: Deps, id: string): Promise<void> {
  const now = clock.now()
  await db
    .update(users)
    .set({ activeAt: now })
    .where(
      and(eq(users.id, id), isNotNull(users.handle), lt(users.activeAt, secondsAfter(now, -hour))),
    )
}

export function interestMaskOf(memberId: string): SQL<number> {
  return sql`(select interest_mask from users me where me.id = ${memberId})`
}
