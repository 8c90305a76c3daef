// The native half of react-native-compressor's video encoder. A test says when it ends, and with what.
const { Platform } = require('react-native')
const { files } = require('./file-system')

const jobs = []

function compress(uri, options, onProgress) {
  const id = `job-${jobs.length}`
  options.getCancellationId?.(id)
  return new Promise((resolve, reject) => {
    function finish(bytes) {
      // VideoMain.swift writes to the temporary folder, and Utils.kt to the top of the cache.
      const output = `file:///${Platform.OS === 'ios' ? 'tmp' : 'cache'}/${id}.mp4`
      files.set(output, bytes)
      resolve(output)
    }
    jobs.push({ id, uri, options, onProgress, finish, fail: () => reject(new Error('Failed')) })
  })
}

const cancelCompression = (id) => jobs.find((job) => job.id === id).fail()

module.exports = { jobs, Video: { compress, cancelCompression } }
