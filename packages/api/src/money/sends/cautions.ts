import { type Cautions, lookOf, type Payee } from '@snp/contract'
import { users } from '@snp/db'
import { and, eq, ne } from 'drizzle-orm'
import { isVisibleTo } from '../../members/visibility'
import { day, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { found } from '../../platform/refusal'
import { isContactOf } from './payees'

const recentSeconds = 7 * day

export async function readCautions(
  { db, clock }: Deps,
  payerId: string,
  payee: Payee,
): Promise<Cautions> {
  const [[user], known] = await Promise.all([
    db.select().from(users).where(eq(users.id, payee.id)),
    db
      .select({ handle: users.handle, displayName: users.displayName })
      .from(users)
      .where(and(isContactOf(payerId), ne(users.id, payee.id), isVisibleTo(payerId))),
  ])
  const { createdAt, renamedAt } = found(user)
  const recently = secondsAfter(clock.now(), -recentSeconds)
  const lastPaidAt = new Date(payee.lastPaidAt ?? 0)
  const [nameLook, handleLook] = [lookOf(payee.displayName), lookOf(payee.handle)]
  const namesake = known.find(
    ({ displayName, handle }) =>
      lookOf(displayName) === nameLook || lookOf(handle ?? '') === handleLook,
  )
  return {
    isNew: createdAt > recently,
    wasRenamed: renamedAt !== null && renamedAt > recently && renamedAt > lastPaidAt,
    namesake: namesake?.handle ?? null,
  }
}
