import {
  accountRoutes,
  authRoutes,
  countryOf,
  describeError,
  describeProblem,
  formatPhone,
  readPhone,
} from '@snp/contract'
import { Button, EmptyState, Text } from '@snp/ui'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { type ReactNode, useState } from 'react'
import { useAccountNotice } from '../../components/account-notice'
import { Page } from '../../components/page'
import { PhoneField } from '../../components/phone-field'
import { AskPin } from '../../components/pin/ask-pin'
import { SmsCodeForm } from '../../components/sms-code-form'
import { useMe } from '../../data/me'
import { refreshSecurity, useStanding } from '../../data/security'
import { commonStrings } from '../../i18n/common'
import { useLanguage, useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import { call } from '../../services/http'
import { settingsStrings } from './strings'

type Step =
  { name: 'number' } | { name: 'pin'; phone: string } | { name: 'code'; phone: string; pin: string }

const requestCode = (phone: string): Promise<void> =>
  call(accountRoutes.requestNumberCode, { body: { phone } })

/** The PIN is checked before the code is sent, so that a slip in it costs no SMS. */
export function ChangeNumberScreen(): ReactNode {
  const t = useStrings(settingsStrings)
  const common = useStrings(commonStrings)
  const language = useLanguage()
  const me = useMe()
  const notice = useAccountNotice()
  const isMoving = Boolean(useStanding().data?.numberChange)
  const [step, setStep] = useState<Step>({ name: 'number' })
  const [country, setCountry] = useState(countryOf(me.phone) ?? 'CI')
  const [typed, setTyped] = useState('')
  const [problem, setProblem] = useState<string | null>(null)
  const toStart = (): void => setStep({ name: 'number' })

  function takeNumber(): void {
    const reading = readPhone(typed, country)
    if (reading.e164 === null) setProblem(describeProblem(reading.problem, language))
    else if (reading.e164 === me.phone) setProblem(describeError('number_unchanged', language))
    else setStep({ name: 'pin', phone: reading.e164 })
  }

  async function takePin(phone: string, pin: string): Promise<void> {
    await call(authRoutes.confirm, { body: { pin } })
    await requestCode(phone)
    setStep({ name: 'code', phone, pin })
  }

  async function takeCode(body: Record<'phone' | 'pin' | 'code', string>): Promise<void> {
    // Also after a failure: if only the reply was lost, the screen then shows that it worked.
    await call(accountRoutes.changeNumber, { body }).finally(refreshSecurity)
    setTyped('')
    toStart()
  }

  if (isMoving) {
    return (
      <Page
        title={t('changeNumber')}
        pinned={notice}
        footer={<Button label={common('done')} onPress={goBack} />}
      >
        <EmptyState icon={Hourglass} title={t('numberWaits')} body={t('numberWaitsHelp')} />
      </Page>
    )
  }
  if (step.name === 'pin') {
    return (
      <Page title={t('changeNumber')} onBack={toStart}>
        <AskPin
          detail={t('moveTo', { phone: formatPhone(step.phone) })}
          onPin={(pin) => takePin(step.phone, pin)}
        />
      </Page>
    )
  }
  if (step.name === 'code') {
    const { phone, pin } = step
    return (
      <Page title={t('changeNumber')} onBack={toStart}>
        <SmsCodeForm
          phone={phone}
          onCode={(code) => takeCode({ phone, pin, code })}
          onResend={() => requestCode(phone)}
        />
      </Page>
    )
  }
  return (
    <Page
      title={t('changeNumber')}
      pinned={notice}
      footer={<Button label={common('continue')} onPress={takeNumber} />}
    >
      <Text kind='heading'>{t('newNumber')}</Text>
      <Text tone='muted'>{t('newNumberHelp')}</Text>
      <PhoneField
        country={country}
        onCountry={setCountry}
        value={typed}
        onChangeText={(text) => {
          setTyped(text)
          setProblem(null)
        }}
        onSubmitEditing={takeNumber}
        error={problem}
      />
    </Page>
  )
}
