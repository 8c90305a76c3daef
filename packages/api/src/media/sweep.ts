import { media, reportedMedia } from '@snp/db'
import { and, eq, gt, inArray, lte, notExists } from 'drizzle-orm'
import type { Deps } from '../platform/deps'
import { released, releaseWhere } from './ownership'
import { allVariants, storedName } from './variants'

const batchSize = 200

/** Removes released media and uploads that were never attached: the files, then the row. A report keeps its own. */
export async function sweepMedia({ db, files, clock }: Deps): Promise<void> {
  // Release expired uploads first, so that none can be attached while its files are being removed.
  await releaseWhere(db, and(gt(media.purgeAt, released), lte(media.purgeAt, clock.now())))
  const reported = db.select().from(reportedMedia).where(eq(reportedMedia.key, media.key))
  for (;;) {
    const rows = await db
      .select({ key: media.key })
      .from(media)
      .where(and(eq(media.purgeAt, released), notExists(reported)))
      .limit(batchSize)
    if (rows.length === 0) return
    const keys = rows.map(({ key }) => key)
    for (const key of keys) {
      await Promise.all(allVariants.map((variant) => files.remove(storedName(key, variant))))
    }
    await db.delete(media).where(inArray(media.key, keys))
  }
}
