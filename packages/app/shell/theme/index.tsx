import { pickLanguage } from '@snp/contract'
import { UiProvider } from '@snp/ui'
import { useLocales } from 'expo-localization'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useLayoutEffect } from 'react'
import { useColorScheme } from 'react-native'
import { commonStrings } from '../../i18n/common'
import { setLanguage, useStrings } from '../../i18n/strings'
import { usePreferences } from '../../stores/preferences'
import { dressShell } from './shell'

/** Applies the chosen theme and language, or the phone's own. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings(commonStrings)
  const preferences = usePreferences()
  const systemScheme = useColorScheme() ?? 'light'
  const systemLanguage = pickLanguage(useLocales().map(({ languageTag }) => languageTag))
  const scheme = preferences.theme === 'system' ? systemScheme : preferences.theme
  const language = preferences.language === 'system' ? systemLanguage : preferences.language
  useLayoutEffect(() => setLanguage(language), [language])
  useLayoutEffect(
    () => dressShell({ theme: preferences.theme, language }),
    [preferences.theme, language],
  )

  const labels = {
    close: t('close'),
    cancel: t('cancel'),
    erase: t('erase'),
    loading: t('loading'),
  }
  return (
    <UiProvider scheme={scheme} labels={labels}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </UiProvider>
  )
}
