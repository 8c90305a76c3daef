// The native half of expo-av, under its real JavaScript. A test sets what the microphone hears.
const { files } = require('./file-system')

const uri = 'file:///cache/Audio/recording.m4a'
const microphone = { bytes: null, isRecording: false, durationMillis: 0, audioMode: null }
const status = () => {
  const { isRecording, durationMillis } = microphone
  return { canRecord: true, isRecording, durationMillis }
}

module.exports = {
  __esModule: true,
  microphone,
  default: {
    addListener: () => ({ remove() {} }),
    removeListeners() {},
    setAudioMode: async (audioMode) => void Object.assign(microphone, { audioMode }),
    getAudioRecordingStatus: async () => status(),
    async prepareAudioRecorder() {
      microphone.durationMillis = 0
      return { uri, status: status() }
    },
    async startAudioRecording() {
      microphone.isRecording = true
      return status()
    },
    async stopAudioRecording() {
      microphone.isRecording = false
      files.set(uri, microphone.bytes)
      return status()
    },
    unloadAudioRecorder: async () => {},
    loadForSound: async () => [1, { isLoaded: true }],
    getStatusForSound: async () => ({ isLoaded: true }),
    unloadForSound: async () => ({ isLoaded: false }),
  },
}
