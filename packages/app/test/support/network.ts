import axios, { AxiosError } from 'axios'
import { WebSocket } from 'ws'

interface Held {
  /** A request's method and path, or a frame's type. */
  name: string
  deliver(): void
  lose(): void
}

/** Stands between the app and a real server. What `holds` matches waits in `held` for the test. */
export const network = {
  holds: null as RegExp | null,
  held: [] as Held[],
  requests: [] as string[],
  socket: null as WebSocket | null,

  /** Delivers what is held, oldest first, and holds nothing more. */
  heal() {
    network.holds = null
    for (const { deliver } of network.held.splice(0)) deliver()
  },
}

function pass(message: Held) {
  if (network.holds?.test(message.name)) network.held.push(message)
  else message.deliver()
}

const askServer = axios.getAdapter('http')
axios.defaults.adapter = (config) => {
  const name = `${config.method.toUpperCase()} ${config.url}`
  network.requests.push(name)
  const answer = askServer(config)
  return new Promise((resolve, reject) => {
    const arrive = () =>
      pass({ name, deliver: () => resolve(answer), lose: () => reject(new AxiosError('Lost')) })
    answer.then(arrive, arrive)
  })
}

/** The app sets `onmessage`, as on a browser's socket. */
function openSocket(url: string) {
  const socket = new WebSocket(url)
  Object.defineProperty(socket, 'onmessage', { writable: true })
  socket.on('message', (data) => {
    const deliver = () => socket.onmessage?.({ data: String(data) })
    pass({ name: JSON.parse(String(data)).type, deliver, lose() {} })
  })
  network.socket = socket
  return socket
}

Object.assign(globalThis, { WebSocket: openSocket })
