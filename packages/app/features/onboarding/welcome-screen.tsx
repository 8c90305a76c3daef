import { authRoutes, type Country, countryCodes, describeProblem, readPhone } from '@snp/contract'
import { Button, Column, Gradient, Icon, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import { getLocales } from 'expo-localization'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import { type ReactNode, useState } from 'react'
import { Page } from '../../components/page'
import { PhoneField } from '../../components/phone-field'
import { commonStrings } from '../../i18n/common'
import { useLanguage, useStrings } from '../../i18n/strings'
import { call, messageOf } from '../../services/http'
import { usePreferences } from '../../stores/preferences'
import { onboardingStrings } from './strings'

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
  const language = useLanguage()
  const country = usePreferences((preferences) => preferences.country) ?? guessCountry()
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

  const problem =
    hasTried && reading.e164 === null ? describeProblem(reading.problem, language) : null
  return (
    <Page
      title={t('welcome')}
      isMoney
      left={null}
      right={
        <Button
          label={t('otherLanguage')}
          kind='link'
          isSmall
          onPress={() => usePreferences.setState({ language: language === 'en' ? 'fr' : 'en' })}
        />
      }
      footer={<Button label={common('continue')} isLoading={request.isPending} onPress={submit} />}
    >
      <Column flexGrow={1} justifyContent='center' gap={14}>
        <Gradient
          style={{
            width: 64,
            height: 64,
            borderRadius: 20,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <Icon of={ArrowUpRight} size={36} tone='onAccent' />
        </Gradient>
        <Text kind='title'>{t('headline')}</Text>
        <Text tone='muted'>{t('pitch')}</Text>
      </Column>
      <PhoneField
        country={country}
        onCountry={(picked) => usePreferences.setState({ country: picked })}
        value={typed}
        onChangeText={onType}
        onSubmitEditing={submit}
        hint={t('smsHint')}
        error={problem ?? (request.error && messageOf(request.error))}
      />
    </Page>
  )
}
