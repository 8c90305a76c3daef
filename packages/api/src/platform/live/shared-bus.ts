import { randomUUID } from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import { type Db, openChannel } from '@snp/db'
import { sql } from 'drizzle-orm'
import type { Deps } from '../deps'
import { type Bulletin, openBulletin, sealBulletin } from './bulletin'
import { createLocalBus, type LiveBus, type LiveEvent } from './bus'
import { createPeers } from './peers'
import { createPresence } from './presence'

export interface SharedBus extends LiveBus {
  countPeers(): number
  /** Sends what is waiting, and tells the other nodes that nothing was lost. */
  close(): Promise<void>
}

const channelName = 'snp_live'
const beatMs = 1_000
const maxEventsPerBulletin = 1_000
const maxWaitingEvents = 50_000

export async function isAnyNodeConnected(db: Db): Promise<boolean> {
  const channels = await db.rows(sql`
    select 1 from pg_stat_activity where datname = current_database() and application_name = ${channelName}`)
  return channels.length > 0
}

/**
 * Delivers events to this node's sockets at once, and through PostgreSQL to the nodes where their
 * member is connected, or to all while that is not known. A missed event is always noticed: the
 * sender says that it skipped some, the sender falls silent, or our own connection drops. `onGap` is
 * then called.
 */
export async function openSharedBus(
  databaseUrl: string,
  { vault, log }: Pick<Deps, 'vault' | 'log'>,
): Promise<SharedBus> {
  const nodeId = randomUUID()
  const local = createLocalBus()
  const peers = createPeers()
  const presence = createPresence()
  const waiting: LiveEvent[] = []
  const awaitingBulletin: (() => void)[] = []
  let hasSkipped = false
  let isAsked = false
  let mayList = true
  let sending: Promise<void> | null = null
  let sent = ''

  /** Another node can be heard, and so need an answer, before the channel has finished opening. */
  async function send(text: string, to?: string): Promise<void> {
    sent = text
    return (await opening).send(text, to)
  }

  async function sendToAll(events: LiveEvent[], isLeaving = false): Promise<void> {
    const waiters = awaitingBulletin.splice(0)
    // A whole list is large, so it goes out once in a beat however often it is asked for.
    const news = presence.takeNews(isAsked && mayList)
    if (news.isWhole) isAsked = mayList = false
    const asked = peers.listUnknown()
    const bulletin: Bulletin = { nodeId, events, hasSkipped, isLeaving, presence: news, asked }
    hasSkipped = false
    await send(sealBulletin(vault, bulletin)).catch(() => {
      hasSkipped ||= bulletin.hasSkipped || events.length > 0
    })
    for (const resolve of waiters) resolve()
  }

  /** Gives back the events if they must go to all. */
  async function sendDirect(all: LiveEvent[]): Promise<LiveEvent[]> {
    // Messages arrive in the order of their commits. So once a message to itself is back, this node
    // knows of every socket that became ready before these events.
    if (all.length > 0 && peers.areKnown()) await send('.', nodeId)
    if (!peers.areKnown()) return all
    for (const [to, events] of peers.share(all)) {
      const bulletin = { nodeId, events, hasSkipped: false, isLeaving: false, isDirect: true }
      await send(sealBulletin(vault, bulletin), to)
    }
    return []
  }

  /** Events that come while a bulletin is on its way share the next one. */
  async function drain(): Promise<void> {
    await setImmediate()
    while (waiting.length > 0 || awaitingBulletin.length > 0) {
      const forAll = await sendDirect(waiting.splice(0, maxEventsPerBulletin)).catch(() => {
        hasSkipped = true
        return []
      })
      if (forAll.length > 0 || awaitingBulletin.length > 0) await sendToAll(forAll)
    }
    sending = null
  }

  /** Resolves once a bulletin to all has gone out, or has failed to. */
  function speak(): Promise<void> {
    sending ??= drain()
    return new Promise((resolve) => awaitingBulletin.push(resolve))
  }

  function announceGap(cause: string): void {
    log.warn({ cause }, 'sockets are made to catch up')
    local.announceGap()
  }

  function receive(bulletin: Bulletin): void {
    if (bulletin.nodeId === nodeId) return
    local.publish(bulletin.events)
    if (bulletin.isDirect) return
    const sender = peers.hear(bulletin)
    // A node that was given up for dead was sent nothing meanwhile.
    hasSkipped ||= sender === 'back'
    isAsked ||= !!bulletin.asked?.includes(nodeId)
    if (sender !== 'known') void speak()
    if (bulletin.hasSkipped) announceGap('another node skipped events')
  }

  function beat(): void {
    mayList = true
    void speak()
    // A silent node may have died after a commit and before announcing its events.
    if (peers.beat() > 0) announceGap('another node fell silent')
  }

  const opening = openChannel(databaseUrl, channelName, nodeId, {
    onMessage(text) {
      try {
        // NOTIFY also delivers this node's own message, which is skipped.
        if (text !== sent) receive(openBulletin(vault, text))
      } catch (error) {
        log.error({ err: error }, 'a bulletin from another node could not be read')
      }
    },
    onLost: (error) => log.warn({ err: error }, 'the live channel was lost'),
    onRegained() {
      peers.doubt()
      announceGap('the live channel is back')
    },
  })
  const channel = await opening
  await speak()
  const timer = setInterval(beat, beatMs).unref()

  return {
    subscribe: local.subscribe,
    onGap: local.onGap,
    countPeers: peers.count,
    async setPresent(memberId, isPresent, processId = process.pid) {
      if (presence.set(memberId, isPresent, processId) && isPresent) await speak()
    },
    publish(events) {
      if (events.length === 0) return
      local.publish(events)
      if (peers.count() === 0 || waiting.length >= maxWaitingEvents) {
        hasSkipped = true
        return
      }
      for (const event of events) waiting.push(event)
      sending ??= drain()
    },
    async close() {
      clearInterval(timer)
      await sending
      await sendToAll([], true)
      await channel.close()
    },
  }
}
