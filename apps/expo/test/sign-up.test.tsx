import { createClient, randomPhone } from '@snp/api/testing/client'
import { screen } from '@testing-library/react-native'
import * as SecureStore from 'expo-secure-store'
import { openApp, serverUrl, tap, tapDigits, type } from './support/app'

test('a newcomer signs up, and the token goes to secure storage', async () => {
  const phone = randomPhone()
  await openApp()
  await type('Phone number', phone.replace('+225', ''))
  await tap('Continue')
  await type('6-digit code', '123456')
  await type('Name', 'Awa Koné')
  await type('Handle', `a${phone.slice(4)}`)
  for (const interest of ['Music', 'Football', 'Tech']) await tap(interest, 'checkbox')
  await tap('Continue')
  await tapDigits('24682468')
  await screen.findByRole('button', { name: 'Wallet' })

  const { token } = JSON.parse(await SecureStore.getItemAsync('session'))
  expect((await createClient(serverUrl, token).get('/me')).body).toMatchObject({
    phone,
    hasPin: true,
  })
})
