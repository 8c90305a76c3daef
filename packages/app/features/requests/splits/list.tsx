import { EmptyState, IconDisc, ListRow, Text } from '@snp/ui'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { PagedList } from '../../../components/paged-list'
import { useSplit, useSplits } from '../../../data/splits'
import { usePhoneToday } from '../../../i18n/days'
import { formatCount, formatWhen } from '../../../i18n/format'
import { useStrings } from '../../../i18n/strings'
import { go } from '../../../navigation/go'
import { describeProgress } from './progress'
import { splitStrings } from './strings'

function SplitRow({ id }: { id: string }): ReactNode {
  const t = useStrings(splitStrings)
  const split = useSplit(id)
  const today = usePhoneToday()
  if (!split) return null
  return (
    <ListRow
      title={split.note ?? t('split')}
      detail={`${describeProgress(split).headline} · ${formatWhen(split.createdAt, today)}`}
      leading={<IconDisc of={Users} />}
      trailing={
        <Text kind='strong' tone='muted'>
          {formatCount(split.amount)}
        </Text>
      }
      onPress={() => go('Split', { id })}
    />
  )
}

export function SplitList(): ReactNode {
  const t = useStrings(splitStrings)
  return (
    <PagedList
      list={useSplits()}
      renderItem={({ item }) => <SplitRow id={item.id} />}
      empty={<EmptyState icon={Users} title={t('none')} body={t('newHelp')} />}
    />
  )
}
