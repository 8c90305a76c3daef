import { type Db, media, posts, postThumbnails, transactions } from '@snp/db'
import { and, eq, inArray, isNotNull, notExists, sql } from 'drizzle-orm'
import { readThumbnail } from '../../media'
import type { Deps } from '../../platform/deps'

/** Copies a paid post's first picture for its receipts. Safe to repeat. */
export async function keepThumbnail({ db, files }: Deps, postId: string): Promise<void> {
  const kept = db.select().from(postThumbnails).where(eq(postThumbnails.postId, postId))
  const [first] = await db
    .select({ key: media.key })
    .from(media)
    .where(and(eq(media.ownerType, 'post'), eq(media.ownerId, postId), notExists(kept)))
    .orderBy(media.position)
    .limit(1)
  const picture = first && (await readThumbnail(files, first.key))
  if (picture) await db.insert(postThumbnails).values({ postId, picture }).onConflictDoNothing()
}

/** Takes a deleted member's pictures and words off the receipts of her posts. */
export async function eraseKeepsakes(tx: Db, authorId: string): Promise<void> {
  const own = tx.select({ id: posts.id }).from(posts).where(eq(posts.authorId, authorId))
  await tx.delete(postThumbnails).where(inArray(postThumbnails.postId, own))
  await tx
    .update(transactions)
    .set({ sealedCaption: null, version: sql`${transactions.version} + 1` })
    .where(and(inArray(transactions.postId, own), isNotNull(transactions.sealedCaption)))
}
