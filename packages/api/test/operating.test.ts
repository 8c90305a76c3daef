import { sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { scheduleAudits } from '../src/ops/audits'
import { createMonitor } from '../src/ops/metrics'
import { toRefusalBody } from '../src/platform/http/errors'
import { createLocalBus } from '../src/platform/live/bus'
import { createLogger } from '../src/platform/log'
import { buildServer } from '../src/server'
import { pin, startServer, upload } from './support'

const server = await startServer()

describe('behind a proxy', async () => {
  const { app } = await buildServer(
    server.deps,
    [(api) => void api.app.get('/ip', async ({ ip }) => ip)],
    {
      trustedProxies: ['10.0.0.0/24'],
    },
  )
  const secure = { 'x-forwarded-proto': 'https' }

  test.each([
    ['10.0.0.5', '/interests', secure, 200],
    ['10.0.0.5', '/interests', {}, 403],
    ['10.0.0.5', '/interests', { 'x-forwarded-proto': 'https, http' }, 403],
    ['10.0.1.5', '/interests', secure, 403],
    ['10.0.1.5', '/ws', secure, 403],
    ['10.0.1.5', '/nothing', {}, 403],
    ['10.0.1.5', '/health', {}, 200],
    ['10.0.1.5', '/health/live', {}, 200],
  ])('%s asking for %s with %j gets %i', async (remoteAddress, url, headers, status) => {
    expect((await app.inject({ url, remoteAddress, headers })).statusCode).toBe(status)
  })

  test('a client cannot choose the address that limits count', async () => {
    const headers = { ...secure, 'x-forwarded-for': '192.0.2.1, 198.51.100.7' }
    expect((await app.inject({ url: '/ip', remoteAddress: '10.0.0.5', headers })).body).toBe(
      '198.51.100.7',
    )
  })
})

test('large JSON is compressed and never cached, and files are sent as stored', async () => {
  const member = await server.member()
  const { key } = (await upload(member, Buffer.alloc(5_000, 'a'), '?as=file')).body
  const headersOf = async (path) =>
    (await member.get(path, { 'accept-encoding': 'br, gzip' })).headers
  const { body: post } = await member.post('/posts', { kind: 'post', caption: 'a'.repeat(2_000) })
  expect((await headersOf(`/posts/${post.id}`)).get('content-encoding')).toBe('br')
  expect((await headersOf(`/media/${key}`)).get('content-length')).toBe('5000')
  const small = await headersOf('/wallet')
  expect([small.get('content-encoding'), small.get('cache-control')]).toEqual([null, 'no-store'])
})

test('a request that its phone dropped is not taken for a database outage', () => {
  const reset = () => Object.assign(new Error('aborted'), { code: 'ECONNRESET' })
  const errors = [reset(), Object.assign(reset(), { statusCode: 400 })]
  expect(errors.map((error) => toRefusalBody(error, 'en').code)).toEqual([
    'busy',
    'invalid_request',
  ])
})

test('a logged error keeps its kind and place, and none of its values', async () => {
  const lines = []
  const log = createLogger('info', { write: (line) => lines.push(line) })
  const note = 'Loyer\n    at Cocody'
  const faults = await Promise.all(
    [
      server.db.rows(sql`select ${note}::uuid, ${'+2250505123456'}`),
      fetch('nowhere://a/media/1?grant=Loyer'),
      Promise.reject(
        Object.assign(new Error('No route to +225 05 05 12 34 56'), { config: { note } }),
      ),
      Promise.resolve('{"note": Loyer}').then(JSON.parse),
    ].map((work) => work.catch((error) => error)),
  )
  for (const err of faults) log.error({ err }, err.message)
  expect(lines.join()).not.toMatch(/Loyer|Cocody|05 ?05/)
  expect(JSON.parse(lines[0]).err).toMatchObject({
    cause: { code: '22P02' },
    stack: expect.arrayContaining([expect.stringContaining('drizzle-orm')]),
  })
})

test('metrics show stuck transfers and ledger drift', async () => {
  const api = await buildServer(server.deps)
  const monitor = createMonitor(
    api,
    {
      ...createLocalBus(),
      countPeers: () => 0,
      close: async () => {},
    },
    async () => [],
  )
  scheduleAudits(
    { ...server.api, deps: { ...server.deps, log: createLogger('fatal') } },
    server.db,
    60,
  )
  async function read() {
    await server.advance(16 * 60)
    return (await monitor.inject('/metrics')).body
  }
  const member = await server.member({ balance: 5_000 })
  expect(await read()).toContain('\nsnp_ledger_drift_xof 0\n')

  await member.post('/stand-in/provider', { outcome: 'PENDING' })
  await member.pay('/withdrawals', { methodId: (await member.link()).id, amount: 500, pin })
  await server.db.rows(sql`update wallets set balance = balance + 7 where user_id = ${member.id}`)
  const metrics = await read()
  expect(metrics).toMatch(/^snp_stuck_transfers{provider=".+",type="withdrawal"} 1$/m)
  expect(metrics).toContain('\nsnp_ledger_drift_xof 7\n')
  expect(metrics).toContain('\nsnp_ledger_faults{check="balances"} 1\n')
})
