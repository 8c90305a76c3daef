import { posts, users, wallets } from '@snp/db'
import { expect, test } from 'vitest'
import { featuredSamples, seedSamplePosts, seedSamples } from '../src/demo'
import { postSketches } from '../src/demo/post-sketches'
import { buildDemoServer } from '../src/demo/server'
import { startServer } from './support'

const { db, deps } = await startServer()

test('a seed that is cut short is finished by the next start, with nothing twice', async () => {
  let reads = 0
  function now() {
    if (++reads === 20) throw new Error('stopped')
    return deps.clock.now()
  }
  await expect(seedSamples({ ...deps, clock: { ...deps.clock, now } })).rejects.toThrow('stopped')
  await seedSamples(deps)
  expect(await db.$count(users)).toBe(16)
  const balances = (await db.select().from(wallets)).map(({ balance }) => balance)
  expect(balances.filter(Boolean).sort()).toEqual(
    featuredSamples.map(({ balance }) => balance).sort(),
  )

  const first = await buildDemoServer(deps)
  await seedSamplePosts(first)
  await first.app.ready()
  const seeding = first.scheduler.runDue()
  await expect.poll(() => db.$count(posts), { interval: 5 }).toBeGreaterThan(0)
  await first.app.close()
  await seeding

  const second = await buildDemoServer(deps)
  await seedSamplePosts(second)
  await second.scheduler.runDue()
  await second.app.close()
  expect(await db.$count(posts)).toBe(postSketches.length)
})
