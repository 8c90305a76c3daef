import { mediaLimits } from '@snp/contract'
import { Audio, InterruptionModeIOS } from 'expo-av'
import { AppState } from 'react-native'

export interface VoiceClip {
  uri: string
  seconds: number
}

interface RecorderEvents {
  onSeconds(seconds: number): void
  /** The limit was reached, or a call took the microphone or the screen: stop it now. */
  onMustStop(): void
}

/** Gives what was recorded. Null if it was too short for the system to save. */
export type StopRecording = () => Promise<VoiceClip | null>

const statusEveryMs = 200
/** Mono AAC, which every phone plays: two minutes weigh about half a megabyte. */
const speech = { extension: '.m4a', sampleRate: 22_050, numberOfChannels: 1, bitRate: 32_000 }

const options: Audio.RecordingOptions = {
  android: {
    ...speech,
    outputFormat: Audio.AndroidOutputFormat.MPEG_4,
    audioEncoder: Audio.AndroidAudioEncoder.AAC,
  },
  ios: {
    ...speech,
    outputFormat: Audio.IOSOutputFormat.MPEG4AAC,
    audioQuality: Audio.IOSAudioQuality.MEDIUM,
  },
  web: { bitsPerSecond: speech.bitRate },
}

/** While iOS allows recording it plays through the earpiece, so this is undone afterwards. */
export function setAudioMode(isRecording: boolean): Promise<void> {
  return Audio.setAudioModeAsync({
    allowsRecordingIOS: isRecording,
    playsInSilentModeIOS: true,
    interruptionModeIOS: InterruptionModeIOS.DoNotMix,
  })
}

export async function startRecording(events: RecorderEvents): Promise<StopRecording> {
  await setAudioMode(true)
  const { recording } = await Audio.Recording.createAsync(options, null, statusEveryMs).catch(
    async (error: unknown) => {
      await setAudioMode(false)
      throw error
    },
  )
  let seconds = 0
  recording.setOnRecordingStatusUpdate(({ isRecording, durationMillis }) => {
    seconds = Math.max(seconds, durationMillis / 1000)
    events.onSeconds(seconds)
    // For a call, iOS pauses the recorder and says nothing else.
    if (!isRecording || seconds >= mediaLimits.seconds.voice - statusEveryMs / 1000)
      events.onMustStop()
  })
  // Android goes on recording in the background, where no timer would run to stop it.
  const leaving = AppState.addEventListener('change', (state) => {
    if (state !== 'active') events.onMustStop()
  })

  return async () => {
    leaving.remove()
    recording.setOnRecordingStatusUpdate(null)
    const status = await recording.stopAndUnloadAsync().catch(() => null)
    await setAudioMode(false)
    const uri = recording.getURI()
    return status && uri ? { uri, seconds: Math.max(seconds, status.durationMillis / 1000) } : null
  }
}
