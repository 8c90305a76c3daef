import type { Language } from '@snp/contract'
import { type Db, type UserRow, users, wallets } from '@snp/db'
import { v7 as uuid } from 'uuid'
import { found } from '../platform/refusal'

/** The account of a verified number, made with an empty wallet at first. Call it in a transaction. */
export async function openAccount(
  tx: Db,
  now: Date,
  phone: string,
  language: Language,
): Promise<UserRow> {
  const [row] = await tx
    .insert(users)
    .values({ id: uuid(), phone, language, createdAt: now })
    .onConflictDoUpdate({ target: users.phone, set: { language } })
    .returning()
  const user = found(row)
  await tx.insert(wallets).values({ userId: user.id, updatedAt: now }).onConflictDoNothing()
  return user
}
