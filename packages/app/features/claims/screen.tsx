import { formatPhone } from '@snp/contract'
import { Button, EmptyState } from '@snp/ui'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import type { ReactNode } from 'react'
import { heldStrings } from '../../components/held/strings'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { useClaims } from '../../data/held'
import { useMe } from '../../data/me'
import { useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import { ClaimCard } from './claim-card'
import { ProveNumber } from './prove-number'

export function ClaimsScreen(): ReactNode {
  const t = useStrings(heldStrings)
  const claims = useClaims({ freshMs: 0 })
  const phone = formatPhone(useMe().phone).replaceAll(' ', '\u00a0')
  const needsProof = claims.items.some(({ obstacle }) => obstacle === 'number_unproved')
  return (
    <Page title={t('title')} isMoney layout='list' footer={needsProof && <ProveNumber />}>
      <PagedList
        list={claims}
        // Keyed, so that a recycled row does not carry one claim's answer over to the next.
        renderItem={({ item }) => (
          <ClaimCard key={item.id} claim={item} isOnly={claims.items.length === 1} />
        )}
        empty={
          <EmptyState icon={HandCoins} title={t('none')} body={t('noneHelp', { phone })}>
            <Button label={t('toWallet')} isSmall onPress={() => goToTab('Wallet')} />
          </EmptyState>
        }
      />
    </Page>
  )
}
