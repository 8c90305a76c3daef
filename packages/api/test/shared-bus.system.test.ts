import { randomBytes, randomUUID } from 'node:crypto'
import { connectPostgres, openChannel } from '@snp/db'
import { sql } from 'drizzle-orm'
import { pino } from 'pino'
import { afterAll, expect, onTestFinished, test, vi } from 'vitest'
import { openBulletin, sealBulletin } from '../src/platform/live/bulletin'
import { openSharedBus } from '../src/platform/live/shared-bus'
import { createVault } from '../src/platform/vault'
import { createPostgresDatabase } from './support'

const { url, drop } = await createPostgresDatabase()
const db = connectPostgres(url)
afterAll(() => db.close().then(drop))
const vault = createVault({
  encryption: [{ id: 'a', key: randomBytes(32) }],
  hashing: randomBytes(32),
})
const eventOf = (text) => ({ memberId: 'awa', endedSessionId: text })

async function openNode() {
  const bus = await openSharedBus(url, { vault, log: pino({ enabled: false }) })
  onTestFinished(bus.close)
  const node = { bus, heard: [], gaps: 0 }
  bus.subscribe((events) => node.heard.push(...events))
  bus.onGap(() => node.gaps++)
  return node
}

async function openPair() {
  const pair = [await openNode(), await openNode()]
  await expect.poll(() => pair.map(({ bus }) => bus.countPeers())).toEqual([1, 1])
  return pair
}

/** Returns a way to let seconds pass for the nodes that are opened after this. */
function controlBeats() {
  const intervals = vi.spyOn(globalThis, 'setInterval')
  onTestFinished(() => intervals.mockRestore())
  return () => {
    for (const [beat, ms] of intervals.mock.calls) if (ms === 1_000) beat()
  }
}

/** Three nodes that have run long enough to know each other's members. */
async function openSettled() {
  const beat = controlBeats()
  const { texts } = await openTap()
  const nodes = [await openNode(), await openNode(), await openNode()]
  await nodes[1].bus.setPresent('early', true)
  for (let second = 0; second < 12; second++) {
    const count = texts.length
    beat()
    await expect.poll(() => texts.length).toBeGreaterThanOrEqual(count + nodes.length)
  }
  const lastOfEach = () => {
    const bulletins = texts.map((text) => openBulletin(vault, text))
    return [...new Map(bulletins.map((each) => [each.nodeId, each.asked])).values()]
  }
  await expect.poll(lastOfEach).toEqual([[], [], []])
  return nodes
}

/** A bare connection to the channel, as anyone with the database's password could open. */
async function openTap() {
  const texts = []
  const tap = await openChannel(url, 'snp_live', 'tap', {
    onMessage: (text) => texts.push(text),
    onLost() {},
    onRegained() {},
  })
  onTestFinished(tap.close)
  return { ...tap, texts }
}

test('events of any size cross once, in order and sealed; local ones do not wait', async () => {
  const [[a, b], { texts }] = await Promise.all([openPair(), openTap()])
  const events = Array.from({ length: 3_000 }, (_, n) => eventOf(`Loyer é ${n}`))
  events.push(eventOf(randomBytes(100_000).toString('hex')))
  for (const event of events) a.bus.publish([event])
  expect(a.heard).toEqual(events)
  await expect.poll(() => b.heard.length).toBe(events.length)
  expect([a.heard, b.heard, b.gaps]).toEqual([events, events, 0])
  expect(texts.filter((text) => !/^a\.[\w-]+$/.test(text))).toEqual([])
})

test('a node starts while others are speaking', async () => {
  const tap = await openTap()
  let isOver = false
  async function speakAsStrangers() {
    while (!isOver) {
      const bulletin = { nodeId: randomUUID(), events: [], hasSkipped: false, isLeaving: false }
      await tap.send(sealBulletin(vault, bulletin))
    }
  }
  const speaking = speakAsStrangers()
  for (let count = 0; count < 10; count++) {
    const bus = await openSharedBus(url, { vault, log: pino({ enabled: false }) })
    await expect.poll(bus.countPeers).toBeGreaterThan(0)
    await bus.close()
  }
  isOver = true
  await speaking
})

const eventFor = (memberId) => ({ memberId, changedId: 'post' })

test('an event goes only to the nodes where its member is connected', async () => {
  const [a, b, c] = await openSettled()
  for (const processId of [1, 2]) await c.bus.setPresent('twice', true, processId)
  await c.bus.setPresent('twice', false, 1)
  await c.bus.setPresent('gone', true)
  await c.bus.setPresent('gone', false)
  for (const { bus } of [b, c]) await bus.setPresent('both', true)

  a.bus.publish(['early', 'twice', 'gone', 'offline', 'both', null].map(eventFor))
  await expect.poll(() => b.heard).toEqual(['early', 'both', null].map(eventFor))
  await expect.poll(() => c.heard).toEqual(['twice', 'both', null].map(eventFor))
})

test('a member who has only just connected misses no event from another node', async () => {
  const [a, b] = await openSettled()
  const ids = Array.from({ length: 200 }, (_, n) => `member ${n}`)
  for (const id of ids) {
    await b.bus.setPresent(id, true)
    a.bus.publish([eventFor(id)])
  }
  await expect.poll(() => b.heard).toEqual(ids.map(eventFor))
})

test('a member who connects while another node is not listening still gets its events', async () => {
  const [a, b] = await openSettled()
  await db.rows(sql`select pg_terminate_backend(pid, 5000) from (select pid from pg_stat_activity
    where datname = current_database() and application_name = 'snp_live'
    order by backend_start desc offset 2 limit 1) first_node`)
  await b.bus.setPresent('late', true)
  await expect.poll(() => a.gaps).toBe(1)
  a.bus.publish([eventFor('late')])
  await expect.poll(() => b.heard).toEqual([eventFor('late')])
})

test('a node alone sends no events, and says so to whoever has begun to listen', async () => {
  const [{ bus }, { texts }] = await Promise.all([openNode(), openTap()])
  bus.publish([eventOf('Loyer')])
  const bulletins = () => texts.map((text) => openBulletin(vault, text))
  await expect.poll(() => bulletins().some(({ hasSkipped }) => hasSkipped)).toBe(true)
  expect(bulletins().flatMap(({ events }) => events)).toEqual([])
})

test('a dropped listener comes back, catches up and hears again', async () => {
  const [a, b] = await openPair()
  await db.rows(sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'snp_live'`)
  await expect.poll(() => a.gaps > 0 && b.gaps > 0).toBe(true)
  a.bus.publish([eventOf('after')])
  await expect.poll(() => b.heard).toEqual([eventOf('after')])
})

test('a node that skipped events, or dies without a word, makes the others catch up', async () => {
  const beat = controlBeats()
  const [node, tap] = await Promise.all([openNode(), openTap()])
  await tap.send(
    sealBulletin(vault, { nodeId: 'other', events: [], hasSkipped: true, isLeaving: false }),
  )
  await expect.poll(() => [node.gaps, node.bus.countPeers()]).toEqual([1, 1])
  for (let second = 0; second < 11; second++) beat()
  expect([node.gaps, node.bus.countPeers()]).toEqual([2, 0])
})
