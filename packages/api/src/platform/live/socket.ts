import websocket from '@fastify/websocket'
import {
  type ClientFrame,
  clientFrameSchema,
  framesPerMinute,
  type Language,
  type ServerFrame,
  socketPath,
  unauthenticatedCloseCode,
} from '@snp/contract'
import type { FastifyInstance } from 'fastify'
import type { WebSocket } from 'ws'
import type { Caller, Gate } from '../callers'
import type { Deps } from '../deps'
import { toRefusalBody } from '../http/errors'
import { isRefusal, refuse } from '../refusal'
import { createHub, type Joined, sendFrame } from './hub'

export interface FrameCall<Frame> {
  frame: Frame
  /** As at the socket's sign-in: read the member's present status where it matters. */
  caller: Caller
  answer(frame: ServerFrame): void
  watched: Joined['watched']
}

export type OnFrame = <Type extends ClientFrame['type']>(
  type: Type,
  handle: (call: FrameCall<Extract<ClientFrame, { type: Type }>>) => Promise<void> | void,
) => void

type FrameHandler = (call: FrameCall<ClientFrame>) => Promise<void> | void

const maxFrameBytes = 256 * 1024
const maxWaiting = { frames: 500, characters: 2 * 1024 * 1024 }
const signInWithinMs = 10_000
const heartbeatMs = 45_000

function readFrame(text: string): ClientFrame {
  try {
    return clientFrameSchema.parse(JSON.parse(text))
  } catch {
    throw refuse('invalid_request')
  }
}

/**
 * Ends a socket whose phone has gone without a word, which is the usual way on a weak network.
 * Each has its own timer: pinging thousands at once would hold up every payment.
 */
function dropWhenSilent(socket: WebSocket): void {
  let isAwaitingPong = false
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate()
    isAwaitingPong = true
    socket.ping()
  }, heartbeatMs)
  socket.once('close', () => clearInterval(timer))
  socket.on('pong', () => {
    isAwaitingPong = false
  })
}

export async function serveSocket(
  app: FastifyInstance,
  { live, log, isRateLimited }: Deps,
  { findSession, explainToken }: Gate,
): Promise<OnFrame> {
  await app.register(websocket, { options: { maxPayload: maxFrameBytes } })
  const join = createHub(live)
  const countFrame = isRateLimited ? app.createRateLimit({ max: framesPerMinute }) : null
  const handlers = new Map<string, FrameHandler>([
    ['ping', ({ answer }) => answer({ type: 'pong' })],
  ])

  app.get(socketPath, { websocket: true, schema: { hide: true } }, (socket, request) => {
    const answer = (frame: ServerFrame): void => sendFrame(socket, frame)
    const deadline = setTimeout(() => socket.terminate(), signInWithinMs).unref()
    let caller: Caller | null = null
    let turn = Promise.resolve()
    const waiting = { frames: 0, characters: 0 }
    const watched = new Set<string>()
    const joined: Joined = {
      sessionId: '',
      isConfirmed: false,
      isReady: false,
      stream: request.socket,
      watched,
    }
    dropWhenSilent(socket)

    async function signIn(frame: ClientFrame): Promise<void> {
      // The deadline is for the phone's first frame, not for the time that a busy server takes to
      // check it.
      clearTimeout(deadline)
      const token = frame.type === 'auth' ? frame.token : undefined
      caller = await findSession(token)
      if (!caller) throw await explainToken(token)
      if (socket.readyState !== socket.OPEN) return
      request.caller = caller
      await join(
        caller.id,
        socket,
        Object.assign(joined, { sessionId: caller.sessionId, isConfirmed: caller.isConfirmed }),
      )
      answer({ type: 'ready' })
      joined.isReady = true
      // Read the session again, since it may have ended or been confirmed just before the socket
      // joined.
      const present = await findSession(token)
      if (!present) socket.close(unauthenticatedCloseCode)
      else if (present.isConfirmed !== caller.isConfirmed) joined.isConfirmed = present.isConfirmed
    }

    async function receive(text: string): Promise<void> {
      if (socket.readyState !== socket.OPEN) return
      const count = caller && (await countFrame?.(request))
      if (count && !count.isAllowed && count.isExceeded) throw refuse('rate_limited')
      const frame = readFrame(text)
      if (!caller) return signIn(frame)
      caller.isConfirmed = joined.isConfirmed
      if (!caller.isConfirmed && frame.type !== 'ping') throw refuse('confirmation_required')
      await handlers.get(frame.type)?.({ frame, caller, answer, watched })
    }

    function report(error: unknown, language: Language): void {
      if (!isRefusal(error)) log.error({ err: error }, 'frame failed')
      const refusal = toRefusalBody(error, language)
      answer({ type: 'error', ...refusal })
      const ending = String(refusal.details?.reason ?? '')
      // A fault of ours during sign-in must not tell the phone that its session is over.
      if (!caller) socket.close(isRefusal(error) ? unauthenticatedCloseCode : 1011, ending)
    }

    // One frame at a time, so that messages are stored in the order they were sent.
    socket.on('message', (data) => {
      const text = String(data)
      waiting.frames++
      waiting.characters += text.length
      if (waiting.frames > maxWaiting.frames || waiting.characters > maxWaiting.characters)
        return socket.terminate()
      turn = turn
        .then(() => receive(text))
        .catch((error: unknown) => report(error, caller?.language ?? 'en'))
        .finally(() => {
          waiting.frames--
          waiting.characters -= text.length
        })
    })
  })

  return (type, handle) => void handlers.set(type, handle as FrameHandler)
}
