import {
  type ClientFrame,
  type FrameOf,
  type ServerFrame,
  socketPath,
  unauthenticatedCloseCode,
} from '@snp/contract'
import { useEffect, useRef } from 'react'
import { useConnection } from '../../stores/connection'
import { useSession } from '../../stores/session'
import { serverUrl } from '../http'
import { checkServer } from '../http/health'

const backoff = { firstMs: 500, maxMs: 15_000 }
const quietBeforePingMs = 25_000
const answerWithinMs = 10_000

const listeners = new Set<(frame: ServerFrame) => void>()
let token: string | null = null
let socket: WebSocket | null = null
let failures = 0
/** The one thing being waited for: the next attempt, the next ping, or an answer. */
let timer: ReturnType<typeof setTimeout> | undefined

function after(delayMs: number, act: () => void): void {
  clearTimeout(timer)
  timer = setTimeout(act, delayMs)
}

function drop(): void {
  clearTimeout(timer)
  if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close()
  socket = null
  useConnection.setState({ isLive: false })
}

function retryLater(): void {
  drop()
  // Tells "no socket" from "no server": only the second is offline.
  void checkServer()
  // The random part keeps phones from all coming back at once after an outage.
  after(
    Math.min(backoff.firstMs * 2 ** failures++, backoff.maxMs) * (0.5 + Math.random() / 2),
    connect,
  )
}

function ping(): void {
  sendFrame({ type: 'ping' })
  after(answerWithinMs, retryLater)
}

/** A frame from a newer server may trip one listener. That must stop neither the others nor the app. */
function deliver(listener: (frame: ServerFrame) => void, frame: ServerFrame): void {
  try {
    listener(frame)
  } catch (error) {
    // biome-ignore lint/suspicious/noConsole: the phone's log is the only place for it
    console.error(error)
  }
}

function connect(): void {
  drop()
  const opened = new WebSocket(serverUrl.replace(/^http/, 'ws') + socketPath)
  socket = opened
  after(answerWithinMs, retryLater)
  opened.onopen = () => opened.send(JSON.stringify({ type: 'auth', token }))
  opened.onerror = () => undefined // A close always follows.
  opened.onclose = ({ code, reason }) => {
    if (code === unauthenticatedCloseCode)
      useSession.setState({ isRevoked: true, ending: reason || null })
    else retryLater()
  }
  opened.onmessage = ({ data }) => {
    const frame: ServerFrame = JSON.parse(data)
    after(quietBeforePingMs, ping)
    if (frame.type === 'ready') failures = 0
    useConnection.setState({
      isServerReachable: true,
      ...(frame.type === 'ready' && { isLive: true }),
    })
    for (const listener of listeners) deliver(listener, frame)
  }
}

/** Keeps a socket open for this session, reconnecting with backoff. Null closes it. */
export function keepSocketOpen(sessionToken: string | null): void {
  token = sessionToken
  failures = 0
  if (token) connect()
  else drop()
}

/** Proves the socket alive or replaces it now, as after a return to the foreground. */
export function checkSocket(): void {
  if (useConnection.getState().isLive) ping()
  else if (token && !socket) connect()
}

/** False when the socket is down. True is no proof of delivery: wait for the server's answer. */
export function sendFrame(frame: ClientFrame): boolean {
  const { isLive } = useConnection.getState()
  if (isLive) socket?.send(JSON.stringify(frame))
  return isLive
}

/** Listens until the returned function is called. `ready` comes after each reconnect. */
export function onFrame<Type extends ServerFrame['type']>(
  type: Type,
  handle: (frame: FrameOf<Type>) => void,
): () => void {
  const listener = (frame: ServerFrame): void => {
    if (frame.type === type) handle(frame as FrameOf<Type>)
  }
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

export function useFrame<Type extends ServerFrame['type']>(
  type: Type,
  handle: (frame: FrameOf<Type>) => void,
): void {
  const latest = useRef(handle)
  latest.current = handle
  useEffect(() => onFrame(type, (frame) => latest.current(frame)), [type])
}
