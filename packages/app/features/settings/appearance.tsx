import { themeSchema } from '@snp/contract'
import { ChipChoice, type ChipChoiceProps, Column, SectionLabel } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useStrings } from '../../i18n/strings'
import { usePreferences } from '../../stores/preferences'
import { settingsStrings } from './strings'

function Choice<Value extends string>(props: ChipChoiceProps<Value>): ReactNode {
  const options = props.options.map((option) => ({
    ...option,
    icon: option.value === props.chosen ? Check : undefined,
  }))
  return (
    <Column>
      <SectionLabel label={props.label} />
      <ChipChoice {...props} options={options} />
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
