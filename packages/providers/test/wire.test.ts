import { generateKeyPairSync } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import fc from 'fast-check'
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { createMoovBenin } from '../src/moov/benin'
import { createMoovGateway } from '../src/moov/gateway'
import { readEnvelope } from '../src/moov/soap'
import { createMtn } from '../src/mtn/momo'
import { createOrange } from '../src/orange/country'
import { createSonatel } from '../src/orange/sonatel'
import { lengthen, shorten } from '../src/shared/formats'
import { withToken } from '../src/shared/token'
import { createWire } from '../src/shared/wire'
import { createKannel } from '../src/sms/kannel'
import { freePorts } from './simulators'
import { moovBeninReply } from './simulators/moov-benin'
import { sonatelProblem } from './simulators/sonatel'

// Replies that the simulators never give, from a server that says what each test scripts.
let script: (request) => [number, unknown, object?] | undefined
let tokensGiven = 0
const publicKey = generateKeyPairSync('rsa', { modulusLength: 1024 })
  .publicKey.export({ format: 'der', type: 'spki' })
  .toString('base64')
const server = createServer((request, response) => {
  const isToken = request.url.includes('token')
  const granted = isToken && { access_token: `t${++tokensGiven}`, expires_in: 100 }
  const opening = granted || (request.url.endsWith('publicKeys') && { key: publicKey })
  const reply = opening ? [200, opening] : script(request)
  if (!reply) return
  const [status, body, headers] = reply
  response.writeHead(status, { connection: 'close', ...headers })
  response.end(typeof body === 'string' ? body : JSON.stringify(body))
})
await once(server.listen(0, '127.0.0.1'), 'listening')
const url = `http://127.0.0.1:${server.address().port}`
afterAll(() => server.close().closeAllConnections())
beforeEach(() => {
  tokensGiven = 0
})
afterEach(() => vi.useRealTimers())

const options = { log: { debug() {}, warn() {} }, startDeadline: () => AbortSignal.timeout(60_000) }
const reference = '3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d'
const orderOf = (direction, memo = {}) => ({
  reference,
  direction,
  amount: 5000,
  account: '+2290195000001',
  ageSeconds: 0,
  language: 'fr',
  serviceName: 'SNP',
  callbackUrl: url,
  returnUrl: url,
  memo,
})
const [topUp, payout] = [orderOf('collect', { referenceid: 'R1' }), orderOf('payout')]

const keys = { SUBSCRIPTION_KEY: 's', API_USER: 'u', API_KEY: 'k' }
const login = { USERNAME: 'u', PASSWORD: 'p', ENCRYPTION_KEY: 'k'.repeat(32) }
const mtnAt = (URL) => createMtn('BJ', { URL, COLLECTION: keys, DISBURSEMENT: keys }, options)
const beninAt = (URL) => createMoovBenin({ URL, ...login }, options)
const createMoovBurkina = (...args) => createMoovGateway('BF', ...args)
const burkina = createMoovBurkina({ URL: url, ...login }, options)
const client = { URL: url, CLIENT_ID: 'c', CLIENT_SECRET: 's' }
const sonatel = createSonatel(
  { ...client, DISTRIBUTOR: { NUMBER: '771234567', PIN: '1' } },
  options,
)
const business = createOrange('BF', { business: { ...client, TOP_UP_SERVICE: 'debit' } }, options)

describe('calls', () => {
  const wire = createWire('test', options)
  const call = { operation: 'pay', url }

  test('one that is never answered ends at its deadline, and may have arrived', async () => {
    script = () => undefined
    const hasty = createWire('test', { ...options, startDeadline: () => AbortSignal.timeout(50) })
    await expect(hasty(call)).rejects.toMatchObject({ message: 'pay: timed out', isUnsent: false })
  })

  test('Moov is given time for the member to answer its prompt', async () => {
    script = () => [500, '']
    const startDeadline = vi.fn(options.startDeadline)
    for (const create of [createMoovBenin, createMoovBurkina]) {
      const moov = create({ URL: url, ...login }, { ...options, startDeadline })
      await moov.submit(topUp)
      await moov.check(topUp)
    }
    expect(startDeadline.mock.calls.flat()).toEqual([110_000, 20_000, 110_000, 20_000])
  })

  test('a redirect is not followed, and an endless reply is not read', async () => {
    script = () => [307, '', { location: `${url}/token` }]
    expect((await wire(call)).status).toBe(307)
    script = () => [200, 'x'.repeat(2 * 1024 * 1024)]
    await expect(wire(call)).rejects.toMatchObject({ isUnsent: false })
  })

  test('callers share a token until it is old or refused', async () => {
    vi.useFakeTimers({ toFake: ['Date'] })
    const authorized = withToken(wire, { operation: 'token', url: `${url}/token` })
    const burst = () => Promise.all(Array.from({ length: 10 }, () => authorized(call)))
    script = () => [200, '']
    await burst()
    await burst()
    expect(tokensGiven).toBe(1)
    vi.setSystemTime(Date.now() + 90_000)
    await burst()
    expect(tokensGiven).toBe(2)
    script = ({ headers }) => [headers.authorization === 'Bearer t2' ? 401 : 200, '']
    expect((await burst()).map(({ status }) => status)).toEqual(Array(10).fill(200))
    expect(tokensGiven).toBe(3)
  })

  test('a refused connection fails an order, and says nothing of an earlier one', async () => {
    const closed = `http://127.0.0.1:${(await freePorts(1))[0]}`
    for (const provider of [beninAt(closed), mtnAt(closed)]) {
      expect(await provider.submit(payout)).toMatchObject({
        state: 'failed',
        reason: 'provider_error',
        cause: expect.stringContaining('ECONNREFUSED'),
      })
      expect((await provider.check(payout)).state).toBe('unknown')
    }
  })

  test('an MTN that goes down between an order and its status may have taken the order', async () => {
    const dying = createServer((request, response) => {
      const isToken = request.url.includes('token')
      if (!isToken) dying.close()
      response.writeHead(isToken ? 200 : 500).end('{"access_token":"t","expires_in":100}')
    })
    await once(dying.listen(0, '127.0.0.1'), 'listening')
    expect(await mtnAt(`http://127.0.0.1:${dying.address().port}`).submit(payout)).toEqual({
      state: 'unknown',
      cause: 'status: ECONNREFUSED',
    })
  })
})

