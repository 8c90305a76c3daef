import { paidPostRoutes } from '@snp/contract'
import { posts, postThumbnails, transactions } from '@snp/db'
import { and, eq, ne } from 'drizzle-orm'
import type { PaidPosts } from '../../money/sends/for-post'
import type { Deps } from '../../platform/deps'
import type { Api } from '../../platform/domain'
import { found } from '../../platform/refusal'
import { keepThumbnail } from './keepsakes'
import { readOffers } from './offers'

export function paidPostsOf(deps: Deps): PaidPosts {
  return {
    readOffers: (tx, payers) => readOffers(tx, payers, deps.clock.now()),
    // The payment stands whatever the file store says, and opening a receipt tries again.
    keepThumbnail: (postId) =>
      keepThumbnail(deps, postId).catch((err) => deps.log.warn({ err }, 'thumbnail not kept')),
  }
}

export function registerPaidPosts({ deps, route }: Api): void {
  const { db } = deps

  route(paidPostRoutes.thumbnail, async ({ caller, params }) => {
    const [payment] = await db
      .select({ postId: transactions.postId })
      .from(transactions)
      .where(and(eq(transactions.id, params.id), eq(transactions.userId, caller.id)))
    const postId = found(payment?.postId)
    await keepThumbnail(deps, postId)
    const [kept] = await db
      .select({ picture: postThumbnails.picture })
      .from(postThumbnails)
      .innerJoin(posts, eq(posts.id, postThumbnails.postId))
      .where(and(eq(posts.id, postId), ne(posts.status, 'hidden')))
    return { picture: kept?.picture ?? null }
  })
}
