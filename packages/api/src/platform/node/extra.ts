import { createLocalBus, type LiveBus, type LiveEvent } from '../live/bus'
import { onNode } from '../node-limits'
import { refuse } from '../refusal'
import { type ExtraCalls, link, type MainCalls } from './link'

/** So much of a rate is let through before a busy main process has answered, as most payments are. */
const unaskedShare = 0.02

/** Makes this process share the limits and live events of the main process that forked it. */
export function joinMain(readMetrics: ExtraCalls['readMetrics']): {
  live: LiveBus & { close(): Promise<void> }
  ready(): void
} {
  const local = createLocalBus()
  const { publish, announceGap } = local
  const main = link<MainCalls, ExtraCalls>(process, { publish, announceGap, readMetrics })
  let lastTurnId = 0

  const countHere = onNode.count
  onNode.count = async (key, windowMs, max) => {
    const ofNode = main.count(key, windowMs, max)
    const here = await countHere(key, windowMs, max)
    return here.current <= max * unaskedShare ? here : ofNode
  }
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
