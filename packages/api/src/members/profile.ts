import {
  fromInterestMask,
  isPosingAs,
  type Me,
  type ProfileEdit,
  toInterestMask,
  wordsOf,
} from '@snp/contract'
import { type Db, users, violates, wallets } from '@snp/db'
import { eq } from 'drizzle-orm'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'
import { inCommit, tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { found, refuse } from '../platform/refusal'
import { setAvatar } from './avatar'
import { settleHandleChange } from './handles'
import { toPerson } from './person'

export async function readMe(db: Db, id: string): Promise<Me> {
  const [row] = await db
    .select({ user: users, pinHash: wallets.pinHash, pinReset: wallets.pinReset })
    .from(users)
    .innerJoin(wallets, eq(wallets.userId, users.id))
    .where(eq(users.id, id))
  const { user, pinHash, pinReset } = found(row)
  return {
    ...toPerson(user),
    phone: user.phone ?? '',
    bio: user.bio,
    interests: fromInterestMask(user.interestMask),
    status: user.status,
    theme: user.theme,
    language: user.language,
    mutedKinds: user.mutedKinds,
    isPrivate: user.isPrivate,
    isFoundByNumber: user.isFoundByNumber,
    whoMayMessage: user.whoMayMessage,
    whoMayComment: user.whoMayComment,
    termsVersion: user.termsVersion,
    termsAcceptedAt: user.termsAcceptedAt?.toISOString() ?? null,
    hasProfile: user.handle !== null,
    hasPin: pinHash !== null || pinReset !== null,
    createdAt: user.createdAt.toISOString(),
  }
}

/** A field that is left out stays as it is. */
export function saveProfile(deps: Deps, id: string, edit: ProfileEdit): Promise<void> {
  const { handle, displayName, bio, interests, avatarKey } = edit
  return inCommit(deps, async (commit) => {
    const isThis = eq(users.id, id)
    const [before] = await commit.tx.select().from(users).where(isThis).for('no key update')
    if (before?.status !== 'active') throw refuse('account_suspended')
    const hasNewHandle = handle !== undefined && handle !== before.handle
    const hasNewName = displayName !== undefined && displayName !== before.displayName
    const { name: service } = deps.service
    const chosen = [hasNewHandle && handle, hasNewName && displayName]
    if (chosen.some((text) => text && isPosingAs(service, text)))
      throw refuse('poses_as_service', { service })
    const isRenamed = before.handle !== null && (hasNewHandle || hasNewName)
    await commit.tx
      .update(users)
      .set({
        renamedAt: isRenamed ? commit.now : before.renamedAt,
        handle,
        displayName,
        foldedName: displayName && wordsOf(displayName).join(' '),
        bio,
        interestMask: interests && toInterestMask(interests),
      })
      .where(isThis)
      .catch((error: unknown) => {
        throw violates(error, 'users_handle_unique') ? refuse('handle_taken') : error
      })
    if (hasNewHandle) await settleHandleChange(commit, id, { from: before.handle, to: handle })
    if (avatarKey !== undefined && avatarKey !== before.avatarKey) {
      await setAvatar(commit.tx, id, avatarKey)
    }
    tellWatchers(commit, id)
  })
}

/** Changes what only the member sees, and tells their other devices. */
export function saveSettings(
  deps: Deps,
  id: string,
  settings: Pick<PgUpdateSetSource<typeof users>, 'theme' | 'language' | 'mutedKinds'>,
): Promise<void> {
  return inCommit(deps, async (commit) => {
    await commit.tx.update(users).set(settings).where(eq(users.id, id))
    tellWatchers(commit, id, [id])
  })
}
