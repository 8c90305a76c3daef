import { once } from 'node:events'
import { type AddressInfo, connect, createServer, type Socket } from 'node:net'

/**
 * A line to a server that counts every byte the phone sends. `onSent` is told the total, and may
 * cut the connection that is sending, or all of them.
 */
export async function openMeteredLine(
  serverUrl: string,
  onSent: (totalBytes: number, cut: { one(): void; all(): void }) => void,
) {
  const { hostname, port } = new URL(serverUrl)
  const phones = new Set<Socket>()
  const all = () => phones.forEach((phone) => void phone.resetAndDestroy())
  let sentBytes = 0

  const proxy = createServer((phone) => {
    const server = connect(Number(port), hostname)
    phones.add(phone)
    phone.pipe(server).pipe(phone)
    phone.on('data', ({ length }) => {
      sentBytes += length
      onSent(sentBytes, { one: () => void phone.resetAndDestroy(), all })
    })
    server.on('error', () => {}).on('close', () => phone.end())
    phone.on('error', () => {}).on('close', () => phones.delete(phone) && server.end())
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    sentBytes: () => sentBytes,
    close: () => void [proxy.close(), all()],
  }
}
