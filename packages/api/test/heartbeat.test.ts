import { once } from 'node:events'
import { expect, onTestFinished, test, vi } from 'vitest'
import { WebSocket } from 'ws'
import { startServer } from './support'

const server = await startServer()

async function connect(options = {}) {
  const { token } = await server.member()
  const socket = new WebSocket(`${server.url}/ws`, options)
  onTestFinished(() => socket.terminate())
  const onPing = vi.fn()
  await once(socket.on('ping', onPing), 'open')

  async function ask(frame) {
    socket.send(JSON.stringify(frame))
    await once(socket, 'message')
  }
  await ask({ type: 'auth', token })

  /** After two round trips, each side has read all that the other owed it. */
  async function countPings() {
    for (const _ of [1, 2]) await ask({ type: 'ping' })
    return onPing.mock.calls.length
  }
  return { socket, countPings }
}

test('each socket is pinged in its own time, and only a silent one is dropped', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
  onTestFinished(() => void vi.useRealTimers())
  const answering = await connect()
  vi.advanceTimersByTime(20_000)
  const silent = await connect({ autoPong: false })

  vi.advanceTimersByTime(25_000)
  expect([await answering.countPings(), await silent.countPings()]).toEqual([1, 0])
  vi.advanceTimersByTime(45_000)
  expect([await answering.countPings(), await silent.countPings()]).toEqual([2, 1])
  vi.advanceTimersByTime(20_000)
  await once(silent.socket, 'close')
  expect(await answering.countPings()).toBe(2)
})
