import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import type { openSocket } from './client'

type Socket = Awaited<ReturnType<typeof openSocket>>

/** Sends a message and returns the server's answer: `message.new` or `message.refused`. */
export async function sendMessage(socket: Socket, to: { id: string }, content: object) {
  const frame = { type: 'message.send', id: randomUUID(), recipientId: to.id, ...content }
  const from = socket.frames.length
  const answer = () => socket.frames.slice(from).find((f) => (f.message?.id ?? f.id) === frame.id)
  socket.send(frame)
  await expect.poll(answer, { interval: 5 }).toBeDefined()
  return answer()
}

/** Resolves once the server has handled every frame sent so far, and its answers have arrived. */
export async function drain(socket: Socket) {
  const pongs = socket.ofType('pong').length
  socket.send({ type: 'ping' })
  await expect.poll(() => socket.ofType('pong').length, { interval: 5 }).toBeGreaterThan(pongs)
}
