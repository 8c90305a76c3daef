import { isOutgoing, type Transaction } from '@snp/contract'
import { Column, Row, Text, Touch } from '@snp/ui'
import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useReadMore } from '../../components/posts/read-more'
import { transactionStrings } from '../../components/transaction/strings'
import { useThumbnail } from '../../data/thumbnails'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'

const shortLines = 3

/** The post as it was when it was paid. It leads its author to who else paid, and others to the post. */
export function PaidPost({
  transaction,
  postId,
}: {
  transaction: Transaction
  postId: string
}): ReactNode {
  const t = useStrings(transactionStrings)
  const picture = useThumbnail(transaction.id)
  const isAuthor = isOutgoing(transaction) === Boolean(transaction.refundOfId)
  const { numberOfLines, button } = useReadMore(transaction.postCaption ?? '', shortLines)
  return (
    <Column>
      <Touch onPress={() => go(isAuthor ? 'PostPayments' : 'Post', { id: postId })}>
        <Row gap={12} alignItems='flex-start'>
          {picture && (
            <Image
              source={picture}
              accessibilityLabel={t('postPicture')}
              style={{ width: 56, height: 56, borderRadius: 9 }}
            />
          )}
          <Column flex={1}>
            <Text kind='label' tone='muted'>
              {t('forPost')}
            </Text>
            <Text numberOfLines={numberOfLines}>{transaction.postCaption}</Text>
          </Column>
        </Row>
      </Touch>
      {button}
    </Column>
  )
}
