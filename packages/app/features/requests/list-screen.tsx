import { Button, EmptyState } from '@snp/ui'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { RequestRow } from '../../components/requests/row'
import { requestStrings } from '../../components/requests/strings'
import { useRequests } from '../../data/requests'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { useIsOffline } from '../../stores/connection'

export function RequestListScreen(): ReactNode {
  const t = useStrings(requestStrings)
  return (
    <Page
      title={t('requests')}
      isMoney
      layout='list'
      footer={
        <Button label={t('new')} isDisabled={useIsOffline()} onPress={() => go('RequestMoney')} />
      }
    >
      <PagedList
        list={useRequests()}
        renderItem={({ item }) => <RequestRow id={item.id} />}
        empty={<EmptyState icon={HandCoins} title={t('none')} body={t('noneHelp')} />}
      />
    </Page>
  )
}
