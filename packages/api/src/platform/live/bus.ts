import type { ServerFrame, SessionEnding } from '@snp/contract'

export type LiveEvent =
  /** For one member's sockets, or for everyone's. */
  | { memberId: string | null; frame: ServerFrame }
  | { memberId: string; endedSessionId: string; ending: SessionEnding }
  | { memberId: string; sessionId: string; isConfirmed: boolean }
  /** For the sockets that watch this member or post: all of them, or only one member's. */
  | { memberId: string | null; changedId: string }

/** Carries events to members' sockets. Publish only after the commit: a lost event only delays. */
export interface LiveBus {
  publish(events: LiveEvent[]): void
  subscribe(listener: (events: LiveEvent[]) => void): void
  /** Says whether a process of this node has a socket of the member. Once it resolves, her events arrive. */
  setPresent(memberId: string, isPresent: boolean, processId?: number): Promise<void>
  /** Called when events for this node's sockets may have been lost. */
  onGap(listener: () => void): void
}

export interface LocalBus extends LiveBus {
  announceGap(): void
}

/** The events that sockets of these members may need. */
export function eventsFor(members: Set<string>, events: LiveEvent[]): LiveEvent[] {
  return events.filter(({ memberId }) => (memberId ? members.has(memberId) : members.size > 0))
}

export function createLocalBus(): LocalBus {
  const listeners: ((events: LiveEvent[]) => void)[] = []
  const gapListeners: (() => void)[] = []
  return {
    publish(events) {
      for (const listener of listeners) listener(events)
    },
    announceGap() {
      for (const listener of gapListeners) listener()
    },
    setPresent: () => Promise.resolve(),
    subscribe: (listener) => void listeners.push(listener),
    onGap: (listener) => void gapListeners.push(listener),
  }
}
