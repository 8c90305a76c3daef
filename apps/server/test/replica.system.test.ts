import { idsOf, startServer } from '@snp/api/testing'
import { publish } from '@snp/api/testing/posts'
import { connectPostgres, connectReplica } from '@snp/db'
import { afterAll, expect, test } from 'vitest'
import { runCommand } from './launch'
import { startOwnPostgres } from './support/own-postgres'

const postgres = await startOwnPostgres()
const db = connectPostgres(postgres.urlOf())
await db.migrate()
const copy = await postgres.startReplica()
const replica = connectReplica(postgres.urlOf('postgres', copy.port))
afterAll(async () => {
  await Promise.all([db.close(), replica.end(), copy.stop()])
  await postgres.stop()
})
const server = await startServer({ db, replica })
const ask = (text: string) => replica.run({ name: '', text }, [])

test('a replica given as DATABASE_URL is refused in one line', async () => {
  const { output } = await runCommand(['migrate'], {
    DATABASE_URL: postgres.urlOf('postgres', copy.port),
  })
  expect(output).toMatch(/^DATABASE_URL is a standby.*\n$/)
})

test('a replica ranks and searches, shows nothing that the primary hides, and can stall or be lost', async () => {
  const reader = await server.member()
  const [awa, fatou] = await Promise.all(
    ['Awa Zongo', 'Fatou Zongo'].map((displayName) => server.member({ displayName })),
  )
  for (const { id } of [awa, fatou]) await reader.put(`/users/${id}/follow`)
  const [kept] = [
    await publish(awa, { caption: '#thieb' }),
    await publish(fatou, { caption: '#thieb' }),
  ]
  await expect.poll(() => ask('select from recent_posts')).toHaveLength(2)
  await ask('select pg_wal_replay_pause()')
  await expect
    .poll(() => ask(`select where pg_get_wal_replay_pause_state() = 'paused'`))
    .toHaveLength(1)

  const late = await publish(awa, { caption: '#thieb' })
  await fatou.put(`/users/${reader.id}/block`)
  const read = () =>
    Promise.all(
      ['/feed', '/explore?tag=thieb', '/discover?q=zongo'].map(async (path) =>
        idsOf((await reader.get(path)).body.items),
      ),
    )
  expect(await read()).toEqual([[kept.id], [kept.id], [awa.id]])

  const onPrimary = [[late.id, kept.id], [late.id, kept.id], [awa.id]]
  server.deps.clock.advance(61)
  expect(await read()).toEqual(onPrimary)
  await copy.stop()
  expect(await read()).toEqual(onPrimary)
})
