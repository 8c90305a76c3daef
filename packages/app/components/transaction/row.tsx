import { isOutgoing, type Transaction } from '@snp/contract'
import { Column, Icon, IconDisc, ListRow, Meta, Row, SectionLabel, Text } from '@snp/ui'
import { memo, type ReactNode } from 'react'
import { useTransaction } from '../../data/transactions'
import { phoneDayOf, usePhoneToday } from '../../i18n/days'
import { formatDayHeading, formatTime, formatWhen } from '../../i18n/format'
import { go } from '../../navigation/go'
import { useBookName } from '../../stores/book-names'
import { MethodDisc } from '../methods/method-disc'
import { PersonAvatar } from '../people/person-avatar'
import { iconOf, purposeOf, useDescription } from './describe'

interface RowProps {
  transaction: Transaction
  /** Under the heading of its day, a row needs only the time. */
  hasHeading?: boolean
  /** To be read at arm's length. */
  isLarge?: boolean
}

/**
 * Shows the address book's name in place of a bare number, or beside the name of whoever got the
 * money.
 */
function useTitle({ toNumber, counterpartyUserId }: Transaction, party: string): string {
  const bookName = useBookName(toNumber?.phone ?? counterpartyUserId)
  if (!bookName || bookName === party) return party
  return counterpartyUserId || toNumber?.holderName ? `${bookName} · ${party}` : bookName
}

function DescribedRow({ transaction, hasHeading, isLarge }: RowProps): ReactNode {
  const { id, counterparty, method, createdAt } = transaction
  const note = purposeOf(transaction)
  const description = useDescription(transaction)
  const { situation, mood, party, status, amount } = description
  const icon = iconOf(transaction, description)
  const title = useTitle(transaction, party)
  const toneWhenDone = isOutgoing(transaction) ? 'color' : 'positive'
  const tone = mood === 'waiting' ? 'accent' : 'muted'
  // Nearly every payment is simply completed, so a tick says that and leaves the room to the note.
  const isUsual = /\.(completed|accepted)$/.test(situation)
  const today = usePhoneToday()
  const when = hasHeading ? formatTime(createdAt, 'clock') : formatWhen(createdAt, today)
  const words = [!isUsual && status, when, note?.replace(/\s+/g, ' ')].filter(Boolean).join(' · ')
  return (
    <ListRow
      title={title}
      detail={
        <Row gap={5}>
          <Column {...(isUsual && { role: 'img', 'aria-label': status })}>
            <Icon of={icon} size={14} tone={tone} />
          </Column>
          <Column flex={1}>
            <Meta tone={tone} lines={isUsual ? 1 : 2} text={words} />
          </Column>
        </Row>
      }
      leading={
        counterparty ? (
          <PersonAvatar person={counterparty} />
        ) : method ? (
          <MethodDisc kind={method.kind} />
        ) : (
          <IconDisc of={icon} />
        )
      }
      trailing={
        <Text
          kind={isLarge ? 'title' : 'strong'}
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

export const TransactionRow = memo(function TransactionRow({
  id,
  isLarge,
}: {
  id: string
  isLarge?: boolean
}): ReactNode {
  const transaction = useTransaction(id)
  return transaction && <DescribedRow transaction={transaction} isLarge={isLarge} />
})

/** A row, under the heading of its day unless the row above is of the same day. */
export function RowUnderDay({ id, aboveId = '' }: { id: string; aboveId?: string }): ReactNode {
  const transaction = useTransaction(id)
  const above = useTransaction(aboveId)
  const today = usePhoneToday()
  if (!transaction) return null
  const startsDay = !above || phoneDayOf(above.createdAt) !== phoneDayOf(transaction.createdAt)
  return (
    <>
      {startsDay && <SectionLabel label={formatDayHeading(transaction.createdAt, today)} />}
      <DescribedRow transaction={transaction} hasHeading />
    </>
  )
}
