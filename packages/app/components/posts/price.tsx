import { currencyLabels, type Post, parseAmount } from '@snp/contract'
import { Button, Chip, Field, Row, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { editPost } from '../../data/posts'
import { formatCount } from '../../i18n/format'
import { currentLanguage, useLanguage, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { showFailure } from '../../services/toasts'
import { amountErrorOf, editAmountText } from '../payment/amount-text'
import { postStrings } from './strings'

/** A price as typed. An empty field is no price. */
export function readPrice(text = ''): { price: number | null; error?: string } {
  const error = amountErrorOf(text, currentLanguage())
  return { price: error ? null : parseAmount(text), error }
}

interface PriceFieldProps {
  text: string
  onChange(text: string): void
  /** From the server. */
  error?: string
  autoFocus?: boolean
}

export function PriceField({ text, onChange, error, autoFocus }: PriceFieldProps): ReactNode {
  const t = useStrings(postStrings)
  return (
    <Field
      label={t('priceInXof')}
      placeholder={t('noPrice')}
      hint={t('priceHint')}
      value={text}
      keyboardType='number-pad'
      maxLength={24}
      autoFocus={autoFocus}
      error={readPrice(text).error ?? error}
      onChangeText={(typed) => onChange(editAmountText(text, typed, currentLanguage()))}
    />
  )
}

export function payFor({ id, authorId, price }: Post): void {
  go('Send', {
    to: authorId,
    postId: id,
    ...(price !== null && { amount: String(price), step: 'review' }),
  })
}

export function toggleSold({ id, isSold }: Post): Promise<void> {
  return editPost(id, { isSold: !isSold }).catch(showFailure)
}

function MarkSold({ post }: { post: Post }): ReactNode {
  const { mutate, isPending } = useMutation({ mutationFn: toggleSold })
  return (
    <Button
      label={useStrings(postStrings)('markSold')}
      kind='secondary'
      isSmall
      isLoading={isPending}
      onPress={() => mutate(post)}
    />
  )
}

/** What can be done about a price: pay it, or for the seller, mark it sold. */
export function PriceAction({ post, price }: { post: Post; price: number }): ReactNode {
  const t = useStrings(postStrings)
  if (post.isSold) return <Chip icon={Check} label={t('sold')} />
  if (post.relation === 'self') return <MarkSold key={post.id} post={post} />
  return (
    <Button
      label={t('pay', { price })}
      kind={post.kind === 'story' ? 'primary' : 'soft'}
      isSmall
      onPress={() => payFor(post)}
    />
  )
}

export function PriceRow({ post }: { post: Post }): ReactNode {
  const language = useLanguage()
  const { price, isSold } = post
  if (price === null) return null
  return (
    <Row minHeight={48} columnGap={8} justifyContent='space-between' flexWrap='wrap'>
      <Row gap={5} alignItems='baseline'>
        <Text
          kind='heading'
          tone={isSold ? 'muted' : 'color'}
          textDecorationLine={isSold ? 'line-through' : 'none'}
        >
          {formatCount(price)}
        </Text>
        <Text kind='captionStrong' tone='muted'>
          {currencyLabels[language]}
        </Text>
      </Row>
      <PriceAction post={post} price={price} />
    </Row>
  )
}
