import { Button, ChipChoice, EmptyState } from '@snp/ui'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import { type ReactNode, useState } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { RequestRow } from '../../components/requests/row'
import { requestStrings } from '../../components/requests/strings'
import { useRequests } from '../../data/requests'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { useIsOffline } from '../../stores/connection'
import { SplitList } from './splits/list'
import { splitStrings } from './splits/strings'

function RequestList(): ReactNode {
  const t = useStrings(requestStrings)
  return (
    <PagedList
      list={useRequests()}
      renderItem={({ item }) => <RequestRow id={item.id} />}
      empty={<EmptyState icon={HandCoins} title={t('none')} body={t('noneHelp')} />}
    />
  )
}

export function RequestListScreen(): ReactNode {
  const t = useStrings(requestStrings)
  const splits = useStrings(splitStrings)
  const [shown, setShown] = useState<'requests' | 'splits'>('requests')
  const isSplits = shown === 'splits'
  return (
    <Page
      title={t('requests')}
      isMoney
      layout='list'
      pinned={
        <ChipChoice<typeof shown>
          label={t('requests')}
          options={[
            { value: 'requests', label: t('all') },
            { value: 'splits', label: splits('splits') },
          ]}
          chosen={shown}
          onChoose={setShown}
        />
      }
      footer={
        <Button
          label={isSplits ? splits('new') : t('new')}
          isDisabled={useIsOffline()}
          onPress={() => go(isSplits ? 'NewSplit' : 'RequestMoney')}
        />
      }
    >
      {isSplits ? <SplitList /> : <RequestList />}
    </Page>
  )
}
