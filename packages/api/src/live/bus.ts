import type { ServerFrame } from '@snp/contract'

export type LiveEvent =
  { memberId: string; frame: ServerFrame } | { memberId: string; endedSessionId: string }

/** Carries events to members' sockets. Publish only after the commit: a lost event only delays. */
export interface LiveBus {
  publish(events: LiveEvent[]): void
  subscribe(listener: (events: LiveEvent[]) => void): void
}

export function createLocalBus(): LiveBus {
  const listeners: ((events: LiveEvent[]) => void)[] = []
  return {
    publish(events) {
      for (const listener of listeners) listener(events)
    },
    subscribe: (listener) => void listeners.push(listener),
  }
}
