import type { Transaction } from '@snp/contract'
import { Chip, Notice, Row, Sheet } from '@snp/ui'
import Flag from 'lucide-react-native/icons/flag'
import Repeat from 'lucide-react-native/icons/repeat-2'
import Undo from 'lucide-react-native/icons/undo-2'
import { type ReactNode, useState } from 'react'
import { isUndone } from '../../components/transaction/describe'
import { disputeStrings, transactionStrings } from '../../components/transaction/strings'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { go, goInstead } from '../../navigation/go'
import { useIsOffline } from '../../stores/connection'
import { DisputeForm } from './dispute-form'

export function TransactionActions({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useStrings(transactionStrings)
  const common = useStrings(commonStrings)
  const disputeText = useStrings(disputeStrings)
  const isDisabled = useIsOffline()
  const [isReporting, setIsReporting] = useState(false)
  const { id, type, status, counterparty, disputeState, isRefunded, note } = transaction
  const amount = String(transaction.amount)
  // A deleted member has no handle, and cannot be paid.
  const to = counterparty?.handle ? counterparty.id : undefined
  const stopReporting = (): void => setIsReporting(false)

  return (
    <>
      {disputeState && <Notice icon={Flag} text={disputeText(disputeState)} />}
      <Row flexWrap='wrap' columnGap={8}>
        {type === 'send' && to && (
          <Chip
            icon={Repeat}
            label={t('sendAgain')}
            isDisabled={isDisabled}
            onPress={() => goInstead('Send', { to, amount, note: note ?? undefined })}
          />
        )}
        {type === 'receipt' && to && status === 'completed' && !isRefunded && (
          <Chip
            icon={Undo}
            label={t('sendBack')}
            isDisabled={isDisabled}
            onPress={() => go('Send', { refundOfId: id })}
          />
        )}
        {transaction.method && isUndone(transaction) && (
          <Chip
            icon={Repeat}
            label={common('retry')}
            isDisabled={isDisabled}
            onPress={() =>
              type === 'deposit' ? goInstead('TopUp', { amount }) : goInstead('Withdraw')
            }
          />
        )}
        {disputeState !== 'open' && (
          <Chip
            icon={Flag}
            label={t('report')}
            isDisabled={isDisabled}
            onPress={() => setIsReporting(true)}
          />
        )}
      </Row>
      {isReporting && (
        <Sheet label={t('report')} isSticky onClose={stopReporting}>
          <DisputeForm transaction={transaction} onDone={stopReporting} />
        </Sheet>
      )}
    </>
  )
}
