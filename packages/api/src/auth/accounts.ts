import type { Language } from '@snp/contract'
import { type UserRow, users, wallets } from '@snp/db'
import { v7 as uuid } from 'uuid'
import type { Deps } from '../core/deps'
import { found } from '../core/refusal'

/** The account of a verified number, made with an empty wallet on its first sign-in. */
export function openAccount(
  { db, clock }: Deps,
  phone: string,
  language: Language,
): Promise<UserRow> {
  const now = clock.now()
  return db.atomically(async (tx) => {
    const [row] = await tx
      .insert(users)
      .values({ id: uuid(), phone, language, createdAt: now })
      .onConflictDoUpdate({ target: users.phone, set: { language } })
      .returning()
    const user = found(row)
    await tx.insert(wallets).values({ userId: user.id, updatedAt: now }).onConflictDoNothing()
    return user
  })
}
