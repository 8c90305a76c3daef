import { Audio } from 'expo-av'
import { setAudioMode } from './recorder'

/** Three rising notes, which a seller hears without looking at her phone. */
export async function playChime(): Promise<void> {
  await setAudioMode(false)
  const { sound } = await Audio.Sound.createAsync(require('./chime.wav'), { shouldPlay: true })
  sound.setOnPlaybackStatusUpdate((status) => {
    if (status.isLoaded && status.didJustFinish) void sound.unloadAsync()
  })
}
