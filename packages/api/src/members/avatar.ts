import { type Db, users } from '@snp/db'
import { eq, sql } from 'drizzle-orm'
import { attachMedia, type MediaRule, releaseMedia } from '../media'
import { isSelfOrVisibleTo } from './visibility'

export const maySeeAvatar: MediaRule = (viewer, ownerId) =>
  sql`exists (select from ${users} where ${users.id} = ${ownerId} and ${isSelfOrVisibleTo(viewer.id)})`

/** Replaces or removes an avatar, in a transaction that already holds the member's row. */
export async function setAvatar(tx: Db, memberId: string, key: string | null): Promise<void> {
  await releaseMedia(tx, 'avatar', [memberId])
  await attachMedia(tx, {
    uploaderId: memberId,
    ownerType: 'avatar',
    ownerId: memberId,
    keys: key ? [key] : [],
    types: ['image'],
  })
  await tx.update(users).set({ avatarKey: key }).where(eq(users.id, memberId))
}
