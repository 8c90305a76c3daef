// KeyboardAnimationCallback.kt sends these three events when the keyboard opens, closes or resizes.
const steps = ['onKeyboardMoveStart', 'onKeyboardMove', 'onKeyboardMoveEnd']
const handlers = new Set()

module.exports = {
  registerEventHandler(handle, name) {
    const handler = { handle, name }
    handlers.add(handler)
    return handler
  },
  unregisterEventHandler: (handler) => handlers.delete(handler),
  setKeyboardHeight(height) {
    for (const step of steps) {
      for (const { handle, name } of handlers) {
        if (name === step) handle({ height, progress: Math.sign(height) })
      }
    }
    const name = height > 0 ? 'keyboardDidShow' : 'keyboardDidHide'
    require('react-native').DeviceEventEmitter.emit(`KeyboardController::${name}`, { height })
  },
}
