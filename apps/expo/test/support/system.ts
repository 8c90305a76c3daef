// What the phone's system tells the app.
import { act } from '@testing-library/react-native'
import { DeviceEventEmitter, Linking, Platform } from 'react-native'

export function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'))
}

export function openLink(url: string) {
  const [, listener] = Linking.addEventListener.mock.calls.findLast(([name]) => name === 'url')
  act(() => listener({ url }))
}

export function setKeyboard(change: 'Show' | 'Hide', endCoordinates: object) {
  const moments = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']
  return act(async () => {
    for (const moment of moments) {
      DeviceEventEmitter.emit(`keyboard${moment}${change}`, { endCoordinates })
    }
  })
}
