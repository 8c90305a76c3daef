import { type Db, searchBacklog } from '@snp/db'
import { sql } from 'drizzle-orm'
import type { Api } from './domain'

const batchSize = 200
/** So that a tick ends soon, and a stopping server never waits long. */
const batchesPerTick = 10

/**
 * Indexes for search what a migration left in the backlog. The first batches run before the server
 * answers, which is enough for a small network. A job does the rest, newest first.
 */
export async function workOffBacklog(
  { deps: { db }, scheduler }: Api,
  kind: (typeof searchBacklog.$inferSelect)['kind'],
  index: (tx: Db, ids: string[]) => Promise<void>,
): Promise<void> {
  let isDone = false

  async function takeBatch(tx: Db): Promise<number> {
    const taken = await tx.rows<{ id: string }>(sql`
      delete from ${searchBacklog} where kind = ${kind} and id = any(array(
        select id from ${searchBacklog} where kind = ${kind}
        order by id desc limit ${batchSize} for update skip locked))
      returning id`)
    if (taken.length > 0)
      await index(
        tx,
        taken.map(({ id }) => id),
      )
    return taken.length
  }

  async function run(): Promise<void> {
    for (let batch = 0; batch < batchesPerTick && !isDone; batch++) {
      isDone = (await db.atomically(takeBatch)) === 0
    }
  }

  await run()
  scheduler.add({ name: `index-${kind}s`, run })
}
