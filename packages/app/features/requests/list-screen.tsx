import { Button, EmptyState } from '@snp/ui'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { useIsOffline } from '../../stores/connection'
import { useRequests } from './queries'
import { RequestRow } from './row'
import { requestStrings } from './strings'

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
        query={useRequests()}
        keyExtractor={(request) => request.id}
        renderItem={({ item }) => <RequestRow request={item} />}
        empty={<EmptyState icon={HandCoins} title={t('none')} body={t('noneHelp')} />}
      />
    </Page>
  )
}
