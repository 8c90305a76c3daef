// ExpoKeepAwakeManager.kt keeps the screen on for as long as any tag is held.
const tags = new Set()

module.exports = {
  isScreenHeld: () => tags.size > 0,
  activateKeepAwakeAsync: async (tag) => void tags.add(tag),
  deactivateKeepAwake: async (tag) => void tags.delete(tag),
}
