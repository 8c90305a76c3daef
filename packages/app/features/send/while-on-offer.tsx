import { checkPostPayment, describeError, type Post } from '@snp/contract'
import { Button, EmptyState, Meta } from '@snp/ui'
import Tag from 'lucide-react-native/icons/tag'
import type { ReactNode } from 'react'
import { postStrings } from '../../components/posts/strings'
import { usePost, usePostLoading } from '../../data/posts'
import { useLanguage, useStrings } from '../../i18n/strings'
import { useHasPassed } from '../../stores/server'
import { sendStrings } from './strings'

interface OfferProps {
  postId: string
  amount: number
  /** The payment has left, so only the server can say whether it was paid. */
  hasLeft: boolean
  onAccept(price: number): void
  children: ReactNode
}

function useHasExpired(post: Post | undefined): boolean {
  return useHasPassed(post?.expiresAt ? Date.parse(post.expiresAt) : null)
}

function Offer({ postId, amount, hasLeft, onAccept, children }: OfferProps): ReactNode {
  const t = useStrings(sendStrings)
  const posts = useStrings(postStrings)
  const language = useLanguage()
  const { data: post, isGone } = usePostLoading(postId)
  const hasEnded = useHasExpired(post) || isGone
  if (hasLeft) return children
  if (hasEnded) return <EmptyState icon={Tag} title={t('offerEnded')} />
  const refusal = post && checkPostPayment(post, amount)
  if (!refusal) return children

  const price = post.price ?? amount
  return (
    <EmptyState icon={Tag} title={describeError(refusal, language, { amount: price })}>
      {refusal === 'price_changed' && (
        <Button
          label={posts('pay', { price })}
          kind='secondary'
          isSmall
          onPress={() => onAccept(price)}
        />
      )}
    </EmptyState>
  )
}

/** The review and the PIN pad give way when their post is gone, sold or has another price. */
export function WhileOnOffer({
  postId,
  ...offer
}: Omit<OfferProps, 'postId'> & { postId?: string }): ReactNode {
  return postId ? <Offer postId={postId} {...offer} /> : offer.children
}

export function OfferWords({ postId = '' }: { postId?: string }): ReactNode {
  const caption = usePost(postId)?.caption
  return caption ? <Meta icon={Tag} text={caption} /> : null
}
