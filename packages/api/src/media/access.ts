import { type Db, type MediaOwnerType, type MediaRow, media } from '@snp/db'
import { and, eq, gt, or, type SQL, type SQLWrapper, sql } from 'drizzle-orm'
import type { Viewer } from '../platform/callers'
import { found } from '../platform/refusal'

/** The condition under which a viewer may see the media of the owner whose id is in `ownerId`. */
export type MediaRule = (viewer: Viewer, ownerId: SQLWrapper) => SQL

/** Each domain that owns media supplies the rule of its owner type. */
export type MediaRules = Record<MediaOwnerType, MediaRule>

/** Once media has an owner, that owner's rule alone decides, for the uploader too. */
export async function findVisibleMedia(
  db: Db,
  rules: MediaRules,
  viewer: Viewer,
  key: string,
): Promise<MediaRow> {
  const isOwnUpload = and(eq(media.uploaderId, viewer.id), gt(media.purgeAt, viewer.now))
  const byRule = Object.entries(rules).map(
    ([ownerType, rule]) =>
      sql`(${media.ownerType} = ${ownerType} and (${rule(viewer, media.ownerId)}))`,
  )
  const [row] = await db
    .select()
    .from(media)
    .where(and(eq(media.key, key), or(isOwnUpload, ...byRule)))
  return found(row)
}
