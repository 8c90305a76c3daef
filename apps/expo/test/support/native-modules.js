// Stand-ins for what only a phone has. Screens, stores, HTTP and the socket are the real ones.
require('react-native-gesture-handler/jestSetup')
require('@shopify/flash-list/jestSetup')
// Only its measurements are wanted: it also swaps the list for an export that does not exist.
jest.dontMock('@shopify/flash-list')

globalThis.WebSocket = require('ws').WebSocket

jest.mock('@snp/app/services/http/server-url', () => ({ serverUrl: process.env.TEST_SERVER_URL }))
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}))
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }))
jest.mock('expo-linking', () => {
  const getLinkingURL = jest.fn(() => null)
  return {
    ...jest.requireActual('expo-linking'),
    createURL: (path) => `snp:/${path}`,
    getLinkingURL,
    useLinkingURL: getLinkingURL,
  }
})
jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-CI', regionCode: 'CI' }]
  return { getLocales: () => locales, useLocales: () => locales }
})
jest.mock('expo-secure-store', () => {
  const items = new Map()
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  }
})
jest.mock('expo-av', () => require('./av'))
jest.mock('expo-av/build/ExponentAV', () => require('./audio-hardware'))
jest.mock('expo-file-system/legacy', () => require('./file-system'))
jest.mock('expo-image-manipulator', () => require('./image-manipulator'))
jest.mock('expo-image', () => {
  const actual = jest.requireActual('expo-image')
  actual.Image.loadAsync = require('./image-manipulator').loadAsync
  return actual
})
jest.mock('expo-keep-awake', () => require('./keep-awake'))
jest.mock('react-native-compressor', () => require('./compressor'))
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getCameraPermissionsAsync: require('./permissions').getting('camera'),
  requestCameraPermissionsAsync: require('./permissions').requesting('camera'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}))
jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}))
jest.mock('react-native-keyboard-controller/src/specs/NativeKeyboardController', () => ({
  default: { addListener() {}, removeListeners() {}, setInputMode() {}, setDefaultMode() {} },
}))
jest.mock('react-native-keyboard-controller/src/event-handler', () => require('./keyboard'))
jest.mock('react-native-keyboard-controller/src/utils/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}))
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => require('./screen-capture'))
jest.mock('expo-camera', () => {
  const granted = [{ granted: true }, jest.fn(), jest.fn()]
  return { CameraView: require('react-native').View, useCameraPermissions: () => granted }
})
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
}))
// SharingModule.swift never answers when an app is picked and then left without sharing.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(() => new Promise(() => {})) }))
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///cache/view.png' }))
jest.mock('expo-file-system', () => require('./file-system'))
jest.mock('expo-contacts/src/ExpoContacts', () => require('./contacts'))
jest.mock('expo-contacts/src/ContactAccessButton', () => ({}))
