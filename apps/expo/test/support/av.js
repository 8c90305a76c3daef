const { View } = require('react-native')

module.exports = {
  ...require('expo-av/build/Audio.types'),
  Audio: {
    ...require('expo-av/build/Audio'),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
  ResizeMode: { COVER: 'cover', CONTAIN: 'contain' },
  Video: View,
}
