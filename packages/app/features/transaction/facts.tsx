import { isOutgoing, type Transaction } from '@snp/contract'
import { Column, Fact } from '@snp/ui'
import type { ReactNode } from 'react'
import { useDescription } from '../../components/transaction/describe'
import { transactionStrings } from '../../components/transaction/strings'
import { formatMoment } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'

export function TransactionFacts({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useStrings(transactionStrings)
  const { counterparty, note, fee, createdAt, reference, providerRef } = transaction
  const { party, status, mood } = useDescription(transaction)
  const hasSides = mood !== 'plain' && transaction.type !== 'recovery'
  return (
    <Column>
      {hasSides && (
        <Fact
          label={t(isOutgoing(transaction) ? 'to' : 'from')}
          value={counterparty?.handle ? `@${counterparty.handle}` : party}
        />
      )}
      {note && <Fact label={t('note')} value={note} />}
      <Fact label={t('fee')} value={`${fee} XOF`} />
      <Fact label={t('status')} value={status} />
      <Fact label={t('date')} value={formatMoment(createdAt)} />
      <Fact label={t('reference')} value={reference} />
      {providerRef && <Fact label={t('providerRef')} value={providerRef} />}
    </Column>
  )
}
