import { accountRoutes, formatPhone, type PinReset } from '@snp/contract'
import { Button, EmptyState } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import KeyRound from 'lucide-react-native/icons/key-round'
import { type ReactNode, useState } from 'react'
import { useAccountNotice } from '../../components/account-notice'
import { Page } from '../../components/page'
import { NewPin } from '../../components/pin/new-pin'
import { SmsCodeForm } from '../../components/sms-code-form'
import { useMe } from '../../data/me'
import { refreshSecurity } from '../../data/security'
import { commonStrings } from '../../i18n/common'
import { formatDayAndClock } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import { call, messageOf } from '../../services/http'
import { settingsStrings } from './strings'

type Step =
  | { name: 'intro' }
  | { name: 'pin' }
  | { name: 'code'; pin: string }
  | { name: 'done'; reset: PinReset }

const requestCode = (): Promise<void> => call(accountRoutes.requestResetCode)

/** The code comes last, so that its five minutes are not spent choosing a PIN. */
export function ForgotPinScreen(): ReactNode {
  const t = useStrings(settingsStrings)
  const common = useStrings(commonStrings)
  const { phone } = useMe()
  const notice = useAccountNotice()
  const [step, setStep] = useState<Step>({ name: 'intro' })
  const send = useMutation({ mutationFn: requestCode })

  async function reset(code: string, pin: string): Promise<void> {
    // Also after a failure: if only the reply was lost, the notice then says that it worked.
    const done = await call(accountRoutes.resetPin, { body: { code, pin } }).finally(
      () => void refreshSecurity(),
    )
    setStep({ name: 'done', reset: done })
  }

  if (step.name === 'done') {
    const time = formatDayAndClock(step.reset.heldUntil)
    return (
      <Page title={t('forgotPin')} footer={<Button label={common('done')} onPress={goBack} />}>
        <EmptyState icon={Check} title={t('resetDone')} body={t('heldUntil', { time })} />
      </Page>
    )
  }
  const start = <Button label={common('continue')} onPress={() => setStep({ name: 'pin' })} />
  return (
    <Page title={t('forgotPin')} pinned={notice} footer={step.name === 'intro' && start}>
      {step.name === 'intro' && (
        <EmptyState
          icon={KeyRound}
          title={t('resetTitle')}
          body={t('resetHelp', { phone: formatPhone(phone).replaceAll(' ', '\u00a0') })}
        />
      )}
      {step.name === 'pin' && (
        <NewPin
          isBusy={send.isPending}
          error={send.error && messageOf(send.error)}
          onComplete={(pin) =>
            send.mutate(undefined, { onSuccess: () => setStep({ name: 'code', pin }) })
          }
        />
      )}
      {step.name === 'code' && (
        <SmsCodeForm
          phone={phone}
          onCode={(code) => reset(code, step.pin)}
          onResend={requestCode}
        />
      )}
    </Page>
  )
}
