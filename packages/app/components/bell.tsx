import { IconButton } from '@snp/ui'
import BellIcon from 'lucide-react-native/icons/bell'
import type { ReactNode } from 'react'
import { useUnreadAlerts } from '../data/alerts'
import { defineStrings, useStrings } from '../i18n/strings'
import { go } from '../navigation/go'

const strings = defineStrings('bell', {
  bell_one: { en: 'Notifications, {count} unread', fr: 'Notifications, {count} non lue' },
  bell_other: { en: 'Notifications, {count} unread', fr: 'Notifications, {count} non lues' },
  title: { en: 'Notifications', fr: 'Notifications' },
})

export function Bell(): ReactNode {
  const t = useStrings(strings)
  const count = useUnreadAlerts()
  return (
    <IconButton
      icon={BellIcon}
      label={count > 0 ? t('bell', { count }) : t('title')}
      badge={count}
      onPress={() => go('Notifications')}
    />
  )
}
