import * as SecureStore from 'expo-secure-store'
import { Platform } from 'react-native'

/** A backup cannot carry it to another iPhone, and a start in the background can read it. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secureStore = {
  outlivesUninstall: Platform.OS === 'ios',
  /** Null too when the phone can no longer decrypt it, as after a restore from backup. */
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key).catch(() => null),
  write: (key: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(key, value, options),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
}
