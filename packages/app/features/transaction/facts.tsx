import { isOutgoing, type Transaction } from '@snp/contract'
import { Column, Fact } from '@snp/ui'
import type { ReactNode } from 'react'
import { otherSideOf } from '../../components/transaction/describe'
import { transactionStrings } from '../../components/transaction/strings'
import { formatMoment } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'

export function TransactionFacts({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useStrings(transactionStrings)
  const { counterparty, note, fee, status, isRefunded, createdAt, reference, providerRef } =
    transaction
  return (
    <Column>
      <Fact
        label={t(isOutgoing(transaction) ? 'to' : 'from')}
        value={counterparty?.handle ? `@${counterparty.handle}` : otherSideOf(transaction)}
      />
      {note && <Fact label={t('note')} value={note} />}
      <Fact label={t('fee')} value={`${fee} XOF`} />
      <Fact
        label={t('status')}
        value={t(isRefunded && status === 'completed' ? 'sentBack' : status)}
      />
      <Fact label={t('date')} value={formatMoment(createdAt)} />
      <Fact label={t('reference')} value={reference} />
      {providerRef && <Fact label={t('providerRef')} value={providerRef} />}
    </Column>
  )
}
