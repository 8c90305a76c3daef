import { type Db, posts, users } from '@snp/db'
import { eq, sql } from 'drizzle-orm'
import type { Offer, PostPayer } from '../../money/sends/for-post'
import { found } from '../../platform/refusal'
import { maySee } from '../visibility'

/**
 * Takes the weakest row lock, so a payment waits for a change of price but not for a like or
 * comment.
 */
export async function readOffers(
  tx: Db,
  payers: PostPayer[],
  now: Date,
): Promise<Map<PostPayer, Offer>> {
  const paying = payers.filter(({ postId }) => postId)
  if (paying.length === 0) return new Map()
  const offers = await tx.rows<Offer & { place: number }>(sql`
    select place::int, author_id as "authorId", price, is_sold as "isSold", caption
    from unnest(${sql.param(paying.map(({ userId }) => userId))}::uuid[],
        ${sql.param(paying.map(({ postId }) => postId))}::uuid[])
      with ordinality as asked(payer_id, post_id, place)
    join ${posts} on ${posts.id} = asked.post_id join ${users} on ${users.id} = ${posts.authorId}
    where ${maySee({ id: sql`asked.payer_id`, now })} for key share of ${posts}`)
  return new Map(offers.map((offer) => [found(paying[offer.place - 1]), offer]))
}

/** Waits for the payments that saw the post as it is, and makes the next ones see what is committed here. */
export async function lockOffer(tx: Db, postId: string): Promise<void> {
  await tx.select({ id: posts.id }).from(posts).where(eq(posts.id, postId)).for('update')
}
