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

async function countStalled() {
  const rows = await server.db.pools.background.rows(sql`select from pg_stat_activity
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

test('social and background answers wait for a payment, and for 20 ms at most', async () => {
  const { general, social, background } = server.db.pools
  const answered = []
  const ask = (pool, name) => pool.rows(sql`select 1`).then(() => answered.push(name))
  await Promise.all([social, background].map((pool) => pool.rows(sql`select 1`)))
  await general.rows(sql`select pg_sleep(0.05)`)
  const laterMs = performance.now() + 60_000
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] })
  onTestFinished(() => vi.useRealTimers())
  vi.advanceTimersByTime(laterMs)

  for (const end of [(answer) => answer(), () => vi.advanceTimersByTime(20)]) {
    const answer = server.db.goFirst()
    const waiting = [ask(social, 'social'), ask(background, 'background')]
    await general.rows(sql`select pg_sleep(0.1)`)
    expect(answered).toEqual([])
    end(answer)
    await Promise.all(waiting)
    expect(answered.splice(0).sort()).toEqual(['background', 'social'])
  }
})
