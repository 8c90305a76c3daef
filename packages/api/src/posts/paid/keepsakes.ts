import { type Db, media, posts, postThumbnails, transactions } from '@snp/db'
import { and, eq, inArray, isNotNull, not, notExists, or, type SQL, sql } from 'drizzle-orm'
import { readThumbnail } from '../../media'
import type { Deps } from '../../platform/deps'

export const wasPaid = sql`exists (select from ${transactions} where ${transactions.postId} = ${posts.id})`

/**
 * Copies the first picture of these posts for their receipts. Safe to repeat. A post's pictures never
 * change, so this waits until a receipt is opened or the post goes, and no payment waits for a file.
 */
export async function keepThumbnails({ db, files }: Deps, which: SQL | undefined): Promise<void> {
  const kept = db.select().from(postThumbnails).where(eq(postThumbnails.postId, posts.id))
  const firsts = await db
    .selectDistinctOn([posts.id], { postId: posts.id, key: media.key })
    .from(posts)
    .innerJoin(media, and(eq(media.ownerType, 'post'), eq(media.ownerId, posts.id)))
    .where(and(which, notExists(kept)))
    .orderBy(posts.id, media.position)
  for (const { postId, key } of firsts) {
    const picture = await readThumbnail(files, key)
    if (picture) await db.insert(postThumbnails).values({ postId, picture }).onConflictDoNothing()
  }
}

/** For posts that are being erased. A picture stays only if it was paid for and never hidden by moderators. */
export async function dropSpareThumbnails(tx: Db, which: SQL | undefined): Promise<void> {
  const spare = tx
    .select({ id: posts.id })
    .from(posts)
    .where(and(which, or(eq(posts.status, 'hidden'), not(wasPaid))))
  await tx.delete(postThumbnails).where(inArray(postThumbnails.postId, spare))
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
