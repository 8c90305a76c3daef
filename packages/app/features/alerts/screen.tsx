import { EmptyState, IconButton } from '@snp/ui'
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query'
import BellIcon from 'lucide-react-native/icons/bell'
import CheckCheck from 'lucide-react-native/icons/check-check'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { showFailure } from '../../components/toasts'
import { useStrings } from '../../i18n/strings'
import { itemsOf } from '../../provider/query/pages'
import { AlertRow } from './alert-row'
import { alertsQuery, markAllRead, refreshAlerts, unreadAlertsQuery } from './queries'
import { alertStrings } from './strings'

export function AlertsScreen(): ReactNode {
  const t = useStrings(alertStrings)
  const alerts = useInfiniteQuery(alertsQuery)
  const unreadCount = useQuery({ ...unreadAlertsQuery, staleTime: 0 }).data?.count ?? 0
  const marking = useMutation({ mutationFn: markAllRead, onError: showFailure })
  const items = itemsOf(alerts.data)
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
        query={alerts}
        onRefresh={refreshAlerts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AlertRow alert={item} />}
        empty={<EmptyState icon={BellIcon} title={t('empty')} body={t('emptyHelp')} />}
      />
    </Page>
  )
}
