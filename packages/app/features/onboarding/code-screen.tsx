import { authRoutes } from '@snp/contract'
import { useBackButton } from '@snp/ui'
import Constants from 'expo-constants'
import { type ReactNode, useState } from 'react'
import { Platform } from 'react-native'
import { v4 as uuid } from 'uuid'
import { Page } from '../../components/page'
import { SmsCodeForm } from '../../components/sms-code-form'
import { StaySignedIn } from '../../components/stay-signed-in'
import { useService } from '../../data/service'
import { beginSession } from '../../data/session'
import { useStrings } from '../../i18n/strings'
import { call } from '../../services/http'
import { onboardingStrings } from './strings'

/** Names this sign-in in the member's list of devices. */
const device = Platform.select({
  web: 'Web',
  default: (Constants.deviceName ?? Platform.OS).slice(0, 60),
})

export function CodeScreen({ phone, onBack }: { phone: string; onBack(): void }): ReactNode {
  const t = useStrings(onboardingStrings)
  // A code works once: this lets a retry collect the token of a reply that was lost.
  const [retrySecret] = useState(() => uuid())
  // Only terms that Welcome had shown by the time it was left count as accepted.
  const [termsVersion] = useState(useService()?.termsVersion)
  useBackButton(onBack)

  async function verify(code: string): Promise<void> {
    const { token, isConfirmed } = await call(authRoutes.verifyCode, {
      body: { phone, code, device, retrySecret, termsVersion },
    })
    await beginSession(token, isConfirmed)
  }

  return (
    <Page title={t('codeTitle')} onBack={onBack}>
      <SmsCodeForm
        phone={phone}
        onCode={verify}
        onResend={() => call(authRoutes.requestCode, { body: { phone } })}
      />
      <StaySignedIn />
    </Page>
  )
}
