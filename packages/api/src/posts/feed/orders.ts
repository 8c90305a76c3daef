import { feedOrders } from '@snp/db'
import { and, eq, gt, lte, sql } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import type { Viewer } from '../../platform/callers'
import { hour, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { maxListLength, storeOrder } from '../../platform/ranked-lists'
import { refuse } from '../../platform/refusal'
import { onReplica } from '../../platform/replica'
import { rankFeed } from './ranking'

const keptSeconds = 6 * hour
const keptPerMember = 20
/** A refresh stores this many posts. The next are ranked only for a reader who gets that far. */
const postsPerStretch = 125

/** One reading of a feed, as far as it has been ranked. */
export interface Order {
  id: string
  postIds: string[]
}

export async function startOrder(deps: Deps, viewer: Viewer): Promise<Order> {
  return {
    id: uuid(),
    postIds: await onReplica(deps, (db) => rankFeed(db, viewer, postsPerStretch)),
  }
}

export function saveOrder({ db }: Deps, viewer: Viewer, { id, postIds }: Order): Promise<void> {
  const order = { id, userId: viewer.id, ids: postIds, createdAt: viewer.now }
  return storeOrder(db, feedOrders.postIds, keptPerMember, order)
}

/** The order, ranked past position `end` unless the feed ends first. What is listed never moves. */
export async function continueOrder(
  deps: Deps,
  viewer: Viewer,
  id: string,
  end: number,
): Promise<Order> {
  const { db } = deps
  const isThis = and(
    eq(feedOrders.id, id),
    eq(feedOrders.userId, viewer.id),
    gt(feedOrders.createdAt, secondsAfter(viewer.now, -keptSeconds)),
  )
  const [order] = await db.select().from(feedOrders).where(isThis)
  if (!order) throw refuse('feed_expired')
  const { length } = order.postIds
  const isWhole = length % postsPerStretch > 0 || length >= maxListLength
  if (isWhole || end < length) return order

  const asOf = { id: viewer.id, now: order.createdAt }
  const added = await onReplica(deps, (from) =>
    rankFeed(from, asOf, postsPerStretch, order.postIds),
  )
  // Of two requests that race, the second takes what the first added.
  const postIds = sql`case when cardinality(post_ids) = ${length}
    then post_ids || ${sql.param(added)}::uuid[] else post_ids end`
  const [longer = order] = await db.update(feedOrders).set({ postIds }).where(isThis).returning()
  return longer
}

export async function sweepOrders({ db, clock }: Deps): Promise<void> {
  const oldest = secondsAfter(clock.now(), -keptSeconds)
  await db.delete(feedOrders).where(lte(feedOrders.createdAt, oldest))
}
