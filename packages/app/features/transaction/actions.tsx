import { isOutgoing, type Transaction } from '@snp/contract'
import { Chip, type Glyph, Row, Sheet } from '@snp/ui'
import Flag from 'lucide-react-native/icons/flag'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Receipt from 'lucide-react-native/icons/receipt-text'
import Repeat from 'lucide-react-native/icons/repeat-2'
import Undo from 'lucide-react-native/icons/undo-2'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'
import { retryTopUp } from '../../components/payment/waiting-send'
import { requestStrings } from '../../components/requests/strings'
import { useDescription } from '../../components/transaction/describe'
import { transactionStrings } from '../../components/transaction/strings'
import { useIsGone } from '../../data/members'
import { usePost } from '../../data/posts'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { go, goInstead } from '../../navigation/go'
import { useIsOffline } from '../../stores/connection'
import { DisputeForm } from './dispute-form'
import { CancelChip, ShareLinkChip } from './held'

export function TransactionActions({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useStrings(transactionStrings)
  const common = useStrings(commonStrings)
  const requests = useStrings(requestStrings)
  const isDisabled = useIsOffline()
  const [isReporting, setIsReporting] = useState(false)
  const { actions, mood } = useDescription(transaction)
  const { id, type, counterpartyUserId, refundOfId, disputeState, note } = transaction
  const to = counterpartyUserId ?? ''
  const canPay = !useIsGone(to)
  // While the post is there, a second payment goes through it too, and so heeds its price.
  const postId = usePost(transaction.postId ?? '')?.id
  const amount = String(transaction.amount)
  const stopReporting = (): void => setIsReporting(false)
  const chip = (icon: Glyph, label: string, onPress: () => void): ReactNode => (
    <Chip icon={icon} label={label} isDisabled={isDisabled} onPress={onPress} />
  )

  return (
    <Row flexWrap='wrap' columnGap={8}>
      {actions.includes('sendAgain') &&
        canPay &&
        chip(Repeat, t('sendAgain'), () =>
          goInstead('Send', { to, amount, note: note ?? undefined, postId }),
        )}
      {actions.includes('payNumberAgain') &&
        chip(Repeat, t('sendAgain'), () =>
          goInstead('Send', {
            phone: transaction.toNumber?.phone,
            amount,
            note: note ?? undefined,
          }),
        )}
      {actions.includes('shareLink') && <ShareLinkChip send={transaction} />}
      {actions.includes('cancel') && <CancelChip send={transaction} />}
      {actions.includes('sendBack') &&
        canPay &&
        chip(Undo, t('sendBack'), () => go('Send', { refundOfId: id }))}
      {type === 'receipt' && transaction.counterparty?.handle && canPay
        ? chip(MessageCircle, t('message'), () => go('Conversation', { userId: to }))
        : null}
      {mood === 'done' &&
        isOutgoing(transaction) &&
        !refundOfId &&
        chip(Users, requests('split'), () => go('NewSplit', { amount, note: note ?? undefined }))}
      {actions.includes('retry') &&
        chip(Repeat, common('retry'), () =>
          type === 'deposit' ? retryTopUp(transaction) : goInstead('Withdraw', { amount }),
        )}
      {refundOfId && chip(Receipt, t('firstPayment'), () => go('Transaction', { id: refundOfId }))}
      {disputeState !== 'open' && chip(Flag, t('reportChip'), () => setIsReporting(true))}
      {isReporting && (
        <Sheet label={t('report')} isSticky onClose={stopReporting}>
          <DisputeForm transaction={transaction} onDone={stopReporting} />
        </Sheet>
      )}
    </Row>
  )
}
