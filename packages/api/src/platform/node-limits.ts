import { LruMap } from 'toad-cache'
import { type InTurn, inTurn } from './turns'

export interface Count {
  current: number
  /** Milliseconds until it starts again. */
  ttl: number
}

export interface NodeLimits {
  inTurn: InTurn
  count(key: string, windowMs: number, max: number): Promise<Count>
}

const maxCountedKeys = 200_000

const windows = new LruMap<{ used: number; endsAtMs: number }>(maxCountedKeys)

async function count(key: string, windowMs: number): Promise<Count> {
  const nowMs = Date.now()
  let window = windows.get(key)
  if (!window || window.endsAtMs <= nowMs) {
    window = { used: 0, endsAtMs: nowMs + windowMs }
    windows.set(key, window)
  }
  return { current: ++window.used, ttl: window.endsAtMs - nowMs }
}

/** Limits that hold for all of a node's processes. The main one keeps them, and `joinMain` points here at it. */
export const onNode: NodeLimits = { inTurn, count }
