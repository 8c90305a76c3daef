import type { Writable } from 'node:stream'
import { type ServerFrame, unauthenticatedCloseCode } from '@snp/contract'
import { gatherWrites } from '@snp/db'
import type { WebSocket } from 'ws'
import type { LiveBus, LiveEvent } from './bus'

const maxSocketsPerMember = 10
const maxUnsentBytes = 1024 * 1024
const reconnectCloseCode = 1012
const reconnectsPerSecond = 1_000

export interface Joined {
  sessionId: string
  isConfirmed: boolean
  /** `ready` is always the first frame. The catch-up that follows it covers earlier events. */
  isReady: boolean
  /** The connection under the socket. */
  stream: Writable
  /** Ids of the members and posts whose next change the socket is to hear of. */
  watched: Set<string>
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  // A phone that stopped reading catches up over REST when it comes back.
  if (socket.bufferedAmount > maxUnsentBytes) socket.terminate()
  else socket.send(JSON.stringify(frame))
}

function hand(socket: WebSocket, joined: Joined, frame: ServerFrame): void {
  const { isReady, isConfirmed, stream } = joined
  if (!isReady || (!isConfirmed && frame.type !== 'standing.changed')) return
  // Frames written in the same tick, such as a payment's status and its alert, leave in one packet.
  gatherWrites(stream)
  sendFrame(socket, frame)
}

/** Hands events to the sockets open in this process. Returns how a signed-in socket joins. */
export function createHub(
  live: LiveBus,
): (memberId: string, socket: WebSocket, joined: Joined) => Promise<void> {
  const socketsByMember = new Map<string, Map<WebSocket, Joined>>()

  function deliver(event: LiveEvent, sockets?: Map<WebSocket, Joined>): void {
    for (const [socket, joined] of sockets ?? []) {
      if ('endedSessionId' in event) {
        if (event.endedSessionId !== joined.sessionId) continue
        socket.close(unauthenticatedCloseCode, event.ending)
      } else if ('sessionId' in event) {
        if (event.sessionId === joined.sessionId) joined.isConfirmed = event.isConfirmed
      } else if ('frame' in event) {
        hand(socket, joined, event.frame)
      } else if (joined.watched.delete(event.changedId)) {
        hand(socket, joined, { type: 'watch.changed', id: event.changedId })
      }
    }
  }

  live.subscribe((events) => {
    for (const event of events) {
      if (event.memberId) deliver(event, socketsByMember.get(event.memberId))
      // Asking each socket costs less memory than an index of everything that is watched.
      else for (const sockets of socketsByMember.values()) deliver(event, sockets)
    }
  })

  // Events may have been lost, so close every socket. Each app then reconnects and reads again.
  live.onGap(() => {
    const all = [...socketsByMember.values()].flatMap((sockets) => [...sockets.keys()])
    for (const [index, socket] of all.entries()) {
      const delayMs = (index * 1000) / reconnectsPerSecond
      setTimeout(() => socket.close(reconnectCloseCode), delayMs).unref()
    }
  })

  return (memberId, socket, joined) => {
    const sockets = socketsByMember.get(memberId) ?? new Map<WebSocket, Joined>()
    socketsByMember.set(memberId, sockets.set(socket, joined))
    socket.once('close', () => {
      if (!sockets.delete(socket) || sockets.size > 0) return
      socketsByMember.delete(memberId)
      void live.setPresent(memberId, false)
    })
    // Confirmed and unconfirmed sockets have separate limits, so a stranger's never close the
    // owner's.
    const alike = [...sockets].filter(([, other]) => other.isConfirmed === joined.isConfirmed)
    const [oldest] = alike[0] ?? []
    if (oldest && alike.length > maxSocketsPerMember) {
      sockets.delete(oldest)
      oldest.terminate()
    }
    return live.setPresent(memberId, true)
  }
}
