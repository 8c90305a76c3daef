// Follows a picture's size and transparency as the native sources do. Its bytes stay as they are.
const { randomUUID } = require('node:crypto')
const { Platform } = require('react-native')
const { files } = require('./file-system')

/** By address: `{ width, height, hasAlpha }`. A file that is not listed is a small photo. */
const pictures = new Map()
/** At four bytes each, more than a cheap phone gives an app. */
const maxPixels = 30e6

function decode(uri, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
  const { width = 64, height = 48, hasAlpha = false } = pictures.get(uri) ?? {}
  const scale = Math.min(1, maxWidth / width, maxHeight / height)
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) }
  if (Platform.OS === 'android' && size.width * size.height > maxPixels) {
    throw new Error('Loading bitmap failed')
  }
  return { ...size, hasAlpha, bytes: files.get(uri), release() {} }
}

function save({ width, height, hasAlpha, bytes }, { format }) {
  const uri = `file:///cache/ImageManipulator/${randomUUID()}.${format}`
  files.set(uri, bytes)
  pictures.set(uri, { width, height, hasAlpha: hasAlpha && format !== 'jpeg' })
  return { uri, width, height }
}

// Given an address, ImageLoaderModule.kt asks Glide for the original size.
function manipulate(source) {
  const steps = []
  const add = (step) => {
    steps.push(step)
    return context
  }
  const context = {
    release() {},
    crop: ({ width, height }) => add(() => ({ width, height })),
    resize: ({ width }) =>
      add((was) => ({ width, height: Math.round((was.height * width) / was.width) })),
    rotate: (degrees) =>
      add(({ width, height }) => degrees % 180 && { width: height, height: width }),
    async renderAsync() {
      const image = { ...(typeof source === 'string' ? decode(source) : source) }
      for (const step of steps) Object.assign(image, step(image))
      return { ...image, saveAsync: async (options) => save(image, options) }
    },
  }
  return context
}

module.exports = {
  pictures,
  /** expo-image's, which ImageLoadTask.kt and ImageLoader.swift bound while they decode. */
  loadAsync: async ({ uri }, bounds) => decode(uri, bounds),
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
}
