import { isOutgoing, type Transaction } from '@snp/contract'
import { IconDisc, ListRow, Meta, Text } from '@snp/ui'
import type { ReactNode } from 'react'
import { useTransaction } from '../../data/transactions'
import { formatWhen } from '../../i18n/format'
import { go } from '../../navigation/go'
import { iconOfMethod } from '../methods/method-row'
import { PersonAvatar } from '../people/person-avatar'
import { iconOf, useDescription } from './describe'

function DescribedRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { id, counterparty, method, createdAt } = transaction
  const description = useDescription(transaction)
  const { mood, party, status, amount } = description
  const icon = iconOf(transaction, description)
  const toneWhenDone = isOutgoing(transaction) ? 'color' : 'positive'
  return (
    <ListRow
      title={party}
      detail={
        <Meta
          icon={icon}
          tone={mood === 'waiting' ? 'accent' : 'muted'}
          lines={2}
          text={`${status} · ${formatWhen(createdAt)}`}
        />
      }
      leading={
        counterparty ? (
          <PersonAvatar person={counterparty} />
        ) : (
          <IconDisc of={method ? iconOfMethod(method.kind) : icon} />
        )
      }
      trailing={
        <Text
          kind='strong'
          tone={mood === 'done' ? toneWhenDone : 'muted'}
          textDecorationLine={mood === 'undone' ? 'line-through' : 'none'}
        >
          {amount}
        </Text>
      }
      onPress={() => go('Transaction', { id })}
    />
  )
}

export function TransactionRow({ id }: { id: string }): ReactNode {
  const transaction = useTransaction(id)
  return transaction && <DescribedRow transaction={transaction} />
}
