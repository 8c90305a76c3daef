import { paidPostRoutes } from '@snp/contract'
import { posts, postThumbnails, transactions } from '@snp/db'
import { and, eq, ne } from 'drizzle-orm'
import type { Api } from '../../platform/domain'
import { found } from '../../platform/refusal'
import { keepThumbnails } from './keepsakes'

export function registerPaidPosts({ deps, route }: Api): void {
  const { db } = deps

  route(paidPostRoutes.thumbnail, async ({ caller, params }) => {
    const [payment] = await db
      .select({ postId: transactions.postId })
      .from(transactions)
      .where(and(eq(transactions.id, params.id), eq(transactions.userId, caller.id)))
    const postId = found(payment?.postId)
    await keepThumbnails(deps, eq(posts.id, postId))
    const [kept] = await db
      .select({ picture: postThumbnails.picture })
      .from(postThumbnails)
      .innerJoin(posts, eq(posts.id, postThumbnails.postId))
      .where(and(eq(posts.id, postId), ne(posts.status, 'hidden')))
    return { picture: kept?.picture ?? null }
  })
}
