// Loading and rendering the app can block this process for so long that the server has closed a
// kept connection by the time it is used again. So none is kept.
const { Agent } = require('node:http')

require('axios').defaults.httpAgent = new Agent({ keepAlive: false })

const { fetch } = globalThis
globalThis.fetch = (url, options) =>
  fetch(url, { ...options, headers: { ...options?.headers, connection: 'close' } })
