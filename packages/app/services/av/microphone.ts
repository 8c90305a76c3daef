import { Audio } from 'expo-av'

export function requestMicrophone(): Promise<{ granted: boolean }> {
  return Audio.requestPermissionsAsync()
}
