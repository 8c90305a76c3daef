import { Linking } from 'react-native'
import { serverUrl } from './http'
import { showFailure } from './toasts'

/** Opens one of the owner's addresses outside the app. A demo gives paths on its own server. */
export function openLink(address: string | null): void {
  if (address)
    Linking.openURL(address.startsWith('/') ? serverUrl + address : address).catch(showFailure)
}
