import type { Db } from '@snp/db'
import type { Deps } from './deps'
import { isRefusal } from './refusal'

/**
 * Ranks or searches on the replica, if one is set and answers. It may be behind, so the caller
 * checks on the primary that the member may see what it found.
 */
export async function onReplica<Result>(
  { db, replica, log }: Deps,
  rank: (db: Db) => Promise<Result>,
): Promise<Result> {
  if (!replica) return rank(db)
  try {
    return await rank(replica)
  } catch (error) {
    if (isRefusal(error)) throw error
    log.warn({ err: error }, 'the replica failed')
    return rank(db)
  }
}
