const { View } = require('react-native')

module.exports = {
  Audio: {
    ...require('expo-av/build/Audio'),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
  ResizeMode: { COVER: 'cover', CONTAIN: 'contain' },
  Video: View,
}
