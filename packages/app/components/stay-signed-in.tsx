import { ToggleRow } from '@snp/ui'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { setStaysSignedIn } from '../data/session'
import { defineStrings, useStrings } from '../i18n/strings'
import { usePreferences } from '../stores/preferences'

const strings = defineStrings('stay-signed-in', {
  title: { en: 'Stay signed in on this device', fr: 'Garder la session sur cet appareil' },
  detail: { en: 'Not on a shared one', fr: 'Sauf s’il est partagé' },
})

/** Only a browser has the choice: a phone always stays signed in. */
export function StaySignedIn(): ReactNode {
  const t = useStrings(strings)
  const isOn = usePreferences(({ staysSignedIn }) => staysSignedIn)
  if (Platform.OS !== 'web') return null
  return (
    <ToggleRow title={t('title')} detail={t('detail')} isOn={isOn} onChange={setStaysSignedIn} />
  )
}
