import { dayOf } from '@snp/contract'
import {
  Bone,
  Button,
  Column,
  EmptyState,
  Row,
  RowsSkeleton,
  SectionLabel,
  Skeleton,
} from '@snp/ui'
import { useQuery } from '@tanstack/react-query'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Plus from 'lucide-react-native/icons/plus'
import WalletIcon from 'lucide-react-native/icons/wallet'
import { type ReactNode, useEffect } from 'react'
import { useWindowDimensions } from 'react-native'
import { Loaded } from '../../components/loaded'
import { TabPage } from '../../components/tab-page'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { itemsOf } from '../../provider/query/pages'
import { useIsOffline } from '../../stores/connection'
import { useServerNow } from '../../stores/server'
import { OpenRequests } from '../requests/row'
import { TransactionRow } from '../transaction/row'
import { Balance } from './balance'
import { useHistory, walletQuery } from './queries'
import { Shortcuts } from './shortcuts'
import { walletStrings } from './strings'

const latestCount = 5

const balanceSkeleton = (
  <Skeleton>
    <Column gap={12} paddingTop={14}>
      <Bone width={70} height={14} />
      <Bone width={200} height={40} />
      <Bone width={150} height={14} />
    </Column>
  </Skeleton>
)

function WalletActions(): ReactNode {
  const t = useStrings(walletStrings)
  const isDisabled = useIsOffline()
  const hasRoomForIcons = useWindowDimensions().width >= 375
  return (
    <Column gap={8}>
      <Row gap={8} flexWrap='wrap'>
        <Button
          label={t('topUp')}
          icon={hasRoomForIcons ? Plus : undefined}
          kind='secondary'
          isWide
          isDisabled={isDisabled}
          onPress={() => go('TopUp')}
        />
        <Button
          label={t('send')}
          icon={hasRoomForIcons ? ArrowUp : undefined}
          isWide
          isDisabled={isDisabled}
          onPress={() => go('Send')}
        />
        <Button
          label={t('withdraw')}
          kind='secondary'
          isWide
          isDisabled={isDisabled}
          onPress={() => go('Withdraw')}
        />
      </Row>
      <Shortcuts />
    </Column>
  )
}

export function WalletScreen(): ReactNode {
  const t = useStrings(walletStrings)
  const isOffline = useIsOffline()
  const wallet = useQuery(walletQuery)
  const history = useHistory()
  const today = dayOf(new Date(useServerNow(60_000)))
  const isFromEarlierDay = wallet.data !== undefined && wallet.data.asOf < today
  const { refetch } = wallet
  useEffect(() => {
    if (isFromEarlierDay) void refetch()
  }, [isFromEarlierDay, refetch])

  return (
    <TabPage tab='Wallet' isMoney>
      <Loaded query={wallet} skeleton={balanceSkeleton}>
        {(data) => (
          <Balance wallet={data} isCached={isOffline || isFromEarlierDay || wallet.isError} />
        )}
      </Loaded>
      <WalletActions />
      <OpenRequests />
      <Column marginTop={-12}>
        <SectionLabel
          label={t('latest')}
          action={<Button label={t('history')} kind='link' isSmall onPress={() => go('History')} />}
        />
        <Loaded query={history} skeleton={<RowsSkeleton count={latestCount} />}>
          {(pages) => {
            const latest = itemsOf(pages).slice(0, latestCount)
            if (latest.length === 0)
              return <EmptyState icon={WalletIcon} title={t('empty')} body={t('emptyHelp')} />
            return latest.map((transaction) => (
              <TransactionRow key={transaction.id} transaction={transaction} />
            ))
          }}
        </Loaded>
      </Column>
    </TabPage>
  )
}
