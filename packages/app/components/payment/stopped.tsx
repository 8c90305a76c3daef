import { describeDebt, type Wallet } from '@snp/contract'
import { Button, EmptyState } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { formatDuration } from '../../i18n/format'
import { keepTogether, useLanguage, useStrings } from '../../i18n/strings'
import { goInstead } from '../../navigation/go'
import { useHasPassed, useServerNow } from '../../stores/server'
import { pinStrings } from '../pin/strings'
import { paymentStrings } from './strings'

function PinLock({ until }: { until: number }): ReactNode {
  const t = useStrings(paymentStrings)
  const time = formatDuration((until - useServerNow(1000)) / 1000)
  return (
    <EmptyState icon={Lock} title={t('locked')} body={useStrings(pinStrings)('locked', { time })} />
  )
}

function Debt({ owed }: { owed: number }): ReactNode {
  const t = useStrings(paymentStrings)
  const language = useLanguage()
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('inDebt')}
      body={keepTogether(describeDebt({ owed }, language), language)}
    >
      <Button label={t('topUp')} isSmall onPress={() => goInstead('TopUp')} />
    </EmptyState>
  )
}

/** Says why no money can go out, in place of a form that could only end in a refusal. */
export function UnlessStopped({
  wallet: { owed, pinLockedUntil },
  isChecked,
  children,
}: {
  wallet: Wallet
  isChecked?: boolean
  children: ReactNode
}): ReactNode {
  const lockedUntil = pinLockedUntil ? Date.parse(pinLockedUntil) : 0
  const isLocked = !useHasPassed(lockedUntil)
  if (isChecked && owed > 0) return <Debt owed={owed} />
  return isChecked && isLocked ? <PinLock until={lockedUntil} /> : children
}
