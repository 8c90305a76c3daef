import pLimit, { type LimitFunction } from 'p-limit'
import { refuse } from './refusal'

/** A line of work. It exists only while something is in it, so there can be one for each member. */
export interface Queue {
  name: string
  atOnce: number
  /**
   * Waiting and running together. One more is refused as `busy`. For no limit, leave it out: a queue
   * travels between processes as JSON, which has no Infinity.
   */
  maxLength?: number
}

export type InTurn = <Result>(queue: Queue, work: () => Promise<Result>) => Promise<Result>

const lines = new Map<string, { limit: LimitFunction; length: number }>()

/** Takes turns within this process. Work that waits here holds no database connection. */
export const inTurn: InTurn = async ({ name, atOnce, maxLength = Infinity }, work) => {
  const line = lines.get(name) ?? { limit: pLimit(atOnce), length: 0 }
  if (line.length >= maxLength) throw refuse('busy')
  lines.set(name, line)
  line.length++
  try {
    return await line.limit(work)
  } finally {
    if (--line.length === 0) lines.delete(name)
  }
}