describe('verdicts', () => {
  test.each([
    [[500, { code: 'INVALID_CURRENCY' }], [404, { code: 'RESOURCE_NOT_FOUND' }], 'failed'],
    [[500, { code: 'NOT_ENOUGH_FUNDS' }], [200, { status: 'SUCCESSFUL' }], 'succeeded'],
    [[500, { code: 'NOT_ALLOWED' }], [404, '<html>Not Found</html>'], 'unknown'],
    [
      [500, { code: 'INTERNAL_PROCESSING_ERROR' }],
      [404, { code: 'RESOURCE_NOT_FOUND' }],
      'unknown',
    ],
    [[409, { code: 'RESOURCE_ALREADY_EXIST' }], [404, { code: 'RESOURCE_NOT_FOUND' }], 'unknown'],
    [[409, {}], [200, { status: 'CREATED' }], 'pending'],
    [[409, {}], [200, { status: 'FAILED', reason: 'NEVER_SEEN_BEFORE' }], 'failed'],
    [[409, {}], [200, { status: 'ON_HOLD' }], 'unknown'],
  ])('MTN answers a payout with %j and its status with %j: %s', async (posted, read, state) => {
    script = ({ method }) => (method === 'POST' ? posted : read)
    expect((await mtnAt(url).submit(payout)).state).toBe(state)
  })

  test.each([
    ['NOT_ENOUGH_FUNDS', 'low_funds'],
    ['EXPIRED', 'expired'],
  ])('%s is put down to the member in a top-up only', async (reason, told) => {
    script = () => [200, { status: 'FAILED', reason }]
    expect((await mtnAt(url).check(topUp)).reason).toBe(told)
    expect((await mtnAt(url).check(payout)).reason).toBe('provider_error')
  })

  test.each([1, 2, 3, 4, 91, 94, 98, 99, -1])(
    'Moov Benin’s status %i, given to a query, says nothing of the payout',
    async (status) => {
      script = () => [200, moovBeninReply('getTransactionStatus', 'response', { status })]
      expect(await beninAt(url).check(payout)).toEqual({
        state: 'unknown',
        cause: `status ${status}`,
      })
    },
  )

  test('Moov Burkina’s failed search ends a top-up, and never refunds a payout', async () => {
    script = () => [200, { status: 12 }]
    expect((await burkina.check(topUp)).state).toBe('failed')
    expect((await burkina.check(payout)).state).toBe('unknown')
  })

  test('Moov Benin’s payout whose reply was lost is asked about by our reference', async () => {
    const answer = (fields) => {
      script = () => [200, moovBeninReply('getTransactionStatus', 'response', fields)]
      return beninAt(url).check(payout)
    }
    expect(await answer({ status: 0, description: 'SUCCESS', referenceid: '0920' })).toEqual({
      state: 'succeeded',
      providerRef: '0920',
    })
    expect((await answer({ status: 0, description: 'FAILED' })).state).toBe('unknown')
  })

  test('Moov Burkina’s status 11 refuses an order, and proves nothing in a search', async () => {
    script = () => [200, { status: '11' }]
    expect(await burkina.submit(payout)).toMatchObject({ reason: 'account_unavailable' })
    expect((await burkina.check(payout)).state).toBe('unknown')
    expect(await burkina.probe('payout')).toEqual({ state: 'answered' })
  })

  test.each([
    [400, [2000, 2001, 2043], { reason: 'account_unavailable' }],
    [400, [2010, 2011, 2012, 2013], { reason: 'provider_error', ourFault: 'pin' }],
    [400, [2020, 2021, 2031], { reason: 'provider_error', ourFault: 'float' }],
    [400, [2022, 2023, 2025, 2030, 2040], { reason: 'operator_limit' }],
    [400, [2024, 2041, 2042, 2050, 2051, 2052, 4003, 4099], { reason: 'provider_error' }],
    [400, [20, 21, 22, 23, 24, 25, 26, 27, 28], { reason: 'provider_error' }],
    [403, [11], { reason: 'provider_error' }],
    [429, [9], { reason: 'provider_error' }],
    [400, [2999], { state: 'unknown' }],
    [500, [1, 50, 51, 2020], { state: 'unknown' }],
    [503, [5], { state: 'unknown' }],
  ])('Sonatel answers a payout with HTTP %i and a code of %j: %j', async (status, codes, told) => {
    for (const code of codes) {
      script = () => [status, sonatelProblem(status, `${code}`).body]
      expect(await sonatel.submit(payout)).toMatchObject(told)
    }
  })

  test.each([
    [[403, { code: 70 }], 'failed'],
    [[429, { code: 53 }], 'failed'],
    [[400, { code: 30 }], 'unknown'],
    [[403, '<html>Forbidden</html>'], 'unknown'],
    [[500, { code: 1 }], 'unknown'],
  ])('Orange’s Business API answers a payout with %j: %s', async (reply, state) => {
    script = () => reply
    expect((await business.submit(payout)).state).toBe(state)
  })

  test('the Business API’s other form of status is read, and its words keep no number', async () => {
    const ids = { requestId: shorten(reference), transactionId: 'CI1.A2', amount: 5000 }
    script = () => [200, { ...ids, status: 'SUCCESSFUL' }]
    expect(await business.check(payout)).toMatchObject({
      state: 'succeeded',
      providerRef: 'CI1.A2',
      echo: { reference, amount: 5000 },
    })
    script = () => [200, { ...ids, status: 'FAILED', message: 'Compte 70123456 bloqué' }]
    expect((await business.check(payout)).cause).toBe('Compte … bloqué')
  })

  test('a reply about another payment names that payment', async () => {
    script = () => [200, { status: '0', 'request-id': 'other' }]
    expect((await burkina.check(topUp)).echo.reference).toBe('other')
  })

  test('Sonatel’s search counts only our reference, and a success outranks a failure', async () => {
    const found = (...rows) => {
      script = () => [
        200,
        rows.map(([status, named = reference]) => ({ status, reference: named })),
      ]
      return sonatel.check(payout).then(({ state }) => state)
    }
    expect(await found(['SUCCESS', 'other'])).toBe('unknown')
    expect(await found(['FAILED'], ['SUCCESS'])).toBe('succeeded')
    expect(await found(['FAILED'], ['ACCEPTED'])).toBe('pending')
    expect(await found(['FAILED'])).toBe('failed')
  })
})

