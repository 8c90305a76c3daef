import { type Country, countries, countryCodes, countryOf } from '@snp/contract'
import { Field, type FieldProps, Icon, ListRow, Row, Sheet, Text, Touch } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactNode, useState } from 'react'
import { Keyboard } from 'react-native'
import { defineStrings, useLanguage, useStrings } from '../i18n/strings'

const strings = defineStrings('phone', {
  number: { en: 'Phone number', fr: 'Numéro de téléphone' },
  country: { en: 'Country', fr: 'Pays' },
  countryIs: { en: 'Country: {name}', fr: 'Pays : {name}' },
})

function flagOf(country: Country): string {
  const regionalIndicatorOffset = 0x1f1a5
  return String.fromCodePoint(
    ...[...country].map((letter) => letter.charCodeAt(0) + regionalIndicatorOffset),
  )
}

interface PhoneFieldProps extends Omit<FieldProps, 'label'> {
  country: Country
  onCountry(country: Country): void
}

export function PhoneField({ country: picked, onCountry, ...field }: PhoneFieldProps): ReactNode {
  const t = useStrings(strings)
  const language = useLanguage()
  const [isPicking, setIsPicking] = useState(false)
  const country = countryOf(field.value ?? '') ?? picked

  const picker = (
    <Touch
      aria-label={t('countryIs', { name: countries[country].name[language] })}
      onPress={() => {
        Keyboard.dismiss()
        setIsPicking(true)
      }}
    >
      <Row gap={4}>
        <Text kind='strong'>{`${flagOf(country)} +${countries[country].dialCode}`}</Text>
        <Icon of={ChevronDown} size={16} tone='muted' />
      </Row>
    </Touch>
  )

  return (
    <>
      <Field
        label={t('number')}
        leading={picker}
        keyboardType='phone-pad'
        autoComplete='tel'
        {...field}
      />
      {isPicking && (
        <Sheet label={t('country')} onClose={() => setIsPicking(false)}>
          {countryCodes.map((code) => (
            <ListRow
              key={code}
              title={countries[code].name[language]}
              leading={
                <Text fontSize={24} lineHeight={30} aria-hidden>
                  {flagOf(code)}
                </Text>
              }
              trailing={
                code === country ? (
                  <Icon of={Check} tone='accent' />
                ) : (
                  <Text tone='muted'>+{countries[code].dialCode}</Text>
                )
              }
              onPress={() => {
                onCountry(code)
                setIsPicking(false)
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  )
}
