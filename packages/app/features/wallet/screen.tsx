import { Text } from '@snp/ui'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Loaded } from '../../components/loaded'
import { TabPage } from '../../components/tab-page'
import { formatCount } from '../../i18n/format'
import { walletQuery } from './queries'

export function WalletScreen(): ReactNode {
  return (
    <TabPage tab='Wallet' isMoney>
      <Loaded query={useQuery(walletQuery)}>
        {({ balance }) => <Text kind='display'>{formatCount(balance)}</Text>}
      </Loaded>
    </TabPage>
  )
}
