import { describe, expect, test } from 'vitest'
import { openSocket, pin, signIn, startServer } from './support'

const texts = []
let isGatewayDown = false
const server = await startServer({
  sms: {
    async send(phone, text) {
      if (isGatewayDown && !text.includes('123456')) throw new Error('gateway down')
      texts.push({ phone, text })
    },
  },
})
const day = 86_400

async function anotherDevice(member) {
  server.deps.clock.advance(1)
  const device = await signIn(server.url, member.phone)
  return { ...device, sessionId: await sessionIdOf(device) }
}
const sessionIdOf = async (device) =>
  (await device.get('/me/sessions')).body.items.find((session) => session.isCurrent).id

async function resetPin(device, newPin = '9999') {
  await device.post('/me/pin-reset/code')
  return device.post('/me/pin-reset', { code: '123456', pin: newPin })
}
const noticesTo = ({ phone }) =>
  texts.filter((sms) => sms.phone === phone && sms.text.includes('was reset'))
const eventsOf = (socket) => socket.ofType('notification.new').map((f) => f.notification.event)

describe('sessions', () => {
  test('a new sign-in alerts the other devices, and a first one alerts nobody', async () => {
    const awa = await server.member()
    expect((await awa.get('/notifications')).body.items).toEqual([])
    const socket = await awa.listen()
    await anotherDevice(awa)
    await expect.poll(() => eventsOf(socket)).toEqual(['session.started'])
    expect((await awa.get('/notifications')).body.items[0].kind).toBe('security')
    const { items } = (await awa.get('/me/sessions')).body
    expect(items.map((session) => session.isCurrent)).toEqual([false, true])
  })

  test('revoking takes the PIN, ends the token and closes its socket', async () => {
    const awa = await server.member()
    const other = await anotherDevice(awa)
    const socket = await openSocket(server.url, other.token)
    const path = `/me/sessions/${other.sessionId}`

    const wrong = await awa.delete(path, { pin: '0000' })
    expect(wrong.body).toMatchObject({ code: 'wrong_pin', details: { triesLeft: 4 } })
    expect((await other.get('/me')).status).toBe(200)

    expect((await awa.delete(path, { pin })).status).toBe(204)
    expect(await socket.closed).toBe(4401)
    expect((await other.get('/me')).status).toBe(401)
    expect((await awa.delete(path, { pin })).status).toBe(204)
  })

  test('another member’s session cannot be revoked', async () => {
    const [awa, issa] = [await server.member(), await server.member()]
    await issa.delete(`/me/sessions/${await sessionIdOf(awa)}`, { pin })
    expect((await awa.get('/me')).status).toBe(200)
  })

  test('every route that takes a PIN shares one counter', async () => {
    const [awa, issa] = [await server.member({ balance: 500 }), await server.member()]
    const wrong = { pin: '0000' }
    const path = `/me/sessions/${await sessionIdOf(awa)}`
    await awa.delete(path, wrong)
    await awa.delete('/me', wrong)
    await awa.put('/me/pin', { currentPin: '0000', pin: '1111' })
    await awa.send(issa, 100, wrong)
    expect((await awa.delete('/me', wrong)).body.code).toBe('pin_locked')
    expect((await awa.delete(path, { pin })).body.code).toBe('pin_locked')
  })
})

