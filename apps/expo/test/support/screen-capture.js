// Android sets and clears one flag. ScreenCaptureModule.swift wraps the window in one more secure
// layer at each call, and can take off only the last.
const { Platform } = require('react-native')

let layers = 0
let canUndo = false

module.exports = {
  isRecordable: () => layers === 0,
  async preventScreenCapture() {
    layers = Platform.OS === 'ios' ? layers + 1 : 1
    canUndo = true
  },
  async allowScreenCapture() {
    if (canUndo) layers--
    canUndo = false
  },
}
