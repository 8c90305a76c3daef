import { Audio } from 'expo-av'
import { setAudioMode } from './recorder'
import { keepScreenOn } from './screen'

interface SoundEvents {
  onSeconds(seconds: number): void
  onEnd(): void
  onError(): void
}

/** Plays from an address that needs no token, until the returned function is called. */
export async function playSound(
  uri: string,
  fromSeconds: number,
  events: SoundEvents,
): Promise<() => void> {
  await setAudioMode(false)
  const { sound } = await Audio.Sound.createAsync(
    { uri },
    { shouldPlay: true, positionMillis: fromSeconds * 1000, progressUpdateIntervalMillis: 250 },
    (status) => {
      if (!status.isLoaded) return status.error && events.onError()
      return status.didJustFinish ? events.onEnd() : events.onSeconds(status.positionMillis / 1000)
    },
    false,
  )
  const letScreenSleep = keepScreenOn()
  return () => {
    letScreenSleep()
    sound.setOnPlaybackStatusUpdate(null)
    void sound.unloadAsync()
  }
}
