import { lateAtOf } from '@snp/contract'
import { Column, Icon, IsCoveredContext, metrics, Pulse, Row, Text, Touch } from '@snp/ui'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactNode, useContext } from 'react'
import { useAttempts } from '../../components/payment/attempts'
import { paymentStrings } from '../../components/payment/strings'
import { summaryOf } from '../../components/transaction/describe'
import { transactionStrings } from '../../components/transaction/strings'
import { useUnderWay } from '../../data/transactions'
import { formatMoney } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { serverNow, useHasPassed } from '../../stores/server'

/** An unanswered payment comes first, since it may need the member. */
function usePill(): { text: string; open(): void } | null {
  const t = useStrings(transactionStrings)
  const paymentText = useStrings(paymentStrings)
  const isCovered = useContext(IsCoveredContext)
  // Behind the PIN pad nobody would see it, and every tab would be laid out twice before the receipt.
  const attempt = useAttempts(({ open }) =>
    open.find(({ state }) => state !== 'sending' || !isCovered),
  )
  const [latest, ...others] = useUnderWay().filter(
    // A held send can wait for days, and is then followed from the wallet.
    (payment) => payment.type !== 'send' || serverNow() < lateAtOf(payment),
  )
  useHasPassed(latest ? lateAtOf(latest) : null)
  if (attempt) {
    return {
      text: `${formatMoney(attempt.payment.amount)} · ${paymentText('checking')}`,
      open: () => go('Attempt', { key: attempt.key }),
    }
  }
  if (!latest) return null
  return {
    text: others.length > 0 ? t('underWay', { count: others.length + 1 }) : summaryOf(latest),
    open: () => go('Transaction', { id: latest.id }),
  }
}

export function useUnderWayPillHeight(): number {
  return usePill() ? metrics.touchTarget + 8 : 0
}

/** Keeps a payment in sight on every tab until it ends. */
export function UnderWayPill(): ReactNode {
  const pill = usePill()
  if (!pill) return null
  return (
    <Touch onPress={pill.open} style={{ alignSelf: 'center', maxWidth: '100%' }}>
      <Row
        gap={8}
        paddingHorizontal={14}
        paddingVertical={3}
        minHeight={36}
        borderRadius={20}
        borderWidth={1}
        borderColor='$accent'
        backgroundColor='$sheet'
      >
        <Pulse>
          <Column width={8} height={8} borderRadius={4} backgroundColor='$accent' />
        </Pulse>
        <Text kind='captionStrong' numberOfLines={2} flexShrink={1}>
          {pill.text}
        </Text>
        <Icon of={ChevronRight} size={16} tone='muted' />
      </Row>
    </Touch>
  )
}
