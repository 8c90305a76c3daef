import {
  authRoutes,
  type Country,
  countryCodes,
  describeProblem,
  lookUp,
  readPhone,
} from '@snp/contract'
import {
  Button,
  Column,
  Gradient,
  Icon,
  IconDisc,
  Notice,
  Row,
  Text,
  useIsShortScreen,
} from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import { getLocales } from 'expo-localization'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import LogOut from 'lucide-react-native/icons/log-out'
import Radio from 'lucide-react-native/icons/radio'
import Send from 'lucide-react-native/icons/send'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'
import { Page } from '../../components/page'
import { PhoneField } from '../../components/phone-field'
import { commonStrings } from '../../i18n/common'
import { useLanguage, useStrings } from '../../i18n/strings'
import { call, messageOf } from '../../services/http'
import { usePreferences } from '../../stores/preferences'
import { useSession } from '../../stores/session'
import { endings } from './endings'
import { onboardingStrings } from './strings'

interface WelcomeScreenProps {
  typed: string
  onType(typed: string): void
  onCodeSent(phone: string): void
}

const promises = [
  { key: 'noFee', icon: Send },
  { key: 'live', icon: Radio },
  { key: 'people', icon: Users },
] as const

function guessCountry(): Country {
  return countryCodes.find((code) => code === getLocales()[0]?.regionCode) ?? 'CI'
}

export function WelcomeScreen({ typed, onType, onCodeSent }: WelcomeScreenProps): ReactNode {
  const t = useStrings(onboardingStrings)
  const common = useStrings(commonStrings)
  const language = useLanguage()
  const isShort = useIsShortScreen()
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
      title={t('welcome')}
      isMoney
      left={null}
      pinned={ending && <Notice icon={LogOut} text={ending[language]} />}
      right={
        <Column paddingRight={8}>
          <Button label={t('otherLanguage')} kind='link' isSmall onPress={switchLanguage} />
        </Column>
      }
      footer={<Button label={common('continue')} isLoading={request.isPending} onPress={submit} />}
    >
      <Column flexGrow={1} justifyContent='center' gap={isShort ? 12 : 24}>
        {!isShort && (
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
        )}
        <Text kind='title' fontSize={isShort ? 28 : 36} lineHeight={isShort ? 34 : 42}>
          {t('headline')}
        </Text>
        <Column gap={isShort ? 6 : 14}>
          {promises.map(({ key, icon }) => (
            <Row key={key} gap={12}>
              <IconDisc of={icon} size={isShort ? 28 : 40} tone='accent' />
              <Text flex={1}>{t(key)}</Text>
            </Row>
          ))}
        </Column>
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
