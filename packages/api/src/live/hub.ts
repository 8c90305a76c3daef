import { type ServerFrame, unauthenticatedCloseCode } from '@snp/contract'
import type { WebSocket } from 'ws'
import type { Caller } from '../auth/sessions'
import type { LiveBus } from './bus'

const maxSocketsPerMember = 10
const maxUnsentBytes = 1024 * 1024
const reconnectCloseCode = 1012
const reconnectsPerSecond = 1_000

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  // A phone that stopped reading catches up over REST when it comes back.
  if (socket.bufferedAmount > maxUnsentBytes) socket.terminate()
  else socket.send(JSON.stringify(frame))
}

/** Hands events to the sockets open on this node. Returns how a signed-in socket joins. */
export function createHub(live: LiveBus): (caller: Caller, socket: WebSocket) => void {
  const sessionIdsByMember = new Map<string, Map<WebSocket, string>>()

  live.subscribe((events) => {
    for (const event of events) {
      for (const [socket, sessionId] of sessionIdsByMember.get(event.memberId) ?? []) {
        if ('frame' in event) sendFrame(socket, event.frame)
        else if (event.endedSessionId === sessionId) socket.close(unauthenticatedCloseCode)
      }
    }
  })

  // The app refetches when its socket reconnects, and a session that has ended is refused then.
  live.onGap(() => {
    const all = [...sessionIdsByMember.values()].flatMap((sockets) => [...sockets.keys()])
    for (const [index, socket] of all.entries()) {
      const delayMs = (index * 1000) / reconnectsPerSecond
      setTimeout(() => socket.close(reconnectCloseCode), delayMs).unref()
    }
  })

  return (caller, socket) => {
    const sockets = sessionIdsByMember.get(caller.id) ?? new Map<WebSocket, string>()
    sessionIdsByMember.set(caller.id, sockets.set(socket, caller.sessionId))
    socket.once('close', () => {
      if (sockets.delete(socket) && sockets.size === 0) sessionIdsByMember.delete(caller.id)
    })
    const [oldest] = sockets.keys()
    if (oldest && sockets.size > maxSocketsPerMember) {
      sockets.delete(oldest)
      oldest.terminate()
    }
  }
}
