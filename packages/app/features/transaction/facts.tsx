import { formatPhone, isOutgoing, type Person, type Transaction } from '@snp/contract'
import { Column, Fact, Text } from '@snp/ui'
import type { ReactNode } from 'react'
import { heldStrings } from '../../components/held/strings'
import { useDescription } from '../../components/transaction/describe'
import { transactionStrings } from '../../components/transaction/strings'
import { useMe } from '../../data/me'
import { useIsGone } from '../../data/members'
import { useService } from '../../data/service'
import { formatMoment, formatMoney } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'

function nameAndHandle({ displayName, handle }: Person): string {
  return `${displayName} (@${handle})`
}

/** Both are named, since a picture of the receipt is read by someone else. */
function Sides({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useStrings(transactionStrings)
  const { party } = useDescription(transaction)
  const member = transaction.counterparty?.handle ? transaction.counterparty : null
  const hasProfile = !useIsGone(member?.id ?? '') && member !== null
  const own = { value: nameAndHandle(useMe()) }
  const other = {
    value: member ? nameAndHandle(member) : party,
    onPress: hasProfile ? (): void => go('Profile', { id: member.id }) : undefined,
  }
  const [from, to] = isOutgoing(transaction) ? [own, other] : [other, own]
  return (
    <>
      <Fact label={t('from')} {...from} />
      <Fact label={t('to')} {...to} />
    </>
  )
}

export function TransactionFacts({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useStrings(transactionStrings)
  const { counterparty, note, fee, createdAt, reference, providerRef } = transaction
  const { status, mood, party } = useDescription(transaction)
  const service = useService()
  const held = useStrings(heldStrings)
  const number = transaction.toNumber && formatPhone(transaction.toNumber.phone)
  const hasSides = mood !== 'plain' && transaction.type !== 'recovery'
  return (
    <Column>
      {hasSides && <Sides transaction={transaction} />}
      {number && number !== party && <Fact label={held('number')} value={number} />}
      {note && <Fact label={t('note')} value={note} />}
      <Fact label={t('fee')} value={formatMoney(fee)} />
      <Fact label={t('status')} value={status} />
      <Fact label={t('date')} value={formatMoment(createdAt)} />
      <Fact label={t('reference')} value={reference} />
      {providerRef && <Fact label={t('providerRef')} value={providerRef} />}
      {service && <Fact label={t('app')} value={service.name} />}
      {counterparty && (
        <Text kind='small' tone='muted' textAlign='center' paddingVertical={10}>
          {t('howToCheck')}
        </Text>
      )}
    </Column>
  )
}
