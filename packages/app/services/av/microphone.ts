import { Audio } from 'expo-av'

export const microphonePermission = {
  get: Audio.getPermissionsAsync,
  request: Audio.requestPermissionsAsync,
}
