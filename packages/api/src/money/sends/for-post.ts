import { checkPostPayment } from '@snp/contract'
import type { Db, PostRow } from '@snp/db'
import { refuse } from '../../platform/refusal'

export type Offer = Pick<PostRow, 'authorId' | 'price' | 'isSold' | 'caption'>

export interface PostPayer {
  userId: string
  postId?: string | null
}

/**
 * Reads each payer's post, and locks its price until the commit. A post that she may not see is left
 * out. It is passed in, because money may not import posts.
 */
export type ReadOffers = (tx: Db, payers: PostPayer[]) => Promise<Map<PostPayer, Offer>>

export function requireOffer(
  offer: Offer | undefined,
  send: { recipientId: string; amount: number },
): Offer {
  if (offer?.authorId !== send.recipientId) throw refuse('post_unavailable')
  const code = checkPostPayment(offer, send.amount)
  if (code) throw refuse(code, { amount: offer.price })
  return offer
}
