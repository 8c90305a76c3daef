import {
  type Country,
  countries,
  countryOf,
  describeProblem,
  methodNames,
  methodRoutes,
  type OperatorKind,
  operatorKindSchema,
  readPhone,
} from '@snp/contract'
import {
  Button,
  Column,
  ErrorText,
  Notice,
  Row,
  RowsSkeleton,
  SectionLabel,
  Text,
  Tile,
  Touch,
} from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Info from 'lucide-react-native/icons/info'
import { type ReactNode, useState } from 'react'
import { Loaded } from '../../components/loaded'
import { MethodDisc } from '../../components/methods/method-disc'
import { methodStrings } from '../../components/methods/strings'
import { Page } from '../../components/page'
import { PhoneField } from '../../components/phone-field'
import { useMe } from '../../data/me'
import { useMethodOptions } from '../../data/methods'
import { commonStrings } from '../../i18n/common'
import { useLanguage, useStrings } from '../../i18n/strings'
import { call, messageOf } from '../../services/http'
import { ConfirmHolder } from './confirm-holder'

export function LinkNumberScreen(): ReactNode {
  const t = useStrings(methodStrings)
  const common = useStrings(commonStrings)
  const language = useLanguage()
  const { phone } = useMe()
  const ownCountry = countryOf(phone) ?? 'CI'
  const [country, setCountry] = useState<Country>(ownCountry)
  const [typed, setTyped] = useState(phone.replace(`+${countries[ownCountry].dialCode}`, ''))
  const [kind, setKind] = useState<OperatorKind>()
  const [hasTried, setHasTried] = useState(false)
  const options = useMethodOptions()
  const lookUp = useMutation({
    mutationFn: (body: { kind: OperatorKind; msisdn: string }) =>
      call(methodRoutes.lookUp, { body }),
  })

  const reading = readPhone(typed, country)
  const numberCountry = reading.e164 === null ? country : reading.country
  const local = options.data?.filter((option) => option.countries.includes(numberCountry)) ?? []
  const offered = operatorKindSchema.options.filter((each) =>
    local.some((option) => option.kind === each),
  )
  const chosen = local.find((option) => option.kind === kind)

  function submit(): void {
    setHasTried(true)
    if (kind && chosen && reading.e164 !== null) lookUp.mutate({ kind, msisdn: reading.e164 })
  }

  if (lookUp.isSuccess)
    return <ConfirmHolder {...lookUp.variables} {...lookUp.data} onBack={lookUp.reset} />

  const asked = lookUp.variables
  const isAsAsked = asked?.kind === kind && asked?.msisdn === reading.e164
  const problem =
    hasTried && reading.e164 === null ? describeProblem(reading.problem, language) : null
  return (
    <Page
      title={t('numberTitle')}
      isMoney
      footer={<Button label={common('continue')} isLoading={lookUp.isPending} onPress={submit} />}
    >
      <Column>
        <SectionLabel label={t('operator')} />
        <Loaded of={options} skeleton={<RowsSkeleton count={1} />}>
          {() =>
            offered.length === 0 ? (
              <Text tone='muted'>{t('noOperator')}</Text>
            ) : (
              <Row role='radiogroup' aria-label={t('operator')} gap={8} alignItems='stretch'>
                {offered.map((each) => (
                  <Touch
                    key={each}
                    role='radio'
                    aria-checked={each === kind}
                    style={{ flex: 1 }}
                    onPress={() => setKind(each)}
                  >
                    <Tile label={methodNames[each][language]} isSelected={each === kind}>
                      <MethodDisc kind={each} />
                    </Tile>
                  </Touch>
                ))}
              </Row>
            )
          }
        </Loaded>
        <ErrorText>{hasTried && !chosen ? t('chooseOperator') : null}</ErrorText>
      </Column>
      <PhoneField
        country={country}
        onCountry={setCountry}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={problem ?? (isAsAsked && lookUp.error ? messageOf(lookUp.error) : null)}
      />
      {chosen && !chosen.canPayOut && <Notice icon={Info} text={t('noPayout')} />}
    </Page>
  )
}
