import {
  authRoutes,
  type Country,
  countryCodes,
  describeProblem,
  lookUp,
  readPhone,
} from '@snp/contract'
import { Button, Column, Notice } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import { getLocales } from 'expo-localization'
import LogOut from 'lucide-react-native/icons/log-out'
import { type ReactNode, useState } from 'react'
import { Page } from '../../components/page'
import { PhoneField } from '../../components/phone-field'
import { useService } from '../../data/service'
import { commonStrings } from '../../i18n/common'
import { useLanguage, useStrings } from '../../i18n/strings'
import { call, messageOf } from '../../services/http'
import { usePreferences } from '../../stores/preferences'
import { useSession } from '../../stores/session'
import { ClaimIntro } from './claim-intro'
import { endings } from './endings'
import { PayLinkIntro } from './pay-link-intro'
import { Pitch } from './pitch'
import { onboardingStrings } from './strings'
import { TermsAtSignUp } from './terms'
import { TrySample } from './try-sample'

interface WelcomeScreenProps {
  typed: string
  onType(typed: string): void
  onCodeSent(phone: string): void
}

function guessCountry(): Country {
  return countryCodes.find((code) => code === getLocales()[0]?.regionCode) ?? 'CI'
}

export function WelcomeScreen({ typed, onType, onCodeSent }: WelcomeScreenProps): ReactNode {
  const t = useStrings(onboardingStrings)
  const common = useStrings(commonStrings)
  const service = useService()
  const language = useLanguage()
  const country = usePreferences((preferences) => preferences.country) ?? guessCountry()
  const ending = lookUp(endings, useSession((state) => state.ending) ?? '')
  const [hasTried, setHasTried] = useState(false)
  const reading = readPhone(typed, country)
  const request = useMutation({
    mutationFn: (phone: string) => call(authRoutes.requestCode, { body: { phone } }),
    onSuccess: (_, phone) => onCodeSent(phone),
  })

  function submit(): void {
    setHasTried(true)
    if (reading.e164 !== null) request.mutate(reading.e164)
  }

  function switchLanguage(): void {
    usePreferences.setState({ language: language === 'en' ? 'fr' : 'en' })
    useSession.setState({ hasPickedLanguage: true })
  }

  const problem =
    hasTried && reading.e164 === null ? describeProblem(reading.problem, language) : null
  return (
    <Page
      title={service?.name ?? t('welcome')}
      isMoney
      left={null}
      pinned={ending && <Notice icon={LogOut} text={ending[language]} />}
      right={
        <Column paddingRight={8}>
          <Button label={t('otherLanguage')} kind='link' isSmall onPress={switchLanguage} />
        </Column>
      }
      footer={
        <>
          <Button label={common('continue')} isLoading={request.isPending} onPress={submit} />
          <TrySample />
        </>
      }
    >
      <PayLinkIntro>
        <ClaimIntro>
          <Pitch />
        </ClaimIntro>
      </PayLinkIntro>
      <PhoneField
        country={country}
        onCountry={(picked) => usePreferences.setState({ country: picked })}
        value={typed}
        onChangeText={onType}
        onSubmitEditing={submit}
        hint={t('smsHint')}
        error={problem ?? (request.error && messageOf(request.error))}
      />
      <TermsAtSignUp />
    </Page>
  )
}
