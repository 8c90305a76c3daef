import {
  accountRoutes,
  checkDeletion,
  type DeletionObstacle,
  describeError,
  moneyLimits,
} from '@snp/contract'
import { Button, Notice, Text } from '@snp/ui'
import { isCancel } from 'axios'
import Coins from 'lucide-react-native/icons/coins'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { type ReactNode, useState } from 'react'
import { Loaded } from '../../components/loaded'
import { Page } from '../../components/page'
import { AskPin } from '../../components/pin/ask-pin'
import { useStanding } from '../../data/security'
import { forgetSession } from '../../data/session'
import { useUnderWay } from '../../data/transactions'
import { useWallet } from '../../data/wallet'
import { translate, useLanguage, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { call } from '../../services/http'
import { showDone } from '../../services/toasts'
import { useSession } from '../../stores/session'
import { settingsStrings } from './strings'

async function deleteAccount(pin: string): Promise<void> {
  await call(accountRoutes.deleteAccount, { body: { pin } }).catch((error: unknown) => {
    // The closing socket can end the session before the reply arrives, and `call` then drops it.
    if (!isCancel(error)) throw error
  })
  await forgetSession()
  useSession.setState({ ending: null })
  showDone(translate(settingsStrings, 'deleted'))
}

function WayOut({ obstacle, balance }: { obstacle: DeletionObstacle; balance: number }): ReactNode {
  const t = useStrings(settingsStrings)
  const language = useLanguage()
  const min = moneyLimits.minAmount
  if (obstacle !== 'balance_not_zero') {
    return <Notice icon={Hourglass} text={describeError(obstacle, language)} />
  }
  if (balance >= min) {
    return (
      <>
        <Notice icon={Coins} text={t('hasBalance', { balance })} />
        <Button label={t('withdraw')} onPress={() => go('Withdraw')} />
      </>
    )
  }
  return (
    <>
      <Notice icon={Coins} text={t('lastCoins', { balance, min, total: balance + min })} />
      <Button label={t('topUpMin', { min })} onPress={() => go('TopUp', { amount: String(min) })} />
    </>
  )
}

export function DeleteAccountScreen(): ReactNode {
  const t = useStrings(settingsStrings)
  const wallet = useWallet({ freshMs: 0 })
  const standing = useStanding()
  const hasPaymentUnderWay = useUnderWay().length > 0
  const [isAskingPin, setIsAskingPin] = useState(false)
  const obstacle = wallet.data && checkDeletion(wallet.data, hasPaymentUnderWay)

  if (isAskingPin && !obstacle) {
    return (
      <Page title={t('deleteAccount')} onBack={() => setIsAskingPin(false)}>
        <AskPin prompt={t('deletePin')} onPin={deleteAccount} />
      </Page>
    )
  }
  return (
    <Page title={t('deleteAccount')} isMoney>
      <Text kind='title'>{t('deleteTitle')}</Text>
      <Text>{t('deleteGoes')}</Text>
      <Loaded of={standing} skeleton={null}>
        {({ deletedRecordDays: days }) => <Text tone='muted'>{t('deleteStays', { days })}</Text>}
      </Loaded>
      <Loaded of={wallet}>
        {({ balance }) =>
          obstacle ? (
            <WayOut obstacle={obstacle} balance={balance} />
          ) : (
            <Button label={t('deleteMine')} kind='danger' onPress={() => setIsAskingPin(true)} />
          )
        }
      </Loaded>
    </Page>
  )
}
