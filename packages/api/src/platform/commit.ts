import type { ServerFrame } from '@snp/contract'
import type { Db, Write } from '@snp/db'
import type { Deps } from './deps'
import type { LiveEvent } from './live/bus'
import type { Vault } from './vault'

/** One database transaction, and what members will be told once it has committed. */
export interface Commit {
  tx: Db
  now: Date
  vault: Vault
  events: LiveEvent[]
  /** Sent together with the COMMIT, which holds the locks for one round trip less. */
  lastWrites: Write[]
}

/** Runs `work` in a transaction, and publishes its events afterwards. If it throws, nobody hears. */
export async function inCommit<Result>(
  { db, clock, vault, live }: Deps,
  work: (commit: Commit) => Promise<Result>,
): Promise<Result> {
  const events: LiveEvent[] = []
  const result = await db.commitWith(async (tx) => {
    const lastWrites: Write[] = []
    return [await work({ tx, now: clock.now(), vault, events, lastWrites }), lastWrites]
  })
  live.publish(events)
  return result
}

/** Sends a frame to all of a member's sockets, once the transaction has committed. */
export function tell({ events }: Commit, memberId: string, frame: ServerFrame): void {
  events.push({ memberId, frame })
}

/** Tells whoever watches a member or a post to look again, or only the given members among them. */
export function tellWatchers({ events }: Commit, changedId: string, only?: string[]): void {
  events.push(...(only ?? [null]).map((memberId) => ({ memberId, changedId })))
}
