import type { MoneyRequest } from '@snp/contract'
import { Column, type Glyph, ListRow, Meta, SectionLabel, Text, type Tone } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import Undo from 'lucide-react-native/icons/undo-2'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useIsGone } from '../../data/members'
import { useRequest, useRequests } from '../../data/requests'
import { formatCount } from '../../i18n/format'
import { translate, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { PersonAvatar } from '../people/person-avatar'
import { requestStrings } from './strings'

const maxOnWallet = 3
const endings = ['declined', 'cancelled', 'expired'] as const

export function describeRequest({ status, direction, refundedAmount }: MoneyRequest): {
  text: string
  icon: Glyph
  tone: Tone
} {
  const say = (key: keyof typeof requestStrings.table): string =>
    translate(requestStrings, key, { amount: refundedAmount })
  if (status === 'open') return { text: say(direction), icon: Clock, tone: 'accent' }
  if (status === 'refunded') return { text: say('refunded'), icon: Undo, tone: 'muted' }
  if (refundedAmount > 0) return { text: say('partlyRefunded'), icon: Undo, tone: 'muted' }
  if (status === 'paid') return { text: say(`paid.${direction}`), icon: Check, tone: 'positive' }
  const ending = endings.find((known) => known === status)
  return { text: say(ending ?? 'notOpen'), icon: X, tone: 'muted' }
}

/** The amount is muted and unsigned, so that a request never passes for money received. */
export function RequestLine({ request }: { request: MoneyRequest }): ReactNode {
  const isGone = useIsGone(request.counterparty.id)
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
      onPress={isGone ? undefined : () => go('MoneyRequest', { id: request.id })}
    />
  )
}

export function RequestRow({ id }: { id: string }): ReactNode {
  const request = useRequest(id)
  return request && <RequestLine request={request} />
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
