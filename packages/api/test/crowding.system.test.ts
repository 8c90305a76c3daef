import { once } from 'node:events'
import { request } from 'node:http'
import { setTimeout } from 'node:timers/promises'
import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test, vi } from 'vitest'
import { startServer } from './support'
import { publish } from './support/posts'

const server = await startServer({ isRateLimited: true })
const [awa, moussa] = [await server.member({ balance: 50_000 }), await server.member()]
const crowd = await Promise.all(Array.from({ length: 20 }, () => server.member()))
const post = await publish(moussa)

/** Takes a lock, so that whatever needs it is as slow as can be until the result is called. */
async function hold(lock: string) {
  let release = () => {}
  await new Promise((taken) => {
    const held = server.db.pools.background.atomically(async (tx) => {
      await tx.rows(sql.raw(lock))
      await new Promise((resolve) => {
        release = resolve
        taken()
      })
    })
    onTestFinished(async () => {
      release()
      await held
    })
  })
  return release
}

async function countStalled(pool = server.db.pools.background) {
  const rows = await pool.rows(sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`)
  return rows.length
}

const statusesOf = async (replies) => (await Promise.all(replies)).map(({ status }) => status)

test('a member’s slow reads take one connection, and past 100 she is refused', async () => {
  const release = await hold('lock table popular_posts')
  const reads = Array.from({ length: 101 }, () => awa.get('/feed'))
  expect((await Promise.race(reads)).body.code).toBe('busy')
  await expect.poll(countStalled).toBe(1)
  expect((await moussa.get(`/posts/${post.id}`)).status).toBe(200)
  expect((await awa.send(moussa, 100)).status).toBe(201)
  release()
  expect((await statusesOf(reads)).filter((status) => status === 200)).toHaveLength(100)
})

test('a crowd’s slow reads leave connections for likes, wallets and payments', async () => {
  const release = await hold('lock table popular_posts')
  const reads = crowd.map((member) => member.get('/feed'))
  await expect.poll(countStalled).toBe(3)
  const others = [awa.put(`/posts/${post.id}/like`), awa.get('/wallet'), awa.send(moussa, 100)]
  expect(await statusesOf(others)).toEqual([200, 200, 201])
  release()
  expect(new Set(await statusesOf(reads))).toEqual(new Set([200]))
})

test('the likes of one post wait on one connection, and are all counted', async () => {
  const { id } = await publish(moussa)
  const release = await hold(`select from posts where id = '${id}' for update`)
  const likes = crowd.map((member) => member.put(`/posts/${id}/like`))
  await expect.poll(countStalled).toBe(1)
  expect((await awa.get('/feed')).status).toBe(200)
  expect(await countStalled()).toBe(1)
  release()
  await Promise.all(likes)
  expect((await awa.get(`/posts/${id}`)).body.likeCount).toBe(crowd.length)
})

test('with every other connection taken, a member signs her socket in, pays and is told', async () => {
  const release = await hold('lock table popular_posts')
  const { general, social } = server.db.pools
  const stalled = [general, social].flatMap((pool) =>
    crowd.map(() => pool.rows(sql`select from popular_posts`).catch(() => 'no connection')),
  )
  await expect.poll(countStalled).toBe(12)
  const socket = await moussa.listen()
  expect((await awa.send(moussa, 100)).status).toBe(201)
  await expect.poll(() => socket.ofType('txn.status')).toHaveLength(1)
  release()
  await Promise.all(stalled)
})

/** Stops timers once the last payment's pause is over, so that a hold ends only when a test ends it. */
async function stopTimers() {
  const { social, background } = server.db.pools
  await Promise.all([social, background, background].map((pool) => pool.rows(sql`select 1`)))
  await setTimeout(50)
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => {
    vi.advanceTimersByTime(50)
    vi.useRealTimers()
  })
}

test.each([
  ['is answered', (release) => release()],
  ['has taken 20 ms', () => vi.advanceTimersByTime(20)],
])('social and background answers wait until a payment %s', async (_, end) => {
  const { general, social, background } = server.db.pools
  const release = await hold(`select from wallets where user_id = '${awa.id}' for update`)
  await stopTimers()
  const sending = awa.send(moussa, 100)
  while ((await countStalled(general)) === 0);

  const answered = []
  const asking = [social, background].map(async (pool) =>
    answered.push(await pool.rows(sql`select 1`)),
  )
  await general.rows(sql`select pg_sleep(0.1)`)
  expect(answered).toEqual([])
  end(release)
  await Promise.all(asking)
  release()
  expect((await sending).status).toBe(201)
})

test('nothing waits for a payment whose body has not come', async () => {
  await stopTimers()
  const headers = {
    authorization: `Bearer ${awa.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  }
  const call = request(`${server.url}/sends`, { method: 'POST', headers }).on('error', () => {})
  onTestFinished(() => call.destroy())
  await once(call, 'continue')
  expect(await server.db.pools.social.rows(sql`select 1 as one`)).toEqual([{ one: 1 }])
})
