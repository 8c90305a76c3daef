import * as SecureStore from 'expo-secure-store'

export const secureStore = {
  /** Null too when the phone can no longer decrypt it, as after a restore from backup. */
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key).catch(() => null),
  write: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
}
