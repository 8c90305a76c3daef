import { Meta, Touch } from '@snp/ui'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useTotals } from '../../data/history'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { transactionStrings } from '../transaction/strings'

/** For its author alone: what has been paid through a post or story, once there is something. */
export function PaidSoFar({
  postId,
  untilPaid,
}: {
  postId: string
  untilPaid?: ReactNode
}): ReactNode {
  const t = useStrings(transactionStrings)
  const { data } = useTotals({ type: 'receipt', postId })
  if (!data?.count) return untilPaid
  const text = t('paidSoFar', { count: data.count, amount: data.moneyIn - data.sentBack })
  return (
    <Touch style={{ flexShrink: 1 }} onPress={() => go('PostPayments', { id: postId })}>
      <Meta icon={Lock} tone='positive' lines={2} text={text} />
    </Touch>
  )
}
