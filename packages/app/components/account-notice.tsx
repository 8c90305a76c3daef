import { accountRoutes, type PinReset } from '@snp/contract'
import { Button, Column, Notice } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Ban from 'lucide-react-native/icons/ban'
import Hourglass from 'lucide-react-native/icons/hourglass'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactNode } from 'react'
import { useMe } from '../data/me'
import { refreshSecurity, usePinReset } from '../data/security'
import { formatDayAndClock } from '../i18n/format'
import { defineStrings, useStrings } from '../i18n/strings'
import { call } from '../services/http'
import { showFailure } from '../services/toasts'

const strings = defineStrings('account-notice', {
  suspended: {
    en: 'Your account is suspended. You cannot post, message or pay. Your balance is kept.',
    fr: 'Votre compte est suspendu. Vous ne pouvez ni publier, ni écrire, ni payer. Votre solde est conservé.',
  },
  resetHere: {
    en: 'Your PIN was reset. You can send and withdraw again on {time}.',
    fr: 'Code PIN réinitialisé. Envois et retraits reprendront le {time}.',
  },
  resetElsewhere: {
    en: 'Your PIN was reset on another device. Not you? Cancel it before {time}.',
    fr: 'Votre code PIN a été réinitialisé sur un autre appareil. Pas vous ? Annulez avant le {time}.',
  },
  cancelReset: { en: 'Cancel the reset', fr: 'Annuler la réinitialisation' },
})

function PinResetNotice({ reset }: { reset: PinReset }): ReactNode {
  const t = useStrings(strings)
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
  const t = useStrings(strings)
  const reset = usePinReset()
  const { status } = useMe()
  if (reset) return <PinResetNotice reset={reset} />
  return status === 'suspended' ? <Notice icon={Ban} tone='danger' text={t('suspended')} /> : null
}
