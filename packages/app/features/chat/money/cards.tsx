import { isOutgoing, type Transaction } from '@snp/contract'
import { Button, Column, type Glyph, IconDisc, Meta, Row, Text, type Tone, Touch } from '@snp/ui'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Wallet from 'lucide-react-native/icons/wallet'
import { memo, type ReactNode } from 'react'
import { describeRequest } from '../../../components/requests/row'
import { iconOf, purposeOf, useDescription } from '../../../components/transaction/describe'
import { useRequest } from '../../../data/requests'
import { useTransaction } from '../../../data/transactions'
import { currencyLabel, formatCount, formatTime } from '../../../i18n/format'
import { useStrings } from '../../../i18n/strings'
import { go } from '../../../navigation/go'
import { useIsOffline } from '../../../stores/connection'
import { cardStrings } from './strings'

interface CardProps {
  /** A request has a broken outline, so that it never passes for money that has moved. */
  isRequest?: boolean
  label: string
  amount: string
  tone: Tone
  isStruck: boolean
  status: { text: string; icon: Glyph; tone: Tone }
  note: string | null
  time: string
  onPress(): void
  children?: ReactNode
}

/** Outlined and as wide as the conversation, which no bubble or picture can be. */
function Card({
  isRequest,
  label,
  amount,
  tone,
  isStruck,
  status,
  note,
  time,
  onPress,
  children,
}: CardProps): ReactNode {
  const t = useStrings(cardStrings)
  return (
    <Column
      testID='money-card'
      marginVertical={5}
      padding={12}
      gap={6}
      borderRadius={18}
      backgroundColor='$sheet'
      borderWidth={1.5}
      borderStyle={isRequest ? 'dashed' : 'solid'}
      borderColor={isRequest ? '$outline' : '$accent'}
    >
      <Touch onPress={() => onPress()}>
        <Row gap={12}>
          <IconDisc of={isRequest ? HandCoins : Wallet} tone={isRequest ? 'muted' : 'accent'} />
          <Column flex={1} gap={2}>
            <Row gap={8} justifyContent='space-between'>
              <Text kind='label' tone='muted' flexShrink={1}>
                {label}
              </Text>
              <Text kind='small' tone='muted'>
                {formatTime(time, 'clock')}
              </Text>
            </Row>
            <Text
              kind='heading'
              tone={tone}
              textDecorationLine={isStruck ? 'line-through' : 'none'}
            >
              {`${amount} ${currencyLabel()}`}
            </Text>
            <Meta {...status} lines={2} />
            {note && <Meta text={t('note', { note })} lines={2} />}
          </Column>
        </Row>
      </Touch>
      {children}
    </Column>
  )
}

function DescribedPayment({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useStrings(cardStrings)
  const description = useDescription(transaction)
  const { mood, amount, status } = description
  const isSent = isOutgoing(transaction)
  const toneWhenDone = isSent ? 'color' : 'positive'
  return (
    <Card
      label={t(isSent ? 'sent' : 'received')}
      amount={amount}
      tone={mood === 'done' ? toneWhenDone : 'muted'}
      isStruck={mood === 'undone'}
      status={{
        text: status,
        icon: iconOf(transaction, description),
        tone: mood === 'done' ? 'positive' : 'muted',
      }}
      note={purposeOf(transaction)}
      time={transaction.createdAt}
      onPress={() => go('Transaction', { id: transaction.id })}
    />
  )
}

export const PaymentCard = memo(function PaymentCard({ id }: { id: string }): ReactNode {
  const transaction = useTransaction(id)
  return transaction && <DescribedPayment transaction={transaction} />
})

export const RequestCard = memo(function RequestCard({ id }: { id: string }): ReactNode {
  const t = useStrings(cardStrings)
  const isOffline = useIsOffline()
  const request = useRequest(id)
  if (!request) return null
  const { amount, status, direction, transactionId } = request
  return (
    <Card
      isRequest
      label={t(request.splitId ? 'share' : direction)}
      amount={formatCount(amount)}
      tone={status === 'open' ? 'color' : 'muted'}
      isStruck={status !== 'open' && status !== 'paid'}
      status={describeRequest(request)}
      note={request.note}
      time={request.createdAt}
      onPress={() =>
        transactionId ? go('Transaction', { id: transactionId }) : go('MoneyRequest', { id })
      }
    >
      {status === 'open' && direction === 'incoming' && (
        <Button
          label={t('pay', { amount })}
          kind='soft'
          isSmall
          isDisabled={isOffline}
          onPress={() => go('Send', { requestId: id })}
        />
      )}
    </Card>
  )
})
