import { useAnimatedKeyboard } from '@gorhom/bottom-sheet/src/hooks/useAnimatedKeyboard'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { publish } from '@snp/api/testing/posts'
import { forgetSession } from '@snp/app/data/session'
import { createMemberStore } from '@snp/app/stores/member-store'
import { usePreferences } from '@snp/app/stores/preferences'
import {
  act,
  cleanupAsync,
  fireEvent,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native'
import { getLinkingURL } from 'expo-linking'
import * as SecureStore from 'expo-secure-store'
import * as Sharing from 'expo-sharing'
import { Appearance, Dimensions, Keyboard, Linking, Platform, Share, StatusBar } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { getAnimatedStyle } from 'react-native-reanimated'
import { FullWindowOverlay } from 'react-native-screens'
import { member, openApp, serverUrl, tap, tapDigits } from './support/app'
import { files } from './support/file-system'
import { setKeyboardHeight } from './support/keyboard'
import { isRecordable } from './support/screen-capture'
import { openLink, pressBack } from './support/system'

/** The nearest component of this type that holds the element. */
function around(element, type) {
  return !element || element.type === type ? element : around(element.parent, type)
}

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

test('a text’s link that is tapped while the app runs opens the money that waits', async () => {
  const [yao, awa] = [await member({ balance: 5_000 }), await member()]
  const { body: held } = await yao.pay('/sends', { phone: awa.phone, amount: 5_000, pin: '1234' })
  await openApp(awa)
  await screen.findByRole('button', { name: 'Wallet' })
  openLink(serverUrl + held.toNumber.linkPath)
  await screen.findByRole('button', { name: 'Accept 5,000 XOF' })
})

test('the link that opened the app is not followed again for the next member', async () => {
  await openPinStep()
  await cleanupAsync()
  await forgetSession()
  await openApp(await member())
  await screen.findByRole('button', { name: 'Wallet' })
  expect(screen.queryByText('Fatou')).toBeNull()
})

test('the PIN pad is kept out of recordings, also when a second opens over it', async () => {
  const { fatou } = await openPinStep()
  expect(isRecordable()).toBe(false)
  openLink(`snp://send?to=${fatou.id}&amount=300`)
  await tap('Continue')
  expect(isRecordable()).toBe(true)
  await tap(/^Send 300/)
  await waitFor(() => expect(isRecordable()).toBe(false))
  await tap('Close')
  expect(isRecordable()).toBe(false)
  await tapDigits('1234')
  await screen.findByText('Fatou has it')
  expect(isRecordable()).toBe(true)
})

test('a story’s white status bar does not stay over its author’s profile', async () => {
  const awa = await member({ displayName: 'Awa Koné' })
  await publish(awa, { kind: 'story' })
  const style = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle
  await openApp(awa)
  await tap('Watch your story')
  await tap('Pause')
  expect(style()).toBe('light-content')
  await tap(/Awa Koné/)
  await waitFor(() => expect(style()).toBe('dark-content'))
})

if (Platform.OS === 'ios') {
  // RNSScreenStack.mm: the root view's controller presents a contained modal, which hides all in it.
  test('toasts and dialogs are drawn in the window, over a sheet and what it opens', async () => {
    const { awa, fatou } = await openPinStep()
    openLink(`snp://people/${fatou.id}`)
    await tap(/options|More/i)
    const presentations = screen.UNSAFE_root.findAll(({ type }) =>
      /^RNS(Modal)?Screen$/.test(String(type)),
    ).map(({ props }) => props.stackPresentation)
    expect(presentations.slice(-2)).toEqual(['containedTransparentModal', 'containedModal'])
    expect(around(await screen.findByText(/^Block/), FullWindowOverlay)).toBeTruthy()
    await (await member({ balance: 500 })).send(awa, 500)
    expect(around(await screen.findByText(/sent you 500/), FullWindowOverlay)).toBeTruthy()
  })

  test('a reinstall, which empties all but the keychain, ends the last member’s session', async () => {
    const awa = await member()
    await openApp(awa)
    await screen.findByRole('button', { name: 'Wallet' })
    await cleanupAsync()
    const kept = await SecureStore.getItemAsync('session')
    await forgetSession()
    await AsyncStorage.clear()
    await SecureStore.setItemAsync('session', kept)
    await openApp()
    await screen.findByLabelText('Phone number')
    await waitFor(async () => expect((await awa.get('/me')).status).toBe(401))
  })
}

if (Platform.OS === 'android') {
  // ReactRootView.java reports the keyboard only when it appears or disappears.
  test('a sheet hears of an emoji panel that is taller than the keyboard', async () => {
    await openApp()
    await screen.findByLabelText('Phone number')
    const { state } = renderHook(useAnimatedKeyboard).result.current
    state.set({ ...state.get(), target: 1 })
    for (const height of [300, 380]) {
      setKeyboardHeight(height)
      await waitFor(() => expect(state.get().height).toBe(height))
    }
  })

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

test('a form makes room for the keyboard and a taller emoji panel, and takes it back', async () => {
  await openApp()
  const field = await screen.findByLabelText('Phone number')
  const space = around(field, KeyboardAvoidingView).findByType('View')
  const layout = { y: 0, height: Dimensions.get('screen').height }
  fireEvent(space, 'layout', { nativeEvent: { layout } })
  for (const height of [300, 380, 0]) {
    setKeyboardHeight(height)
    await waitFor(() => expect(getAnimatedStyle(space).paddingBottom).toBe(height))
  }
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
  await screen.findByRole('button', { name: /CSV|Export/, disabled: false })

  openLink('snp://get-paid')
  await tap(/^Share/)
  expect(share).toHaveBeenCalledWith({ message: `${serverUrl}/app/send?to=${awa.id}` })
})

const findWebView = () => waitFor(() => screen.UNSAFE_getByType('RNCWebView'))

async function hearFromPage(name: string, nativeEvent: object) {
  const { props } = await findWebView()
  await act(async () => props[name]({ nativeEvent, persist() {}, isDefaultPrevented: () => false }))
}

test('a card is typed into the provider’s own page, which keeps nothing', async () => {
  await openApp(await member())
  await screen.findByRole('button', { name: 'Wallet' })
  openLink('snp://methods/card')
  const { props } = await findWebView()
  expect(props.incognito).toBe(true)
  expect((await fetch(props.newSource.uri)).status).toBe(200)
})

test('Orange’s page ends above the keyboard, opens a wallet’s app, and comes back after a fault', async () => {
  const awa = await member()
  const lookup = await awa.post('/methods/lookup', { kind: 'orange', msisdn: '+2250701020304' })
  const method = await awa.post('/methods', {
    lookupId: lookup.body.lookupId,
    holderName: 'Awa Koné',
  })
  await awa.post('/stand-in/provider', { nextStep: 'page' })
  const topUp = await awa.pay('/topups', { methodId: method.body.id, amount: 1_000 })
  getLinkingURL.mockReturnValue(`snp://transactions/${topUp.body.id}`)
  await openApp(awa)
  await tap(/payment page/)
  expect(around(await findWebView(), KeyboardAvoidingView)).toBeTruthy()

  // Both systems deny every app that the build did not name.
  Linking.canOpenURL.mockResolvedValue(false)
  Linking.openURL.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('No Activity found'))
  for (const url of [
    'https://pay.example/next',
    'file:///data/session',
    'intent://pay?id=1#Intent;package=sample.wallet;scheme=wallet;end',
    'absent://pay',
  ])
    await hearFromPage('onShouldStartLoadWithRequest', { url, lockIdentifier: 1 })
  expect(Linking.openURL.mock.calls).toEqual([['wallet://pay?id=1'], ['absent://pay']])
  await screen.findByText(/not on this phone/, { includeHiddenElements: true })

  const killed = Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone'
  for (const fault of ['onLoadingError', 'onHttpError', killed]) {
    await hearFromPage(fault, { statusCode: 502, description: 'net::ERR_TIMED_OUT' })
    await screen.findByText('The page did not load')
    await tap('Try again')
  }
  await findWebView()
})
