import { forgetSession } from '@snp/app/data/session'
import { createMemberStore } from '@snp/app/stores/member-store'
import { usePreferences } from '@snp/app/stores/preferences'
import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getLinkingURL } from 'expo-linking'
import * as Sharing from 'expo-sharing'
import {
  Appearance,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Share,
  StyleSheet,
} from 'react-native'
import { member, openApp, serverUrl, tap, tapDigits } from './support/app'
import { files } from './support/file-system'
import { openLink, pressBack, setKeyboard } from './support/system'

async function openPinStep() {
  const [awa, fatou] = [await member({ balance: 5_000 }), await member({ displayName: 'Fatou' })]
  getLinkingURL.mockReturnValue(`snp://send?to=${fatou.id}&amount=1200`)
  await openApp(awa)
  await tap('Continue')
  await tap('Send 1,200 XOF')
  await screen.findByRole('button', { name: /Forgot/ })
  return { awa, fatou }
}

test('a link that arrives during a send opens over it, and changes nothing of it', async () => {
  const { awa, fatou } = await openPinStep()
  const friend = await member()
  await awa.put(`/users/${friend.id}/follow`)
  await friend.put(`/users/${awa.id}/follow`)
  const request = await friend.pay('/requests', { payerId: awa.id, amount: 3_000 })
  expect(request.status).toBe(201)
  openLink(`snp://send?requestId=${request.body.id}`)
  await screen.findByRole('button', { name: 'Send 3,000 XOF' })
  await tap('Close')
  await tapDigits('1234')
  await screen.findByText('Fatou has it')
  expect([await fatou.balance(), await friend.balance()]).toEqual([1_200, 0])
})

test('the link that opened the app is not followed again for the next member', async () => {
  await openPinStep()
  await cleanupAsync()
  await forgetSession()
  await openApp(await member())
  await screen.findByRole('button', { name: 'Wallet' })
  expect(screen.queryByText('Fatou')).toBeNull()
})

test('a screen opened over a sheet stays under toasts and dialogs', async () => {
  await openPinStep()
  await tap(/Forgot/)
  const presentations = screen.UNSAFE_root.findAll(({ type }) =>
    /^RNS(Modal)?Screen$/.test(String(type)),
  ).map(({ props }) => props.stackPresentation)
  expect(presentations.slice(-2)).toEqual(['containedTransparentModal', 'containedModal'])
})

if (Platform.OS === 'android') {
  test('the back button leaves the screen in front, then one step at a time', async () => {
    await openPinStep()
    await tap(/Forgot/)
    pressBack()
    await screen.findByRole('button', { name: /Forgot/ })
    pressBack()
    await screen.findByRole('button', { name: 'Send 1,200 XOF' })
    pressBack()
    await screen.findByRole('button', { name: 'Continue' })
    pressBack()
    await tap('New')
    pressBack()
    expect(screen.queryByRole('button', { name: 'Send money' })).toBeNull()
    expect(screen.getByRole('button', { name: 'Wallet' })).toBeTruthy()
  })
}

test('a form makes room for the keyboard, and takes all of it back', async () => {
  await openApp()
  await screen.findByLabelText('Phone number')
  const space = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View')
  const room = () => StyleSheet.flatten(space().props.style).paddingBottom
  fireEvent(space(), 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } })
  await setKeyboard('Show', { screenY: 500, height: 300 })
  expect(room()).toBe(300)
  // Android reports the height between its bars.
  await setKeyboard('Hide', { screenY: 728, height: 0 })
  expect(room()).toBe(0)
})

test('a menu and a sheet close the keyboard that would hide them', async () => {
  await openApp(await member())
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  await tap('New')
  expect(dismiss).toHaveBeenCalledTimes(1)
  await tap('Send money')
  expect(dismiss).toHaveBeenCalledTimes(2)
})

test('the system’s own parts follow the chosen theme', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')
  await openApp()
  await screen.findByLabelText('Phone number')
  await act(async () => usePreferences.setState({ theme: 'dark' }))
  expect(setColorScheme).toHaveBeenLastCalledWith('dark')
  await act(async () => usePreferences.setState({ theme: 'system' }))
  expect(setColorScheme).toHaveBeenLastCalledWith(null)
})

test('a store whose screen loads after the start has what was saved, until sign-out', async () => {
  const awa = await member()
  await openApp(awa)
  await screen.findByRole('button', { name: 'Wallet' })
  createMemberStore({ draft: '' }, 'late').setState({ draft: 'Bonjour' })
  await cleanupAsync()
  await openApp(awa)
  await screen.findByRole('button', { name: 'Wallet' })
  expect(createMemberStore({ draft: '' }, 'late').getState().draft).toBe('Bonjour')
  await forgetSession()
  expect(createMemberStore({ draft: '' }, 'late').getState().draft).toBe('')
})

test('a receipt, the history and a pay link go to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  const awa = await member({ balance: 1_000 })
  await openApp(awa)
  await tap('Wallet')
  await tap(/\+1,000/)
  await tap('Share the receipt')
  await waitFor(() => expect(Sharing.shareAsync.mock.lastCall[0]).toBe('file:///cache/view.png'))

  openLink('snp://history')
  await tap(/CSV|Export/)
  await waitFor(() => expect(Sharing.shareAsync.mock.lastCall[1].mimeType).toBe('text/csv'))
  const [uri] = Sharing.shareAsync.mock.lastCall
  expect(files.get(uri)).toContain('1000')

  openLink('snp://get-paid')
  await tap(/^Share/)
  expect(share).toHaveBeenCalledWith({ message: `${serverUrl}/app/send?to=${awa.id}` })
})

test('a card is typed into the provider’s own page, which keeps nothing', async () => {
  await openApp(await member())
  await screen.findByRole('button', { name: 'Wallet' })
  openLink('snp://methods/card')
  const { props } = await waitFor(() => screen.UNSAFE_getByProps({ incognito: true }))
  expect((await fetch(props.source.uri)).status).toBe(200)
})
