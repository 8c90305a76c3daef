import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { createServer as createHttpsServer } from 'node:https'
import { createServer as createTcpServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createOperators, operatorSettings } from '@snp/providers/real'
import { pino } from 'pino'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { z } from 'zod'
import { readEnvironment } from '../src/serve/environment'

const folder = await mkdtemp(join(tmpdir(), 'snp-operator-tls-'))
afterAll(() => rm(folder, { recursive: true }))

function certify(name: string, extra = '') {
  const command = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=${name} -out ${name}.pem -keyout ${name}.key ${extra}`
  execFileSync('openssl', command.trim().split(' '), { cwd: folder, stdio: 'pipe' })
}
const signed = '-CA authority.pem -CAkey authority.key -addext basicConstraints=CA:FALSE'
certify('authority')
certify('named', `${signed} -addext subjectAltName=IP:127.0.0.1`)
certify('misnamed', signed)

async function payOutThrough(server, trusted?: string, timeoutMs = 60_000) {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close())
  const settings = readEnvironment(z.object(operatorSettings), {
    MOOV_BF_URL: `https://127.0.0.1:${server.address().port}`,
    MOOV_BF_REAL_MONEY_HOST: '127.0.0.1',
    MOOV_BF_USERNAME: 'u',
    MOOV_BF_PASSWORD: 'p',
    MOOV_BF_CA_FILE: trusted && join(folder, `${trusted}.pem`),
  })
  const log = pino({ enabled: false })
  const [moov] = createOperators(settings, {
    log,
    startDeadline: () => AbortSignal.timeout(timeoutMs),
  })
  const reference = crypto.randomUUID()
  const order = { reference, direction: 'payout', amount: 500, account: '+22670000001' }
  return (await moov.submit({ ...order, language: 'fr', serviceName: 'SNP' })).state
}

function serveAs(name: string, handle) {
  const [cert, key] = ['pem', 'key'].map((kind) => readFileSync(join(folder, `${name}.${kind}`)))
  return createHttpsServer({ cert, key }, handle)
}

test.each([
  ['named', undefined, 'failed'],
  ['named', 'authority', 'succeeded'],
  ['misnamed', 'authority', 'failed'],
  ['misnamed', 'misnamed', 'succeeded'],
  ['named', 'misnamed', 'failed'],
])('a payout to a %s certificate, trusting %s, has %s', async (shown, trusted, state) => {
  let arrivals = 0
  const server = serveAs(shown, (_, response) => response.end(`{"status":"0","n":${++arrivals}}`))
  expect([await payOutThrough(server, trusted), arrivals]).toEqual([
    state,
    Number(state !== 'failed'),
  ])
})

test('a handshake that is cut or never answered has sent nothing', async () => {
  expect(await payOutThrough(createTcpServer((socket) => socket.destroy()))).toBe('failed')
  expect(
    await payOutThrough(
      createTcpServer((socket) => socket.resume()),
      undefined,
      50,
    ),
  ).toBe('failed')
})

test('a connection that is cut after the handshake may have carried the payout', async () => {
  const server = serveAs('named', (_, response) => response.destroy())
  expect(await payOutThrough(server, 'authority')).toBe('unknown')
})
