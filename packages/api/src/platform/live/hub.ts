import type { Writable } from 'node:stream'
import { type ServerFrame, unauthenticatedCloseCode } from '@snp/contract'
import { gatherWrites } from '@snp/db'
import type { WebSocket } from 'ws'
import type { Caller } from '../callers'
import type { LiveBus } from './bus'

const maxSocketsPerMember = 10
const maxUnsentBytes = 1024 * 1024
const reconnectCloseCode = 1012
const reconnectsPerSecond = 1_000

interface Joined {
  sessionId: string
  /** The connection under the socket. */
  stream: Writable
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  // A phone that stopped reading catches up over REST when it comes back.
  if (socket.bufferedAmount > maxUnsentBytes) socket.terminate()
  else socket.send(JSON.stringify(frame))
}

/** Hands events to the sockets open on this node. Returns how a signed-in socket joins. */
export function createHub(
  live: LiveBus,
): (caller: Caller, socket: WebSocket, stream: Writable) => void {
  const socketsByMember = new Map<string, Map<WebSocket, Joined>>()

  live.subscribe((events) => {
    for (const event of events) {
      for (const [socket, { sessionId, stream }] of socketsByMember.get(event.memberId) ?? []) {
        // A payment's status and its alert then share a packet.
        gatherWrites(stream)
        if ('frame' in event) sendFrame(socket, event.frame)
        else if (event.endedSessionId === sessionId) socket.close(unauthenticatedCloseCode)
      }
    }
  })

  // The app refetches when its socket reconnects, and a session that has ended is refused then.
  live.onGap(() => {
    const all = [...socketsByMember.values()].flatMap((sockets) => [...sockets.keys()])
    for (const [index, socket] of all.entries()) {
      const delayMs = (index * 1000) / reconnectsPerSecond
      setTimeout(() => socket.close(reconnectCloseCode), delayMs).unref()
    }
  })

  return (caller, socket, stream) => {
    const sockets = socketsByMember.get(caller.id) ?? new Map<WebSocket, Joined>()
    socketsByMember.set(caller.id, sockets.set(socket, { sessionId: caller.sessionId, stream }))
    socket.once('close', () => {
      if (sockets.delete(socket) && sockets.size === 0) socketsByMember.delete(caller.id)
    })
    const [oldest] = sockets.keys()
    if (oldest && sockets.size > maxSocketsPerMember) {
      sockets.delete(oldest)
      oldest.terminate()
    }
  }
}
