import { once } from 'node:events'
import { createServer } from 'node:net'

// Each process has its own hundred, below those that the system gives to whoever asks for port 0.
let nextPort = 10_100 + (process.pid % 200) * 100

async function isFree(port: number) {
  const server = createServer().listen(port, '127.0.0.1')
  try {
    await once(server, 'listening')
  } catch {
    return false
  }
  await once(server.close(), 'close')
  return true
}

/** For programs that cannot be told to pick their own port, or that must return to the same one. */
export async function freePorts(count: number) {
  const ports: number[] = []
  while (ports.length < count) {
    const port = nextPort++
    if (await isFree(port)) ports.push(port)
  }
  return ports
}
