const { createElement, useEffect, useImperativeHandle } = require('react')
const { View } = require('react-native')
const { getting, requesting } = require('./permissions')

/** Reports its state as the native player does, and like it, does nothing to keep the screen on. */
function Video({ ref, onPlaybackStatusUpdate, ...props }) {
  useImperativeHandle(ref, () => ({ setStatusAsync: async () => {} }))
  useEffect(() => {
    onPlaybackStatusUpdate({ isLoaded: true, isPlaying: props.shouldPlay })
  }, [props.shouldPlay])
  return createElement(View, { ...props, testID: 'video' })
}

module.exports = {
  ...require('expo-av/build/Audio.types'),
  Audio: {
    ...require('expo-av/build/Audio'),
    getPermissionsAsync: getting('microphone'),
    requestPermissionsAsync: requesting('microphone'),
  },
  ResizeMode: { COVER: 'cover', CONTAIN: 'contain' },
  Video,
}
