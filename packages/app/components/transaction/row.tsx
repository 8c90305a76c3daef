import { isOutgoing, isUnderWay, type Transaction, type TransactionStatus } from '@snp/contract'
import { type Glyph, IconDisc, ListRow, Meta, Text, type Tone } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import LoaderCircle from 'lucide-react-native/icons/loader-circle'
import Undo from 'lucide-react-native/icons/undo-2'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTransaction } from '../../data/transactions'
import { formatWhen } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { iconOfMethod } from '../methods/method-row'
import { PersonAvatar } from '../people/person-avatar'
import { describeSituation, isUndone, otherSideOf, signedAmountOf } from './describe'
import { transactionStrings } from './strings'

export const statusIcons: Record<TransactionStatus, Glyph> = {
  pending: LoaderCircle,
  processing: LoaderCircle,
  completed: Check,
  failed: X,
  reversed: Undo,
}

function toneOfAmount(transaction: Transaction): Tone {
  if (transaction.status !== 'completed') return 'muted'
  return isOutgoing(transaction) ? 'color' : 'positive'
}

export function TransactionRow({ id }: { id: string }): ReactNode {
  const t = useStrings(transactionStrings)
  const transaction = useTransaction(id)
  if (!transaction) return null
  const { status, counterparty, method, createdAt } = transaction
  const isOpen = isUnderWay(transaction)
  const state = transaction.nextStep && isOpen ? describeSituation(transaction).headline : t(status)
  return (
    <ListRow
      title={otherSideOf(transaction)}
      detail={
        <Meta
          icon={statusIcons[status]}
          tone={isOpen ? 'accent' : 'muted'}
          lines={2}
          text={`${state} · ${formatWhen(createdAt)}`}
        />
      }
      leading={
        counterparty ? (
          <PersonAvatar person={counterparty} />
        ) : (
          <IconDisc of={iconOfMethod(method?.kind)} />
        )
      }
      trailing={
        <Text
          kind='strong'
          tone={toneOfAmount(transaction)}
          textDecorationLine={isUndone(transaction) ? 'line-through' : 'none'}
        >
          {signedAmountOf(transaction)}
        </Text>
      }
      onPress={() => go('Transaction', { id })}
    />
  )
}