describe('a forgotten PIN', () => {
  test('is replaced by SMS code, and money leaves only after 24 hours', async () => {
    const [awa, issa] = [await server.member({ balance: 1000 }), await server.member()]
    const socket = await awa.listen()
    expect((await resetPin(awa)).body.canCancel).toBe(false)
    await expect.poll(() => eventsOf(socket)).toEqual(['pin.reset'])
    expect(noticesTo(awa)).toHaveLength(1)

    await server.advance(day - 600)
    expect((await awa.send(issa, 100, { pin: '9999' })).body.code).toBe('outgoing_on_hold')
    await server.advance(601)
    expect((await awa.get('/me/pin-reset')).body.reset).toBeNull()
    expect((await awa.send(issa, 100)).body.code).toBe('wrong_pin')
    expect((await awa.send(issa, 100, { pin: '9999' })).status).toBe(201)
    expect(noticesTo(awa)).toHaveLength(1)
  })

  test('needs a fresh code of its own', async () => {
    const awa = await server.member()
    const body = { code: '123456', pin: '9999' }
    await server.anonymous.post('/auth/otp', { phone: awa.phone })
    expect((await awa.post('/me/pin-reset', body)).body.code).toBe('code_expired')
    await awa.post('/me/pin-reset/code')
    expect((await awa.post('/me/pin-reset', { ...body, code: '000000' })).body.code).toBe(
      'wrong_code',
    )
    expect((await awa.post('/me/pin-reset', body)).status).toBe(200)
    expect((await awa.post('/me/pin-reset', body)).body.code).toBe('code_expired')
  })

  test('an older session cancels: the old PIN is back and the newcomers are out', async () => {
    const [awa, issa] = [await server.member({ balance: 1000 }), await server.member()]
    const thief = await anotherDevice(awa)
    const socket = await openSocket(server.url, thief.token)
    await resetPin(thief)
    await thief.put('/me/pin', { currentPin: '9999', pin: '8888' })
    const again = await anotherDevice(awa)

    expect((await thief.delete('/me/pin-reset')).body.code).toBe('cannot_cancel_reset')
    expect((await again.delete('/me/pin-reset')).body.code).toBe('cannot_cancel_reset')
    expect((await awa.get('/me/pin-reset')).body.reset.canCancel).toBe(true)
    expect((await awa.delete('/me/pin-reset')).status).toBe(204)

    expect(await socket.closed).toBe(4401)
    expect((await again.get('/me')).status).toBe(401)
    expect((await awa.send(issa, 100)).status).toBe(201)
    expect((await awa.delete('/me/pin-reset')).body.code).toBe('no_pin_reset')
  })

  test('a second reset, cancelled, does not make the first one’s PIN usable', async () => {
    const [awa, issa] = [await server.member({ balance: 1000 }), await server.member()]
    const first = await anotherDevice(awa)
    await resetPin(first)
    await resetPin(await anotherDevice(awa), '8888')
    expect((await first.delete('/me/pin-reset')).status).toBe(204)
    const send = { recipientId: issa.id, amount: 100, pin: '9999' }
    expect((await first.pay('/sends', send)).body.code).toBe('wrong_pin')
    expect((await awa.send(issa, 100)).status).toBe(201)
  })

  test('during the wait nobody can remove an older session or delete the account', async () => {
    const awa = await server.member()
    const [spare, thief] = [await anotherDevice(awa), await anotherDevice(awa)]
    await resetPin(thief)
    const later = await anotherDevice(awa)
    const body = { pin: '9999' }
    const owner = `/me/sessions/${await sessionIdOf(awa)}`
    const refusals = [
      await thief.delete(owner, body),
      await spare.delete(owner, body),
      await later.delete(owner, body),
      await thief.delete(`/me/sessions/${later.sessionId}`, body),
      await thief.delete('/me', body),
    ]
    expect(refusals.map((reply) => reply.body.code)).toEqual(Array(5).fill('pin_reset_pending'))
  })

  test('signing the asking device out leaves the reset cancellable', async () => {
    const awa = await server.member()
    const thief = await anotherDevice(awa)
    await resetPin(thief)
    await thief.post('/auth/sign-out')
    expect((await awa.delete('/me/pin-reset')).status).toBe(204)
  })

  test('never lifts a PIN lock', async () => {
    const awa = await server.member()
    for (let tries = 0; tries < 5; tries++) await awa.delete('/me', { pin: '0000' })
    await resetPin(awa)
    const change = await awa.put('/me/pin', { currentPin: '9999', pin: '8888' })
    expect(change.body.code).toBe('pin_locked')
  })

  test('the SMS notice goes out once the gateway is back', async () => {
    const awa = await server.member()
    isGatewayDown = true
    expect((await resetPin(awa)).status).toBe(200)
    expect(noticesTo(awa)).toHaveLength(0)
    isGatewayDown = false
    await server.advance(61)
    expect(noticesTo(awa)).toHaveLength(1)
  })
})
