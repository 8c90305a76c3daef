import { posts } from '@snp/db'
import { and, sql } from 'drizzle-orm'
import { day, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { keepThumbnails, wasPaid } from '../paid/keepsakes'
import { erasePosts } from '../write'

/** Time for an operator to look at a story that was reported in its last minute. */
const keptAfterExpirySeconds = 3 * day
const batchSize = 1_000

/** Frees the files of stories that ended a while ago. Members stopped seeing them at expiry. */
export async function sweepStories(deps: Deps): Promise<void> {
  const before = secondsAfter(deps.clock.now(), -keptAfterExpirySeconds).toISOString()
  const isDue = sql`${posts.kind} = 'story' and ${posts.status} <> 'deleted' and ${posts.expiresAt} <= ${before}`
  await keepThumbnails(deps, and(isDue, wasPaid))
  const isNext = sql`${posts.id} = any(array(select id from posts where ${isDue}
    limit ${batchSize} for no key update skip locked))`
  let erased = batchSize
  while (erased === batchSize) erased = await deps.db.atomically((tx) => erasePosts(tx, isNext))
}
