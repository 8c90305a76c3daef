import Constants from 'expo-constants'

/** A release build names its server; under `npm run dev`, the server is on Metro's machine. */
function findServerUrl(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '')
  if (__DEV__) return configured ?? `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:3000`
  if (!configured?.startsWith('https://')) {
    throw new Error('A release build needs EXPO_PUBLIC_SERVER_URL, starting with https://')
  }
  return configured
}

export const serverUrl = findServerUrl()
