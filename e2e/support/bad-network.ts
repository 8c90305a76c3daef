import { once } from 'node:events'
import { createServer, request } from 'node:http'
import { type AddressInfo, connect, type Socket } from 'node:net'
import { setTimeout as delay } from 'node:timers/promises'

const latencyMs = 400

/** A slow line to a server, on which the reply to the first try of every change is lost. */
export async function openBadNetwork(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl)
  const lost: string[] = []
  const lines = new Set<Socket>()
  const cutSockets = () => {
    for (const line of lines) line.destroy()
  }

  const proxy = createServer(async (asked, answer) => {
    const { method, url: path, headers } = asked
    const name = `${method} ${path}`
    await delay(latencyMs)
    const onward = request({ hostname, port, method, path, headers }, (reply) => {
      // A browser repeats a request by itself when a reused connection drops, so none is reused.
      answer.writeHead(reply.statusCode, { ...reply.headers, connection: 'close' })
      if (method === 'GET' || lost.includes(name)) return reply.pipe(answer)
      lost.push(name)
      reply.resume()
      answer.write('{', () => answer.destroy())
      cutSockets()
    })
    asked.pipe(onward).on('error', () => answer.destroy())
  })

  proxy.on('upgrade', ({ url, headers }, phone: Socket) => {
    const server = connect(Number(port), hostname)
    const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`)
    server.write(`GET ${url} HTTP/1.1\r\n${head.join('')}\r\n`)
    for (const [from, to] of [
      [phone, server],
      [server, phone],
    ]) {
      lines.add(from)
      from.on('data', (bytes) => setTimeout(() => to.write(bytes), latencyMs / 2))
      from.on('error', () => {}).on('close', () => to.destroy())
    }
  })

  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    lost,
    cutSockets,
    close() {
      cutSockets()
      proxy.closeAllConnections()
      proxy.close()
    },
  }
}
