// What the phone's system tells the app.
import { act } from '@testing-library/react-native'
import { DeviceEventEmitter, Linking } from 'react-native'

export function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'))
}

export function openLink(url: string) {
  const [, listener] = Linking.addEventListener.mock.calls.findLast(([name]) => name === 'url')
  act(() => listener({ url }))
}
