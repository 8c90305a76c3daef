// PermissionsService.kt hands every request to the activity, which pauses even if all is granted.
const { AppState, Platform } = require('react-native')

const granted = { camera: true, microphone: true, contacts: false }

function changeAppState(state) {
  for (const [name, listener] of AppState.addEventListener.mock.calls) {
    if (name === 'change') listener(state)
  }
}

const getting = (device) => async () => ({ granted: granted[device] })

const requesting = (device) =>
  jest.fn(async () => {
    if (Platform.OS === 'android')
      for (const state of ['background', 'active']) changeAppState(state)
    return { granted: granted[device] }
  })

module.exports = { granted, getting, requesting }
