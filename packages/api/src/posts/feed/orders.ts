import { type Db, feedOrders } from '@snp/db'
import { lte, sql } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import type { Viewer } from '../../platform/callers'
import { hour, secondsAfter } from '../../platform/clock'
import { refuse } from '../../platform/refusal'
import { rankedIds } from './ranking'

const keptSeconds = 6 * hour
const keptPerMember = 20

/** A stretch of one reading's order. */
export interface Slice {
  orderId: string
  ids: string[]
  total: number
}

/** Ranks the feed, and keeps the order if it runs past one page. The full list stays in the database. */
export async function startOrder(db: Db, viewer: Viewer, limit: number): Promise<Slice> {
  const orderId = uuid()
  const [slice] = await db.rows<Omit<Slice, 'orderId'>>(sql`
    with ranked as materialized (select ${rankedIds(viewer)} as ids),
    kept as (insert into ${feedOrders} (id, user_id, created_at, post_ids)
      select ${orderId}, ${viewer.id}, ${viewer.now.toISOString()}, ids from ranked
      where cardinality(ids) > ${limit}),
    dropped as (delete from ${feedOrders} where id = any(array(
      select id from ${feedOrders} where user_id = ${viewer.id}
      order by created_at desc offset ${keptPerMember - 1} for update skip locked)))
    select ids[1:${limit}] as ids, cardinality(ids) as total from ranked`)
  return { orderId, ids: [], total: 0, ...slice }
}

export async function continueOrder(
  db: Db,
  viewer: Viewer,
  [orderId, offset]: [string, number],
  limit: number,
): Promise<Slice> {
  const [slice] = await db.rows<Omit<Slice, 'orderId'>>(sql`
    select post_ids[${offset + 1}:${offset + limit}] as ids, cardinality(post_ids) as total
    from ${feedOrders} where id = ${orderId} and user_id = ${viewer.id}
      and created_at > ${secondsAfter(viewer.now, -keptSeconds).toISOString()}`)
  if (!slice) throw refuse('feed_expired')
  return { orderId, ...slice }
}

export async function sweepOrders(db: Db, now: Date): Promise<void> {
  await db.delete(feedOrders).where(lte(feedOrders.createdAt, secondsAfter(now, -keptSeconds)))
}
