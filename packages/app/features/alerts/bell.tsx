import { IconButton } from '@snp/ui'
import { useQuery } from '@tanstack/react-query'
import BellIcon from 'lucide-react-native/icons/bell'
import type { ReactNode } from 'react'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { unreadAlertsQuery } from './queries'
import { alertStrings } from './strings'

export function Bell(): ReactNode {
  const t = useStrings(alertStrings)
  const count = useQuery(unreadAlertsQuery).data?.count ?? 0
  return (
    <IconButton
      icon={BellIcon}
      label={count > 0 ? t('bell', { count }) : t('title')}
      badge={count}
      onPress={() => go('Notifications')}
    />
  )
}
