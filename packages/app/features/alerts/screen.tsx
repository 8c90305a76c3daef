import { ChipChoice, EmptyState, IconButton, IconDisc, ListRow, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import BellIcon from 'lucide-react-native/icons/bell'
import CheckCheck from 'lucide-react-native/icons/check-check'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import Wallet from 'lucide-react-native/icons/wallet'
import { type ReactNode, useState } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { peopleStrings } from '../../components/people/strings'
import {
  type AlertFilter,
  alertFilters,
  markAllRead,
  refreshAlerts,
  useAlerts,
  useUnreadAlerts,
} from '../../data/alerts'
import { useFollowRequests } from '../../data/people'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { showFailure } from '../../services/toasts'
import { AlertRow } from './alert-row'
import { alertStrings } from './strings'

const filterIcons = { money: Wallet, social: Users }

/** Shown apart from the alerts, since a follow request can outlast its alert or have none. */
function WaitingRequests(): ReactNode {
  const t = useStrings(peopleStrings)
  const { items, more } = useFollowRequests()
  if (items.length === 0) return null
  return (
    <ListRow
      title={t('requests')}
      titleLines={2}
      leading={<IconDisc of={UserPlus} tone='accent' />}
      trailing={
        <Text kind='strong' tone='accent'>{`${items.length}${more === 'none' ? '' : '+'}`}</Text>
      }
      onPress={() => go('FollowRequests')}
    />
  )
}

export function AlertsScreen(): ReactNode {
  const t = useStrings(alertStrings)
  const [filter, setFilter] = useState<AlertFilter>()
  const alerts = useAlerts(filter)
  const unreadCount = useUnreadAlerts({ freshMs: 0 })
  const marking = useMutation({ mutationFn: markAllRead, onError: showFailure })
  const { items } = alerts
  // No "mark all as read" under a filter, since it would also mark the alerts that the filter
  // hides.
  const [newest] = filter ? [] : items
  const hasUnread = unreadCount > 0 || items.some(({ read }) => !read)

  return (
    <Page
      title={t('title')}
      layout='list'
      pinned={
        <ChipChoice<AlertFilter>
          label={t('filter')}
          options={alertFilters.map((value) => ({
            value,
            label: t(value ?? 'all'),
            icon: value && filterIcons[value],
          }))}
          chosen={filter}
          onChoose={setFilter}
        />
      }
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
        key={filter}
        list={alerts}
        ListHeaderComponent={filter === 'money' ? null : WaitingRequests}
        onRefresh={refreshAlerts}
        renderItem={({ item }) => <AlertRow alert={item} />}
        empty={<EmptyState icon={BellIcon} title={t('empty')} body={t('emptyHelp')} />}
      />
    </Page>
  )
}
