import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Audio } from 'expo-av'
import { AppState, Linking } from 'react-native'
import { member, openApp, tap } from './support/app'
import { microphone } from './support/audio-hardware'
import { files } from './support/file-system'
import { granted } from './support/permissions'

microphone.bytes = readFileSync(join(__dirname, '../../../packages/api/test/fixtures/voice.m4a'))

const appStateListeners = new Set<(state: string) => void>()
AppState.addEventListener.mockImplementation((_, listener) => {
  appStateListeners.add(listener)
  return { remove: () => appStateListeners.delete(listener) }
})

async function openChat() {
  const [awa, bob] = await Promise.all([member(), member({ displayName: 'Bob Kaboré' })])
  const live = await bob.listen()
  live.send({ type: 'message.send', id: randomUUID(), recipientId: awa.id, text: 'Allô ?' })
  await waitFor(() => expect(live.ofType('message.new')).toHaveLength(1))
  live.close()
  await openApp(awa)
  await tap(/^Chats/)
  await tap(/Bob Kaboré/)
  const types = async () =>
    (await bob.get(`/users/${awa.id}/messages`)).body.items.map(({ type }) => type)
  return { awa, types }
}

async function hold(milliseconds: number) {
  const button = await screen.findByRole('button', { name: 'Hold to record' })
  fireEvent(button, 'pressIn')
  await screen.findByText('Slide away to stop')
  microphone.durationMillis = milliseconds
  return button
}

test('letting go of the microphone sends a voice note, and frees the phone', async () => {
  const { awa, types } = await openChat()
  const button = await hold(2_000)
  fireEvent(button, 'pressOut')
  fireEvent.press(button)
  await screen.findByText('Sent')
  expect(await types()).toEqual(['voice', 'text'])
  expect(microphone).toMatchObject({ isRecording: false, audioMode: { allowsRecordingIOS: false } })
  expect(files.size).toBe(0)
  expect(Audio.requestPermissionsAsync).not.toHaveBeenCalled()
  // The token is saved only once `POST /devices` has accepted it.
  expect(await AsyncStorage.getItem(`member/${awa.id}/store/device`)).toContain('token')
})

test('a call or the two-minute limit stops the recording, and keeps it unsent', async () => {
  const { types } = await openChat()
  const interruptions = {
    '0:03': () => appStateListeners.forEach((listener) => void listener('background')),
    '0:04': () => Object.assign(microphone, { isRecording: false }),
    '2:00': () => undefined,
  }
  for (const [length, interrupt] of Object.entries(interruptions)) {
    const [minutes, seconds] = length.split(':').map(Number)
    await hold((minutes * 60 + seconds) * 1000)
    interrupt()
    await screen.findByRole('button', { name: 'Play voice note' })
    expect(screen.getByText(length)).toBeTruthy()
    expect(microphone.isRecording).toBe(false)
    await tap(length === '2:00' ? 'Send' : 'Delete')
  }
  await screen.findByText('Sent')
  expect(await types()).toEqual(['voice', 'text'])
})

test('a refused microphone is explained, with a way to Settings', async () => {
  await openChat()
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  granted.microphone = false
  fireEvent(await screen.findByRole('button', { name: 'Hold to record' }), 'pressIn')
  await tap('Open Settings')
  await waitFor(() => expect(openSettings).toHaveBeenCalled())
  expect(microphone.isRecording).toBe(false)
})
