import type { Duplex } from 'node:stream'
import type pg from 'pg'

// A payment takes several turns of the event loop, and under load each turn is full of other work.
// That work moves on only when its queries are answered, so leaving those answers unread clears the
// payment's way.

const maxHoldMs = 20
/** After each hold, other work runs freely for this share of the time that it waited. */
const freeShare = 0.5

const streams = new Set<Duplex>()
const payments = new Set<() => void>()
let hold: { startedAtMs: number; timer: NodeJS.Timeout } | null = null
let isResting = false

function release(): void {
  if (!hold) return
  clearTimeout(hold.timer)
  isResting = true
  const restMs = Math.min(performance.now() - hold.startedAtMs, maxHoldMs) * freeShare
  setTimeout(() => {
    isResting = false
  }, restMs)
  hold = null
  payments.clear()
  for (const stream of streams) stream.resume()
}

/** This pool's answers wait while a payment goes first. */
export function giveWay(pool: pg.Pool): void {
  pool.on('connect', ({ connection }) => streams.add(connection.stream))
  pool.on('remove', ({ connection }) => streams.delete(connection.stream.resume()))
}

/** Returns what to call when the payment no longer needs the way. */
export function goFirst(): () => void {
  function leave(): void {
    if (payments.delete(leave) && payments.size === 0) release()
  }
  if (isResting) return leave
  payments.add(leave)
  hold ??= { startedAtMs: performance.now(), timer: setTimeout(release, maxHoldMs) }
  for (const stream of streams) stream.pause()
  return leave
}
