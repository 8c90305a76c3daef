import { dayOf } from '@snp/contract'
import {
  Bone,
  Button,
  Column,
  EmptyState,
  OnInk,
  Row,
  RowsSkeleton,
  SectionLabel,
  Skeleton,
} from '@snp/ui'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Plus from 'lucide-react-native/icons/plus'
import WalletIcon from 'lucide-react-native/icons/wallet'
import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { WaitingMoney } from '../../components/held/waiting-money'
import { Loaded } from '../../components/loaded'
import { PauseNotice } from '../../components/payment/paused'
import { OpenRequests } from '../../components/requests/row'
import { TabPage } from '../../components/tab-page'
import { TransactionRow } from '../../components/transaction/row'
import { useHistory } from '../../data/history'
import { usePauses } from '../../data/pauses'
import { useWallet } from '../../data/wallet'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { useIsOffline } from '../../stores/connection'
import { useServerNow } from '../../stores/server'
import { Balance } from './balance'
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
  const { isAllPaused } = usePauses()
  const isDisabled = useIsOffline() || isAllPaused
  const hasRoomForIcons = useWindowDimensions().width >= 390
  return (
    <Row gap={6} flexWrap='wrap'>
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
  )
}

function LoadedBalance(): ReactNode {
  const isOffline = useIsOffline()
  const wallet = useWallet()
  const today = dayOf(new Date(useServerNow(60_000)))
  const isFromEarlierDay = wallet.data !== undefined && wallet.data.asOf < today
  return (
    <Loaded of={wallet} skeleton={balanceSkeleton}>
      {(data) => (
        <Balance wallet={data} isCached={isOffline || isFromEarlierDay || Boolean(wallet.error)} />
      )}
    </Loaded>
  )
}

function LatestPayments(): ReactNode {
  const t = useStrings(walletStrings)
  const history = useHistory()
  return (
    <Loaded of={history} skeleton={<RowsSkeleton count={latestCount} />}>
      {(entries) => {
        const latest = entries.slice(0, latestCount)
        if (latest.length === 0)
          return <EmptyState icon={WalletIcon} title={t('empty')} body={t('emptyHelp')} />
        return latest.map(({ id }) => <TransactionRow key={id} id={id} />)
      }}
    </Loaded>
  )
}

export function WalletScreen(): ReactNode {
  const t = useStrings(walletStrings)
  return (
    <TabPage tab='Wallet' isMoney>
      <OnInk>
        <Column
          gap={14}
          marginHorizontal={-6}
          marginTop={-4}
          padding={12}
          paddingTop={6}
          borderRadius={30}
          backgroundColor='$background'
        >
          <Column paddingHorizontal={8}>
            <LoadedBalance />
          </Column>
          <PauseNotice />
          <WalletActions />
        </Column>
      </OnInk>
      <Shortcuts />
      <WaitingMoney />
      <OpenRequests />
      <Column marginTop={-12}>
        <SectionLabel
          label={t('latest')}
          action={<Button label={t('history')} kind='link' isSmall onPress={() => go('History')} />}
        />
        <LatestPayments />
      </Column>
    </TabPage>
  )
}