test('a Kannel that leaves a text unanswered is handed no other until it answers again', async () => {
  const kannelAt = (URL) => createKannel({ URL, ...login, SENDER: 'SNP' }, options)
  const kannel = kannelAt(url)
  const handed = []
  let isSilent = true
  script = (request) => {
    const text = new URL(request.url, url).searchParams.get('text')
    if (text) handed.push(text)
    return isSilent ? void request.destroy() : [text ? 202 : 400, '']
  }
  expect(await kannel.send('+2250500000001', 'first')).toBe('unanswered')
  await expect(kannel.send('+2250500000001', 'second')).rejects.toThrow('sendsms')
  isSilent = false
  expect(await kannel.send('+2250500000001', 'third')).toBe('sent')
  expect(handed).toEqual(['first', 'third'])
  const closed = kannelAt(`http://127.0.0.1:${await freePorts(1)}`)
  await expect(closed.send('+2250500000001', 'fourth')).rejects.toThrow('ECONNREFUSED')
})

describe('formats', () => {
  test('a short reference keeps the whole UUID', () => {
    fc.assert(
      fc.property(fc.uuid(), (uuid) => {
        const short = shorten(uuid)
        expect(short).toMatch(/^[0-9a-z]{25}$/)
        expect(lengthen(short)).toBe(uuid)
      }),
      { seed: 7 },
    )
  })

  test('a SOAP reply that is cut short is never read: status 100 must not become 10', () => {
    const xml = moovBeninReply('Push', 'return', { referenceid: '007', status: 100 })
    expect(readEnvelope('Push', xml)).toEqual({ referenceid: '007', status: '100' })
    for (let length = 0; length < xml.length; length++) {
      expect(readEnvelope('Push', xml.slice(0, length))).toBeUndefined()
    }
  })

  test('no stray reply settles a payout', async () => {
    const providers = [mtnAt(url), beninAt(url), burkina, sonatel, business]
    const body = fc.oneof(fc.json(), fc.string())
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(200, 404, 500, 502), body, async (status, text) => {
        script = () => [status, text]
        for (const provider of providers)
          expect((await provider.check(payout)).state).toBe('unknown')
      }),
      { seed: 7, numRuns: 40 },
    )
  })
})
