// Leaves the picture as it is.
function manipulate(uri) {
  const size = { width: 64, height: 48 }
  const release = () => {}
  const image = { ...size, release, saveAsync: async () => ({ ...size, uri }) }
  return { release, crop() {}, resize() {}, renderAsync: async () => image }
}

module.exports = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } }
