import { accountRoutes, type PinReset } from '@snp/contract'
import { Button, Column, Notice } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Ban from 'lucide-react-native/icons/ban'
import Hourglass from 'lucide-react-native/icons/hourglass'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactNode } from 'react'
import { showFailure } from '../../components/toasts'
import { formatTime } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { call } from '../../services/http'
import { useMe } from '../profile/me'
import { refreshSecurity, usePinReset } from './queries'
import { settingsStrings } from './strings'

/** "7 Jan, 14:02" */
export function formatDayAndClock(time: string): string {
  return `${formatTime(time, 'day')}, ${formatTime(time, 'clock')}`.replaceAll(' ', '\u00a0')
}

function PinResetNotice({ reset }: { reset: PinReset }): ReactNode {
  const t = useStrings(settingsStrings)
  const cancel = useMutation({
    mutationFn: () => call(accountRoutes.cancelPinReset),
    onError: showFailure,
    onSettled: refreshSecurity,
  })
  const time = formatDayAndClock(reset.heldUntil)
  if (!reset.canCancel) return <Notice icon={Hourglass} text={t('resetHere', { time })} />

  return (
    <Column backgroundColor='$control' borderRadius={12}>
      <Notice icon={ShieldAlert} tone='danger' text={t('resetElsewhere', { time })} />
      <Button
        label={t('cancelReset')}
        kind='link'
        isLoading={cancel.isPending}
        onPress={cancel.mutate}
      />
    </Column>
  )
}

/** What to pin under a header while a PIN reset waits or the account is suspended. Else null. */
export function useAccountNotice(): ReactNode {
  const t = useStrings(settingsStrings)
  const reset = usePinReset()
  const { status } = useMe()
  if (reset) return <PinResetNotice reset={reset} />
  return status === 'suspended' ? <Notice icon={Ban} tone='danger' text={t('suspended')} /> : null
}
