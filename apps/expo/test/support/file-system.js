// A phone's files, in memory, after expo-file-system's native sources. An upload is a real request.
const axios = require('axios')
const { Platform } = require('react-native')

const files = new Map()
const cacheDirectory = 'file:///cache/'
const FileSystemUploadType = { BINARY_CONTENT: 0, MULTIPART: 1 }
/** Every upload passes through `send`, so that a test can count it, cut it or hold it back. */
const line = { send: (request) => axios(request) }

function createUploadTask(url, uri, options, onProgress) {
  const { httpMethod = 'POST', uploadType, fieldName, headers } = options
  const stopper = new AbortController()
  function withBody() {
    if (uploadType !== FileSystemUploadType.MULTIPART) return { headers, data: files.get(uri) }
    const head = `--edge\r\ncontent-disposition: form-data; name="${fieldName}"; filename="a"\r\n\r\n`
    const data = Buffer.concat([Buffer.from(head), files.get(uri), Buffer.from('\r\n--edge--\r\n')])
    // NetworkingHelpers.swift writes the whole form to the cache, and never removes it.
    if (Platform.OS === 'ios') files.set(`${cacheDirectory}uploads/${uri.split('/').at(-1)}`, data)
    return { data, headers: { ...headers, 'content-type': 'multipart/form-data; boundary=edge' } }
  }
  async function uploadAsync() {
    const request = { url, method: httpMethod, signal: stopper.signal, ...withBody() }
    const { length } = request.data
    onProgress({ totalBytesSent: length, totalBytesExpectedToSend: length })
    const sending = line.send({ ...request, responseType: 'text', validateStatus: null })
    const { status, data } = await sending.catch(({ message }) =>
      Promise.reject(new Error(message)),
    )
    return stopper.signal.aborted ? null : { status, body: data }
  }
  return { uploadAsync, cancelAsync: async () => stopper.abort() }
}

function File(folder, name) {
  const uri = folder + name
  return { uri, create: () => files.set(uri, ''), write: (text) => files.set(uri, text) }
}

const inside = (folder) => [...files.keys()].filter((uri) => uri.startsWith(folder))

module.exports = {
  File,
  Paths: { cache: cacheDirectory },
  files,
  line,
  createUploadTask,
  cacheDirectory,
  documentDirectory: 'file:///documents/',
  FileSystemUploadType,
  FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
  makeDirectoryAsync: async () => {},
  getInfoAsync: async (uri) => ({ exists: files.has(uri), size: files.get(uri)?.length }),
  readDirectoryAsync: async (folder) => [
    ...new Set(
      inside(folder).map((uri) => decodeURIComponent(uri.slice(folder.length).split('/')[0])),
    ),
  ],
  async readAsStringAsync(uri, { position, length }) {
    const bytes = files.get(uri).subarray(position, position + length)
    // FileSystemLegacyModule.kt hands the -1 of an ended stream to Base64.
    if (bytes.length === 0 && Platform.OS === 'android') throw new Error('Index out of bounds')
    return bytes.toString('base64')
  },
  writeAsStringAsync: async (uri, text, { encoding }) =>
    void files.set(uri, Buffer.from(text, encoding)),
  async moveAsync({ from, to }) {
    files.set(to, files.get(from))
    files.delete(from)
  },
  async deleteAsync(uri) {
    for (const each of [uri, ...inside(uri.replace(/\/?$/, '/'))]) files.delete(each)
  },
}
