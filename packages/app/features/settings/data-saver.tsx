import { Column, Meta, SectionLabel, ToggleRow } from '@snp/ui'
import type { ReactNode } from 'react'
import { defineStrings, useStrings } from '../../i18n/strings'
import { usePreferences } from '../../stores/preferences'

const strings = defineStrings('data-saver', {
  section: { en: 'Data', fr: 'Données' },
  title: { en: 'Data saver', fr: 'Économiseur de données' },
  detail: {
    en: 'Smaller pictures, and videos only when you tap',
    fr: 'Images plus légères, et vidéos seulement si vous les touchez',
  },
})

export function DataSaver(): ReactNode {
  const t = useStrings(strings)
  return (
    <Column>
      <SectionLabel label={t('section')} />
      <ToggleRow
        title={t('title')}
        detail={<Meta text={t('detail')} lines={3} />}
        isOn={usePreferences(({ isSavingData }) => isSavingData)}
        onChange={(isSavingData) => usePreferences.setState({ isSavingData })}
      />
    </Column>
  )
}
