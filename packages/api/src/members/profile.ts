import {
  foldText,
  fromInterestMask,
  type Me,
  type ProfileForm,
  toInterestMask,
} from '@snp/contract'
import { type Db, users, violates, wallets } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import type { Deps } from '../platform/deps'
import { found, refuse } from '../platform/refusal'
import { setAvatar } from './avatar'
import { toPerson } from './person'

export async function readMe(db: Db, id: string): Promise<Me> {
  const [row] = await db
    .select({ user: users, pinHash: wallets.pinHash })
    .from(users)
    .innerJoin(wallets, eq(wallets.userId, users.id))
    .where(eq(users.id, id))
  const { user, pinHash } = found(row)
  return {
    ...toPerson(user),
    phone: user.phone ?? '',
    bio: user.bio,
    interests: fromInterestMask(user.interestMask),
    status: user.status,
    theme: user.theme,
    language: user.language,
    hasProfile: user.handle !== null,
    hasPin: pinHash !== null,
    createdAt: user.createdAt.toISOString(),
  }
}

export function saveProfile({ db }: Deps, id: string, form: ProfileForm): Promise<void> {
  return db.atomically((tx) => writeProfile(tx, id, form))
}

async function writeProfile(db: Db, id: string, form: ProfileForm): Promise<void> {
  const saved = await db
    .update(users)
    .set({
      handle: form.handle,
      displayName: form.displayName,
      foldedName: foldText(form.displayName),
      bio: form.bio,
      interestMask: toInterestMask(form.interests),
    })
    .where(and(eq(users.id, id), eq(users.status, 'active')))
    .returning({ avatarKey: users.avatarKey })
    .catch((error: unknown) => {
      throw violates(error, 'users_handle_unique') ? refuse('handle_taken') : error
    })
  if (saved.length === 0) throw refuse('account_suspended')
  if (form.avatarKey !== undefined && form.avatarKey !== saved[0]?.avatarKey) {
    await setAvatar(db, id, form.avatarKey)
  }
}
