import type { Language } from '@snp/contract'
import { type Db, type UserRow, users, wallets } from '@snp/db'
import { and, eq, sql } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { found } from '../platform/refusal'

/**
 * The account of a verified number, made with an empty wallet at first. Its row stays locked for
 * the transaction, so a change of number either precedes a sign-in or finds its session.
 */
export async function openAccount(
  tx: Db,
  now: Date,
  phone: string,
  language: Language,
): Promise<UserRow> {
  const [row] = await tx
    .insert(users)
    .values({ id: uuid(), phone, phoneProvedAt: now, language, createdAt: now })
    .onConflictDoUpdate({ target: users.phone, set: { status: sql`${users.status}` } })
    .returning()
  const user = found(row)
  await tx.insert(wallets).values({ userId: user.id, updatedAt: now }).onConflictDoNothing()
  return user
}

/** An account that got no further than a code: no profile, no PIN and no money. */
export const isBare = sql`(${users.handle} is null and exists (select from ${wallets}
  where ${wallets.userId} = ${users.id} and ${wallets.pinHash} is null and ${wallets.balance} = 0))`

/** Call it only for a confirmed session, since an SMS code alone may be in a stranger's hands. */
export async function noteNumberProved(tx: Db, userId: string, provedAt: Date): Promise<void> {
  const isNewer = sql`coalesce(${users.phoneProvedAt}, 'epoch') < ${provedAt.toISOString()}`
  await tx
    .update(users)
    .set({ phoneProvedAt: provedAt })
    .where(and(eq(users.id, userId), isNewer))
}
