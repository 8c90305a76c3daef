import { z } from 'zod'
import { defineRoute, idParams } from './core/route'
import type { Post } from './posts'

/** Why this amount cannot be paid through a post, or null when it can. */
export function checkPostPayment(
  { price, isSold }: Pick<Post, 'price' | 'isSold'>,
  amount: number,
): 'post_sold' | 'price_changed' | null {
  if (isSold) return 'post_sold'
  return price === null || price === amount ? null : 'price_changed'
}

export const paidPostRoutes = {
  thumbnail: defineRoute({
    method: 'GET',
    path: '/transactions/:id/thumbnail',
    summary: 'The picture of the post that a payment was for, even once the post is gone',
    params: idParams,
    /** A `data:` address. Null when the post had no picture, or moderators have hidden it. */
    reply: z.object({ picture: z.string().nullable() }),
  }),
}
