import { Icon, IconDisc, ListRow, Meta } from '@snp/ui'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import type { ReactNode } from 'react'
import { useClaims } from '../../data/held'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { heldStrings } from './strings'

/** Leads to money that waits for the member's number, also when she joined without its link. */
export function WaitingMoney(): ReactNode {
  const t = useStrings(heldStrings)
  const [first, second] = useClaims().items
  if (!first) return null
  return (
    <ListRow
      title={second ? t('waitingMany') : t('waiting', { amount: first.amount })}
      titleLines={2}
      detail={<Meta lines={2} text={t('notYours')} />}
      leading={<IconDisc of={HandCoins} tone='accent' />}
      trailing={<Icon of={ChevronRight} size={18} tone='muted' />}
      onPress={() => go('Claims')}
    />
  )
}
