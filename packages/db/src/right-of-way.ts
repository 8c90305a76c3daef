import type { Duplex } from 'node:stream'
import type pg from 'pg'

const maxHoldMs = 20
/** After each hold, other work runs freely for this share of the time that it waited. */
const freeShare = 0.5

export interface RightOfWay {
  /** This pool's answers wait while a payment goes first. */
  add(pool: pg.Pool): void
  /** Returns what to call when the payment has been answered. */
  goFirst(): () => void
}

/**
 * A payment takes several turns of the event loop, and under load each turn is full of other work.
 * That work moves on only when its queries are answered, so leaving those answers unread clears the
 * payment's way.
 */
export function createRightOfWay(): RightOfWay {
  const streams = new Set<Duplex>()
  let hold: { startedAtMs: number; payments: number; timer: NodeJS.Timeout } | null = null
  let freeUntilMs = 0

  function release(): void {
    if (!hold) return
    clearTimeout(hold.timer)
    const nowMs = performance.now()
    freeUntilMs = nowMs + (nowMs - hold.startedAtMs) * freeShare
    hold = null
    for (const stream of streams) stream.resume()
  }

  return {
    add(pool) {
      pool.on('connect', ({ connection }) => streams.add(connection.stream))
      pool.on('remove', ({ connection }) => streams.delete(connection.stream.resume()))
    },
    goFirst() {
      const nowMs = performance.now()
      if (!hold && nowMs >= freeUntilMs) {
        hold = { startedAtMs: nowMs, payments: 0, timer: setTimeout(release, maxHoldMs) }
        for (const stream of streams) stream.pause()
      }
      const joined = hold
      if (joined) joined.payments++
      return () => {
        if (joined && joined === hold && --joined.payments === 0) release()
      }
    },
  }
}
