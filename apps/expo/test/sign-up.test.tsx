import { createClient, pin, randomPhone } from '@snp/api/testing/client'
import { screen } from '@testing-library/react-native'
import { getLinkingURL } from 'expo-linking'
import * as SecureStore from 'expo-secure-store'
import { member, openApp, serverUrl, tap, tapDigits, type } from './support/app'

test('a newcomer signs up from a text’s link to the money, and the token goes to secure storage', async () => {
  const phone = randomPhone()
  const yao = await member({ balance: 5_000 })
  const { body: held } = await yao.pay('/sends', { phone, amount: 5_000, pin })
  getLinkingURL.mockReturnValue(serverUrl + held.toNumber.linkPath)
  await openApp()
  await screen.findByText(/the number that the money was sent to/)
  await type('Phone number', phone.replace('+225', ''))
  await tap('Continue')
  await type('6-digit code', '123456')
  await type('Name', 'Awa Koné')
  await type('Handle', `a${phone.slice(4)}`)
  for (const interest of ['Music', 'Football', 'Tech']) await tap(interest, 'checkbox')
  await tap('Continue')
  await tapDigits('24682468')
  await screen.findByRole('button', { name: 'Accept 5,000 XOF' })

  const { token } = JSON.parse(await SecureStore.getItemAsync('session'))
  expect((await createClient(serverUrl, token).get('/me')).body).toMatchObject({
    phone,
    hasPin: true,
  })
})
