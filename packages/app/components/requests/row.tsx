import type { MoneyRequest } from '@snp/contract'
import { Column, type Glyph, ListRow, Meta, SectionLabel, Text, type Tone } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useRequest, useRequests } from '../../data/requests'
import { formatCount } from '../../i18n/format'
import { translate, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { PersonAvatar } from '../people/person-avatar'
import { requestStrings } from './strings'

const maxOnWallet = 3

export function describeRequest({ status, direction }: MoneyRequest): {
  text: string
  icon: Glyph
  tone: Tone
} {
  if (status === 'open') {
    return { text: translate(requestStrings, direction), icon: Clock, tone: 'accent' }
  }
  if (status === 'paid') {
    return { text: translate(requestStrings, `paid.${direction}`), icon: Check, tone: 'positive' }
  }
  return { text: translate(requestStrings, status), icon: X, tone: 'muted' }
}

/** The amount is muted and unsigned, so that a request never passes for money received. */
export function RequestRow({ id }: { id: string }): ReactNode {
  const request = useRequest(id)
  if (!request) return null
  return (
    <ListRow
      title={request.counterparty.displayName}
      detail={<Meta {...describeRequest(request)} lines={2} />}
      leading={<PersonAvatar person={request.counterparty} />}
      trailing={
        <Text kind='strong' tone='muted'>
          {formatCount(request.amount)}
        </Text>
      }
      onPress={() => go('MoneyRequest', { id: request.id })}
    />
  )
}

/** The newest requests that await an answer, for the Wallet. */
export function OpenRequests(): ReactNode {
  const t = useStrings(requestStrings)
  const requests = useRequests('open').items.slice(0, maxOnWallet)
  if (requests.length === 0) return null
  return (
    <Column marginTop={-12}>
      <SectionLabel label={t('requests')} />
      {requests.map(({ id }) => (
        <RequestRow key={id} id={id} />
      ))}
    </Column>
  )
}
