import type { ChildProcess } from 'node:child_process'
import { eventsFor, type LiveBus, type LiveEvent } from '../live/bus'
import { onNode } from '../node-limits'
import { type ExtraCalls, link, type MainCalls } from './link'

/** Keeps an extra process's limits, and hands it the events of the members who are connected to it. */
export function serveExtra(
  child: ChildProcess,
  live: LiveBus,
  ready: () => void,
): Pick<ExtraCalls, 'readMetrics'> {
  const present = new Set<string>()
  const turns = new Map<number, () => void>()
  let ownEvents: LiveEvent[] = []

  const extra = link<ExtraCalls, MainCalls>(child, {
    ready,
    leave: () => present.clear(),
    count: onNode.count,
    takeTurn: (id, queue) =>
      new Promise((answer) => {
        const hold = (): Promise<void> =>
          new Promise((end) => {
            if (!child.connected) return end()
            turns.set(id, end)
            answer(true)
          })
        onNode.inTurn(queue, hold).catch(() => answer(false))
      }),
    endTurn(id) {
      turns.get(id)?.()
      turns.delete(id)
    },
    setPresent(memberId, isPresent) {
      present[isPresent ? 'add' : 'delete'](memberId)
      return live.setPresent(memberId, isPresent, child.pid)
    },
    publish(events) {
      ownEvents = events
      live.publish(events)
    },
  })

  // It may stop in the middle of a conversion, for whose lane a job of this process is waiting.
  child.once('disconnect', () => {
    for (const end of turns.values()) end()
  })
  live.onGap(() => void extra.announceGap())
  live.subscribe((events) => {
    // Do not send a process its own events: it has already delivered them to its sockets.
    if (events === ownEvents) return
    const wanted = eventsFor(present, events)
    if (wanted.length > 0) void extra.publish(wanted)
  })
  return { readMetrics: () => extra.readMetrics() }
}
