import { themeSchema } from '@snp/contract'
import { Chip, Column, Row, SectionLabel } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useStrings } from '../../i18n/strings'
import { usePreferences } from '../../stores/preferences'
import { settingsStrings } from './strings'

interface ChoiceProps<Value> {
  label: string
  options: { value: Value; label: string }[]
  chosen: Value
  onChoose(value: Value): void
}

function Choice<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, chosen, onChoose } = props
  return (
    <Column>
      <SectionLabel label={label} />
      <Row role='radiogroup' aria-label={label} flexWrap='wrap' columnGap={8}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role='radio'
            label={option.label}
            icon={option.value === chosen ? Check : undefined}
            isSelected={option.value === chosen}
            onPress={() => onChoose(option.value)}
          />
        ))}
      </Row>
    </Column>
  )
}

export function Appearance(): ReactNode {
  const t = useStrings(settingsStrings)
  const preferences = usePreferences()
  return (
    <>
      <Choice
        label={t('theme')}
        options={themeSchema.options.map((value) => ({ value, label: t(value) }))}
        chosen={preferences.theme}
        onChoose={(theme) => usePreferences.setState({ theme })}
      />
      <Choice
        label={t('language')}
        // Each language names itself, so that it can be found from the other.
        options={[
          { value: 'system', label: t('system') },
          { value: 'en', label: 'English' },
          { value: 'fr', label: 'Français' },
        ]}
        chosen={preferences.language}
        onChoose={(language) => usePreferences.setState({ language })}
      />
    </>
  )
}
