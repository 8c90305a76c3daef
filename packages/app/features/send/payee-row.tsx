import { maxCountedPayments, type Payee, type Person } from '@snp/contract'
import { ListRow, Meta } from '@snp/ui'
import type { ReactNode } from 'react'
import { PersonAvatar } from '../../components/person-avatar'
import { useStrings } from '../../i18n/strings'
import { sendStrings } from './strings'

/** Without `onPress` it names the chosen recipient, so nothing in it is cut short. */
export function PayeeRow({
  payee,
  onPress,
}: {
  payee: Payee | Person
  onPress?(): void
}): ReactNode {
  const t = useStrings(sendStrings)
  const facts = [`@${payee.handle}`]
  if ('timesPaid' in payee) {
    const count = payee.timesPaid
    if (payee.relation !== 'none' || (!onPress && count === 0)) facts.push(t(payee.relation))
    if (count > 0) facts.push(t(count < maxCountedPayments ? 'paid' : 'paidOften', { count }))
  }
  const lines = onPress ? 1 : 3
  return (
    <ListRow
      title={payee.displayName}
      titleLines={lines}
      detail={<Meta text={facts.join(' · ')} lines={lines} />}
      leading={<PersonAvatar person={payee} />}
      onPress={onPress}
    />
  )
}
