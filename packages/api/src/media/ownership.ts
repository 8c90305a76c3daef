import type { Media, MediaType } from '@snp/contract'
import { type Db, type MediaOwnerType, media, uploads } from '@snp/db'
import { and, eq, gt, inArray, type SQL, type SQLWrapper, sql } from 'drizzle-orm'
import { refuse } from '../platform/refusal'
import { toMedia } from './views'

export interface Attachment {
  uploaderId: string
  ownerType: MediaOwnerType
  ownerId: string
  keys: string[]
  /** What this owner accepts. */
  types: readonly MediaType[]
  /** In the order of `keys`. */
  altTexts?: string[]
}

/** A `purgeAt` in the distant past. Media that has it can never be attached or served again. */
export const released = new Date(0)

/**
 * Gives a member's unused uploads an owner, and returns them in the order of `keys`.
 * Call it inside the owner's transaction, so that a refusal undoes both.
 */
export async function attachMedia(tx: Db, attachment: Attachment): Promise<Media[]> {
  const { uploaderId, ownerType, ownerId, keys, types, altTexts = [] } = attachment
  if (keys.length === 0) return []
  const place = sql`array_position(${sql.param(keys)}::uuid[], ${media.key})`
  const rows = await tx
    .update(media)
    .set({
      ownerType,
      ownerId,
      purgeAt: null,
      position: place,
      altText: sql`coalesce((${sql.param(altTexts)}::text[])[${place}], '')`,
    })
    .where(
      and(inArray(media.key, keys), eq(media.uploaderId, uploaderId), gt(media.purgeAt, released)),
    )
    .returning()
  if (rows.length < keys.length) {
    throw refuse('media_unavailable', {
      keys: keys.filter((key) => !rows.some((row) => row.key === key)),
    })
  }
  if (rows.some(({ type }) => !types.includes(type))) throw refuse('media_wrong_type')
  return rows.sort((one, other) => one.position - other.position).map(toMedia)
}

export async function releaseWhere(db: Db, which: SQL | undefined): Promise<void> {
  await db
    .update(media)
    .set({ ownerType: null, ownerId: null, purgeAt: released, compactAt: null })
    .where(which)
}

/** Stops serving these owners' media at the commit. The sweep then removes the files. */
export function releaseMedia(
  db: Db,
  ownerType: MediaOwnerType,
  ownerIds: string[] | SQLWrapper,
): Promise<void> {
  return releaseWhere(db, and(eq(media.ownerType, ownerType), inArray(media.ownerId, ownerIds)))
}

/** Releases everything that a member uploaded, attached or not, whole or in part. */
export async function releaseMediaOfMember(db: Db, uploaderId: string): Promise<void> {
  await db.update(uploads).set({ purgeAt: released }).where(eq(uploads.uploaderId, uploaderId))
  await releaseWhere(db, eq(media.uploaderId, uploaderId))
}
