import { type FeedPost, feedRoutes, idSchema, type Page, type PageQuery } from '@snp/contract'
import type { Db } from '@snp/db'
import { z } from 'zod'
import type { Viewer } from '../../platform/callers'
import { minute } from '../../platform/clock'
import type { Api } from '../../platform/domain'
import { readCursor, writeCursor } from '../../platform/paging'
import { readPosts } from '../read'
import { continueOrder, startOrder, sweepOrders } from './orders'
import { refreshPopularPosts } from './ranking'

const orderAndOffset = z.tuple([idSchema, z.int().min(0).max(1e9)])

/** Visibility is checked again on each page, so a page can be shorter than its limit. */
async function readFeed(db: Db, viewer: Viewer, query: PageQuery): Promise<Page<FeedPost>> {
  const position = readCursor(orderAndOffset, query.cursor)
  const { orderId, ids, total } = position
    ? await continueOrder(db, viewer, position, query.limit)
    : await startOrder(db, viewer, query.limit)
  const nextOffset = (position?.[1] ?? 0) + query.limit
  const posts = await readPosts(db, viewer, ids)
  return {
    items: posts.map((post) => ({ ...post, isSuggested: post.relation === 'none' })),
    nextCursor: nextOffset < total ? writeCursor([orderId, nextOffset]) : null,
  }
}

export function registerFeed({ deps: { db, clock }, route, scheduler }: Api): void {
  route(feedRoutes.read, ({ caller, query }) =>
    readFeed(db, { id: caller.id, now: clock.now() }, query),
  )

  scheduler.add({
    name: 'refresh-popular-posts',
    everySeconds: 5 * minute,
    run: () => refreshPopularPosts(db, clock.now()),
  })
  scheduler.add({
    name: 'sweep-feed-orders',
    everySeconds: 10 * minute,
    run: () => sweepOrders(db, clock.now()),
  })
}
