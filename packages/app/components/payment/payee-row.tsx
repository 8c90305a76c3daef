import { maxCountedPayments, type Payee, type Person } from '@snp/contract'
import { ListRow, Meta } from '@snp/ui'
import type { ReactNode } from 'react'
import { useWatch } from '../../data/core/watch'
import { defineStrings, useStrings } from '../../i18n/strings'
import { PersonAvatar } from '../people/person-avatar'

const strings = defineStrings('payee', {
  friend: { en: 'Friend', fr: 'Ami' },
  following: { en: 'You follow them', fr: 'Vous suivez ce compte' },
  follower: { en: 'Follows you', fr: 'Vous suit' },
  none: { en: 'Not in your network', fr: 'Hors de votre réseau' },
  paid_one: { en: 'paid once', fr: '{count} paiement' },
  paid_other: { en: 'paid {count} times', fr: '{count} paiements' },
  paidOften: { en: 'paid {count}+ times', fr: 'au moins {count} paiements' },
})

/** Without `onPress` it names the chosen recipient, so nothing in it is cut short. */
export function PayeeRow({
  payee,
  onPress,
}: {
  payee: Payee | Person
  onPress?(): void
}): ReactNode {
  const t = useStrings(strings)
  useWatch(payee.id)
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
