import { accountRoutes, describeError, formatPhone, type PinReset } from '@snp/contract'
import { Button, EmptyState, useBackButton } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Hourglass from 'lucide-react-native/icons/hourglass'
import KeyRound from 'lucide-react-native/icons/key-round'
import { type ReactNode, useState } from 'react'
import { useAccountNotice } from '../../components/account-notice'
import { HelpPage } from '../../components/help-page'
import { Page } from '../../components/page'
import { NewPin } from '../../components/pin/new-pin'
import { SmsCodeForm } from '../../components/sms-code-form'
import { useMe } from '../../data/me'
import { refreshSecurity, useStanding } from '../../data/security'
import { commonStrings } from '../../i18n/common'
import { formatDayAndClock } from '../../i18n/format'
import { useLanguage, useStrings } from '../../i18n/strings'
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
export function ResetPinPage({ onBack }: { onBack(): void }): ReactNode {
  const t = useStrings(settingsStrings)
  const common = useStrings(commonStrings)
  const { phone } = useMe()
  const notice = useAccountNotice()
  const [step, setStep] = useState<Step>({ name: 'intro' })
  const send = useMutation({ mutationFn: requestCode })
  const language = useLanguage()
  const standing = useStanding().data
  useBackButton(onBack)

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
      <Page
        title={t('forgotPin')}
        footer={<Button label={common('done')} onPress={onBack} />}
        onBack={onBack}
      >
        <EmptyState icon={Hourglass} title={t('resetDone')} body={t('heldUntil', { time })} />
      </Page>
    )
  }
  const isOthers = standing?.reset && !standing.reset.isOwn
  if (standing?.needsSupport || !phone || (isOthers && !standing.reset?.canCancel)) {
    return (
      <HelpPage
        topic='locked_out'
        cause={describeError('reset_needs_support', language)}
        onBack={onBack}
      />
    )
  }
  // Another session's reset or a change of number prevents this one. The notice above can cancel
  // it.
  const isInTheWay = Boolean(isOthers || standing?.numberChange)
  const start = (
    <Button
      label={common('continue')}
      isDisabled={isInTheWay}
      onPress={() => setStep({ name: 'pin' })}
    />
  )
  return (
    <Page
      title={t('forgotPin')}
      onBack={onBack}
      pinned={notice}
      footer={step.name === 'intro' && start}
    >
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

export function ForgotPinScreen(): ReactNode {
  return <ResetPinPage onBack={goBack} />
}
