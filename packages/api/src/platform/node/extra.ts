import { createLocalBus, type LiveBus, type LiveEvent } from '../live/bus'
import { onNode } from '../node-limits'
import { refuse } from '../refusal'
import { type ExtraCalls, link, type MainCalls } from './link'

/** Makes this process share the limits and live events of the main process that forked it. */
export function joinMain(readMetrics: ExtraCalls['readMetrics']): {
  live: LiveBus & { close(): Promise<void> }
  ready(): void
} {
  const local = createLocalBus()
  const { publish, announceGap } = local
  const main = link<MainCalls, ExtraCalls>(process, { publish, announceGap, readMetrics })
  let lastTurnId = 0

  onNode.count = main.count
  onNode.inTurn = async (queue, work) => {
    const id = ++lastTurnId
    if (!(await main.takeTurn(id, queue))) throw refuse('busy')
    try {
      return await work()
    } finally {
      void main.endTurn(id)
    }
  }

  const live = {
    ...local,
    setPresent: main.setPresent,
    close: main.leave,
    publish(events: LiveEvent[]): void {
      if (events.length === 0) return
      local.publish(events)
      void main.publish(events)
    },
  }
  return { live, ready: main.ready }
}
