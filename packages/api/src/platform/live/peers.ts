import type { Bulletin } from './bulletin'
import { eventsFor, type LiveEvent } from './bus'
import type { PresenceNews } from './presence'

const maxSilentBeats = 10

interface Peer {
  silentBeats: number
  serial?: number
  /** Null until it has listed them, and again when some of its news was missed. */
  members: Set<string> | null
}

/** What this node knows of the others. */
export interface Peers {
  count(): number
  /** Takes in a bulletin to all, and says whether its sender was known. */
  hear(bulletin: Bulletin): 'known' | 'new' | 'back'
  /** Forgets the nodes that have been silent too long, and says how many they were. */
  beat(): number
  /** Bulletins were missed, so any node may have started or gained members. */
  doubt(): void
  /** The nodes whose members are not known. */
  listUnknown(): string[]
  /** Whether every running node and its members are known. */
  areKnown(): boolean
  /** The events for each node that has a socket of their member. */
  share(events: LiveEvent[]): [nodeId: string, events: LiveEvent[]][]
}

function follow(peer: Peer, { serial, isWhole, came, went }: PresenceNews): void {
  if (isWhole) peer.members = new Set()
  else if (serial - 1 !== peer.serial) peer.members = null
  peer.serial = serial
  for (const id of came) peer.members?.add(id)
  for (const id of went) peer.members?.delete(id)
}

export function createPeers(): Peers {
  const peers = new Map<string, Peer>()
  const forgotten = new Set<string>()
  let beatsListened = 0
  const listUnknown = (): string[] => [...peers].flatMap(([id, { members }]) => (members ? [] : id))

  return {
    count: () => peers.size,
    listUnknown,
    areKnown: () => beatsListened > maxSilentBeats && listUnknown().length === 0,
    doubt() {
      beatsListened = 0
    },
    hear({ nodeId, isLeaving, presence }) {
      const known = peers.get(nodeId)
      const peer = Object.assign(known ?? { members: null }, { silentBeats: 0 })
      if (presence) follow(peer, presence)
      if (isLeaving) peers.delete(nodeId)
      else peers.set(nodeId, peer)
      if (known) return 'known'
      return forgotten.delete(nodeId) ? 'back' : 'new'
    },
    beat() {
      beatsListened++
      const silent = [...peers].filter(([, peer]) => ++peer.silentBeats > maxSilentBeats)
      for (const [id] of silent) {
        peers.delete(id)
        forgotten.add(id)
      }
      return silent.length
    },
    share: (events) =>
      [...peers]
        .map(([id, { members }]): [string, LiveEvent[]] => [
          id,
          members ? eventsFor(members, events) : events,
        ])
        .filter(([, wanted]) => wanted.length > 0),
  }
}
