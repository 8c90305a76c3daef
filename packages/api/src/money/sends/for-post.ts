import { checkPostPayment } from '@snp/contract'
import type { Db, PostRow } from '@snp/db'
import { refuse } from '../../platform/refusal'

export type Offer = Pick<PostRow, 'authorId' | 'price' | 'isSold' | 'caption'>

export interface PostPayer {
  userId: string
  postId?: string | null
}

/** The price of each payer's post, locked until the commit. Posts that she may not see are left out. */
export type ReadOffers = (tx: Db, payers: PostPayer[]) => Promise<Map<PostPayer, Offer>>

/** What money needs of posts, which it may not import. */
export interface PaidPosts {
  readOffers: ReadOffers
  keepThumbnail(postId: string): Promise<void>
}

export function requireOffer(
  offer: Offer | undefined,
  send: { recipientId: string; amount: number },
): Offer {
  if (offer?.authorId !== send.recipientId) throw refuse('post_unavailable')
  const code = checkPostPayment(offer, send.amount)
  if (code) throw refuse(code, { amount: offer.price })
  return offer
}
