import AsyncStorage from '@react-native-async-storage/async-storage'
import { signUp } from '@snp/api/testing/client'
import { App } from '@snp/app'
import { useSession } from '@snp/app/stores/session'
import { fireEvent, render, screen } from '@testing-library/react-native'
import * as SecureStore from 'expo-secure-store'

export const serverUrl = process.env.TEST_SERVER_URL

/** Signs a member up through the API. All test files share the server, so never move its clock. */
export const member = (profile = {}) => signUp(serverUrl, profile)

/** Renders the whole app, signed in as this member if one is given. */
export async function openApp(signedIn?: { id: string; token: string }) {
  if (signedIn) {
    await AsyncStorage.setItem(`member/${signedIn.id}/signed-in`, 'true')
    await SecureStore.setItemAsync(
      'session',
      JSON.stringify({ token: signedIn.token, memberId: signedIn.id }),
    )
  }
  // As at a real start, nothing shows until the saved session has been read.
  useSession.setState({ isReady: false })
  render(<App />)
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
}

export async function tapDigits(digits: string) {
  for (const digit of digits) await tap(digit)
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}
