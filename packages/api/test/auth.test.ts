import { describe, expect, test, vi } from 'vitest'
import { createClient, openSocket, randomPhone, signIn, startServer } from './support'

const server = await startServer({ isRateLimited: true })
const { anonymous } = server
const profile = { displayName: 'Awa', bio: '', interests: ['music', 'tech', 'art'] }

describe('signing in', () => {
  test('a number is new until it has a profile', async () => {
    const first = await signIn(server.url)
    expect(first.isNew).toBe(true)
    await first.put('/me/profile', { ...profile, handle: 'returning' })
    expect((await signIn(server.url, first.phone)).isNew).toBe(false)
  })

  test('a code works once, and for five minutes', async () => {
    const { phone } = await signIn(server.url)
    const verify = () => anonymous.post('/auth/verify', { phone, code: '123 456' })
    expect((await verify()).body.code).toBe('code_expired')
    await anonymous.post('/auth/otp', { phone })
    await server.advance(301)
    expect((await verify()).body.code).toBe('code_expired')
  })

  describe('after a lost reply', () => {
    async function verifyOnce() {
      const order = { phone: randomPhone(), code: '123456', retrySecret: crypto.randomUUID() }
      const verify = async (change = {}) =>
        (await anonymous.post('/auth/verify', { ...order, ...change })).body
      await anonymous.post('/auth/otp', { phone: order.phone })
      const first = await verify()
      return { ...order, verify, first, client: createClient(server.url, first.token) }
    }

    test('only the same request gets the same session, and for five minutes', async () => {
      const { phone, verify, first, client } = await verifyOnce()
      expect(await verify()).toEqual({ token: first.token, isNew: true, isConfirmed: true })
      const others = [
        { retrySecret: crypto.randomUUID() },
        { retrySecret: undefined },
        { code: '000000' },
      ]
      for (const change of others) expect((await verify(change)).code).toBe('code_expired')
      await server.advance(301)
      expect((await verify()).code).toBe('code_expired')

      await anonymous.post('/auth/otp', { phone })
      expect(await verify()).toEqual(first)
      expect((await client.get('/me/sessions')).body.items).toHaveLength(1)
    })

    test('a repeat that races the first request gets its session too', async () => {
      const order = { phone: randomPhone(), code: '123456', retrySecret: crypto.randomUUID() }
      await anonymous.post('/auth/otp', { phone: order.phone })
      const replies = await Promise.all(
        [1, 2, 3, 4].map(() => anonymous.post('/auth/verify', order)),
      )
      expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200])
      expect(new Set(replies.map(({ body }) => body.token)).size).toBe(1)
    })

    test('a session that has ended does not come back', async () => {
      const { verify, client } = await verifyOnce()
      await client.post('/auth/sign-out')
      expect((await verify()).code).toBe('code_expired')
    })
  })

  test('racing guesses at a code get five tries', async () => {
    const phone = randomPhone()
    await anonymous.post('/auth/otp', { phone })
    const guess = (code) => anonymous.post('/auth/verify', { phone, code })
    const replies = await Promise.all(Array.from({ length: 20 }, () => guess('000000')))
    expect(replies.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5)
    expect((await guess('123456')).body.code).toBe('code_expired')
  })

  test('a number gets ten codes an hour', async () => {
    const phone = randomPhone()
    const statuses = []
    for (let i = 0; i < 11; i++)
      statuses.push((await anonymous.post('/auth/otp', { phone })).status)
    expect(statuses).toEqual([...Array(10).fill(204), 429])
    await server.advance(3601)
    expect((await anonymous.post('/auth/otp', { phone })).status).toBe(204)
  })

  test('codes that the gateway did not take neither work nor count', async () => {
    const phone = randomPhone()
    const outage = vi.spyOn(server.deps.sms, 'send').mockRejectedValue(new Error('gateway down'))
    const logged = vi.spyOn(server.deps.log, 'error').mockReturnValue()
    for (let i = 0; i < 25; i++)
      expect((await anonymous.post('/auth/otp', { phone })).body.code).toBe('sms_unavailable')
    outage.mockRestore()
    logged.mockRestore()
    expect((await anonymous.post('/auth/verify', { phone, code: '123456' })).body.code).toBe(
      'code_expired',
    )
    expect((await signIn(server.url, phone)).token).toEqual(expect.any(String))
  })

  test('a bad number is refused in the caller’s language', async () => {
    const french = { 'accept-language': 'fr-CI,fr;q=0.9' }
    const { status, body } = await anonymous.post('/auth/otp', { phone: '+22507123456' }, french)
    expect(status).toBe(400)
    expect(body).toEqual({
      code: 'invalid_request',
      message: 'Dans ce pays, les numéros mobiles ont 10 chiffres.',
      details: { field: 'phone' },
    })
  })

  test('requests with a wrong token count against their address', async () => {
    const forged = createClient(server.url, 'forged')
    const statuses = []
    while (statuses.length < 61) statuses.push((await forged.put('/notifications/read')).status)
    expect(statuses).toEqual([...Array(60).fill(401), 429])
    const member = await server.member()
    expect((await member.put('/notifications/read', { upToId: member.id })).status).not.toBe(429)
  })

  test('signing out ends the token and its sockets', async () => {
    const member = await server.member()
    const socket = await member.listen()
    await member.post('/auth/sign-out')
    expect(await socket.closed).toBe(4401)
    expect((await member.get('/me')).status).toBe(401)
    expect(await (await openSocket(server.url, member.token)).closed).toBe(4401)
  })
})

describe('profile and PIN', () => {
  test('handles are unique whatever their case', async () => {
    await server.member({ handle: 'fatou' })
    const other = await signIn(server.url)
    const { status, body } = await other.put('/me/profile', { ...profile, handle: 'FATOU' })
    expect([status, body.code]).toEqual([409, 'handle_taken'])
  })

  test('one interest given three times is not three interests', async () => {
    const newcomer = await signIn(server.url)
    const interests = ['art', 'art', 'art']
    const { body } = await newcomer.put('/me/profile', { ...profile, handle: 'thrice', interests })
    expect(body.message).toBe('Pick at least 3 interests.')
  })

  test('a PIN is set once, and changed only with the current one', async () => {
    const member = await server.member()
    expect((await member.post('/me/pin', { pin: '9999' })).body.code).toBe('pin_already_set')
    const wrong = await member.put('/me/pin', { currentPin: '0000', pin: '9999' })
    expect(wrong.body).toMatchObject({ code: 'wrong_pin', details: { triesLeft: 4 } })
    expect((await member.put('/me/pin', { currentPin: '1234', pin: '9999' })).status).toBe(204)
    expect((await member.put('/me/pin', { currentPin: '9999', pin: '1111' })).status).toBe(204)
  })
})

test('OpenAPI describes the contract', async () => {
  const { body } = await anonymous.get('/openapi.json')
  expect(body.paths['/sends'].post.parameters).toMatchObject([
    { name: 'idempotency-key', in: 'header' },
  ])
})
