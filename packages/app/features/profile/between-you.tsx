import { Icon, IconDisc, ListRow, Meta } from '@snp/ui'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTotals } from '../../data/history'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { profileStrings } from './strings'

/** What the viewer and this member have paid each other, once there is something. */
export function BetweenYou({ id }: { id: string }): ReactNode {
  const t = useStrings(profileStrings)
  const { data } = useTotals({ counterpartyId: id })
  if (!data?.count) return null
  return (
    <ListRow
      title={t('betweenYou')}
      detail={
        <Meta lines={3} text={t('exchanged', { sent: data.moneyOut, received: data.moneyIn })} />
      }
      leading={<IconDisc of={ArrowLeftRight} size={36} tone='positive' />}
      trailing={<Icon of={ChevronRight} tone='muted' />}
      onPress={() => go('History', { with: id })}
    />
  )
}
