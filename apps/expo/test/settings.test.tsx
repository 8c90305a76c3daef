import AsyncStorage from '@react-native-async-storage/async-storage'
import { usePreferences } from '@snp/app/stores/preferences'
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { member, openApp, tap } from './support/app'

const colorOfTitle = async (name: string) =>
  StyleSheet.flatten((await screen.findByRole('heading', { name })).props.style).color

test('acceptance 11: Dark applies at once, and is read back from storage at a restart', async () => {
  await openApp(await member())
  await tap('My profile')
  await tap('Settings')
  expect(await colorOfTitle('Settings')).toBe('#06262B')
  await tap('Dark', 'radio')
  await waitFor(async () => expect(await colorOfTitle('Settings')).toBe('#FFFFFF'))

  // A restart keeps the phone's storage and loses what was in memory.
  const saved = await AsyncStorage.getItem('preferences')
  await cleanupAsync()
  usePreferences.setState(usePreferences.getInitialState())
  await AsyncStorage.setItem('preferences', saved)
  await openApp()

  for (const tab of ['Discover', 'Wallet', 'Feed']) {
    await tap(tab)
    expect(await colorOfTitle(tab)).toBe('#FFFFFF')
  }
})
