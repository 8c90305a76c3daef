import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { request } from 'node:https'
import { uncommonPin as pin } from '@snp/api/testing'
import { openSocket } from '@snp/api/testing/client'
import { drawPhoto } from '@snp/api/testing/media'
import { expect, onTestFinished, test, vi } from 'vitest'
import { runCommand } from './launch'
import { patience, startCluster } from './support/cluster'

const { urls, nodes, env, db, sql, signUp, startNode } = await startCluster(
  { PROCESSES: '2' },
  { nodeCount: 1 },
)
const [awa, kofi] = await Promise.all([signUp(10_000), signUp()])

async function findProcesses() {
  const isServing = /"pid":(\d+).*an extra process is serving/
  const [, extra] = await vi.waitUntil(() => isServing.exec(nodes[0].output()), patience)
  return { main: nodes[0].pid, extra: Number(extra) }
}
const { main, extra } = await findProcesses()

const isStopped = (pid) => readFileSync(`/proc/${pid}/status`, 'utf8').includes('(stopped)')

/** Freezes the other process until the request that `connect` sends has reached this one. */
async function connectTo(pid: number | null, connect) {
  if (!pid) return connect((request) => request)
  const other = pid === main ? extra : main
  process.kill(other, 'SIGSTOP')
  await vi.waitUntil(() => isStopped(other), patience)
  const thaw = () => process.kill(other, 'SIGCONT')
  return connect((request) => request.on('socket', (socket) => socket.on('secureConnect', thaw)))
}

async function ask(pid: number | null, { token }, path: string, body?: unknown) {
  const encoded = body instanceof FormData ? new Response(body) : Response.json(body ?? null)
  const bytes = body && Buffer.from(await encoded.arrayBuffer())
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': encoded.headers.get('content-type'),
    'idempotency-key': randomUUID(),
  }
  const options = { method: body ? 'POST' : 'GET', headers, agent: false }
  return connectTo(
    pid,
    (follow) =>
      new Promise((resolve, reject) => {
        follow(request(urls[0] + path, options, (reply) => resolve(reply.resume().statusCode)))
          .on('error', reject)
          .end(bytes)
      }),
  )
}

const pay = (pid, amount) => ask(pid, awa, '/sends', { recipientId: kofi.id, amount, pin })
const listen = (pid, { token }) =>
  connectTo(pid, (follow) =>
    openSocket(urls[0], token, { finishRequest: (request) => follow(request).end() }),
  )

test('a send in either process is heard once in both, and the metrics add them up', async () => {
  const sockets = [await listen(main, kofi), await listen(extra, kofi)]
  expect([await pay(main, 100), await pay(extra, 200), await pay(main, 300)]).toEqual([
    201, 201, 201,
  ])
  for (const { ofType } of sockets) {
    const amounts = () => ofType('txn.status').map(({ transaction }) => transaction.amount)
    await expect.poll(() => amounts().sort()).toEqual([100, 200, 300])
  }

  const metrics = await (await fetch(/Metrics at (\S+)/.exec(nodes[0].output())[1])).text()
  expect(metrics).toContain('\nsnp_sockets 2\n')
  expect(metrics).toContain('_count{method="POST",route="/sends",status="201"} 3\n')
  expect(metrics).toMatch(/^process_start_time_seconds \d+$/m)
})

test('a rate holds for both processes together', async () => {
  const statuses = []
  for (let count = 0; count < 12; count++) {
    statuses.push(await ask(count % 2 ? main : extra, kofi, '/transactions/statement'))
  }
  expect(statuses).toEqual([...Array(10).fill(200), 429, 429])
})

test('work that queues across the node is served by either process', async () => {
  const form = new FormData()
  form.set('file', new Blob([await drawPhoto().toBuffer()]), 'photo.jpg')
  for (const pid of [main, extra]) {
    expect([await ask(pid, kofi, '/media', form), await ask(pid, kofi, '/feed')]).toEqual([
      201, 200,
    ])
  }
})

test('the extra process pays while the main one does not answer', async () => {
  const payer = await signUp(1_000)
  process.kill(main, 'SIGSTOP')
  onTestFinished(() => void process.kill(main, 'SIGCONT'))
  await vi.waitUntil(() => isStopped(main), patience)
  expect(await ask(null, payer, '/sends', { recipientId: kofi.id, amount: 100, pin })).toBe(201)
})

test('a reload reaches both processes', async () => {
  process.kill(main, 'SIGHUP')
  await expect.poll(() => nodes[0].output().match(/certificate reloaded/g)).toHaveLength(2)
})

test('more processes than the connections allow are refused', async () => {
  const { output } = await runCommand(['serve'], { ...env, PROCESSES: '5' })
  expect(output).toContain('PROCESSES=5 needs DATABASE_CONNECTIONS of 47 or more')
})

test('a node told to stop finishes the send under way in its extra process', async () => {
  const leaving = await listen(extra, awa)
  const { reply, exit } = await db.atomically(async (tx) => {
    await tx.run({ name: '', text: 'select from wallets where user_id = $1 for update' }, [awa.id])
    const reply = pay(extra, 400)
    await expect.poll(() => sql('select from pg_locks where not granted')).toHaveLength(1)
    const exit = nodes[0].stop()
    await leaving.closed
    // As from a supervisor that signals every process.
    process.kill(extra, 'SIGTERM')
    return { reply, exit }
  })
  expect([await reply, await exit]).toEqual([201, [0, null]])
})

test.each([
  ['main', [null, 'SIGKILL']],
  ['extra', [1, null]],
])('when the %s process is killed, the other ends too', async (which, exit) => {
  await startNode(0)
  process.kill((await findProcesses())[which], 'SIGKILL')
  // The output closes only once both have gone.
  expect(await nodes[0].closed).toEqual(exit)
})
