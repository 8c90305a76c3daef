import { randomUUID } from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import { type Db, openChannel } from '@snp/db'
import { sql } from 'drizzle-orm'
import type { Deps } from '../deps'
import { type Bulletin, openBulletin, sealBulletin } from './bulletin'
import { createLocalBus, type LiveBus, type LiveEvent } from './bus'

export interface SharedBus extends LiveBus {
  countPeers(): number
  /** Sends what is waiting, and tells the other nodes that nothing was lost. */
  close(): Promise<void>
}

const channelName = 'snp_live'
const beatMs = 1_000
const maxSilentBeats = 10
const maxEventsPerBulletin = 1_000
const maxWaitingEvents = 50_000

export async function isAnyNodeConnected(db: Db): Promise<boolean> {
  const channels = await db.rows(sql`
    select 1 from pg_stat_activity where datname = current_database() and application_name = ${channelName}`)
  return channels.length > 0
}

/**
 * Delivers events to this node's sockets at once, and to other nodes through PostgreSQL. A node
 * that knows of no other sends no events. A missed event is always noticed: the sender says that it
 * skipped some, the sender falls silent, or our own connection drops. `onGap` is then called.
 */
export async function openSharedBus(
  databaseUrl: string,
  { vault, log }: Pick<Deps, 'vault' | 'log'>,
): Promise<SharedBus> {
  const nodeId = randomUUID()
  const local = createLocalBus()
  const silentBeatsByPeer = new Map<string, number>()
  const waiting: LiveEvent[] = []
  let hasSkipped = false
  let sending: Promise<void> | null = null
  let sent = ''

  async function sendBulletin(isLeaving = false): Promise<void> {
    const events = waiting.splice(0, maxEventsPerBulletin)
    const bulletin: Bulletin = { nodeId, events, hasSkipped, isLeaving }
    hasSkipped = false
    sent = sealBulletin(vault, bulletin)
    await channel.send(sent).catch(() => {
      hasSkipped ||= bulletin.hasSkipped || events.length > 0
    })
  }

  /** Events that come while a bulletin is on its way share the next one. */
  async function drain(): Promise<void> {
    await setImmediate()
    do await sendBulletin()
    while (waiting.length > 0)
    sending = null
  }

  function flush(): Promise<void> {
    sending ??= drain()
    return sending
  }

  function announceGap(cause: string): void {
    log.warn({ cause }, 'sockets are made to catch up')
    local.announceGap()
  }

  function receive(bulletin: Bulletin): void {
    if (bulletin.nodeId === nodeId) return
    if (!silentBeatsByPeer.has(bulletin.nodeId)) void flush()
    if (bulletin.isLeaving) silentBeatsByPeer.delete(bulletin.nodeId)
    else silentBeatsByPeer.set(bulletin.nodeId, 0)
    local.publish(bulletin.events)
    if (bulletin.hasSkipped) announceGap('another node skipped events')
  }

  function beat(): void {
    void flush()
    for (const [peerId, beats] of silentBeatsByPeer) {
      silentBeatsByPeer.set(peerId, beats + 1)
      if (beats < maxSilentBeats) continue
      // A silent node may have died after a commit and before announcing its events.
      silentBeatsByPeer.delete(peerId)
      announceGap('another node fell silent')
    }
  }

  const channel = await openChannel(databaseUrl, channelName, {
    onMessage(text) {
      try {
        // NOTIFY also delivers this node's own bulletin, which is skipped.
        if (text !== sent) receive(openBulletin(vault, text))
      } catch (error) {
        log.error({ err: error }, 'a bulletin from another node could not be read')
      }
    },
    onLost: (error) => log.warn({ err: error }, 'the live channel was lost'),
    onRegained: () => announceGap('the live channel is back'),
  })
  await flush()
  const timer = setInterval(beat, beatMs).unref()

  return {
    subscribe: local.subscribe,
    setPresent: local.setPresent,
    onGap: local.onGap,
    countPeers: () => silentBeatsByPeer.size,
    publish(events) {
      if (events.length === 0) return
      local.publish(events)
      if (silentBeatsByPeer.size === 0 || waiting.length >= maxWaitingEvents) {
        hasSkipped = true
        return
      }
      for (const event of events) waiting.push(event)
      void flush()
    },
    async close() {
      clearInterval(timer)
      await sending
      await sendBulletin(true)
      await channel.close()
    },
  }
}
