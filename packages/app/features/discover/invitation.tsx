import { Icon, IconDisc, ListRow, Meta } from '@snp/ui'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { useStrings } from '../../i18n/strings'
import { linkTo } from '../../navigation/links'
import { shareLink } from '../../services/share'
import { showFailure } from '../../services/toasts'
import { useMemberId } from '../../stores/session'
import { discoverStrings } from './strings'

/** The link opens the member's profile once its reader has signed up. */
export function Invitation(): ReactNode {
  const t = useStrings(discoverStrings)
  const link = linkTo(`people/${useMemberId()}`)
  return (
    <ListRow
      title={t('invite')}
      titleLines={2}
      detail={<Meta lines={2} text={t('inviteHelp')} />}
      leading={<IconDisc of={Share2} tone='accent' />}
      trailing={<Icon of={ChevronRight} size={18} tone='muted' />}
      onPress={() => shareLink(`${t('invitation')} ${link}`).catch(showFailure)}
    />
  )
}
