import { execFileSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { createClient, listFiles, upload } from '@snp/api/testing'
import { expect, test } from 'vitest'
import { patience, startCluster } from './support/cluster'
import { gatherCrowd } from './support/crowd'

const cluster = await startCluster()
const { nodes, urls, mtn } = cluster
const { members, counts, during, morePayments } = await gatherCrowd(cluster)
const health = (path) =>
  Promise.all(urls.map(async (url) => (await createClient(url).get(path)).status))

test('a node is killed, and the other carries on until it is back', async () => {
  await during(async () => {
    await nodes[1].stop('SIGKILL')
    await morePayments()
    await cluster.startNode(1)
  })
  expect(counts.retries).toBeGreaterThan(0)
})

test('PostgreSQL crashes, and both nodes recover by themselves', async () => {
  await during(() =>
    cluster.postgres.whileDown(async () => {
      expect(await health('/health')).toEqual([503, 503])
      expect(await health('/health/live')).toEqual([200, 200])
    }),
  )
  expect(await health('/health')).toEqual([200, 200])
})

test('connections are cut on both sides of a COMMIT', async () => {
  await during(async () => {
    for (let round = 0; round < 5; round++) {
      await cluster.relay.cutNextCommit('before')
      await cluster.relay.cutNextCommit('after')
    }
  })
  expect(counts.retries).toBeGreaterThan(0)
})

test('the media disk takes no more: uploads say so, leave nothing, and later work', async () => {
  // A limit on file size makes writes fail part-way, as a full disk does, and needs no root.
  const limitFiles = (bytes) =>
    execFileSync('prlimit', [`--pid=${nodes[0].pid}`, `--fsize=${bytes}:`])
  const sendFile = () => upload(members[0].on[0], randomBytes(200_000), '?as=file')
  await during(async () => {
    limitFiles(1_000)
    expect(await sendFile()).toMatchObject({ status: 503, body: { code: 'storage_full' } })
    expect(await listFiles(cluster.folder)).toEqual([])
    await morePayments()
    limitFiles('unlimited')
    expect((await sendFile()).status).toBe(201)
  })
})

test('MTN stalls: sends go on, and its transfers wait without being guessed', async () => {
  const answer = mtn.beforeReply
  const held = []
  await during(async () => {
    mtn.beforeReply = () => new Promise((resolve) => held.push(resolve))
    mtn.statusMishap = 'hang-up'
    await expect.poll(() => held.length, patience).toBeGreaterThan(4)
    const known = mtn.payments.slice(-held.length).map(({ reference }) => reference)
    await morePayments(100)
    expect(
      await cluster.sql('select from transfers where reference = any($1) and verdict is not null', [
        known,
      ]),
    ).toEqual([])

    Object.assign(mtn, { beforeReply: answer, statusMishap: undefined })
    for (const release of held) release()
  })
})

test('no log line holds a secret, a phone number or an SQL parameter', () => {
  const log = nodes.map((node) => node.output()).join('')
  expect(log).toContain('request failed')
  expect(log).not.toMatch(/secret|22505\d{8}|params:/)
  for (const { token } of members) expect(log).not.toContain(token)
})
