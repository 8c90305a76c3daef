import { EmptyState, IconButton } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import BellIcon from 'lucide-react-native/icons/bell'
import CheckCheck from 'lucide-react-native/icons/check-check'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { markAllRead, refreshAlerts, useAlerts, useUnreadAlerts } from '../../data/alerts'
import { useStrings } from '../../i18n/strings'
import { showFailure } from '../../services/toasts'
import { AlertRow } from './alert-row'
import { alertStrings } from './strings'

export function AlertsScreen(): ReactNode {
  const t = useStrings(alertStrings)
  const alerts = useAlerts()
  const unreadCount = useUnreadAlerts({ freshMs: 0 })
  const marking = useMutation({ mutationFn: markAllRead, onError: showFailure })
  const { items } = alerts
  const [newest] = items
  const hasUnread = unreadCount > 0 || items.some(({ read }) => !read)

  return (
    <Page
      title={t('title')}
      layout='list'
      right={
        newest &&
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            label={t('markAllRead')}
            isDisabled={marking.isPending}
            onPress={() => marking.mutate(newest.id)}
          />
        )
      }
    >
      <PagedList
        list={alerts}
        onRefresh={refreshAlerts}
        renderItem={({ item }) => <AlertRow alert={item} />}
        empty={<EmptyState icon={BellIcon} title={t('empty')} body={t('emptyHelp')} />}
      />
    </Page>
  )
}
