import { type FeedPost, feedRoutes, idSchema, type Page, type PageQuery } from '@snp/contract'
import { z } from 'zod'
import type { Viewer } from '../../platform/callers'
import { hour, minute } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import type { Api } from '../../platform/domain'
import { readCursor, writeCursor } from '../../platform/paging'
import { readPosts } from '../read'
import { continueOrder, saveOrder, startOrder, sweepOrders } from './orders'
import { refreshPopularPosts, sweepRecentPosts } from './ranking'

const orderAndOffset = z.tuple([idSchema, z.int().min(0).max(1e9)])

/** Visibility is checked again on each page, so a page can be shorter than its limit. */
async function readFeed(deps: Deps, viewer: Viewer, query: PageQuery): Promise<Page<FeedPost>> {
  const [orderId, start = 0] = readCursor(orderAndOffset, query.cursor) ?? []
  const end = start + query.limit
  const { id, postIds } = orderId
    ? await continueOrder(deps, viewer, orderId, end)
    : await startOrder(deps, viewer)
  const hasMore = end < postIds.length
  const [posts] = await Promise.all([
    readPosts(deps.db, viewer, postIds.slice(start, end)),
    hasMore && !orderId && saveOrder(deps, viewer, { id, postIds }),
  ])
  return {
    items: posts.map((post) => ({ ...post, isSuggested: post.relation === 'none' })),
    nextCursor: hasMore ? writeCursor([id, end]) : null,
  }
}

export function registerFeed({ deps, route, scheduler }: Api): void {
  const { db, clock } = deps
  route(feedRoutes.read, ({ caller, query }) =>
    readFeed(deps, { id: caller.id, now: clock.now() }, query),
  )

  scheduler.add({
    name: 'refresh-popular-posts',
    everySeconds: 5 * minute,
    run: () => refreshPopularPosts(db, clock.now()),
  })
  scheduler.add({
    name: 'sweep-feed-orders',
    everySeconds: 10 * minute,
    run: () => sweepOrders(deps),
  })
  scheduler.add({
    name: 'sweep-recent-posts',
    everySeconds: hour,
    run: () => sweepRecentPosts(db, clock.now()),
  })
}
