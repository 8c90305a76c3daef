import { type BirpcReturn, createBirpc } from 'birpc'
import type { LiveEvent } from '../live/bus'
import type { NodeLimits } from '../node-limits'
import type { Queue } from '../turns'

/** What a node's main process does for the others. */
export interface MainCalls {
  count: NodeLimits['count']
  /** False when the queue is full. */
  takeTurn(id: number, queue: Queue): Promise<boolean>
  endTurn(id: number): void
  publish(events: LiveEvent[]): void
  /** Whether the caller has a socket of this member. */
  setPresent(memberId: string, isPresent: boolean): Promise<void>
  /** The caller wants a share of the public port. */
  ready(): void
  /** Its answer shows that every earlier call has arrived. */
  leave(): void
}

/** What an extra process does for the main one. */
export interface ExtraCalls {
  publish(events: LiveEvent[]): void
  announceGap(): void
  readMetrics(): Promise<object[]>
}

type Peer = Pick<NodeJS.Process, 'send'> & Pick<NodeJS.EventEmitter, 'on'>

const unanswered = ['publish', 'endTurn', 'announceGap', 'ready']

/** Calls between two processes, in order. Those of one turn of the event loop share a message. */
export function link<Theirs extends object, Ours extends object>(
  peer: Peer,
  ours: Ours,
): BirpcReturn<Theirs, Ours> {
  const outbox: unknown[] = []
  // A process that has gone is noticed by its exit.
  const flush = (): unknown => peer.send?.(outbox.splice(0), undefined, {}, () => undefined)
  return createBirpc<Theirs, Ours>(ours, {
    post(call) {
      if (outbox.push(call) === 1) setImmediate(flush)
    },
    on(receive) {
      peer.on('message', (calls) => {
        if (Array.isArray(calls)) for (const call of calls) receive(call)
      })
    },
    eventNames: unanswered as (keyof Theirs)[],
    timeout: -1,
  })
}
