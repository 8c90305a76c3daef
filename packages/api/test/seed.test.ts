import { posts, users } from '@snp/db'
import { expect, onTestFinished, test, vi } from 'vitest'
import { auditBooks } from '../src'
import { keepSamplePostsRecent, seedSamples } from '../src/demo'
import { monthScript } from '../src/demo/month-script'
import { postSketches } from '../src/demo/post-sketches'
import { buildDemoServer } from '../src/demo/server'
import { createClient, startServer } from './support'

// An earlier file in this worker may have loaded the module that is replaced below.
vi.hoisted(() => vi.resetModules())
// At their real size the pictures would take most of this file's time.
vi.mock('../src/demo/pictures', async (load) => {
  const { drawPicture } = await load()
  return { drawPicture: (picture) => drawPicture(picture, 48, 48) }
})

const { db, deps, url, anonymous } = await startServer()
const day = 86_400

async function enterAsSamples(at = url) {
  const { items } = (await anonymous.get('/stand-in/samples')).body
  const sessions = items.map(({ id }) => anonymous.post(`/stand-in/samples/${id}/session`))
  return (await Promise.all(sessions)).map(({ body }) => createClient(at, body.token))
}
const listOf = async (member, path) => (await member.get(`${path}?limit=100`)).body.items

async function startPosting() {
  const api = await buildDemoServer(deps)
  keepSamplePostsRecent(api)
  await api.app.ready()
  return { done: api.scheduler.runDue(), close: () => api.app.close() }
}

async function postAll() {
  const { done, close } = await startPosting()
  await done.then(close)
}

test('a seed that is cut short is finished by the next start, with nothing twice', async () => {
  expect(await enterAsSamples()).toEqual([])
  let reads = 0
  function now() {
    if (++reads === 20) throw new Error('stopped')
    return deps.clock.now()
  }
  await expect(seedSamples({ ...deps, clock: { ...deps.clock, now } })).rejects.toThrow('stopped')
  await seedSamples(deps)
  await seedSamples(deps)
  expect(await db.$count(users)).toBe(16)

  const first = await startPosting()
  await vi.waitUntil(() => db.$count(posts), { interval: 5, timeout: 60_000 })
  await Promise.all([first.close(), first.done])
  await postAll()
  expect(await db.$count(posts)).toBe(postSketches.length)
})

test('the samples have lived a whole month, and their alerts are in order', async () => {
  const [awa, moussa] = await enterAsSamples()
  expect((await awa.get('/wallet')).body.balance).toBe(50_000)
  expect((await moussa.get('/wallet')).body.balance).toBe(20_000)
  const payments = monthScript.filter(
    ([, , { does, by, to }]) => !['chat', 'ask'].includes(does) && [by, to].includes('awa'),
  )
  const statuses = (await listOf(awa, '/transactions')).map(({ status }) => status)
  expect(statuses).toEqual(payments.map(() => 'completed'))
  expect(await listOf(awa, '/conversations')).toHaveLength(3)
  expect(await listOf(awa, '/methods')).toHaveLength(1)
  expect(await listOf(awa, '/me/sessions')).toHaveLength(1)
  const times = (await listOf(awa, '/notifications')).map(({ createdAt }) => createdAt)
  expect(times).toEqual(times.toSorted().reverse())
  expect((await awa.get('/notifications/away')).body.away.moneyIn).toBe(15_000)
})

test('a start twelve days later finds recent payments, posts and stories', async () => {
  const before = deps.clock.now().toISOString()
  deps.clock.advance(12 * day)
  await seedSamples(deps)
  const api = await buildDemoServer(deps)
  keepSamplePostsRecent(api)
  onTestFinished(() => api.app.close())
  const [awa] = await enterAsSamples(await api.app.listen({ host: '127.0.0.1', port: 0 }))
  expect(await listOf(awa, '/feed'), 'the first visitor’s feed').not.toEqual([])
  await api.scheduler.runDue()
  const recent = (await listOf(awa, '/transactions')).filter(({ createdAt }) => createdAt > before)
  expect(recent.length).toBeGreaterThanOrEqual(7)
  expect((await listOf(awa, '/feed')).length).toBeGreaterThan(5)
  expect((await listOf(awa, '/stories')).length).toBeGreaterThan(1)
  expect(await listOf(awa, `/users/${(await awa.get('/me')).body.id}/posts`)).toHaveLength(2)
  expect((await auditBooks(deps.db)).faults).toEqual([])
})

test('nobody else’s session can be opened that way', async () => {
  const [fatou] = (await db.select().from(users)).filter(({ handle }) => handle === 'sample_fatou')
  expect((await anonymous.post(`/stand-in/samples/${fatou.id}/session`)).status).toBe(404)
})
