import { checkPostPayment, describeError } from '@snp/contract'
import { Button, EmptyState, Meta } from '@snp/ui'
import Tag from 'lucide-react-native/icons/tag'
import type { ReactNode } from 'react'
import { postStrings } from '../../components/posts/strings'
import { usePost } from '../../data/posts'
import { currentLanguage, useStrings } from '../../i18n/strings'

interface WhileOnOfferProps {
  postId?: string
  amount: number
  onAccept(price: number): void
  children: ReactNode
}

/** Review gives way when its post is sold or has another price. Only a tap changes the amount. */
export function WhileOnOffer({
  postId = '',
  amount,
  onAccept,
  children,
}: WhileOnOfferProps): ReactNode {
  const t = useStrings(postStrings)
  const post = usePost(postId)
  const refusal = post && checkPostPayment(post, amount)
  if (!refusal) {
    return (
      <>
        {post?.caption ? <Meta icon={Tag} text={post.caption} /> : null}
        {children}
      </>
    )
  }
  const price = post.price ?? amount
  return (
    <EmptyState icon={Tag} title={describeError(refusal, currentLanguage(), { amount: price })}>
      {refusal === 'price_changed' && (
        <Button
          label={t('pay', { price })}
          kind='secondary'
          isSmall
          onPress={() => onAccept(price)}
        />
      )}
    </EmptyState>
  )
}
