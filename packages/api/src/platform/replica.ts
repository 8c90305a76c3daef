import type { Db } from '@snp/db'
import { sql } from 'drizzle-orm'
import { minute, secondsAfter } from './clock'
import type { Deps } from './deps'
import { isRefusal } from './refusal'

/** Jobs commit every few seconds, so a replica whose last commit is a minute old is behind. */
async function requireFresh(replica: Db, now: Date): Promise<void> {
  const since = secondsAfter(now, -minute).toISOString()
  const stale = await replica.rows(sql`select where pg_last_xact_replay_timestamp() < ${since}`)
  if (stale.length > 0) throw new Error('It is more than a minute behind')
}

/**
 * Ranks or searches on the replica, if one is set and answers. It may be a little behind, so the
 * caller checks on the primary that the member may see what it found.
 */
export async function onReplica<Result>(
  { db, replica, log, clock }: Deps,
  rank: (db: Db) => Promise<Result>,
): Promise<Result> {
  if (!replica) return rank(db)
  try {
    await requireFresh(replica, clock.now())
    return await rank(replica)
  } catch (error) {
    if (isRefusal(error)) throw error
    log.warn({ err: error }, 'the replica failed')
    return rank(db)
  }
}
