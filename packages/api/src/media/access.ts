import { type MediaOwnerType, type MediaRow, media, users } from '@snp/db'
import { and, eq, gt, or, type SQL, type SQLWrapper, sql } from 'drizzle-orm'
import type { Api } from '../core/domain'
import { found } from '../core/refusal'
import { isSelfOrVisibleTo } from '../people/visibility'

/** The condition under which a viewer may see the media of the owner whose id is in `ownerId`. */
export type MediaRule = (viewerId: string, ownerId: SQLWrapper) => SQL

/** Each domain sets the rule of its owner type. Without one, nobody sees that type's media. */
export type MediaRules = Partial<Record<MediaOwnerType, MediaRule>>

export const maySeeAvatar: MediaRule = (viewerId, ownerId) =>
  sql`exists (select from ${users} where ${users.id} = ${ownerId} and ${isSelfOrVisibleTo(viewerId)})`

/** Once media has an owner, that owner's rule alone decides, for the uploader too. */
export async function findVisibleMedia(
  { deps, mediaRules }: Api,
  viewerId: string,
  key: string,
): Promise<MediaRow> {
  const isOwnUpload = and(eq(media.uploaderId, viewerId), gt(media.purgeAt, deps.clock.now()))
  const byRule = Object.entries(mediaRules).map(
    ([ownerType, rule]) =>
      sql`(${media.ownerType} = ${ownerType} and (${rule(viewerId, media.ownerId)}))`,
  )
  const [row] = await deps.db
    .select()
    .from(media)
    .where(and(eq(media.key, key), or(isOwnUpload, ...byRule)))
  return found(row)
}
