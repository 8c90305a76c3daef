import { type Media, mediaPath } from '@snp/contract'
import { type Db, type MediaOwnerType, type MediaRow, media } from '@snp/db'
import { and, eq, sql } from 'drizzle-orm'

export function toMedia(row: MediaRow): Media {
  const { key, type, width, height, durationSec, sizeBytes, placeholder, altText, fileName } = row
  const url = mediaPath(key)
  const facts = { width, height, durationSec, sizeBytes, placeholder, altText, fileName }
  return {
    key,
    type,
    url,
    ...facts,
    ...(type === 'image' && row.variants.main && { isMoving: true }),
  }
}

/** The media of many owners in one query, by owner id, each list in the order it was attached. */
export async function readMediaOf(
  db: Db,
  ownerType: MediaOwnerType,
  ownerIds: string[],
): Promise<Map<string, Media[]>> {
  const byOwner = new Map<string, Media[]>(ownerIds.map((id) => [id, []]))
  if (ownerIds.length === 0) return byOwner
  const rows = await db
    .select()
    .from(media)
    .where(
      and(
        eq(media.ownerType, ownerType),
        sql`${media.ownerId} = any(${sql.param(ownerIds)}::uuid[])`,
      ),
    )
    .orderBy(media.position)
  for (const row of rows) byOwner.get(row.ownerId ?? '')?.push(toMedia(row))
  return byOwner
}
