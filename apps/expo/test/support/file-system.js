// A phone's files, in memory. Its upload task makes a real request.
const axios = require('axios')

const files = new Map()

function createUploadTask(url, uri, { fieldName, headers }, onProgress) {
  const stopper = new AbortController()
  async function uploadAsync() {
    const head = `--edge\r\ncontent-disposition: form-data; name="${fieldName}"; filename="a"\r\n\r\n`
    const form = Buffer.concat([Buffer.from(head), files.get(uri), Buffer.from('\r\n--edge--\r\n')])
    onProgress({ totalBytesSent: 0, totalBytesExpectedToSend: form.length })
    const { status, data } = await axios.post(url, form, {
      headers: { ...headers, 'content-type': 'multipart/form-data; boundary=edge' },
      signal: stopper.signal,
      responseType: 'text',
      validateStatus: null,
    })
    return { status, body: data }
  }
  return { uploadAsync, cancelAsync: async () => stopper.abort() }
}

function File(folder, name) {
  const uri = folder + name
  return { uri, create: () => files.set(uri, ''), write: (text) => files.set(uri, text) }
}

module.exports = {
  File,
  Paths: { cache: 'file:///cache/' },
  files,
  createUploadTask,
  documentDirectory: 'file:///documents/',
  FileSystemUploadType: { MULTIPART: 1 },
  makeDirectoryAsync: async () => {},
  getInfoAsync: async (uri) => ({ exists: files.has(uri) }),
  async moveAsync({ from, to }) {
    files.set(to, files.get(from))
    files.delete(from)
  },
  async deleteAsync(uri) {
    for (const each of files.keys()) if (each.startsWith(uri)) files.delete(each)
  },
}
