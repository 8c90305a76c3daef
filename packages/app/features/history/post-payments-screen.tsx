import { EmptyState } from '@snp/ui'
import Banknote from 'lucide-react-native/icons/banknote'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { RowUnderDay } from '../../components/transaction/row'
import { Takings } from '../../components/transaction/takings'
import { useHistory } from '../../data/history'
import { useStrings } from '../../i18n/strings'
import type { RouteProps } from '../../navigation/routes'
import { historyStrings } from './strings'

export function PostPaymentsScreen({ route }: RouteProps<'PostPayments'>): ReactNode {
  const t = useStrings(historyStrings)
  const search = { type: 'receipt', postId: route.params.id } as const
  const list = useHistory(search, { isAwaited: true })
  return (
    <Page title={t('whoPaid')} isMoney layout='list'>
      <PagedList
        list={list}
        renderItem={({ item, index }) => (
          <RowUnderDay id={item.id} aboveId={list.items[index - 1]?.id} />
        )}
        empty={<EmptyState icon={Banknote} title={t('nobodyPaid')} />}
        ListHeaderComponent={<Takings label={t('onlyYou')} search={search} />}
      />
    </Page>
  )
}
