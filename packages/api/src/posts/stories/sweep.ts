import { type Db, posts } from '@snp/db'
import { sql } from 'drizzle-orm'
import { day, secondsAfter } from '../../platform/clock'
import { erasePosts } from '../write'

/** Time for an operator to look at a story that was reported in its last minute. */
const keptAfterExpirySeconds = 3 * day
const batchSize = 1_000

/** Frees the files of stories that ended a while ago. Members stopped seeing them at expiry. */
export async function sweepStories(db: Db, now: Date): Promise<void> {
  const before = secondsAfter(now, -keptAfterExpirySeconds).toISOString()
  const isDue = sql`${posts.id} = any(array(select id from posts
    where kind = 'story' and status <> 'deleted' and expires_at <= ${before}
    limit ${batchSize} for no key update skip locked))`
  let erased = batchSize
  while (erased === batchSize) erased = await db.atomically((tx) => erasePosts(tx, isDue))
}
