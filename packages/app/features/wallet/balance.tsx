import { describeDebt, type Wallet } from '@snp/contract'
import { Column, Icon, Notice, Row, Text, Touch } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactNode } from 'react'
import { Amount } from '../../components/amount'
import { formatCount, formatMoment, inLedgerDays } from '../../i18n/format'
import { keepTogether, useLanguage, useStrings } from '../../i18n/strings'
import { usePreferences } from '../../stores/preferences'
import { walletStrings } from './strings'

/** `isCached`: the server has not confirmed these figures just now, so they show their time. */
export function Balance({ wallet, isCached }: { wallet: Wallet; isCached: boolean }): ReactNode {
  const t = useStrings(walletStrings)
  const language = useLanguage()
  const isHidden = usePreferences((preferences) => preferences.isBalanceHidden)
  const show = (amount: number): string => (isHidden ? '••••' : formatCount(amount))
  return (
    <Column>
      <Touch
        aria-label={t(isHidden ? 'show' : 'hide')}
        style={{ alignSelf: 'flex-start', marginBottom: -10, zIndex: 1 }}
        onPress={() => usePreferences.setState({ isBalanceHidden: !isHidden })}
      >
        <Row gap={6}>
          <Text kind='caption' tone='muted'>
            {t('balance')}
          </Text>
          <Icon of={isHidden ? EyeOff : Eye} size={16} tone='muted' />
        </Row>
      </Touch>
      <Amount text={show(wallet.balance)} />
      <Text kind='caption' tone='muted'>
        {isCached
          ? t('asOf', { time: formatMoment(wallet.asOf) })
          : inLedgerDays(t('spentToday', { amount: show(wallet.spentToday) }))}
      </Text>
      {wallet.owed > 0 && (
        <Column paddingTop={12}>
          <Notice
            icon={CircleAlert}
            tone='danger'
            text={keepTogether(describeDebt({ owed: wallet.owed }, language), language)}
          />
        </Column>
      )}
    </Column>
  )
}
